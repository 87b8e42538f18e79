import type { BodyOf } from '../../../api';
import type { Membership } from '../../../session';
import type { GuestPass, WeeklySchedule } from '../pass-state';

export const MAX_PASS_HOURS = 720;

const MS_PER_MINUTE = 60_000;
const MS_PER_HOUR = 60 * MS_PER_MINUTE;
const DEFAULT_USE_LIMIT = 2;
const DEFAULT_SCHEDULE: WeeklySchedule = {
  weekdays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '17:00',
};

export type PassDefaults = Pick<
  Membership['community'],
  'defaultPassHours' | 'maxPassUses'
>;
export type PassInput = Omit<BodyOf<'/passes', 'post'>, 'id'>;

/** `maxUses` and `schedule` keep their values while their switches are off. */
export interface PassFormValues {
  guestName: string;
  note: string;
  /** While true, the server sets the start and `startsAt` only anchors the duration. */
  isStartingNow: boolean;
  startsAt: Date;
  expiresAt: Date;
  isUnlimited: boolean;
  maxUses: number;
  hasSchedule: boolean;
  schedule: WeeklySchedule;
}

export function truncateToMinute(instant: Date): Date {
  return new Date(
    Math.floor(instant.getTime() / MS_PER_MINUTE) * MS_PER_MINUTE,
  );
}

export function addHours(instant: Date, hours: number): Date {
  return new Date(instant.getTime() + Math.round(hours * MS_PER_HOUR));
}

export function getDurationHours({
  startsAt,
  expiresAt,
}: Pick<PassFormValues, 'startsAt' | 'expiresAt'>): number {
  return (expiresAt.getTime() - startsAt.getTime()) / MS_PER_HOUR;
}

export function getDefaultUseLimit({ maxPassUses }: PassDefaults): number {
  return Math.min(DEFAULT_USE_LIMIT, maxPassUses);
}

export function createDefaultValues(
  defaults: PassDefaults,
  now: Date,
): PassFormValues {
  const startsAt = truncateToMinute(now);

  return {
    guestName: '',
    note: '',
    isStartingNow: true,
    startsAt,
    expiresAt: addHours(startsAt, defaults.defaultPassHours),
    isUnlimited: false,
    maxUses: getDefaultUseLimit(defaults),
    hasSchedule: false,
    schedule: DEFAULT_SCHEDULE,
  };
}

export function createEditValues(
  pass: GuestPass,
  defaults: PassDefaults,
): PassFormValues {
  return {
    guestName: pass.guestName,
    note: pass.note ?? '',
    isStartingNow: false,
    startsAt: new Date(pass.startsAt),
    expiresAt: new Date(pass.expiresAt),
    isUnlimited: pass.maxUses === null,
    maxUses: pass.maxUses ?? getDefaultUseLimit(defaults),
    hasSchedule: pass.schedule !== null,
    schedule: pass.schedule ?? DEFAULT_SCHEDULE,
  };
}

/** The values for Invite again: the same guest and limits, starting now. */
export function createCopyValues(
  pass: GuestPass,
  defaults: PassDefaults,
  now: Date,
): PassFormValues {
  const values = createEditValues(pass, defaults);
  const startsAt = truncateToMinute(now);

  return {
    ...values,
    isStartingNow: true,
    startsAt,
    // The server set startsAt when the source pass was saved, so its duration is just under whole hours.
    expiresAt: addHours(startsAt, Math.ceil(getDurationHours(values))),
    maxUses: Math.min(values.maxUses, defaults.maxPassUses),
  };
}

/** Moves the expiry with the start. An expiry at or before the old start stays where it is. */
export function moveStart(
  values: PassFormValues,
  startsAt: Date,
): PassFormValues {
  const durationHours = getDurationHours(values);

  return {
    ...values,
    startsAt,
    expiresAt:
      durationHours > 0 ? addHours(startsAt, durationHours) : values.expiresAt,
  };
}

export function createPassInput(values: PassFormValues): PassInput {
  return {
    guestName: values.guestName.trim(),
    note: values.note.trim() || null,
    startsAt: values.isStartingNow ? undefined : values.startsAt.toISOString(),
    expiresAt: values.expiresAt.toISOString(),
    maxUses: values.isUnlimited ? null : values.maxUses,
    schedule: values.hasSchedule ? values.schedule : null,
  };
}
