import type { Schemas } from '../../api';
import { i18n } from '../../i18n';
import { formatUnit } from '../community-switcher/format-membership';

type Person = Pick<Schemas['RosterRow'], 'name' | 'email' | 'unit'>;

export function getDisplayName({ name, email }: Schemas['Resident']): string {
  return name ?? email;
}

export function formatResidentUnit(unit: string): string {
  return formatUnit(unit) || i18n.t('residents:noUnit');
}

/** "Unit 14 · dana@example.org". Omits `email` when `name` is null, since it is then the row's title. */
export function formatUnitAndEmail({ name, email, unit }: Person): string {
  return [formatResidentUnit(unit), name && email].filter(Boolean).join(' · ');
}
