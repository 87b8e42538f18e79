import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../../../components';
import { useMembership } from '../../../session';
import { fontFamilies, useTheme } from '../../../theme';

const TAB_BAR_HEIGHT = 56;

type TabIconName = 'home' | 'ticket' | 'time' | 'people' | 'settings';
type TabOptions = ComponentProps<typeof Tabs.Screen>['options'];

function createTabOptions(title: string, iconName: TabIconName): TabOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <Icon
        name={focused ? iconName : `${iconName}-outline`}
        color={focused ? 'accent' : 'textSecondary'}
        size={24}
      />
    ),
  };
}

export function TabLayout(): ReactElement {
  const { t } = useTranslation('shell');
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { role } = useMembership();

  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: {
          fontFamily: fontFamilies.semibold,
          fontWeight: 'normal',
          fontSize: 11,
          lineHeight: 14,
        },
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom, elevation: 0 },
      }}
    >
      <Tabs.Screen
        name="index"
        options={createTabOptions(t('tabs.home'), 'home')}
      />
      <Tabs.Screen
        name="passes"
        options={createTabOptions(t('tabs.passes'), 'ticket')}
      />
      <Tabs.Screen
        name="activity"
        options={createTabOptions(t('tabs.activity'), 'time')}
      />
      <Tabs.Protected guard={role === 'manager'}>
        <Tabs.Screen
          name="residents"
          options={createTabOptions(t('tabs.residents'), 'people')}
        />
      </Tabs.Protected>
      <Tabs.Screen
        name="settings"
        options={createTabOptions(t('tabs.settings'), 'settings')}
      />
    </Tabs>
  );
}
