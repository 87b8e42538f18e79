import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { usePassList } from '../hooks/use-pass-list';

const MAX_CHIP_COUNT = 8;

interface RecentGuestsProps {
  /** Names that contain this text come first. */
  typedName: string;
  onSelect: (guestName: string) => void;
}

export function RecentGuests({
  typedName,
  onSelect,
}: RecentGuestsProps): ReactElement | null {
  const { t } = useTranslation('passes');
  const { data: passes = [] } = usePassList({ scope: 'own' });
  const guestNames = passes.map((pass) => pass.guestName);
  const matchingNames = guestNames.filter((guestName) =>
    guestName.toLowerCase().includes(typedName.trim().toLowerCase()),
  );
  const suggestions = [...new Set([...matchingNames, ...guestNames])].slice(
    0,
    MAX_CHIP_COUNT,
  );

  if (suggestions.length === 0) {
    return null;
  }

  return (
    <ChipRow>
      {suggestions.map((guestName) => (
        <Chip
          key={guestName}
          icon="time-outline"
          label={guestName}
          accessibilityLabel={t('form.recentGuest', { guestName })}
          isSelected={guestName === typedName}
          onPress={() => onSelect(guestName)}
        />
      ))}
    </ChipRow>
  );
}
