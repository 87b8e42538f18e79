import { z } from 'zod';

import { i18n } from '../../i18n';
import { nameFormSchema } from '../auth/schemas';

const MIN_PHONE_DIGIT_COUNT = 7;
const MAX_PHONE_LENGTH = 40;

/** Any formatting is accepted, since the number is only shown to managers. */
function isEmptyOrPhoneNumber(text: string): boolean {
  return text === '' || text.replace(/\D/g, '').length >= MIN_PHONE_DIGIT_COUNT;
}

export const profileFormSchema = nameFormSchema.extend({
  phone: z
    .string()
    .trim()
    .max(MAX_PHONE_LENGTH, i18n.t('profile:phoneInvalid'))
    .refine(isEmptyOrPhoneNumber, i18n.t('profile:phoneInvalid')),
});
