import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOffline } from '../../../api';
import { EmptyState, PagedList } from '../../../components';
import { useMembership, useServerNow } from '../../../session';
import { getDisplayState, sortActivePasses } from '../display-state';
import {
  type PassFilters,
  type PassScope,
  usePassList,
} from '../hooks/use-pass-list';
import type { GuestPass } from '../pass-state';
import { PassRow } from './pass-row';

export const PASS_SEGMENTS = ['active', 'expired', 'revoked'] as const;
export type PassSegment = (typeof PASS_SEGMENTS)[number];

const CLOCK_INTERVAL_MS = 5_000;
const MAX_ACTIVE_PASSES_PER_MEMBER = 200;

const segmentFilters: Record<PassSegment, PassFilters> = {
  // One page holds all of a member's active passes, so paging never reorders the sections.
  active: { status: ['active'], limit: MAX_ACTIVE_PASSES_PER_MEMBER },
  expired: { status: ['expired', 'exhausted'] },
  revoked: { status: ['revoked'] },
};

function filterByGuestName(passes: GuestPass[], search: string): GuestPass[] {
  return passes.filter((pass) =>
    pass.guestName.toLowerCase().includes(search.toLowerCase()),
  );
}

interface PassListProps {
  segment: PassSegment;
  scope: PassScope;
  search: string;
  onClearSearch: () => void;
}

export function PassList({
  segment,
  scope,
  search,
  onClearSearch,
}: PassListProps): ReactElement {
  const { t } = useTranslation('passes');
  const { timezone } = useMembership().community;
  const now = useServerNow(CLOCK_INTERVAL_MS);
  // While offline, the search runs on the cached list.
  const isOffline = useIsOffline();
  const query = usePassList({
    ...segmentFilters[segment],
    scope,
    search: isOffline || !search ? undefined : search,
  });
  const passes = isOffline
    ? filterByGuestName(query.data ?? [], search)
    : (query.data ?? []);

  function getSectionTitle(pass: GuestPass): string {
    const state = getDisplayState(pass, timezone, now);
    return state === 'offHours' || state === 'upcoming' || state === 'paused'
      ? t(`list.sections.${state}`)
      : t('list.sections.active');
  }

  return (
    <PagedList
      query={query}
      items={
        segment === 'active' ? sortActivePasses(passes, timezone, now) : passes
      }
      renderItem={(pass) => (
        <PassRow pass={pass} isHostShown={scope === 'community'} />
      )}
      getSectionTitle={segment === 'active' ? getSectionTitle : undefined}
      emptyState={
        search ? (
          <EmptyState
            icon="search-outline"
            tone="neutral"
            title={t('list.noMatch.title')}
            message={t(`list.noMatch.${segment}`, { search })}
            action={{ label: t('list.noMatch.action'), onPress: onClearSearch }}
          />
        ) : (
          <EmptyState
            icon="ticket-outline"
            tone={segment === 'active' ? 'accent' : 'neutral'}
            title={t(`list.empty.${segment}.title`)}
            message={t(`list.empty.${segment}.message`)}
          />
        )
      }
      hasFab
    />
  );
}
