import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useAccess, useCurrentUser, useSession } from '../../../session';

interface SignOutSheetProps {
  isVisible: boolean;
  onClose: () => void;
}

export function SignOutSheet({
  isVisible,
  onClose,
}: SignOutSheetProps): ReactElement {
  const { t } = useTranslation('auth');
  const session = useSession();
  const { email } = useCurrentUser();
  const isActiveMember = useAccess().membership?.status === 'active';

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('signOut.title')}
      message={
        isActiveMember
          ? t('signOut.memberMessage')
          : t('signOut.nonMemberMessage', { email })
      }
      confirmLabel={t('signOut.action')}
      variant="primary"
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    />
  );
}
