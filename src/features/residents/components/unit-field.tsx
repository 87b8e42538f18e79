import type { ReactElement } from 'react';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';

interface UnitFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

export function UnitField<Values extends FieldValues>({
  control,
  name,
}: UnitFieldProps<Values>): ReactElement {
  const { t } = useTranslation('residents');

  return (
    <FormTextField
      control={control}
      name={name}
      label={t('form.unit')}
      icon="home-outline"
      placeholder={t('form.unitPlaceholder')}
      autoCapitalize="words"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
