import { useMemo } from 'react';

import { useMembership, useServerNow } from '../../../session';
import { getStartOfDay, toIsoDate } from '../date-filter';

const DAY_CHECK_INTERVAL_MS = 60_000;

/** Midnight in the community's time zone. It is the same object until the day changes. */
export function useStartOfToday(): Date {
  const { timezone } = useMembership().community;
  const isoDate = toIsoDate(useServerNow(DAY_CHECK_INTERVAL_MS), timezone);

  return useMemo(() => getStartOfDay(isoDate, timezone), [isoDate, timezone]);
}
