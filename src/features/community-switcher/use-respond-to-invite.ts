import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useApi } from '../../api';
import { showToast } from '../../components';
import {
  type Membership,
  useRefreshAccount,
  useSelectCommunity,
} from '../../session';

type InviteAnswer = 'accept' | 'decline';

/** Accepting an invite also switches to its community. */
export function useAnswerInvite(
  invite: Membership,
): UseMutationResult<unknown, Error, InviteAnswer> {
  const { t } = useTranslation('auth');
  const api = useApi();
  const refreshAccount = useRefreshAccount();
  const selectCommunity = useSelectCommunity();

  return useMutation({
    mutationFn: (answer: InviteAnswer) =>
      api.post(`/invites/{membershipId}/${answer}`, {
        params: { path: { membershipId: invite.id } },
      }),
    onSuccess: async (_result, answer) => {
      await refreshAccount();
      if (answer === 'accept') {
        selectCommunity(invite.communityId);
        showToast({
          tone: 'success',
          title: t('switcher.joined', { communityName: invite.community.name }),
        });
      }
    },
  });
}
