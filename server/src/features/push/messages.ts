import { DateTime } from 'luxon';
import type { GateEvent } from '../../db/schema/index.js';
import { formatUnit } from '../memberships/format-unit.js';

export interface PushText {
  title: string;
  body: string;
}

export interface EventDetails extends Pick<
  GateEvent,
  'type' | 'reason' | 'unit' | 'remainingUses' | 'at'
> {
  gateName: string;
  timezone: string;
  actorName: string | null;
  guestName: string | null;
}

export interface ControllerAlertDetails {
  status: 'offline' | 'online';
  /** The controller's last heartbeat. */
  lastSeenAt: Date;
  gateName: string;
  communityName: string;
  timezone: string;
}

export const TEST_PUSH_TEXT: PushText = {
  title: 'Notifications are working',
  body: "This is how you'll hear that a guest has arrived.",
};

const GUEST_DENIAL_TEXTS: Record<string, string> = {
  revoked: 'The pass was revoked.',
  suspended: "The host's access is suspended.",
  exhausted: 'The pass has no uses left.',
  expired: 'The pass has expired.',
  not_started: "The pass hasn't started yet.",
  outside_schedule: "The pass isn't valid on this day or at this time.",
};

const RESIDENT_DENIAL_TEXTS: Record<string, string> = {
  suspended: 'Their access is suspended.',
  expired: 'Their code was out of date.',
};

/** `isActor` is true for the resident who opened the gate, or the guest's host. */
export function formatEventPush(
  event: EventDetails,
  isActor: boolean,
): PushText {
  const { gateName, guestName } = event;
  const time = formatTime(event.at, event.timezone);
  const resident = formatResident(event);
  const gateAndTime = `${gateName}, ${time}.`;
  const hostSentence = isActor ? undefined : `Host: ${resident}.`;
  const openedTitle = `${isActor ? 'You' : resident} opened ${gateName}`;

  switch (event.type) {
    case 'app_open':
      return createText(openedTitle, [`From the app, ${time}.`]);
    case 'resident_scan':
      return createText(openedTitle, [`With a QR code or Wallet, ${time}.`]);
    case 'guest_scan':
      return createText(`${guestName ?? 'A guest'} has arrived`, [
        gateAndTime,
        formatRemainingUses(event.remainingUses),
        hostSentence,
      ]);
    case 'denied_scan':
      return formatDenialPush(event, gateAndTime, hostSentence);
    case 'manual':
      return createText(`${gateName} was opened on site`, [
        `By keypad, remote or exit sensor, ${time}.`,
      ]);
    case 'command_failed':
      return createText(`${gateName} didn't open`, [
        event.reason === 'timed_out'
          ? `The controller didn't respond, ${time}.`
          : `The controller reported a fault, ${time}.`,
        event.actorName === null ? undefined : `Requested by ${resident}.`,
      ]);
  }
}

export function formatControllerAlertPush(
  alert: ControllerAlertDetails,
): PushText {
  const { gateName, communityName } = alert;
  const time = formatTime(alert.lastSeenAt, alert.timezone);
  return alert.status === 'offline'
    ? createText(`${gateName} is offline`, [
        `${communityName}, last seen at ${time}.`,
        "The app and passes can't open it. Check the controller's power and network.",
      ])
    : createText(`${gateName} is back online`, [
        `${communityName}, ${time}.`,
        'The app and passes work again.',
      ]);
}

function formatDenialPush(
  event: EventDetails,
  gateAndTime: string,
  hostSentence: string | undefined,
): PushText {
  const reason = event.reason ?? 'unknown';
  if (reason === 'unknown') {
    return createText('An unknown code was declined', [gateAndTime]);
  }
  if (event.guestName === null) {
    return createText(`${formatResident(event)} was declined`, [
      gateAndTime,
      RESIDENT_DENIAL_TEXTS[reason],
    ]);
  }
  return createText(`${event.guestName} was declined`, [
    gateAndTime,
    GUEST_DENIAL_TEXTS[reason],
    hostSentence,
  ]);
}

function createText(
  title: string,
  sentences: (string | undefined)[],
): PushText {
  return { title, body: sentences.filter(Boolean).join(' ') };
}

function formatTime(at: Date, timezone: string): string {
  return DateTime.fromJSDate(at, { zone: timezone }).toFormat('h:mm a', {
    locale: 'en-US',
  });
}

function formatResident({ actorName, unit }: EventDetails): string {
  const name = actorName ?? 'A resident';
  return unit ? `${name} (${formatUnit(unit)})` : name;
}

function formatRemainingUses(remainingUses: number | null): string | undefined {
  switch (remainingUses) {
    case null:
      return undefined;
    case 0:
      return 'No uses left.';
    case 1:
      return '1 use left.';
    default:
      return `${remainingUses} uses left.`;
  }
}
