import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  Logo,
  QueryFallback,
  ScreenScrollView,
  TabScreen,
  TextButton,
} from '../../../components';
import { useSession } from '../../../session';
import { spacing, useTheme } from '../../../theme';

/** Resembles the splash screen, since the account decides which screen follows. */
function LaunchIndicator(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.indicator}>
      <Logo size={84} />
      <ActivityIndicator
        aria-label={t('loading')}
        color={colors.textSecondary}
      />
    </View>
  );
}

/** Shown to a signed-in user only while no account is cached. */
export function AccountLoadingScreen(): ReactElement {
  const { t } = useTranslation(['shell', 'auth']);
  const session = useSession();
  const accountQuery = useQuery(session.accountQuery);

  return (
    <TabScreen offlineDetail={t('accountLoading.offlineDetail')}>
      <ScreenScrollView>
        <QueryFallback query={accountQuery} skeleton={<LaunchIndicator />} />
        {(accountQuery.isError || accountQuery.isPaused) && (
          <TextButton
            label={t('auth:signOut.action')}
            size="compact"
            color="textSecondary"
            onPress={() => void session.signOut()}
          />
        )}
      </ScreenScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  indicator: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
  },
});
