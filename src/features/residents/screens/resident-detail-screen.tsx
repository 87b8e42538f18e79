import { useLocalSearchParams, useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../../api';
import {
  EmptyState,
  QueryFallback,
  ScreenScrollView,
  StackScreen,
} from '../../../components';
import { EditResidentAction } from '../components/edit-resident-action';
import { ResidentSections } from '../components/resident-sections';
import { ResidentSkeleton } from '../components/resident-skeleton';
import { useResidentDetail } from '../hooks/use-residents';

export function ResidentDetailScreen(): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const { membershipId } = useLocalSearchParams<{ membershipId: string }>();
  const query = useResidentDetail(membershipId);
  const resident = query.data;

  if (hasErrorCode(query.error, 'not_found', 'validation_failed')) {
    return (
      <StackScreen title={t('role.resident')}>
        <ScreenScrollView>
          <EmptyState
            icon="person-outline"
            tone="neutral"
            title={t('detail.notFoundTitle')}
            message={t('detail.notFoundMessage')}
            action={{
              label: t('detail.backToList'),
              onPress: () => router.dismissTo('/residents'),
            }}
          />
        </ScreenScrollView>
      </StackScreen>
    );
  }

  if (!resident) {
    return (
      <StackScreen title={t('role.resident')}>
        <ScreenScrollView>
          <QueryFallback query={query} skeleton={<ResidentSkeleton />} />
        </ScreenScrollView>
      </StackScreen>
    );
  }

  return (
    <StackScreen
      title={t(
        resident.status === 'invited'
          ? 'detail.inviteTitle'
          : `role.${resident.role}`,
      )}
      action={
        resident.status !== 'removed' && (
          <EditResidentAction resident={resident} />
        )
      }
    >
      <ResidentSections resident={resident} onRefresh={query.refetch} />
    </StackScreen>
  );
}
