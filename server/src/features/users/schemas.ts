import { z } from 'zod';
import {
  membershipRole,
  membershipStatus,
  pushPlatform,
} from '../../db/schema/index.js';
import {
  createTextSchema,
  nameSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { communitySchema } from '../communities/schemas.js';

export const userSchema = z
  .object({
    id: z.uuid(),
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'User' });

const ownMembershipSchema = z
  .object({
    id: z.uuid(),
    communityId: z.uuid(),
    unit: z.string(),
    role: z.enum(membershipRole.enumValues),
    status: z.enum(membershipStatus.enumValues),
    invitedName: z.string().nullable(),
    invitedAt: timestampSchema,
    isInviteExpired: z.boolean(),
    joinedAt: timestampSchema.nullable(),
    community: communitySchema,
  })
  .meta({ id: 'OwnMembership' });

export const accountSchema = z
  .object({
    user: userSchema,
    memberships: z.array(ownMembershipSchema),
    serverTime: timestampSchema,
    pushPlatforms: z.array(z.enum(pushPlatform.enumValues)),
    walletPlatforms: z.array(z.enum(['apple', 'google'])),
  })
  .meta({ id: 'Account' });

export const updateUserSchema = z.object({
  name: nameSchema.optional(),
  phone: createTextSchema(0, 40).nullable().optional(),
});
