import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ScreenScrollView, StackScreen } from '../../../components';
import { useHomePath } from '../../../session';

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation('shell');
  const router = useRouter();
  const homePath = useHomePath();

  return (
    <StackScreen>
      <ScreenScrollView>
        <EmptyState
          icon="compass-outline"
          title={t('notFound.title')}
          message={t('notFound.message')}
          action={{
            label: t('goHome'),
            onPress: () => router.dismissTo(homePath),
          }}
        />
      </ScreenScrollView>
    </StackScreen>
  );
}
