import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api';
import { showToast } from '../../components';
import {
  type Membership,
  useRefreshAccount,
  useSelectCommunity,
} from '../../session';

type InviteAction = 'accept' | 'decline';

/** Accepting an invite also switches to its community. */
export function useRespondToInvite(
  invite: Membership,
): UseMutationResult<unknown, Error, InviteAction> {
  const { t } = useTranslation('auth');
  const api = useApi();
  const refreshAccount = useRefreshAccount();
  const selectCommunity = useSelectCommunity();

  return useMutation({
    mutationFn: (action: InviteAction) =>
      api.post(`/invites/{membershipId}/${action}`, {
        params: { path: { membershipId: invite.id } },
      }),
    onSuccess: async (_result, action) => {
      await refreshAccount();
      if (action === 'accept') {
        selectCommunity(invite.communityId);
        showToast({
          tone: 'success',
          title: t('switcher.joined', { communityName: invite.community.name }),
        });
      }
    },
    // The invite may have been cancelled, or accepted by a request that timed out.
    onError: () => void refreshAccount(),
  });
}
