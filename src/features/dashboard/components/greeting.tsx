import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../../components';
import { useCurrentUser, useMembership, useServerNow } from '../../../session';
import { toZonedDateTime } from '../../../time';

const UPDATE_INTERVAL_MS = 60_000;

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation('dashboard');
  const { community } = useMembership();
  const firstName = useCurrentUser().name?.split(/\s/)[0] ?? '';
  const now = useServerNow(UPDATE_INTERVAL_MS);
  const { hour } = toZonedDateTime(now, community.timezone);

  return (
    <Text
      role="heading"
      variant="title"
      numberOfLines={2}
      maxFontSizeMultiplier={1.2}
    >
      {t(`greeting.${getDayPeriod(hour)}`, { firstName })}
    </Text>
  );
}
