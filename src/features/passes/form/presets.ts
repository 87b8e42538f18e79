import type { IconName } from '../../../components';
import {
  addHours,
  getDefaultUseLimit,
  getDurationHours,
  MAX_PASS_HOURS,
  type PassDefaults,
  type PassFormValues,
  truncateToMinute,
} from './pass-form-values';

export interface PassPreset {
  name: 'visitor' | 'delivery' | 'party' | 'regular';
  icon: IconName;
  durationHours: number;
  /** Null means unlimited. */
  maxUses: number | null;
  hasSchedule: boolean;
}

export function listPresets(defaults: PassDefaults): PassPreset[] {
  const maxUses = getDefaultUseLimit(defaults);

  return [
    {
      name: 'visitor',
      icon: 'person-outline',
      durationHours: defaults.defaultPassHours,
      maxUses,
      hasSchedule: false,
    },
    {
      name: 'delivery',
      icon: 'cube-outline',
      durationHours: 4,
      maxUses,
      hasSchedule: false,
    },
    {
      name: 'party',
      icon: 'balloon-outline',
      durationHours: 6,
      maxUses: null,
      hasSchedule: false,
    },
    {
      name: 'regular',
      icon: 'repeat-outline',
      durationHours: MAX_PASS_HOURS,
      maxUses: null,
      hasSchedule: true,
    },
  ];
}

export function applyPreset(
  values: PassFormValues,
  preset: PassPreset,
  now: Date,
): PassFormValues {
  const startsAt = values.isStartingNow
    ? truncateToMinute(now)
    : values.startsAt;

  return {
    ...values,
    startsAt,
    expiresAt: addHours(startsAt, preset.durationHours),
    isUnlimited: preset.maxUses === null,
    maxUses: preset.maxUses ?? values.maxUses,
    hasSchedule: preset.hasSchedule,
  };
}

export function matchesPreset(
  values: PassFormValues,
  preset: PassPreset,
): boolean {
  return (
    getDurationHours(values) === preset.durationHours &&
    (values.isUnlimited ? null : values.maxUses) === preset.maxUses &&
    values.hasSchedule === preset.hasSchedule
  );
}
