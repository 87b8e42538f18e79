import { useQueryClient } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenScrollView, TabScreen } from '../../../components';
import { spacing } from '../../../theme';
import { CommunitySwitcher } from '../../community-switcher/community-switcher';
import { NotificationPromptCard } from '../../notifications/components/notification-prompt-card';
import { CardBoundary } from '../components/card-boundary';
import { GateCard } from '../components/gate-card';
import { Greeting } from '../components/greeting';
import { RecentActivity } from '../components/recent-activity';
import { ResidentPassCard } from '../components/resident-pass-card';
import { useResidentSecret } from '../hooks/use-resident-secret';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation('dashboard');
  const queryClient = useQueryClient();
  const { secret } = useResidentSecret();
  const [isCodeFullScreen, setIsCodeFullScreen] = useState(false);

  return (
    <TabScreen offlineDetail={secret ? t('offlineDetail') : undefined}>
      <ScreenScrollView onRefresh={() => queryClient.invalidateQueries()}>
        <View style={styles.header}>
          <CardBoundary>
            <CommunitySwitcher />
            <Greeting />
          </CardBoundary>
        </View>
        <CardBoundary>
          <GateCard onShowPass={() => setIsCodeFullScreen(true)} />
        </CardBoundary>
        <CardBoundary>
          <ResidentPassCard
            isFullScreen={isCodeFullScreen}
            onFullScreenChange={setIsCodeFullScreen}
          />
        </CardBoundary>
        <CardBoundary>
          <NotificationPromptCard />
        </CardBoundary>
        <CardBoundary>
          <RecentActivity />
        </CardBoundary>
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // The switcher's touch target already provides space above its label.
  header: { marginTop: -spacing.sm },
});
