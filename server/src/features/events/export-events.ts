import { stringify } from 'csv-stringify/sync';
import { DateTime } from 'luxon';
import type { z } from 'zod';
import type { Context } from '../../dependencies.js';
import type { ActiveMembership } from '../auth/active-membership.js';
import type { DenialReason } from '../scans/schemas.js';
import type { GateEventResponse } from './event-visibility.js';
import { listEvents } from './list-events.js';
import type { eventFiltersSchema } from './schemas.js';

const BATCH_EVENT_COUNT = 500;

const COLUMN_TITLES = [
  'Time',
  'Gate',
  'Type',
  'Result',
  'Reason',
  'Resident',
  'Unit',
  'Guest',
];

const TYPE_LABELS: Record<GateEventResponse['type'], string> = {
  app_open: 'App open',
  resident_scan: 'Resident scan',
  guest_scan: 'Guest entry',
  denied_scan: 'Declined scan',
  manual: 'Manual open',
  command_failed: 'Failed open',
};

const RESULT_LABELS: Record<GateEventResponse['result'], string> = {
  opened: 'Opened',
  denied: 'Declined',
  failed: 'Failed',
};

const REASON_LABELS = new Map<string | null, string>(
  Object.entries({
    unknown: 'Not recognized',
    revoked: 'Revoked',
    suspended: 'Suspended',
    exhausted: 'Used up',
    expired: 'Expired',
    not_started: 'Too early',
    outside_schedule: 'Off hours',
    timed_out: 'No response',
    controller_error: 'Controller fault',
  } satisfies Record<DenialReason | 'timed_out' | 'controller_error', string>),
);

/** Reads the offset from Intl directly, which is several times faster than a luxon IANA zone. */
function createTimeFormatter(timeZone: string): (time: Date) => string {
  const offsetFormat = new Intl.DateTimeFormat('en-US', {
    timeZone,
    timeZoneName: 'longOffset',
  });
  return (time) => {
    const [, offset] = offsetFormat.format(time).split('GMT');
    return DateTime.fromJSDate(time, { zone: `UTC${offset}` }).toFormat(
      'yyyy-MM-dd HH:mm:ss ZZ',
    );
  };
}

function toCsvRecord(
  event: GateEventResponse,
  formatTime: (time: Date) => string,
): (string | null)[] {
  return [
    formatTime(event.at),
    event.gateName,
    TYPE_LABELS[event.type],
    RESULT_LABELS[event.result],
    REASON_LABELS.get(event.reason) ?? event.reason,
    event.actorName,
    event.unit,
    event.guestName,
  ];
}

/**
 * Yields the CSV text of the matching events, newest first. Each batch is its
 * own query, so a slow client holds neither memory nor a database connection.
 */
export async function* generateEventCsv(
  context: Context,
  membership: ActiveMembership,
  filters: z.output<typeof eventFiltersSchema>,
): AsyncGenerator<string> {
  // Without the byte order mark, Excel decodes the file with the system code page.
  yield stringify([COLUMN_TITLES], { bom: true, record_delimiter: 'windows' });

  const formatTime = createTimeFormatter(membership.community.timezone);
  let cursor: string | undefined;
  do {
    const { items, nextCursor } = await listEvents(context, membership, {
      ...filters,
      cursor,
      limit: BATCH_EVENT_COUNT,
    });
    yield stringify(
      items.map((event) => toCsvRecord(event, formatTime)),
      {
        record_delimiter: 'windows',
        escape_formulas: true,
        // Excel also ends a row at a lone CR or LF, and some locales split at a semicolon.
        quoted_match: /[\r\n;]/,
      },
    );
    cursor = nextCursor ?? undefined;
  } while (cursor);
}
