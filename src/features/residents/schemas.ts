import { z } from 'zod';

import { i18n } from '../../i18n';

const MAX_EMAIL_LENGTH = 254;
const MAX_TEXT_LENGTH = 100;

const textSchema = z
  .string()
  .trim()
  .max(
    MAX_TEXT_LENGTH,
    i18n.t('residents:form.tooLong', { maxLength: MAX_TEXT_LENGTH }),
  );

export const editFormSchema = z.object({
  unit: textSchema,
  role: z.enum(['resident', 'manager']),
});

export const inviteFormSchema = editFormSchema
  .extend({
    email: z
      .string()
      .trim()
      .toLowerCase()
      .min(1, i18n.t('residents:form.emailRequired'))
      .max(MAX_EMAIL_LENGTH, i18n.t('residents:form.emailInvalid'))
      .regex(z.regexes.email, i18n.t('residents:form.emailInvalid')),
    name: textSchema,
  })
  // A manager can work for a property company and have no unit.
  .refine(({ role, unit }) => role === 'manager' || unit !== '', {
    path: ['unit'],
    error: i18n.t('residents:form.unitRequired'),
  });
