import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, PagedList, TabScreen } from '../../../components';
import { useMembership } from '../../../session';
import { useIsLargeText } from '../../../theme';
import { EventRow } from '../components/event-row';
import { ExportButton } from '../components/export-button';
import { FilterBar } from '../components/filter-bar';
import { StreamStatusPill } from '../components/stream-status-pill';
import { createDayTitleFormatter } from '../day-titles';
import {
  type FilterSelection,
  hasActiveFilter,
  toEventFilters,
} from '../filter-selection';
import { useEventList, useRefreshEventList } from '../hooks/use-event-list';
import { useRefetchEventsOnFocus } from '../hooks/use-refetch-events-on-focus';
import { useStartOfToday } from '../hooks/use-start-of-today';

export function ActivityScreen(): ReactElement {
  const { t } = useTranslation('activity');
  const { role, community } = useMembership();
  // At large text, the status pill does not fit beside the title.
  const isLargeText = useIsLargeText();
  const today = useStartOfToday();
  const [selection, setSelection] = useState<FilterSelection>({});
  const filters = toEventFilters(selection, community.timezone, today);
  const query = useEventList(filters);
  const refreshList = useRefreshEventList(filters);
  useRefetchEventsOnFocus();
  const events = query.data ?? [];
  const formatDayTitle = useMemo(
    () => createDayTitleFormatter(community.timezone, today),
    [community.timezone, today],
  );

  const emptyState = hasActiveFilter(selection) ? (
    <EmptyState
      icon="funnel-outline"
      tone="neutral"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.action'), onPress: () => setSelection({}) }}
    />
  ) : (
    <EmptyState
      icon="time-outline"
      title={t('empty.title')}
      message={t(`empty.${role}`)}
    />
  );

  return (
    <TabScreen
      title={t('title')}
      actions={
        <>
          {!isLargeText && <StreamStatusPill />}
          {role === 'manager' && (
            <ExportButton
              selection={selection}
              filters={filters}
              hasEvents={events.length > 0}
            />
          )}
        </>
      }
      controls={
        <>
          {isLargeText && <StreamStatusPill />}
          <FilterBar selection={selection} onChange={setSelection} />
        </>
      }
    >
      <PagedList
        // The key resets the scroll position when the filters change.
        key={JSON.stringify(filters)}
        query={query}
        items={events}
        renderItem={(event) => <EventRow event={event} />}
        getSectionTitle={formatDayTitle}
        emptyState={emptyState}
        onRefresh={refreshList}
      />
    </TabScreen>
  );
}
