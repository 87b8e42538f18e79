import { IANAZone } from 'luxon';
import { z } from 'zod';
import {
  clientChosenIdSchema,
  nameSchema,
  timestampSchema,
  unitSchema,
} from '../../http/schemas.js';
import { MAX_PASS_HOURS, MAX_PASS_USES } from '../passes/pass-rules.js';

const settingsSchema = z.object({
  name: nameSchema,
  timezone: z
    .string()
    .max(100)
    .refine(
      (name) => IANAZone.isValidZone(name),
      'must be an IANA time zone name',
    ),
  defaultPassHours: z.int().min(1).max(MAX_PASS_HOURS),
  maxPassUses: z.int().min(1).max(MAX_PASS_USES),
  residentsSeeAll: z.boolean(),
});

export const communitySchema = settingsSchema
  .extend({ id: z.uuid(), createdAt: timestampSchema })
  .meta({ id: 'Community' });

export const createCommunitySchema = settingsSchema
  .pick({ name: true, timezone: true })
  .extend({
    id: clientChosenIdSchema,
    unit: unitSchema.optional().describe("The caller's own unit."),
  });

export const updateCommunitySchema = settingsSchema.partial();
