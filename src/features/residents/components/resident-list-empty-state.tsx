import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { EmptyState } from '../../../components';
import { LISTED_STATUSES, type ListedStatus } from '../hooks/use-residents';

const iconByStatus = {
  active: 'people-outline',
  invited: 'mail-outline',
  suspended: 'pause-circle-outline',
} as const;

interface ResidentListEmptyStateProps {
  status: ListedStatus;
  search: string;
  counts: Schemas['ResidentCounts'] | undefined;
  onSelectStatus: (status: ListedStatus) => void;
}

export function ResidentListEmptyState({
  status,
  search,
  counts,
  onSelectStatus,
}: ResidentListEmptyStateProps): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();

  if (search !== '') {
    const statusWithMatches = LISTED_STATUSES.find(
      (candidate) => candidate !== status && counts?.[`${candidate}Count`],
    );
    return (
      <EmptyState
        icon="search-outline"
        tone="neutral"
        title={t('list.noMatchTitle')}
        message={t('list.noMatchMessage', { search })}
        action={
          statusWithMatches && {
            label: t('list.showMatches', {
              status: t(`status.${statusWithMatches}`),
            }),
            onPress: () => onSelectStatus(statusWithMatches),
          }
        }
      />
    );
  }

  const importAction = {
    label: t('list.importRoster'),
    onPress: () => router.push('/residents/import'),
  };
  return (
    <EmptyState
      icon={iconByStatus[status]}
      title={t(`list.empty.${status}.title`)}
      message={t(`list.empty.${status}.message`)}
      action={status === 'invited' ? importAction : undefined}
    />
  );
}
