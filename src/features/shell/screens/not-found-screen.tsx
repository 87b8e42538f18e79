import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView, StackScreen } from '../../../components';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const router = useRouter();

  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{ label: t('goHome'), onPress: () => router.replace('/') }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
