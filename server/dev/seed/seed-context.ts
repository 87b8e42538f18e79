import { randomInt } from 'node:crypto';
import type { DateTime } from 'luxon';
import type { gateEvents, Membership } from '../../src/db/schema/index.js';

export type NewGateEvent = typeof gateEvents.$inferInsert;
export type JoinedMembership = Membership & { userId: string };

/** The columns that attribute an event to a gate. */
export interface EventSource {
  communityId: string;
  gateId: string;
  controllerId: string;
}

export interface SeedContext {
  /** In the community's time zone. */
  now: DateTime;
  mainGate: EventSource;
  northGate: EventSource;
  members: JoinedMembership[];
}

export function getMember(
  { members }: SeedContext,
  email: string,
): JoinedMembership {
  const member = members.find((candidate) => candidate.email === email);
  if (!member) {
    throw new Error(`the seed has no joined member with email ${email}`);
  }
  return member;
}

/** Returns the columns that attribute an event to `member`. */
export function getActorColumns(
  member: JoinedMembership,
): Pick<NewGateEvent, 'actorUserId' | 'membershipId' | 'unit'> {
  return {
    actorUserId: member.userId,
    membershipId: member.id,
    unit: member.unit,
  };
}

/** Returns `hour` o'clock, `dayOffset` days from the day of `now`. */
export function getLocalTime(
  now: DateTime,
  dayOffset: number,
  hour: number,
): DateTime {
  return now.startOf('day').plus({ days: dayOffset }).set({ hour });
}

export function drawRandomBoolean(truePercentage: number): boolean {
  return randomInt(100) < truePercentage;
}
