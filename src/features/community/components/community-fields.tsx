import type { ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';
import { TimeZoneField } from './time-zone-field';

/** The `name` and `timezone` fields of the enclosing `FormProvider`. */
export function CommunityFields(): ReactElement {
  const { t } = useTranslation('community');
  const { control } = useFormContext<{ name: string; timezone: string }>();
  const { field } = useController({ control, name: 'timezone' });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={t('settings.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <TimeZoneField value={field.value} onChange={field.onChange} />
    </>
  );
}
