import { z } from 'zod';

import { createEmailSchema, textSchema } from '../../components';
import { i18n } from '../../i18n';

export const emailFormSchema = z.object({
  email: createEmailSchema({
    required: i18n.t('auth:signIn.emailRequired'),
    invalid: i18n.t('auth:signIn.emailInvalid'),
  }),
});

export const nameFormSchema = z.object({
  name: textSchema.min(1, i18n.t('auth:name.required')),
});
