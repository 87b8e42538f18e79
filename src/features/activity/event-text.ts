import { i18n } from '../../i18n';
import { formatUnit } from '../community-switcher/format-membership';
import type { GateEvent } from './gate-event';

const t = i18n.getFixedT('en', 'activity');

const MAX_ROW_NAME_LENGTH = 24;

type ReasonTexts = Partial<
  Record<string, { label: string; explanation: string }>
>;

interface EventText {
  title: string;
  /** Whose event it is, how the gate opened, or why it stayed closed. */
  summary: string;
}

/** Returns null for an event that opened the gate. */
export function describeReason(
  event: GateEvent,
): { label: string; explanation: string } | null {
  if (event.result === 'opened') {
    return null;
  }
  if (event.result === 'failed') {
    const failure = event.reason === 'timed_out' ? 'timedOut' : 'fault';
    return t(`failureReasons.${failure}`, { returnObjects: true });
  }
  const passTexts: ReasonTexts = t('passDenialReasons', {
    returnObjects: true,
  });
  const codeTexts: ReasonTexts = t('codeDenialReasons', {
    returnObjects: true,
  });
  // passId is also null for a pass that was deleted with its host's account.
  const reasonTexts =
    event.passId === null ? { ...passTexts, ...codeTexts } : passTexts;
  return (
    reasonTexts[event.reason ?? ''] ??
    t('otherDenialReason', { returnObjects: true })
  );
}

export function formatEventUnit({ unit }: GateEvent): string | null {
  return unit ? formatUnit(unit) : null;
}

function describeResidentEntry(
  event: GateEvent,
  type: 'app_open' | 'resident_scan',
): EventText {
  const method = t(`events.${type}.method`);
  if (event.isOwn) {
    return { title: t(`events.${type}.own`), summary: method };
  }
  return {
    title: t(`events.${type}.other`, {
      name: event.actorName ?? t('anonymousResident'),
    }),
    summary: formatEventUnit(event) ?? method,
  };
}

function describeGuestEntry(event: GateEvent): EventText {
  const title = t('events.guest_scan.title', {
    name: event.guestName ?? t('anonymousGuest'),
  });
  if (event.isOwn) {
    return { title, summary: t('events.guest_scan.ownGuest') };
  }
  const host = formatEventUnit(event) ?? event.actorName;
  return {
    title,
    summary: host
      ? t('events.guest_scan.guestOf', { host })
      : t('events.guest_scan.method'),
  };
}

function getDenialTitle({ guestName, actorName, isOwn }: GateEvent): string {
  if (isOwn && guestName === null) {
    return t('events.denied_scan.own');
  }
  const name = guestName ?? actorName;
  return name === null
    ? t('events.denied_scan.anonymous')
    : t('events.denied_scan.other', { name });
}

function describeFailure(event: GateEvent): EventText {
  const requester = event.isOwn
    ? t('events.app_open.method')
    : (formatEventUnit(event) ?? event.actorName);
  // Only a request from the app can time out.
  if (event.reason === 'timed_out') {
    return {
      title: t('events.command_failed.timedOut'),
      summary: requester ?? t('events.app_open.method'),
    };
  }
  return {
    title: t('events.command_failed.fault'),
    summary: requester ?? t('events.command_failed.controller'),
  };
}

/** Returns the texts for the event's viewer. A name is null when it is redacted or its account is deleted. */
export function describeEvent(event: GateEvent): EventText {
  switch (event.type) {
    case 'app_open':
    case 'resident_scan':
      return describeResidentEntry(event, event.type);
    case 'guest_scan':
      return describeGuestEntry(event);
    case 'denied_scan':
      return {
        title: getDenialTitle(event),
        summary: describeReason(event)?.label ?? '',
      };
    case 'command_failed':
      return describeFailure(event);
    case 'manual':
      return {
        title: t('events.manual.title'),
        summary: t('events.manual.method'),
      };
  }
}

function truncateName(name: string): string {
  const codePoints = [...name];
  return codePoints.length > MAX_ROW_NAME_LENGTH
    ? `${codePoints
        .slice(0, MAX_ROW_NAME_LENGTH - 1)
        .join('')
        .trimEnd()}…`
    : name;
}

/** Truncates each long name, since truncating the line would remove its verb or its gate. */
export function describeEventRow(event: GateEvent): {
  title: string;
  subtitle: string;
} {
  const { actorName, guestName, unit, gateName } = event;
  const { title, summary } = describeEvent({
    ...event,
    actorName: actorName && truncateName(actorName),
    guestName: guestName && truncateName(guestName),
    unit: unit && truncateName(unit),
  });
  return { title, subtitle: `${summary} · ${truncateName(gateName)}` };
}
