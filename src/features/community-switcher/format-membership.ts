import { i18n } from '../../i18n';
import type { Membership } from '../../session';

/** "Unit 14" for a number such as "14" or "B2"; an address such as "12 Oak Lane" unchanged. */
export function formatUnit(unit: string): string {
  return /^\S+$/.test(unit) ? i18n.t('auth:switcher.unit', { unit }) : unit;
}

/** For example "Unit 14 · Manager". */
export function formatUnitAndRole({ unit, role }: Membership): string {
  return [formatUnit(unit), i18n.t(`auth:switcher.${role}`)]
    .filter(Boolean)
    .join(' · ');
}
