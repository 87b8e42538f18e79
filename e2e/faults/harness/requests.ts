import { expect } from '@playwright/test';

import type { SimulatedController } from '../../../controller/dev/simulated-controller.js';
import { createApi, getData, type Api } from '../../harness/api.js';
import type { TestDatabase } from '../../harness/database.js';

/** Returns the command's state, or the error code of the refusal. */
export async function openGate(api: Api, gateId: string): Promise<string> {
  const { data, error } = await api.POST('/gates/{gateId}/open', {
    params: { path: { gateId } },
    body: {},
  });
  return data ? data.state : error.errorCode;
}

/** Resolves once the command is pending. `outcome` is openGate's result, or no_response. */
export async function startPendingOpen(
  database: TestDatabase,
  api: Api,
  gateId: string,
): Promise<{ outcome: Promise<string> }> {
  const outcome = openGate(api, gateId).catch(() => 'no_response');
  await expect.poll(() => listCommandStates(database)).toEqual(['pending']);
  return { outcome };
}

export async function getControllerStatus(
  api: Api,
): Promise<string | undefined> {
  const { items } = await getData(api.GET('/gates'));
  return items[0]?.controller?.status;
}

export async function inviteResident(api: Api, email: string): Promise<void> {
  await getData(
    api.POST('/invites', { body: { email, unit: '7', role: 'resident' } }),
  );
}

/** Returns a function that sends a scan as `controller`, once. Equal indexes have equal scanIds. */
export function createScanSender(
  serverUrl: string,
  controller: SimulatedController,
  qrPayload: string,
): (index: number) => Promise<{ response: Response }> {
  const api = createApi(
    serverUrl,
    controller.stateStore.readCredentials()?.secret,
  );
  return (index) =>
    api.POST('/controller/validate', {
      body: { qrPayload, scanId: `scan-${index}` },
    });
}

export async function listCommandStates(
  database: TestDatabase,
): Promise<string[]> {
  const rows = await database.query(
    'SELECT state FROM open_commands ORDER BY created_at',
  );
  return rows.map(({ state }) => state);
}

/** Reads both counts from one snapshot. */
export async function countPassUses(
  database: TestDatabase,
): Promise<{ usedCount: number; eventCount: number }> {
  const [{ usedCount, eventCount }] = await database.query(`
    SELECT
      (SELECT sum(used_count)::int FROM guest_passes) AS "usedCount",
      (SELECT count(*)::int FROM gate_events WHERE type = 'guest_scan') AS "eventCount"
  `);
  return { usedCount, eventCount };
}
