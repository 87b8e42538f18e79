import { z } from 'zod';
import { membershipRole, membershipStatus } from '../../db/schema/index.js';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.js';
import {
  emailSchema,
  nameSchema,
  searchSchema,
  timestampSchema,
  unitSchema,
} from '../../http/schemas.js';

const MAX_BATCH_SIZE = 500;

const roleSchema = z.enum(membershipRole.enumValues);
const statusSchema = z.enum(membershipStatus.enumValues);

export const membershipParamsSchema = z.object({ membershipId: z.guid() });

export const residentSchema = z
  .object({
    id: z.uuid(),
    communityId: z.uuid(),
    userId: z.uuid().nullable(),
    email: z.string(),
    name: z.string().nullable(),
    phone: z.string().nullable(),
    unit: z.string(),
    role: roleSchema,
    status: statusSchema,
    invitedAt: timestampSchema,
    inviteExpiresAt: timestampSchema.nullable(),
    isInviteExpired: z.boolean(),
    joinedAt: timestampSchema.nullable(),
  })
  .meta({ id: 'Resident' });

export const residentDetailSchema = z
  .object({
    ...residentSchema.shape,
    activePassCount: z
      .int()
      .meta({ description: 'The number of passes that a removal revokes.' }),
    otherUnitResidents: z.array(residentSchema),
  })
  .meta({ id: 'ResidentDetail' });

export const residentPageSchema = createPageSchema(residentSchema);

export const residentSearchSchema = z.object({
  search: searchSchema.optional(),
});

export const residentListQuerySchema = z.object({
  ...pageQuerySchema.shape,
  ...residentSearchSchema.shape,
  status: statusSchema.optional(),
});

export const residentCountsSchema = z
  .object({
    activeCount: z.int(),
    invitedCount: z.int().meta({ description: 'Includes expired invites.' }),
    suspendedCount: z.int(),
    expiredInviteCount: z.int(),
  })
  .meta({ id: 'ResidentCounts' });

export const updateResidentSchema = z.object({
  role: roleSchema.optional(),
  unit: unitSchema.optional(),
});

const inviteeSchema = z.object({
  email: emailSchema,
  unit: unitSchema,
  name: nameSchema.nullish(),
});

export const createInviteSchema = inviteeSchema.extend({ role: roleSchema });

export const inviteBatchSchema = z.object({
  invites: z.array(inviteeSchema).min(1).max(MAX_BATCH_SIZE),
});

export const inviteBatchResultSchema = z.object({
  createdCount: z.int(),
  skippedCount: z.int(),
});

export const resendResultSchema = z.object({ resentCount: z.int() });

const rosterRowSchema = z
  .object({
    rowNumber: z.int(),
    email: z.string().nullable(),
    name: z.string().nullable(),
    unit: z.string(),
    status: z.enum([
      'new',
      'existing',
      'duplicate',
      'missing_email',
      'invalid_email',
      'too_long',
    ]),
  })
  .meta({ id: 'RosterRow' });

export const rosterPreviewSchema = z
  .object({
    sheetName: z.string().nullable().meta({
      description: 'The sheet that was read, when the workbook has several.',
    }),
    rows: z.array(rosterRowSchema),
  })
  .meta({ id: 'RosterPreview' });
