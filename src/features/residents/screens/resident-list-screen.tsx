import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { useIsOffline } from '../../../api';
import {
  Fab,
  PagedList,
  SearchField,
  SegmentedControl,
  TabScreen,
  TextButton,
} from '../../../components';
import { ExpiredInvitesBanner } from '../components/expired-invites-banner';
import { ImportPrompt } from '../components/import-prompt';
import { ResidentListEmptyState } from '../components/resident-list-empty-state';
import { ResidentRow } from '../components/resident-row';
import { useInvalidateResidents } from '../hooks/use-resident-mutations';
import {
  LISTED_STATUSES,
  type ListedStatus,
  useResidentCounts,
  useResidentList,
} from '../hooks/use-residents';

const SEARCH_DEBOUNCE_MS = 250;

export function ResidentListScreen(): ReactElement {
  const { t } = useTranslation('residents');
  const router = useRouter();
  const isOffline = useIsOffline();
  const params = useLocalSearchParams<{ status?: string }>();
  const status =
    LISTED_STATUSES.find((candidate) => candidate === params.status) ??
    'active';
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim(), SEARCH_DEBOUNCE_MS);
  const list = useResidentList(status, search);
  const { data: counts, refetch: refetchCounts } = useResidentCounts(search);
  const invalidateResidents = useInvalidateResidents();

  // The tab stays mounted while invitees sign in and other managers make changes.
  useFocusEffect(
    useCallback(() => void invalidateResidents(), [invalidateResidents]),
  );

  function selectStatus(selectedStatus: ListedStatus): void {
    router.setParams({ status: selectedStatus });
    // The selected list reloads, and its count must agree with it.
    void refetchCounts();
  }

  function formatSegmentLabel(segmentStatus: ListedStatus): string {
    const label = t(`status.${segmentStatus}`);
    return counts
      ? t('list.statusWithCount', {
          status: label,
          count: counts[`${segmentStatus}Count`],
        })
      : label;
  }

  function renderHeader(): ReactElement | undefined {
    if (!counts || search !== '' || status === 'suspended') {
      return undefined;
    }
    if (counts.expiredInviteCount > 0) {
      return <ExpiredInvitesBanner expiredCount={counts.expiredInviteCount} />;
    }
    const memberCount =
      counts.activeCount + counts.invitedCount + counts.suspendedCount;
    return memberCount === 1 && status === 'active' ? (
      <ImportPrompt />
    ) : undefined;
  }

  return (
    <TabScreen
      title={t('list.title')}
      actions={
        <TextButton
          label={t('list.import')}
          isDisabled={isOffline}
          onPress={() => router.push('/residents/import')}
        />
      }
      controls={
        <>
          <SearchField
            placeholder={t('list.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          <SegmentedControl
            label={t('list.statusLabel')}
            options={LISTED_STATUSES.map((value) => ({
              value,
              label: formatSegmentLabel(value),
            }))}
            value={status}
            onChange={selectStatus}
          />
        </>
      }
    >
      <PagedList
        // The key resets the scroll position.
        key={`${status} ${search}`}
        // A refresh reloads the counts as well as the rows.
        onRefresh={invalidateResidents}
        query={list}
        items={list.data ?? []}
        renderItem={(resident) => (
          <ResidentRow
            resident={resident}
            impliedStatus={status === 'invited' ? 'invited' : 'active'}
          />
        )}
        header={renderHeader()}
        emptyState={
          <ResidentListEmptyState
            status={status}
            search={search}
            counts={counts}
            onSelectStatus={selectStatus}
          />
        }
        hasFab
      />
      <Fab
        label={t('list.invite')}
        icon="person-add-outline"
        isDisabled={isOffline}
        onPress={() => router.push('/residents/invite')}
      />
    </TabScreen>
  );
}
