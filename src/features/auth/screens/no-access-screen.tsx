import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOffline } from '../../../api';
import {
  Avatar,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenScrollView,
  Section,
  TabScreen,
  TextButton,
} from '../../../components';
import { useAccess, useAccount, useRefreshAccount } from '../../../session';
import { spacing, useIsLargeText } from '../../../theme';
import { CommunityList } from '../../community-switcher/community-list';
import { InviteList } from '../../community-switcher/invite-list';
import {
  type AccountSheetName,
  AccountSheets,
} from '../components/account-sheets';
import { useAccessCheck } from '../hooks/use-access-check';
import {
  getNoAccessReason,
  NO_ACCESS_ILLUSTRATIONS,
} from '../no-access-reason';

/** For a signed-in user who is uninvited, suspended or removed. */
export function NoAccessScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const isOffline = useIsOffline();
  const isLargeText = useIsLargeText();
  const refreshAccount = useRefreshAccount();
  const { membership } = useAccess();
  const { user, memberships } = useAccount();
  const [visibleSheet, setVisibleSheet] = useState<AccountSheetName | null>(
    null,
  );
  const accessCheck = useAccessCheck();

  const { reason, communityName } = getNoAccessReason(membership, memberships);
  const invites = memberships.filter(
    ({ status, isInviteExpired }) => status === 'invited' && !isInviteExpired,
  );
  const otherMemberships = memberships.filter(
    ({ id, status }) => status === 'active' && id !== membership?.id,
  );

  return (
    <TabScreen offlineDetail={t('noAccess.offlineDetail')}>
      <ScreenScrollView onRefresh={refreshAccount}>
        <EmptyState
          {...NO_ACCESS_ILLUSTRATIONS[reason]}
          title={t(`noAccess.${reason}.title`)}
          message={t(`noAccess.${reason}.message`, { communityName })}
        />
        <InviteList invites={invites} />
        {otherMemberships.length > 0 && (
          <Section title={t('switcher.otherCommunities')}>
            <CommunityList memberships={otherMemberships} />
          </Section>
        )}
        <Section title={t('noAccess.signedInAs')}>
          <ListGroup>
            <ListRow
              leading={
                !isLargeText && <Avatar name={user.name ?? ''} tone="accent" />
              }
              title={user.email}
              subtitle={user.name ?? undefined}
            />
          </ListGroup>
        </Section>
        <View style={styles.actions}>
          <Button
            label={t('noAccess.checkAgain')}
            variant={invites.length > 0 ? 'secondary' : 'primary'}
            icon="refresh"
            isBusy={accessCheck.isPending}
            isDisabled={isOffline}
            onPress={() => accessCheck.mutate(memberships)}
          />
          {!membership && (
            <Button
              label={t('noAccess.setUpCommunity')}
              variant="secondary"
              isDisabled={isOffline}
              onPress={() => router.push('/setup')}
            />
          )}
        </View>
        <View style={styles.accountActions}>
          <TextButton
            label={t('signOut.action')}
            size="compact"
            color="textSecondary"
            onPress={() => setVisibleSheet('signOut')}
          />
          <TextButton
            label={t('deleteAccount.action')}
            size="compact"
            color="danger"
            isDisabled={isOffline}
            onPress={() => setVisibleSheet('deleteAccount')}
          />
        </View>
      </ScreenScrollView>
      <AccountSheets
        visibleSheet={visibleSheet}
        onClose={() => setVisibleSheet(null)}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.md },
  accountActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.xxl,
  },
});
