import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, hasErrorCode, useIsOffline } from '../../../api';
import { Banner } from '../../../components';
import { useIsSignedOutByServer } from '../../../session';

/** Shows the first that applies: the last attempt's error, the offline state, a sign-out by the server. */
export function SignInNotice({
  error,
}: {
  error: Error | null;
}): ReactElement | null {
  const { t } = useTranslation(['auth', 'common']);
  const isOffline = useIsOffline();
  const isSignedOutByServer = useIsSignedOutByServer();

  if (error) {
    const message = hasErrorCode(error, 'invalid_code')
      ? t('signIn.browserFailed')
      : getErrorMessage(error);
    return <Banner tone="danger" icon="alert-circle" message={message} />;
  }
  if (isOffline) {
    return (
      <Banner
        icon="cloud-offline-outline"
        message={t('common:offlineBanner', {
          detail: t('signIn.offlineDetail'),
        })}
      />
    );
  }
  return isSignedOutByServer ? (
    <Banner
      tone="info"
      icon="information-circle"
      message={t('signIn.signedOutByServer')}
    />
  ) : null;
}
