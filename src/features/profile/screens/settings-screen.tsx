import { useQueryClient } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Icon,
  IconTile,
  ListGroup,
  ListRow,
  ScreenScrollView,
  Section,
  TabScreen,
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
            subtitle={t('settings.notificationsSummary')}
            hasChevron
            onPress={() => router.push('/settings/notifications')}
          />
          <ListRow
            leading={<IconTile icon="wallet-outline" tone="info" />}
            title={t('settings.wallet')}
            subtitle={t('settings.walletSummary')}
            hasChevron
            onPress={() => router.push('/settings/wallet')}
          />
        </ListGroup>
        {membership.role === 'manager' && <CommunitySection />}
        <Section title={t('settings.about')}>
          <ListGroup>
            <ListRow
              leading={<IconTile icon="shield-checkmark-outline" />}
              title={t('settings.privacy')}
              accessory={
                <Icon name="open-outline" size={18} color="textSecondary" />
              }
              onPress={openPrivacyPage}
            />
            <ListRow
              leading={<IconTile icon="information-circle-outline" />}
              title={t('settings.version')}
              value={Constants.expoConfig?.version}
            />
          </ListGroup>
        </Section>
      </ScreenScrollView>
    </TabScreen>
  );
}
