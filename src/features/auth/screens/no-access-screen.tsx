import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../../api';
import {
  Avatar,
  Banner,
  Button,
  EmptyState,
  ListGroup,
  ListRow,
  ScreenScrollView,
  Section,
  showToast,
  TabScreen,
  TextButton,
} from '../../../components';
import { useAccess, useAccount, useSession } from '../../../session';
import { spacing } from '../../../theme';
import { CommunityList } from '../../community-switcher/community-list';
import { InviteList } from '../../community-switcher/invite-list';
import { DeleteAccountSheet } from '../components/delete-account-sheet';
import { SignOutSheet } from '../components/sign-out-sheet';
import {
  getNoAccessReason,
  NO_ACCESS_ILLUSTRATIONS,
} from '../no-access-reason';

/** For a signed-in user who is uninvited, suspended or removed. */
export function NoAccessScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const router = useRouter();
  const session = useSession();
  const { membership } = useAccess();
  const { user, memberships } = useAccount();
  const [openSheet, setOpenSheet] = useState<'signOut' | 'deleteAccount'>();
  const check = useMutation({ mutationFn: () => session.loadAccount() });

  const { reason, communityName } = getNoAccessReason(membership, memberships);
  const invites = memberships.filter(
    ({ status, isInviteExpired }) => status === 'invited' && !isInviteExpired,
  );
  const otherMemberships = memberships.filter(
    ({ id, status }) => status === 'active' && id !== membership?.id,
  );

  function checkAgain(): void {
    check.mutate(undefined, {
      onSuccess: (account) => {
        if (
          JSON.stringify(account.memberships) === JSON.stringify(memberships)
        ) {
          showToast({ tone: 'info', title: t('noAccess.unchanged') });
        }
      },
    });
  }

  return (
    <TabScreen offlineDetail={t('noAccess.offlineDetail')}>
      <ScreenScrollView onRefresh={() => session.refreshAccount()}>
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
              leading={<Avatar name={user.name ?? ''} tone="accent" />}
              title={user.email}
              subtitle={user.name ?? undefined}
            />
          </ListGroup>
        </Section>
        {check.error && (
          <Banner
            tone="danger"
            icon="alert-circle"
            message={getErrorMessage(check.error)}
          />
        )}
        <View style={styles.actions}>
          <Button
            label={t('noAccess.checkAgain')}
            variant={invites.length > 0 ? 'secondary' : 'primary'}
            icon="refresh"
            isBusy={check.isPending}
            onPress={checkAgain}
          />
          {!membership && (
            <Button
              label={t('noAccess.setUpCommunity')}
              variant="secondary"
              onPress={() => router.push('/setup')}
            />
          )}
        </View>
        <View style={styles.accountActions}>
          <TextButton
            label={t('signOut.action')}
            size="compact"
            color="textSecondary"
            onPress={() => setOpenSheet('signOut')}
          />
          <TextButton
            label={t('deleteAccount.action')}
            size="compact"
            color="danger"
            onPress={() => setOpenSheet('deleteAccount')}
          />
        </View>
      </ScreenScrollView>
      <SignOutSheet
        isVisible={openSheet === 'signOut'}
        onClose={() => setOpenSheet(undefined)}
      />
      <DeleteAccountSheet
        isVisible={openSheet === 'deleteAccount'}
        onClose={() => setOpenSheet(undefined)}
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
