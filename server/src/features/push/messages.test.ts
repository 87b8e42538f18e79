import { describe, expect, it } from 'vitest';
import {
  formatControllerAlertPush,
  formatEventPush,
  type EventDetails,
} from './messages.js';

const at = new Date('2027-01-12T17:12:00Z');
const timezone = 'America/Los_Angeles';

function createEvent(overrides: Partial<EventDetails>): EventDetails {
  return {
    type: 'guest_scan',
    reason: null,
    unit: '14',
    remainingUses: null,
    at,
    timezone,
    gateName: 'Main gate',
    actorName: 'Dana Reyes',
    guestName: 'Maria Lopez',
    ...overrides,
  };
}

describe('formatEventPush for the actor', () => {
  it.each([
    [2, 'Main gate, 9:12 AM. 2 uses left.'],
    [1, 'Main gate, 9:12 AM. 1 use left.'],
    [0, 'Main gate, 9:12 AM. No uses left.'],
    [null, 'Main gate, 9:12 AM.'],
  ])('names the guest when remainingUses is %s', (remainingUses, body) => {
    const text = formatEventPush(createEvent({ remainingUses }), true);

    expect(text).toEqual({ title: 'Maria Lopez has arrived', body });
  });

  it.each([
    ['revoked', 'The pass was revoked.'],
    ['exhausted', 'The pass has no uses left.'],
    ['expired', 'The pass has expired.'],
    ['not_started', "The pass hasn't started yet."],
    ['outside_schedule', "The pass isn't valid on this day or at this time."],
  ])('explains the denial reason %s', (reason, explanation) => {
    const event = createEvent({ type: 'denied_scan', reason });

    expect(formatEventPush(event, true)).toEqual({
      title: 'Maria Lopez was declined',
      body: `Main gate, 9:12 AM. ${explanation}`,
    });
  });

  it.each([
    ['app_open', 'From the app, 9:12 AM.'],
    ['resident_scan', 'With a QR code or Wallet, 9:12 AM.'],
  ] as const)('addresses the actor of %s as "You"', (type, body) => {
    const text = formatEventPush(createEvent({ type }), true);

    expect(text).toEqual({ title: 'You opened Main gate', body });
  });

  it("formats the time in the community's time zone", () => {
    const event = createEvent({ timezone: 'Asia/Kolkata' });

    expect(formatEventPush(event, true).body).toBe('Main gate, 10:42 PM.');
  });
});

describe('formatEventPush for a manager', () => {
  it.each<[Partial<EventDetails>, string, string]>([
    [
      { type: 'app_open' },
      'Dana Reyes (Unit 14) opened Main gate',
      'From the app, 9:12 AM.',
    ],
    [
      { type: 'app_open', unit: '12 Oak Lane' },
      'Dana Reyes (12 Oak Lane) opened Main gate',
      'From the app, 9:12 AM.',
    ],
    [
      { type: 'app_open', actorName: null, unit: null },
      'A resident opened Main gate',
      'From the app, 9:12 AM.',
    ],
    [
      { type: 'guest_scan', remainingUses: 1 },
      'Maria Lopez has arrived',
      'Main gate, 9:12 AM. 1 use left. Host: Dana Reyes (Unit 14).',
    ],
    [
      { type: 'denied_scan', reason: 'suspended' },
      'Maria Lopez was declined',
      "Main gate, 9:12 AM. The host's access is suspended. Host: Dana Reyes (Unit 14).",
    ],
    [
      { type: 'denied_scan', reason: 'expired', guestName: null },
      'Dana Reyes (Unit 14) was declined',
      'Main gate, 9:12 AM. Their code was out of date.',
    ],
    [
      { type: 'denied_scan', reason: 'unknown', guestName: null },
      'An unknown code was declined',
      'Main gate, 9:12 AM.',
    ],
    [
      { type: 'manual' },
      'Main gate was opened on site',
      'By keypad, remote or exit sensor, 9:12 AM.',
    ],
    [
      { type: 'command_failed', reason: 'timed_out' },
      "Main gate didn't open",
      "The controller didn't respond, 9:12 AM. Requested by Dana Reyes (Unit 14).",
    ],
    [
      { type: 'command_failed', reason: 'relay_error', actorName: null },
      "Main gate didn't open",
      'The controller reported a fault, 9:12 AM.',
    ],
  ])('describes %j', (overrides, title, body) => {
    const text = formatEventPush(createEvent(overrides), false);

    expect(text).toEqual({ title, body });
  });
});

describe('formatControllerAlertPush', () => {
  const alert = {
    lastSeenAt: at,
    timezone,
    gateName: 'Main gate',
    communityName: 'Cedar Ridge',
  };

  it('states when an offline controller was last seen', () => {
    expect(formatControllerAlertPush({ ...alert, status: 'offline' })).toEqual({
      title: 'Main gate is offline',
      body: "Cedar Ridge, last seen at 9:12 AM. The app and passes can't open it. Check the controller's power and network.",
    });
  });

  it('states that a controller is online again', () => {
    expect(formatControllerAlertPush({ ...alert, status: 'online' })).toEqual({
      title: 'Main gate is back online',
      body: 'Cedar Ridge, 9:12 AM. The app and passes work again.',
    });
  });
});
