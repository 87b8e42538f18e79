import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '../../../components';
import { useMembership } from '../../../session';
import {
  FILTER_NAMES,
  type FilterName,
  type FilterSelection,
  type FilterSheetProps,
  getFilterLabels,
  hasActiveFilter,
} from '../filter-selection';
import { DateFilterSheet } from './date-filter-sheet';
import { DateRangeFields } from './date-range-fields';
import { GateFilterSheet } from './gate-filter-sheet';
import { MemberFilterSheet } from './member-filter-sheet';
import { TypeFilterSheet } from './type-filter-sheet';

interface FilterBarProps {
  selection: FilterSelection;
  onChange: (selection: FilterSelection) => void;
}

export function FilterBar({
  selection,
  onChange,
}: FilterBarProps): ReactElement {
  const { t } = useTranslation('activity');
  const { role } = useMembership();
  const [openFilterName, setOpenFilterName] = useState<FilterName | null>(null);
  const labels = getFilterLabels(selection);
  const filterNames = FILTER_NAMES.filter(
    (name) => name !== 'member' || role === 'manager',
  );
  // Active filters come first, so that none is hidden past the screen edge.
  const activeNames = filterNames.filter((name) => selection[name]);
  const inactiveNames = filterNames.filter((name) => !selection[name]);

  function getSheetProps<Name extends FilterName>(
    name: Name,
  ): FilterSheetProps<Name> {
    return {
      isVisible: openFilterName === name,
      value: selection[name],
      onSelect: (value) => onChange({ ...selection, [name]: value }),
      onClose: () => setOpenFilterName(null),
    };
  }

  return (
    <>
      {/* The key scrolls the row back to its start when the order changes. */}
      <ChipRow key={activeNames.join()}>
        {hasActiveFilter(selection) && (
          <Chip
            icon="close"
            label={t('filters.clearShort')}
            accessibilityLabel={t('filters.clear')}
            onPress={() => onChange({})}
          />
        )}
        {[...activeNames, ...inactiveNames].map((name) => (
          <Chip
            key={name}
            label={labels[name]}
            accessibilityLabel={t('filters.chipLabel', {
              name: t(`filters.${name}.title`),
              value: labels[name],
            })}
            hasMenu
            isSelected={selection[name] !== undefined}
            onPress={() => setOpenFilterName(name)}
          />
        ))}
      </ChipRow>
      {typeof selection.date === 'object' && (
        <DateRangeFields
          range={selection.date}
          onChange={(date) => onChange({ ...selection, date })}
        />
      )}
      <DateFilterSheet {...getSheetProps('date')} />
      <GateFilterSheet {...getSheetProps('gate')} />
      <TypeFilterSheet {...getSheetProps('type')} />
      <MemberFilterSheet {...getSheetProps('member')} />
    </>
  );
}
