import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../../../components';
import { useSession } from '../../../session';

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

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title={t('signOut.title')}
      message={t('signOut.message')}
      confirmLabel={t('signOut.action')}
      variant="primary"
      onConfirm={() => void session.signOut()}
      onClose={onClose}
    />
  );
}
