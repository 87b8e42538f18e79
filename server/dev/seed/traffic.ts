import { randomInt } from 'node:crypto';
import {
  getActorColumns,
  getLocalTime,
  drawRandomBoolean,
  type EventSource,
  type JoinedMembership,
  type NewGateEvent,
  type SeedContext,
} from './seed-context.js';

const HISTORY_DAYS = 30;
/** Suspended and removed members have no events more recent than this. */
const INACTIVE_DAYS = 14;

const DAILY_OPEN_PERCENTAGE = 60;
const MAIN_GATE_PERCENTAGE = 75;
const SCAN_PERCENTAGE = 35;
const TIMEOUT_PERCENTAGE = 2;
const UNKNOWN_CODE_PERCENTAGE = 25;

/** Returns a month of events that involve no guest pass. */
export function generateTraffic(context: SeedContext): NewGateEvent[] {
  const events = Array.from({ length: HISTORY_DAYS + 1 }, (_, daysAgo) =>
    generateDayTraffic(context, daysAgo),
  ).flat();
  return events.filter((event) => event.at < context.now.toJSDate());
}

function generateDayTraffic(
  context: SeedContext,
  daysAgo: number,
): NewGateEvent[] {
  const events = context.members
    .filter((member) => member.status === 'active' || daysAgo > INACTIVE_DAYS)
    .filter(() => drawRandomBoolean(DAILY_OPEN_PERCENTAGE))
    .map((member) =>
      generateMemberEvent(generateGateAndTime(context, daysAgo), member),
    );

  events.push({
    ...generateGateAndTime(context, daysAgo),
    type: 'manual',
    result: 'opened',
  });
  if (drawRandomBoolean(UNKNOWN_CODE_PERCENTAGE)) {
    events.push({
      ...generateGateAndTime(context, daysAgo),
      type: 'denied_scan',
      result: 'denied',
      reason: 'unknown',
    });
  }
  return events;
}

type GateAndTime = EventSource & { at: Date };

function generateMemberEvent(
  gateAndTime: GateAndTime,
  member: JoinedMembership,
): NewGateEvent {
  const columns = { ...gateAndTime, ...getActorColumns(member) };
  if (drawRandomBoolean(SCAN_PERCENTAGE)) {
    return { ...columns, type: 'resident_scan', result: 'opened' };
  }
  if (drawRandomBoolean(TIMEOUT_PERCENTAGE)) {
    return {
      ...columns,
      type: 'command_failed',
      result: 'failed',
      reason: 'timed_out',
    };
  }
  return { ...columns, type: 'app_open', result: 'opened' };
}

/** Returns a random gate, and a random time between 06:00 and 23:00. */
function generateGateAndTime(
  context: SeedContext,
  daysAgo: number,
): GateAndTime {
  const gate = drawRandomBoolean(MAIN_GATE_PERCENTAGE)
    ? context.mainGate
    : context.northGate;
  const hour = getLocalTime(context.now, -daysAgo, randomInt(6, 23));
  return { ...gate, at: hour.plus({ seconds: randomInt(3_600) }).toJSDate() };
}
