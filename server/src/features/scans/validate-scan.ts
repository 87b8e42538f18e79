import { randomUUID } from 'node:crypto';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import type { z } from 'zod';
import { MINUTE_MS, SECOND_MS } from '../../clock.js';
import type { Database } from '../../db/database.js';
import { isForeignKeyViolation, isUniqueViolation } from '../../db/errors.js';
import {
  EVENT_IDEMPOTENCY_INDEX,
  type GateEvent,
} from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { consumePoints, type RateLimit } from '../../http/rate-limit.js';
import {
  createUnknownControllerError,
  createUnpairedControllerError,
} from '../controllers/authenticate-controller.js';
import { checkResidentCode, type ScanDecision } from './check-resident-code.js';
import { getDenialReason } from './denial-reason.js';
import { parseQrPayload } from './qr-payload.js';
import {
  getGuestEntryQuery,
  getScanEventQuery,
  getScanStateQuery,
} from './scan-queries.js';
import type {
  DenialReason,
  ScanResult,
  validateScanSchema,
} from './schemas.js';

const SCAN_LIMIT: RateLimit = {
  name: 'scans',
  maxCount: 3_000,
  windowMs: MINUTE_MS,
};

export function createScanRateLimiter(): RateLimiterMemory {
  return new RateLimiterMemory({
    points: SCAN_LIMIT.maxCount,
    duration: SCAN_LIMIT.windowMs / SECOND_MS,
  });
}

/**
 * Reads the state, decides, and writes on condition that the state is
 * unchanged. When a concurrent write changed it, the scan starts again.
 */
export async function validateScan(
  context: Context,
  secretHash: string,
  { qrPayload, scanId = randomUUID() }: z.output<typeof validateScanSchema>,
): Promise<ScanResult> {
  const { db, clock } = context;
  const code = parseQrPayload(qrPayload);
  const token = code.kind === 'guest' ? code.token : '';
  const [state] = await getScanStateQuery(db).execute({
    secretHash,
    token,
    scanId,
  });
  if (!state) {
    throw createUnknownControllerError();
  }
  const { controllerId, gate, community, pass, host, earlierEvent } = state;
  if (!gate || !community) {
    throw createUnpairedControllerError();
  }
  await consumePoints(context.scanRateLimiter, SCAN_LIMIT, controllerId, 1);
  if (earlierEvent) {
    return createScanResult(earlierEvent, gate.openSeconds);
  }

  const now = clock.getNow();
  let decision: ScanDecision = { reason: 'unknown' };
  if (pass && host) {
    decision = {
      reason: getDenialReason(pass, host.status, community.timezone, now),
      member: host,
    };
  } else if (code.kind === 'resident' || code.kind === 'wallet') {
    decision = await checkResidentCode(db, community.id, code, now);
  }

  const { reason, member } = decision;
  const entryType = pass ? 'guest_scan' : 'resident_scan';
  const event: GateEvent = {
    id: randomUUID(),
    communityId: community.id,
    gateId: gate.id,
    type: reason ? 'denied_scan' : entryType,
    result: reason ? 'denied' : 'opened',
    reason,
    actorUserId: member?.userId ?? null,
    membershipId: member?.id ?? null,
    unit: member?.unit ?? null,
    passId: pass?.id ?? null,
    remainingUses: null,
    controllerId,
    idempotencyKey: scanId,
    at: now,
  };
  const isRecorded = await recordScan(db, event, pass?.revision);
  return isRecorded
    ? createScanResult(event, gate.openSeconds)
    : validateScan(context, secretHash, { qrPayload, scanId });
}

/**
 * Returns false when, since the read, the pass changed, the same scanId was
 * recorded, or a row that the event references was deleted.
 */
async function recordScan(
  db: Database,
  event: GateEvent,
  revision: number | undefined,
): Promise<boolean> {
  const query =
    event.type === 'guest_scan'
      ? getGuestEntryQuery(db)
      : getScanEventQuery(db);
  try {
    const { rowCount } = await query.execute({ ...event, revision });
    return rowCount === 1;
  } catch (error) {
    // The violation rolls the use back too. ON CONFLICT DO NOTHING would count
    // the use and drop its event.
    if (
      isUniqueViolation(error, EVENT_IDEMPOTENCY_INDEX) ||
      isForeignKeyViolation(error)
    ) {
      return false;
    }
    throw error;
  }
}

function createScanResult(
  event: Pick<GateEvent, 'id' | 'reason'>,
  openSeconds: number,
): ScanResult {
  return {
    result: event.reason ? 'denied' : 'opened',
    reason: event.reason as DenialReason | null,
    openSeconds,
    eventId: event.id,
  };
}
