import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, type Schemas, useIsOffline } from '../../../api';
import { Banner, Button, showToast } from '../../../components';
import {
  useRemoveResident,
  useResendInvite,
} from '../hooks/use-resident-mutations';
import { ConfirmedAction } from './confirmed-action';

export function InviteActions({
  invite,
}: {
  invite: Schemas['Resident'];
}): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const isOffline = useIsOffline();
  const resend = useResendInvite(invite.id);
  const remove = useRemoveResident(invite.id);

  function resendInvite(): void {
    resend.mutate(undefined, {
      onSuccess: () =>
        showToast({
          tone: 'success',
          title: t('detail.resent'),
          message: invite.email,
        }),
    });
  }

  return (
    <>
      {resend.error && (
        <Banner
          tone="danger"
          icon="alert-circle"
          message={getErrorMessage(resend.error)}
        />
      )}
      <Button
        label={t('detail.resend')}
        icon="paper-plane-outline"
        isBusy={resend.isPending}
        isDisabled={isOffline}
        onPress={resendInvite}
      />
      <ConfirmedAction
        label={t('cancelInvite.action')}
        icon="close-circle-outline"
        buttonVariant="dangerOutline"
        title={t('cancelInvite.title')}
        message={t('cancelInvite.message', { email: invite.email })}
        cancelLabel={t('cancelInvite.keep')}
        mutation={remove}
        onSuccess={() => {
          showToast({ tone: 'success', title: t('cancelInvite.done') });
          router.dismissTo('/residents?status=invited');
        }}
      />
    </>
  );
}
