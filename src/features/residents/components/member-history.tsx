import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '../../../api';
import { EmptyState, PagedList } from '../../../components';
import { DatedEventRow } from '../../activity/components/event-row';
import { useEventList } from '../../activity/hooks/use-event-list';
import { PassRow } from '../../passes/components/pass-row';
import { usePassList } from '../../passes/hooks/use-pass-list';
import { getDisplayName } from '../format-resident';

interface MemberHistoryProps {
  resident: Schemas['Resident'];
  header: ReactNode;
}

export function MemberPasses({
  resident,
  header,
}: MemberHistoryProps): ReactElement {
  const { t } = useTranslation('residents');
  const query = usePassList({ scope: 'community', membershipId: resident.id });

  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={(pass) => <PassRow pass={pass} />}
      header={header}
      emptyState={
        <EmptyState
          icon="ticket-outline"
          title={t('detail.noPassesTitle')}
          message={t('detail.noPassesMessage', {
            name: getDisplayName(resident),
          })}
        />
      }
    />
  );
}

export function MemberActivity({
  resident,
  header,
}: MemberHistoryProps): ReactElement {
  const { t } = useTranslation('residents');
  const query = useEventList({ membershipId: resident.id });

  return (
    <PagedList
      query={query}
      items={query.data ?? []}
      renderItem={(event) => <DatedEventRow event={event} />}
      header={header}
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('detail.noActivityTitle')}
          message={t('detail.noActivityMessage')}
        />
      }
    />
  );
}
