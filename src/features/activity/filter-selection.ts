import { i18n } from '../../i18n';
import { type DateFilter, resolveDateRange } from './date-filter';
import type { EventFilters, EventType } from './gate-event';

const t = i18n.getFixedT('en', 'activity');

interface NamedRecord {
  id: string;
  name: string;
}

/** What the user chose in the filter sheets. An absent field matches everything. */
export interface FilterSelection {
  date?: DateFilter;
  gate?: NamedRecord;
  type?: EventType;
  member?: NamedRecord;
}

export type FilterName = keyof FilterSelection;

export interface FilterSheetProps<Name extends FilterName> {
  isVisible: boolean;
  value: FilterSelection[Name];
  onSelect: (value: FilterSelection[Name]) => void;
  onClose: () => void;
}

export const FILTER_NAMES: FilterName[] = ['date', 'gate', 'type', 'member'];

export function hasActiveFilter(selection: FilterSelection): boolean {
  return FILTER_NAMES.some((name) => selection[name] !== undefined);
}

export function toEventFilters(
  { date, gate, type, member }: FilterSelection,
  timeZone: string,
  now: Date,
): EventFilters {
  return {
    ...(date && resolveDateRange(date, timeZone, now)),
    gateId: gate?.id,
    type,
    membershipId: member?.id,
  };
}

export function getFilterLabels({
  date,
  gate,
  type,
  member,
}: FilterSelection): Record<FilterName, string> {
  const dateKey = typeof date === 'object' ? 'custom' : (date ?? 'any');
  return {
    date: t(`filters.date.${dateKey}`),
    gate: gate?.name ?? t('filters.gate.all'),
    type: t(`filters.type.${type ?? 'all'}`),
    member: member?.name ?? t('filters.member.all'),
  };
}
