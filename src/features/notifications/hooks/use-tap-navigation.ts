import { usePathname, useRouter, useSegments } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../../components';
import { type NotificationData, useServices } from '../../../services';
import {
  useAccount,
  useMembership,
  useSelectCommunity,
} from '../../../session';
import { getTapDestination, type TapDestination } from '../tap-destination';

/** Opens the record of a tapped push, in that record's community. */
export function useTapNavigation(): void {
  const { t } = useTranslation('notifications');
  const { notifications } = useServices();
  const router = useRouter();
  const pathname = usePathname();
  const [rootSegment] = useSegments();
  const { memberships } = useAccount();
  const { communityId } = useMembership();
  const selectCommunity = useSelectCommunity();
  /** A destination in another community, held until the switch has completed. */
  const pendingDestination = useRef<TapDestination>(undefined);

  const handleTap = useEffectEvent((data: NotificationData) => {
    const destination = getTapDestination(data);
    if (!destination) {
      return;
    }
    if (destination.communityId === communityId) {
      if (rootSegment !== '(member)') {
        // From set-up or a pass link, push would mount a second member layout.
        router.dismissTo(destination.path);
      } else if (destination.path !== pathname) {
        router.push(destination.path);
      }
      return;
    }
    const isActiveMember = memberships.some(
      (membership) =>
        membership.communityId === destination.communityId &&
        membership.status === 'active',
    );
    if (!isActiveMember) {
      showToast({ tone: 'info', title: t('noAccess') });
      return;
    }
    pendingDestination.current = destination;
    // Open screens close before the switch, so that a form can ask about unsaved input.
    if (router.canDismiss()) {
      router.dismissAll();
    } else {
      selectCommunity(destination.communityId);
    }
  });

  const resumePendingTap = useEffectEvent(() => {
    const destination = pendingDestination.current;
    if (!destination) {
      return;
    }
    if (destination.communityId === communityId) {
      pendingDestination.current = undefined;
      router.push(destination.path);
    } else if (router.canDismiss()) {
      // The user kept the form and has navigated on from it.
      pendingDestination.current = undefined;
    } else {
      selectCommunity(destination.communityId);
    }
  });

  useEffect(() => resumePendingTap(), [communityId, pathname]);

  useEffect(
    () => notifications.addTapListener((data) => handleTap(data)),
    [notifications],
  );
}
