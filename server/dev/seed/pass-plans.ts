import type { DateTime } from 'luxon';
import type { WeeklySchedule } from '../../src/db/schema/index.js';
import { MANAGER_EMAIL, RESIDENT_EMAIL, SUSPENDED_EMAIL } from './members.js';
import { getLocalTime } from './seed-context.js';

const SATURDAY = 6;

/** A pass and its history. Its status and use count follow from the history. */
export interface PassPlan {
  hostEmail: string;
  guestName: string;
  note?: string;
  startsAt: DateTime;
  durationHours: number;
  maxUses: number | null;
  schedule?: WeeklySchedule;
  /** Each offset, here and below, is relative to startsAt. */
  entryOffsetHours?: number[];
  denials?: { offsetHours: number; reason: string }[];
  revocation?: { offsetHours: number; revokerEmail: string };
}

export function listPassPlans(now: DateTime): PassPlan[] {
  return [
    ...listCurrentResidentPlans(now).map(assignToResident),
    ...listEndedResidentPlans(now).map(assignToResident),
    ...listOtherMemberPlans(now),
  ];
}

type ResidentPlan = Omit<PassPlan, 'hostEmail'>;

function assignToResident(plan: ResidentPlan): PassPlan {
  return { ...plan, hostEmail: RESIDENT_EMAIL };
}

function listCurrentResidentPlans(now: DateTime): ResidentPlan[] {
  const nextSaturday = now.plus({ weeks: 1 }).set({ weekday: SATURDAY });
  const lastMonday = now.startOf('week').minus({ weeks: 1 });
  return [
    {
      guestName: 'Maria Lopez',
      note: 'Bringing the spare keys',
      startsAt: now.startOf('hour').minus({ hours: 2 }),
      durationHours: 10,
      maxUses: 2,
      entryOffsetHours: [1.7],
      denials: [{ offsetHours: -0.15, reason: 'not_started' }],
    },
    {
      guestName: 'Grocery delivery',
      startsAt: now.startOf('minute').minus({ hours: 3, minutes: 18 }),
      durationHours: 4,
      maxUses: 2,
    },
    {
      guestName: 'Greenleaf crew',
      note: 'Lawn and hedges',
      startsAt: lastMonday,
      durationHours: 29 * 24,
      maxUses: null,
      schedule: { weekdays: [2, 5], startTime: '08:00', endTime: '12:00' },
      // Tuesday and Friday morning, and Friday afternoon.
      entryOffsetHours: [24 + 8.1, 4 * 24 + 8.4],
      denials: [{ offsetHours: 4 * 24 + 14.2, reason: 'outside_schedule' }],
    },
    {
      guestName: 'Birthday party',
      startsAt: getLocalTime(nextSaturday, 0, 16),
      durationHours: 7,
      maxUses: 25,
    },
    {
      guestName: 'James Okafor',
      note: 'Staying for the long weekend',
      startsAt: getLocalTime(now, 10, 12),
      durationHours: 72,
      maxUses: 10,
    },
  ];
}

function listEndedResidentPlans(now: DateTime): ResidentPlan[] {
  return [
    {
      guestName: 'Pool service',
      startsAt: getLocalTime(now, -3, 7),
      durationHours: 24,
      maxUses: 2,
      entryOffsetHours: [2.3],
      denials: [{ offsetHours: 48.1, reason: 'expired' }],
    },
    {
      guestName: 'Mom',
      startsAt: getLocalTime(now, -12, 10),
      durationHours: 72,
      maxUses: 3,
      entryOffsetHours: [1.2, 9.6, 27.4],
      denials: [{ offsetHours: 32.8, reason: 'exhausted' }],
    },
    {
      guestName: 'Window cleaners',
      note: 'Rescheduled for next month',
      startsAt: getLocalTime(now, -6, 8),
      durationHours: 48,
      maxUses: 4,
      denials: [{ offsetHours: 25.2, reason: 'revoked' }],
      revocation: { offsetHours: 3, revokerEmail: RESIDENT_EMAIL },
    },
  ];
}

function listOtherMemberPlans(now: DateTime): PassPlan[] {
  const createVisitPlan = (
    hostEmail: string,
    guestName: string,
    dayOffset: number,
    overrides: Partial<PassPlan> = {},
  ): PassPlan => ({
    hostEmail,
    guestName,
    startsAt: getLocalTime(now, dayOffset, 9),
    durationHours: 24,
    maxUses: 2,
    entryOffsetHours: dayOffset < 0 ? [2.45] : [],
    ...overrides,
  });
  const weekLongStay = { durationHours: 7 * 24, maxUses: 10 };
  return [
    createVisitPlan(MANAGER_EMAIL, 'Summit Roofing', -2, weekLongStay),
    createVisitPlan(MANAGER_EMAIL, 'Fire inspector', 3),
    createVisitPlan(MANAGER_EMAIL, 'Anand Nair', -18, {
      entryOffsetHours: [3.1, 10.6],
    }),
    createVisitPlan('sam@example.org', 'Chloé Martin', -1, weekLongStay),
    createVisitPlan('tess@example.org', '王小明', -4, weekLongStay),
    createVisitPlan('yusuf@example.org', 'Piano tuner', 1),
    createVisitPlan('grace@example.org', 'Bayside Plumbing', -8),
    createVisitPlan('keiko@example.org', 'Furniture delivery', -15, {
      maxUses: 1,
    }),
    createVisitPlan('jamal@example.org', 'Book club', -22, {
      maxUses: null,
      entryOffsetHours: [9.8, 9.9, 10.05, 10.2, 10.3],
    }),
    createVisitPlan('rosa@example.org', 'Elena Delgado', -27),
    createVisitPlan('rob@example.org', 'Moving crew', -9, {
      ...weekLongStay,
      denials: [{ offsetHours: 49.5, reason: 'revoked' }],
      revocation: { offsetHours: 30, revokerEmail: MANAGER_EMAIL },
    }),
    createVisitPlan(SUSPENDED_EMAIL, 'Dog walker', -20, {
      durationHours: 29 * 24,
      maxUses: null,
      denials: [{ offsetHours: 18 * 24 + 2.2, reason: 'suspended' }],
    }),
  ];
}
