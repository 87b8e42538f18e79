import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, OptionSheet } from '../../../components';

const HOURS_PER_DAY = 24;
const PRESET_HOURS = [1, 2, 4, 8, 12, 24, 48, 72, 168, 336, 720];

interface PassExpiryRowProps {
  hours: number;
  onChange: (hours: number) => void;
}

export function PassExpiryRow({
  hours,
  onChange,
}: PassExpiryRowProps): ReactElement {
  const { t } = useTranslation('community');
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function formatDuration(hourCount: number): string {
    return hourCount % HOURS_PER_DAY === 0
      ? t('settings.days', { count: hourCount / HOURS_PER_DAY })
      : t('settings.hours', { count: hourCount });
  }

  const options = [...new Set([...PRESET_HOURS, hours])]
    .sort((first, second) => first - second)
    .map((value) => ({ value, label: formatDuration(value) }));

  return (
    <>
      <ListRow
        title={t('settings.defaultExpiry')}
        subtitle={t('settings.defaultExpiryHint')}
        value={formatDuration(hours)}
        hasChevron
        onPress={() => setIsSheetVisible(true)}
      />
      <OptionSheet
        isVisible={isSheetVisible}
        title={t('settings.defaultExpiry')}
        options={options}
        value={hours}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
