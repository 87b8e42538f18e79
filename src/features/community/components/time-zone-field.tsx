import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import {
  EmptyState,
  IconTile,
  ListGroup,
  ListRow,
  OptionRow,
  SearchField,
  Section,
  Sheet,
} from '../../../components';
import { useServerNow } from '../../../session';
import { formatTime } from '../../../time';
import { getTimeZoneLabel, searchTimeZones } from '../time-zones';

const CLOCK_INTERVAL_MS = 10_000;

interface TimeZoneFieldProps {
  /** An IANA zone id. */
  value: string;
  onChange: (id: string) => void;
}

function TimeZoneOptions({
  search,
  value,
  onChange,
}: TimeZoneFieldProps & { search: string }): ReactElement {
  const { t } = useTranslation('community');
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const ids = searchTimeZones(search, value);

  if (ids.length === 0) {
    return (
      <EmptyState
        icon="globe-outline"
        tone="neutral"
        title={t('timeZone.noMatch.title')}
        message={t('timeZone.noMatch.message')}
      />
    );
  }
  return (
    <View role="radiogroup" aria-label={t('timeZone.label')}>
      {ids.map((id) => {
        const { name, location } = getTimeZoneLabel(id);
        return (
          <OptionRow
            key={id}
            label={name}
            description={`${formatTime(now, id)} · ${location}`}
            isSelected={id === value}
            onPress={() => onChange(id)}
          />
        );
      })}
    </View>
  );
}

export function TimeZoneField({
  value,
  onChange,
}: TimeZoneFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [search, setSearch] = useState('');
  const label = getTimeZoneLabel(value);

  function openSheet(): void {
    Keyboard.dismiss();
    setSearch('');
    setIsSheetVisible(true);
  }

  function selectTimeZone(id: string): void {
    onChange(id);
    setIsSheetVisible(false);
  }

  return (
    <Section title={t('timeZone.label')} footer={t('timeZone.hint')}>
      <ListGroup>
        <ListRow
          leading={<IconTile icon="globe-outline" tone="info" />}
          title={label.name}
          subtitle={label.location}
          accessibilityLabel={t('timeZone.rowLabel', { ...label })}
          hasChevron
          onPress={openSheet}
        />
      </ListGroup>
      <Sheet
        isVisible={isSheetVisible}
        isTall
        title={t('timeZone.label')}
        header={
          <SearchField
            placeholder={t('timeZone.search')}
            value={search}
            onChangeText={setSearch}
          />
        }
        onClose={() => setIsSheetVisible(false)}
      >
        <TimeZoneOptions
          search={search}
          value={value}
          onChange={selectTimeZone}
        />
      </Sheet>
    </Section>
  );
}
