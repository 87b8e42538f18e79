import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, useIsOffline } from '../../../api';
import { Banner, showToast } from '../../../components';
import { useResendExpiredInvites } from '../hooks/use-resident-mutations';

export function ExpiredInvitesBanner({
  expiredCount,
}: {
  expiredCount: number;
}): ReactElement {
  const { t } = useTranslation('residents');
  const isOffline = useIsOffline();
  const resend = useResendExpiredInvites();

  async function resendAll(): Promise<void> {
    // A success unmounts this banner, which would skip the callbacks of mutate().
    try {
      const { resentCount } = await resend.mutateAsync();
      showToast({
        tone: 'success',
        title: t('list.resent', { count: resentCount }),
      });
    } catch (error) {
      showToast({
        tone: 'danger',
        title: t('list.resendFailed'),
        message: getErrorMessage(error),
      });
    }
  }

  return (
    <Banner
      message={t('list.expiredInvites', { count: expiredCount })}
      action={{
        label: t('list.resendAll'),
        isDisabled: isOffline || resend.isPending,
        onPress: () => void resendAll(),
      }}
    />
  );
}
