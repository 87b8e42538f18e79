import type { ReactElement } from 'react';

import { DeleteAccountSheet } from './delete-account-sheet';
import { SignOutSheet } from './sign-out-sheet';

export type AccountSheetName = 'signOut' | 'deleteAccount';

interface AccountSheetsProps {
  visibleSheet: AccountSheetName | null;
  onClose: () => void;
}

/** The confirmations of Sign out and Delete account. */
export function AccountSheets({
  visibleSheet,
  onClose,
}: AccountSheetsProps): ReactElement {
  return (
    <>
      <SignOutSheet isVisible={visibleSheet === 'signOut'} onClose={onClose} />
      <DeleteAccountSheet
        isVisible={visibleSheet === 'deleteAccount'}
        onClose={onClose}
      />
    </>
  );
}
