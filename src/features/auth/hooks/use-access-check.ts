import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../../api';
import { showToast } from '../../../components';
import { type Membership, useSession } from '../../../session';

/** Reloads the account, and reports a failure or that the given memberships are unchanged. */
export function useAccessCheck(): UseMutationResult<void, Error, Membership[]> {
  const { t } = useTranslation('auth');
  const session = useSession();

  return useMutation({
    mutationFn: async (previousMemberships: Membership[]) => {
      const { memberships } = await session.loadAccount();
      if (JSON.stringify(memberships) === JSON.stringify(previousMemberships)) {
        showToast({ tone: 'info', title: t('noAccess.unchanged') });
      }
    },
    onError: (error) =>
      showToast({
        tone: 'danger',
        title: t('noAccess.checkFailed'),
        message: getErrorMessage(error),
      }),
  });
}
