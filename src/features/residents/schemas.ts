import { z } from 'zod';

import { createEmailSchema, textSchema } from '../../components';
import { i18n } from '../../i18n';

export const editFormSchema = z.object({
  unit: textSchema,
  role: z.enum(['resident', 'manager']),
});

export const inviteFormSchema = editFormSchema
  .extend({
    email: createEmailSchema({
      required: i18n.t('residents:form.emailRequired'),
      invalid: i18n.t('residents:form.emailInvalid'),
    }),
    name: textSchema,
  })
  // A manager can work for a property company and have no unit.
  .refine(({ role, unit }) => role === 'manager' || unit !== '', {
    path: ['unit'],
    error: i18n.t('residents:form.unitRequired'),
  });
