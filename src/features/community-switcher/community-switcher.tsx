import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useIsOffline } from '../../api';
import {
  Button,
  Icon,
  Pill,
  PressableScale,
  Sheet,
  Text,
} from '../../components';
import { useAccount, useMembership, useRefreshAccount } from '../../session';
import { maxFontScales, minHeights, spacing } from '../../theme';
import { CommunityList } from './community-list';
import { formatUnit } from './format-membership';
import { InviteList } from './invite-list';

/** The "Cedar Ridge · Unit 14" label, which opens the user's communities and invites. */
export function CommunitySwitcher(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const isOffline = useIsOffline();
  const refreshAccount = useRefreshAccount();
  const { community, unit } = useMembership();
  const { memberships } = useAccount();
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  const joinedMemberships = memberships.filter(
    ({ status }) => status === 'active' || status === 'suspended',
  );
  const invites = memberships.filter(({ status }) => status === 'invited');
  const pendingInvites = invites.filter(
    ({ isInviteExpired }) => !isInviteExpired,
  );
  const expiredInvites = invites.filter(
    ({ isInviteExpired }) => isInviteExpired,
  );
  const inviteLabel =
    pendingInvites.length > 0
      ? t('switcher.inviteCount', { count: pendingInvites.length })
      : undefined;
  const label = [community.name, formatUnit(unit)].filter(Boolean).join(' · ');

  function openSheet(): void {
    setIsSheetVisible(true);
    void refreshAccount();
  }

  function closeSheet(): void {
    setIsSheetVisible(false);
  }

  function openSetup(): void {
    closeSheet();
    router.push('/setup');
  }

  return (
    <>
      <PressableScale
        aria-label={t('switcher.label', {
          label: inviteLabel ? `${label}, ${inviteLabel}` : label,
        })}
        onPress={openSheet}
        style={styles.button}
      >
        <Text
          variant="label"
          color="textSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScales.screenTitle}
          style={styles.label}
        >
          {label}
        </Text>
        <Icon name="chevron-down" size={14} color="textSecondary" />
        {inviteLabel ? <Pill label={inviteLabel} tone="accent" /> : null}
      </PressableScale>
      <Sheet
        isVisible={isSheetVisible}
        title={t('switcher.title')}
        onClose={closeSheet}
      >
        <CommunityList
          memberships={joinedMemberships}
          onSelected={closeSheet}
        />
        <InviteList invites={[...pendingInvites, ...expiredInvites]} />
        <Button
          label={t('switcher.setUp')}
          variant="plain"
          icon="add"
          isDisabled={isOffline}
          onPress={openSetup}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: minHeights.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    // The touch target overlaps the heading below, to reduce the gap between their texts.
    marginBottom: -spacing.md,
    zIndex: 1,
  },
  label: { flexShrink: 1 },
});
