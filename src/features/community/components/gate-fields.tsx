import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, ListGroup, Section } from '../../../components';
import { type GateFormValues, OPEN_SECONDS_RANGE } from '../schemas';
import { StepperRow } from './stepper-row';

export function GateFields({
  control,
}: {
  control: Control<GateFormValues>;
}): ReactElement {
  const { t } = useTranslation('community');

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('gate.name')}
        placeholder={t('gate.namePlaceholder')}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Section title={t('gate.opening')} footer={t('gate.openDurationHint')}>
        <ListGroup>
          <StepperRow
            control={control}
            name="openSeconds"
            title={t('gate.openDuration')}
            subtitle={t('gate.openDurationRange', OPEN_SECONDS_RANGE)}
            range={OPEN_SECONDS_RANGE}
          />
        </ListGroup>
      </Section>
    </>
  );
}
