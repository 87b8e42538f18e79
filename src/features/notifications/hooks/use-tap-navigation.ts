import { usePathname, useRouter } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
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
  const { memberships } = useAccount();
  const { communityId } = useMembership();
  const selectCommunity = useSelectCommunity();
  const [destination, setDestination] = useState<TapDestination>();

  const handleTap = useEffectEvent((data: NotificationData) => {
    const tapDestination = getTapDestination(data);
    if (!tapDestination) {
      return;
    }
    const isActiveMember = memberships.some(
      (membership) =>
        membership.communityId === tapDestination.communityId &&
        membership.status === 'active',
    );
    if (!isActiveMember) {
      showToast({ tone: 'info', title: t('noAccess') });
      return;
    }
    if (tapDestination.communityId !== communityId && router.canDismiss()) {
      // The open screens show records of the community that is being left.
      router.dismissAll();
    }
    selectCommunity(tapDestination.communityId);
    setDestination(tapDestination);
  });

  const openPath = useEffectEvent((path: string) => {
    if (path !== pathname) {
      router.push(path);
    }
  });

  useEffect(
    () => notifications.addTapListener((data) => handleTap(data)),
    [notifications],
  );

  // Navigating from an effect lets the selected community's navigator mount first.
  useEffect(() => {
    if (destination) {
      openPath(destination.path);
    }
  }, [destination]);
}
