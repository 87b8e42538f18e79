import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile, OptionSheet } from '../../../components';
import type { FilterSheetProps } from '../filter-selection';
import { eventIcons, type EventType } from '../gate-event';

const TILE_SIZE = 36;
const EVENT_TYPES = Object.keys(eventIcons) as EventType[];

export function TypeFilterSheet(props: FilterSheetProps<'type'>): ReactElement {
  const { t } = useTranslation('activity');

  return (
    <OptionSheet
      {...props}
      title={t('filters.type.title')}
      options={[
        {
          value: undefined,
          label: t('filters.type.all'),
          leading: <IconTile icon="list-outline" size={TILE_SIZE} />,
        },
        ...EVENT_TYPES.map((type) => ({
          value: type,
          label: t(`filters.type.${type}`),
          leading: <IconTile {...eventIcons[type]} size={TILE_SIZE} />,
        })),
      ]}
    />
  );
}
