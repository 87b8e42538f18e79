import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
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
import { SetupProgress } from './setup-progress';
import { TimeZoneField } from './time-zone-field';

export function NewCommunityForm({
  creation,
}: {
  creation: CommunityCreation;
}): ReactElement {
  const { t } = useTranslation('community');
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newCommunityFormSchema),
    defaultValues: { name: '', timezone: getDeviceTimeZone(), unit: '' },
  });
  const submitCommunity = handleSubmit((values) => creation.mutate(values));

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
      <FormTextField
        control={control}
        name="name"
        label={t('settings.name')}
        placeholder={t('settings.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="timezone"
        render={({ field }) => (
          <TimeZoneField value={field.value} onChange={field.onChange} />
        )}
      />
      <FormTextField
        control={control}
        name="unit"
        label={t('setup.community.unit')}
        placeholder={t('setup.community.unitPlaceholder')}
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty && !creation.isSuccess}
      />
    </FormScreen>
  );
}
