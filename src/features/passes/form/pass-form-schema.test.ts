import { createPassFormSchema } from './pass-form-schema';
import {
  addHours,
  createDefaultValues,
  type PassFormValues,
} from './pass-form-values';

// A Tuesday.
const now = new Date('2027-01-12T09:41-08:00');
const schema = createPassFormSchema({
  maxUseLimit: 10,
  timeZone: 'America/Los_Angeles',
  getNow: () => now,
});

function listErrors(overrides: Partial<PassFormValues>): string[] {
  const values = {
    ...createDefaultValues({ defaultPassHours: 24, maxPassUses: 10 }, now),
    guestName: 'Maria Lopez',
    ...overrides,
  };
  return (schema.safeParse(values).error?.issues ?? []).map(
    (issue) => `${issue.path.join('.')}: ${issue.message}`,
  );
}

function createSchedule(weekdays: number[]): PassFormValues['schedule'] {
  return { weekdays, startTime: '08:00', endTime: '12:00' };
}

it.each<[string, Partial<PassFormValues>]>([
  ['the default limits', {}],
  ['a name of 60 emoji', { guestName: '🍕'.repeat(60) }],
  [
    'a start in the past',
    { isStartingNow: false, startsAt: addHours(now, -5) },
  ],
  ['a window of exactly 720 hours', { expiresAt: addHours(now, 720) }],
  ['maxUses equal to maxUseLimit', { maxUses: 10 }],
  [
    'an invalid maxUses while isUnlimited is true',
    { maxUses: 0, isUnlimited: true },
  ],
  [
    'an empty schedule while hasSchedule is false',
    { schedule: createSchedule([]) },
  ],
])('accepts %s', (_description, overrides) => {
  expect(listErrors(overrides)).toEqual([]);
});

it.each<[string, Partial<PassFormValues>, string]>([
  ['a blank name', { guestName: '  ' }, "guestName: Enter your guest's name."],
  [
    'a name of 61 characters',
    { guestName: 'a'.repeat(61) },
    'guestName: Use 60 characters or fewer. This has 61.',
  ],
  [
    'a note of 501 characters',
    { note: 'a'.repeat(501) },
    'note: Use 500 characters or fewer. This has 501.',
  ],
  [
    'an expiry equal to the start',
    { isStartingNow: false, startsAt: addHours(now, 24) },
    'expiresAt: Pick an expiry after the start time.',
  ],
  [
    'an expiry in the past',
    {
      isStartingNow: false,
      startsAt: addHours(now, -5),
      expiresAt: addHours(now, -1),
    },
    'expiresAt: That time has already passed. Pick a later expiry.',
  ],
  [
    'a window over 720 hours',
    { expiresAt: addHours(now, 720.1) },
    'expiresAt: A pass can last 30 days at most.',
  ],
  ['maxUses of 0', { maxUses: 0 }, 'maxUses: Enter a number from 1 to 10.'],
  [
    'maxUses over maxUseLimit',
    { maxUses: 11 },
    'maxUses: Enter a number from 1 to 10.',
  ],
  [
    'a schedule without weekdays',
    { hasSchedule: true, schedule: createSchedule([]) },
    'schedule: Pick at least one day.',
  ],
  [
    'a schedule whose first hours follow the expiry',
    { hasSchedule: true, schedule: createSchedule([5]) },
    'schedule: The pass expires before any of these hours come around. Add a day or pick a later expiry.',
  ],
])('rejects %s', (_description, overrides, expected) => {
  expect(listErrors(overrides)).toEqual([expected]);
});
