import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement, ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  UnsavedChangesGuard,
  useSuccessEffect,
} from '../../../components';
import { useCreateGate } from '../hooks/use-gate-mutations';
import { gateFormSchema } from '../schemas';
import type { ScreenHeader } from '../screen-header';
import { GateFields } from './gate-fields';

const DEFAULT_OPEN_SECONDS = 5;

interface NewGateFormProps {
  header: ScreenHeader;
  defaultName: string;
  onCreated: (gateId: string) => void;
  /** Shown above the fields. */
  children: ReactNode;
}

export function NewGateForm({
  header,
  defaultName,
  onCreated,
  children,
}: NewGateFormProps): ReactElement {
  const { t } = useTranslation('community');
  const isOffline = useIsOffline();
  const creation = useCreateGate();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(gateFormSchema),
    defaultValues: { name: defaultName, openSeconds: DEFAULT_OPEN_SECONDS },
  });
  const submitGate = handleSubmit((values) => creation.mutate(values));
  useSuccessEffect(creation, (gate) => onCreated(gate.id));

  return (
    <FormScreen
      {...header}
      offlineDetail={t('offlineDetail')}
      error={creation.error ? getErrorMessage(creation.error) : undefined}
      footer={
        <Button
          label={t('gate.create')}
          isBusy={creation.isPending || creation.isSuccess}
          isDisabled={isOffline}
          onPress={() => void submitGate()}
        />
      }
    >
      {children}
      <GateFields control={control} />
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty && !creation.isSuccess}
      />
    </FormScreen>
  );
}
