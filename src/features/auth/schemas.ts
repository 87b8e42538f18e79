import { z } from 'zod';

import { i18n } from '../../i18n';

const MAX_EMAIL_LENGTH = 254;
const MAX_NAME_LENGTH = 100;

export const emailFormSchema = z.object({
  email: z
    .string()
    .trim()
    .toLowerCase()
    .min(1, i18n.t('auth:signIn.emailRequired'))
    .max(MAX_EMAIL_LENGTH, i18n.t('auth:signIn.emailInvalid'))
    .pipe(z.email(i18n.t('auth:signIn.emailInvalid'))),
});

export const nameFormSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, i18n.t('auth:name.required'))
    .max(
      MAX_NAME_LENGTH,
      i18n.t('auth:name.tooLong', { maxLength: MAX_NAME_LENGTH }),
    ),
});
