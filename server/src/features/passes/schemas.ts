import { z } from 'zod';
import { passStatus } from '../../db/schema/index.js';
import { pageQuerySchema } from '../../http/pagination.js';
import {
  clientChosenIdSchema,
  createRepeatableSchema,
  createTextSchema,
  dateInputSchema,
  searchSchema,
  timestampSchema,
} from '../../http/schemas.js';
import { MAX_PASS_USES } from './pass-rules.js';

const passStatusSchema = z.enum(passStatus.enumValues);
const timeOfDaySchema = z.iso.time({ precision: z.TimePrecision.Minute });

const scheduleSchema = z.object({
  weekdays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .overwrite((weekdays) => [...new Set(weekdays)].sort())
    .describe('Monday is 1.'),
  startTime: timeOfDaySchema.describe('HH:mm in the community time zone.'),
  endTime: timeOfDaySchema.describe(
    'At or before startTime, it falls on the next day.',
  ),
});

export const guestPassSchema = z
  .object({
    id: z.uuid(),
    communityId: z.uuid(),
    membershipId: z.uuid(),
    createdBy: z.uuid(),
    hostName: z.string().nullable(),
    hostUnit: z.string(),
    isHostSuspended: z.boolean(),
    guestName: z.string(),
    note: z.string().nullable(),
    startsAt: timestampSchema,
    expiresAt: timestampSchema,
    maxUses: z.int().nullable(),
    usedCount: z.int(),
    schedule: scheduleSchema.nullable(),
    status: passStatusSchema,
    token: z.string(),
    qrPayload: z.string(),
    shareUrl: z.string(),
    revokedBy: z.uuid().nullable(),
    revokedByName: z.string().nullable(),
    revokedAt: timestampSchema.nullable(),
    createdAt: timestampSchema,
    isEditable: z.boolean(),
    isDeletable: z.boolean(),
  })
  .meta({ id: 'GuestPass' });

export const passParamsSchema = z.object({ passId: z.uuid() });

const passFieldsSchema = z.object({
  guestName: createTextSchema(1, 60),
  note: createTextSchema(0, 500).nullable().optional(),
  startsAt: dateInputSchema.optional(),
  expiresAt: dateInputSchema,
  maxUses: z
    .int()
    .min(1)
    .max(MAX_PASS_USES)
    .nullable()
    .describe('Null means unlimited.'),
  schedule: scheduleSchema.nullable().optional(),
});

export const createPassSchema = passFieldsSchema.extend({
  id: clientChosenIdSchema,
});

export const updatePassSchema = passFieldsSchema.partial();

export const listPassesQuerySchema = pageQuerySchema.extend({
  status: createRepeatableSchema(passStatusSchema).optional(),
  search: searchSchema.optional(),
  scope: z.enum(['own', 'community']).default('own'),
  membershipId: z
    .uuid()
    .optional()
    .describe("With scope community, selects one member's passes."),
});

export const lookUpPassSchema = z.object({ token: createTextSchema(1, 100) });

export const passLocationSchema = z.object({
  passId: z.uuid(),
  communityId: z.uuid(),
});
