import { createEvent } from '../../../dev/fake-api/activity';
import { describeEvent, describeEventRow, describeReason } from './event-text';

const OTHER = { isOwn: false, actorName: 'Sam Patel', unit: '22' };
const REDACTED = { isOwn: false, actorName: null, unit: null };
const GUEST = { passId: 'pass-id', guestName: 'Maria Lopez' };
const DENIAL = { type: 'denied_scan', result: 'denied' } as const;
const FAILURE = { type: 'command_failed', result: 'failed' } as const;

it.each([
  ['You opened the gate', 'App', { type: 'app_open' }],
  ['Sam Patel opened', 'Unit 22', { type: 'app_open', ...OTHER }],
  [
    'Sam Patel opened',
    '12 Oak Lane',
    { type: 'app_open', ...OTHER, unit: '12 Oak Lane' },
  ],
  ['Sam Patel opened', 'App', { type: 'app_open', ...OTHER, unit: '' }],
  ['A resident opened', 'App', { type: 'app_open', ...REDACTED }],
  ['You scanned in', 'Gate pass', { type: 'resident_scan' }],
  ['Sam Patel scanned in', 'Unit 22', { type: 'resident_scan', ...OTHER }],
  ['Maria Lopez entered', 'Your guest', { type: 'guest_scan', ...GUEST }],
  [
    'Maria Lopez entered',
    'Guest of Unit 22',
    { type: 'guest_scan', ...GUEST, ...OTHER },
  ],
  [
    'Maria Lopez entered',
    'Guest of Sam Patel',
    { type: 'guest_scan', ...GUEST, ...OTHER, unit: '' },
  ],
  ['A guest entered', 'Guest pass', { type: 'guest_scan', ...REDACTED }],
  [
    'Maria Lopez declined',
    'Pass expired',
    { ...DENIAL, ...GUEST, reason: 'expired' },
  ],
  ['Your code was declined', 'Code expired', { ...DENIAL, reason: 'expired' }],
  [
    'Sam Patel declined',
    'Suspended',
    { ...DENIAL, ...OTHER, reason: 'suspended' },
  ],
  [
    'Code declined',
    'Not recognized',
    { ...DENIAL, ...REDACTED, reason: 'unknown' },
  ],
  [
    "Gate didn't respond",
    'Unit 22',
    { ...FAILURE, ...OTHER, reason: 'timed_out' },
  ],
  [
    "Gate didn't open",
    'Controller',
    { ...FAILURE, ...REDACTED, reason: 'relay stuck' },
  ],
  [
    "Gate didn't respond",
    'App',
    { ...FAILURE, ...REDACTED, reason: 'timed_out' },
  ],
  [
    'Code declined',
    'Pass revoked',
    { ...DENIAL, ...REDACTED, reason: 'revoked' },
  ],
  ['Opened at the gate', 'Manual', { type: 'manual', ...REDACTED }],
] as const)('describeEvent returns "%s" and "%s"', (title, summary, fields) => {
  expect(describeEvent(createEvent(fields))).toEqual({ title, summary });
});

it.each(["O'Neil & <Sons>", '{{name}}', '$t(title)'])(
  'describeEvent keeps the guest name %s unchanged',
  (guestName) => {
    const event = createEvent({ type: 'guest_scan', guestName });

    expect(describeEvent(event).title).toBe(`${guestName} entered`);
  },
);

it.each([
  ['24 characters', 'a'.repeat(24), `${'a'.repeat(24)} entered`],
  ['25 characters', 'a'.repeat(25), `${'a'.repeat(23)}… entered`],
  ['25 surrogate pairs', '𠮷'.repeat(25), `${'𠮷'.repeat(23)}… entered`],
])(
  'describeEventRow limits a guest name of %s to 24 code points',
  (_length, guestName, expectedTitle) => {
    const event = createEvent({ type: 'guest_scan', guestName });

    expect(describeEventRow(event).title).toBe(expectedTitle);
  },
);

it('describeEventRow truncates the unit and the gate name separately', () => {
  const event = createEvent({
    ...OTHER,
    unit: '1200 Old Orchard Lane, Building C',
    gateName: 'Service entrance on Mill Road',
  });

  expect(describeEventRow(event).subtitle).toBe(
    '1200 Old Orchard Lane,… · Service entrance on Mil…',
  );
});

it.each([
  ['exhausted', 'Pass used up'],
  ['revoked', 'Pass revoked'],
  ['suspended', 'Host suspended'],
  ['not_started', 'Too early'],
  ['outside_schedule', 'Off hours'],
  ['reason_of_a_newer_server', 'Not valid'],
])('describeReason labels the pass denial %s as "%s"', (reason, label) => {
  const event = createEvent({ ...DENIAL, ...GUEST, reason });

  expect(describeReason(event)).toMatchObject({ label });
});
