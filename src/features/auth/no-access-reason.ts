import type { IconName } from '../../components';
import type { Membership } from '../../session';
import type { Tone } from '../../theme';

export const NO_ACCESS_ILLUSTRATIONS = {
  noInvite: { icon: 'mail-outline', tone: 'accent' },
  expiredInvite: { icon: 'hourglass-outline', tone: 'warning' },
  invited: { icon: 'mail-open-outline', tone: 'accent' },
  suspended: { icon: 'pause-circle-outline', tone: 'warning' },
  removed: { icon: 'person-remove-outline', tone: 'neutral' },
} satisfies Record<string, { icon: IconName; tone: Tone }>;

interface NoAccessReason {
  reason: keyof typeof NO_ACCESS_ILLUSTRATIONS;
  communityName?: string;
}

export function getNoAccessReason(
  currentMembership: Membership | undefined,
  memberships: Membership[],
): NoAccessReason {
  if (currentMembership) {
    return {
      reason:
        currentMembership.status === 'suspended' ? 'suspended' : 'removed',
      communityName: currentMembership.community.name,
    };
  }
  // Without a current membership, each entry of `memberships` is an invite.
  const invite =
    memberships.find(({ isInviteExpired }) => !isInviteExpired) ??
    memberships[0];
  if (!invite) {
    return { reason: 'noInvite' };
  }
  return {
    reason: invite.isInviteExpired ? 'expiredInvite' : 'invited',
    communityName: invite.community.name,
  };
}
