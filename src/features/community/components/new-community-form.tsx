import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  FormTextField,
  UnsavedChangesGuard,
} from '../../../components';
import { StepHeading } from '../../auth/components/step-heading';
import type { CommunityCreation } from '../hooks/use-community-mutations';
import { newCommunityFormSchema } from '../schemas';
import { getDeviceTimeZone } from '../time-zones';
import { CommunityFields } from './community-fields';
import { SetupProgress } from './setup-progress';

export function NewCommunityForm({
  creation,
}: {
  creation: CommunityCreation;
}): ReactElement {
  const { t } = useTranslation('community');
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: zodResolver(newCommunityFormSchema),
    defaultValues: { name: '', timezone: getDeviceTimeZone(), unit: '' },
  });
  const submitCommunity = form.handleSubmit((values) =>
    creation.mutate(values),
  );

  return (
    <FormScreen
      title={t('setup.title')}
      offlineDetail={t('offlineDetail')}
      error={creation.error ? getErrorMessage(creation.error) : undefined}
      footer={
        <Button
          label={t('setup.community.submit')}
          isBusy={creation.isPending || creation.isSuccess}
          isDisabled={isOffline}
          onPress={() => void submitCommunity()}
        />
      }
    >
      <SetupProgress step="community" />
      <StepHeading title={t('setup.community.title')}>
        {t('setup.community.message')}
      </StepHeading>
      <FormProvider {...form}>
        <CommunityFields />
      </FormProvider>
      <FormTextField
        control={form.control}
        name="unit"
        label={t('setup.community.unit')}
        placeholder={t('setup.community.unitPlaceholder')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !creation.isSuccess}
      />
    </FormScreen>
  );
}
