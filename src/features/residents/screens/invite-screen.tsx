import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, useIsOffline } from '../../../api';
import {
  Button,
  FormScreen,
  FormTextField,
  showToast,
  UnsavedChangesGuard,
  useSuccessEffect,
} from '../../../components';
import { RoleField } from '../components/role-field';
import { UnitField } from '../components/unit-field';
import { useCreateInvite } from '../hooks/use-resident-mutations';
import { inviteFormSchema } from '../schemas';

export function InviteScreen(): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const isOffline = useIsOffline();
  const invite = useCreateInvite();
  const { control, formState, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(inviteFormSchema),
    defaultValues: { email: '', name: '', unit: '', role: 'resident' as const },
  });
  const { field: roleField } = useController({ control, name: 'role' });
  const isDuplicate = hasErrorCode(invite.error, 'duplicate_membership');

  useSuccessEffect(invite, () => router.dismissTo('/residents?status=invited'));

  const sendInvite = handleSubmit((values) =>
    invite.mutate(
      { ...values, name: values.name || null },
      {
        onSuccess: ({ email }) =>
          showToast({
            tone: 'success',
            title: t('invite.sent'),
            message: email,
          }),
        onError: (error) => {
          if (hasErrorCode(error, 'duplicate_membership')) {
            setError(
              'email',
              { message: getErrorMessage(error) },
              { shouldFocus: true },
            );
          }
        },
      },
    ),
  );

  return (
    <FormScreen
      title={t('invite.title')}
      offlineDetail={t('invite.offlineDetail')}
      error={
        invite.error && !isDuplicate ? getErrorMessage(invite.error) : undefined
      }
      footer={
        <Button
          label={t('invite.submit')}
          isBusy={invite.isPending}
          isDisabled={isOffline}
          onPress={() => void sendInvite()}
        />
      }
    >
      <FormTextField
        control={control}
        name="email"
        label={t('form.email')}
        icon="mail-outline"
        placeholder={t('form.emailPlaceholder')}
        hint={t('form.emailHint')}
        autoFocus
        inputMode="email"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('name')}
      />
      <FormTextField
        control={control}
        name="name"
        label={t('form.name')}
        icon="person-outline"
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('unit')}
      />
      <UnitField control={control} name="unit" />
      <RoleField value={roleField.value} onChange={roleField.onChange} />
      <UnsavedChangesGuard
        hasUnsavedChanges={formState.isDirty && !invite.isSuccess}
      />
    </FormScreen>
  );
}
