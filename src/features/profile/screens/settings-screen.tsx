import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Avatar,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScrollView,
  TabScreen,
  Text,
  TextButton,
} from '../../../components';
import {
  useCurrentUser,
  useMembership,
  useRefreshAccount,
} from '../../../session';
import { useOpenPrivacyPage } from '../../auth/hooks/use-open-privacy-page';
import { formatUnitAndRole } from '../../community-switcher/format-membership';
import { CommunitySection } from '../../community/components/community-section';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation('profile');
  const router = useRouter();
  const queryClient = useQueryClient();
  const openPrivacyPage = useOpenPrivacyPage();
  const refreshAccount = useRefreshAccount();
  const name = useCurrentUser().name ?? '';
  const membership = useMembership();

  function refreshScreen(): Promise<unknown> {
    return Promise.all([
      refreshAccount(),
      queryClient.invalidateQueries({
        queryKey: [membership.communityId, 'gates'],
      }),
    ]);
  }

  return (
    <TabScreen title={t('settings.title')}>
      <ScreenScrollView onRefresh={refreshScreen}>
        <ListGroup>
          <ListRow
            leading={<Avatar name={name} tone="accent" size={52} />}
            title={name}
            subtitle={formatUnitAndRole(membership)}
            hasChevron
            onPress={() => router.push('/settings/profile')}
          />
        </ListGroup>
        <ListGroup>
          <ListRow
            leading={<IconTile icon="notifications-outline" tone="accent" />}
            title={t('settings.notifications')}
            hasChevron
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            leading={<IconTile icon="wallet-outline" tone="info" />}
            title={t('settings.wallet')}
            hasChevron
            onPress={() => router.push('/settings/wallet')}
          />
        </ListGroup>
        {membership.role === 'manager' && <CommunitySection />}
        <View style={styles.about}>
          <TextButton
            label={t('settings.privacy')}
            size="compact"
            onPress={openPrivacyPage}
          />
          <Text variant="footnote" color="textSecondary">
            {t('settings.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  about: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
