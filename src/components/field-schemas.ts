import { z } from 'zod';

import { i18n } from '../i18n';

const MAX_EMAIL_LENGTH = 254;
const MAX_TEXT_LENGTH = 100;

/** A unit, or the name of a person, community or gate. */
export const textSchema = z
  .string()
  .trim()
  .max(MAX_TEXT_LENGTH, i18n.t('tooLong', { maxLength: MAX_TEXT_LENGTH }));

export function createEmailSchema(messages: {
  required: string;
  invalid: string;
}): z.ZodString {
  return z
    .string()
    .trim()
    .toLowerCase()
    .min(1, messages.required)
    .max(MAX_EMAIL_LENGTH, messages.invalid)
    .regex(z.regexes.email, messages.invalid);
}
