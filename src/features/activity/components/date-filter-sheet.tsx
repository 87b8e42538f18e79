import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OptionSheet } from '../../../components';
import { useGetServerNow, useMembership } from '../../../session';
import { DATE_PRESETS, resolveDateRange } from '../date-filter';
import type { FilterSheetProps } from '../filter-selection';

const DATE_OPTIONS = [undefined, ...DATE_PRESETS, 'custom'] as const;

export function DateFilterSheet({
  value,
  onSelect,
  ...sheetProps
}: FilterSheetProps<'date'>): ReactElement {
  const { t } = useTranslation('activity');
  const { timezone } = useMembership().community;
  const getServerNow = useGetServerNow();

  function selectOption(option: (typeof DATE_OPTIONS)[number]): void {
    onSelect(
      option === 'custom'
        ? resolveDateRange(value ?? 'last7Days', timezone, getServerNow())
        : option,
    );
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('filters.date.title')}
      options={DATE_OPTIONS.map((option) => ({
        value: option,
        label: t(`filters.date.${option ?? 'any'}`),
      }))}
      value={typeof value === 'object' ? 'custom' : value}
      onSelect={selectOption}
    />
  );
}
