import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  FormTextField,
  TextButton,
} from '../../../components';
import { useAccount, useSession, useUpdateUser } from '../../../session';
import { StepHeading } from '../components/step-heading';
import { nameFormSchema } from '../schemas';

export function NameScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const isOffline = useIsOffline();
  const { memberships } = useAccount();
  const updateUser = useUpdateUser();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: {
      name:
        memberships.find(({ invitedName }) => invitedName)?.invitedName ?? '',
    },
  });
  const submitName = handleSubmit((values) => updateUser.mutate(values));

  return (
    <FormScreen
      hasBackButton={false}
      action={
        <TextButton
          label={t('signOut.action')}
          onPress={() => void session.signOut()}
        />
      }
      offlineDetail={t('name.offlineDetail')}
      error={updateUser.error ? getErrorMessage(updateUser.error) : undefined}
      footer={
        <Button
          label={t('name.submit')}
          isBusy={updateUser.isPending}
          isDisabled={isOffline}
          onPress={() => void submitName()}
        />
      }
    >
      <StepHeading title={t('name.title')}>{t('name.message')}</StepHeading>
      <FormTextField
        control={control}
        name="name"
        label={t('name.label')}
        icon="person-outline"
        autoFocus
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        onSubmitEditing={() => void submitName()}
      />
    </FormScreen>
  );
}
