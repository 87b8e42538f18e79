import { z } from 'zod';

import { textSchema } from '../../components';
import { i18n } from '../../i18n';

export const OPEN_SECONDS_RANGE = { min: 3, max: 60 };
export const PASS_USES_RANGE = { min: 1, max: 50 };

function createRangeSchema(range: { min: number; max: number }): z.ZodNumber {
  const message = i18n.t('community:validation.outOfRange', range);
  return z.number().min(range.min, message).max(range.max, message);
}

const communitySchema = z.object({
  name: textSchema.min(1, i18n.t('community:validation.communityName')),
  timezone: z.string(),
});

export const newCommunityFormSchema = communitySchema.extend({
  unit: textSchema,
});

export const communitySettingsFormSchema = communitySchema.extend({
  defaultPassHours: z.number(),
  maxPassUses: createRangeSchema(PASS_USES_RANGE),
  residentsSeeAll: z.boolean(),
});

export const gateFormSchema = z.object({
  name: textSchema.min(1, i18n.t('community:validation.gateName')),
  openSeconds: createRangeSchema(OPEN_SECONDS_RANGE),
});

export type GateFormValues = z.infer<typeof gateFormSchema>;
