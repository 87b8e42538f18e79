import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, expect } from 'vitest';
import type { Gate, GateEvent } from '../src/db/schema/index.js';
import type { PushSenders } from '../src/features/push/push-sender.js';
import { insertEvent } from './events.js';
import { FakePushSender } from './fake-push-sender.js';
import type { TestMember, TestUser } from './fixtures.js';
import { useTestServer } from './test-server.js';

const RESULT_BY_EVENT_TYPE = {
  denied_scan: 'denied',
  command_failed: 'failed',
};

/** A test server with a new FakePushSender for iOS in each test, and none for Android. */
export function usePushServer() {
  const pushSenders: PushSenders = {};
  const server = useTestServer({ pushSenders });
  const runQuery = async (statement: string) =>
    (await server.db.$client.query(statement)).rows;

  beforeEach(() => {
    pushSenders.ios = new FakePushSender();
  });
  afterEach(() =>
    runQuery(
      'select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs',
    ),
  );

  /** Waits until no job is running or due. */
  const waitForJobs = () =>
    expect
      .poll(() =>
        runQuery(
          'select task_identifier, last_error from graphile_worker.jobs where run_at <= now() or attempts > 0',
        ),
      )
      .toEqual([]);

  return {
    server,
    waitForJobs,

    get sender() {
      return pushSenders.ios as FakePushSender;
    },

    /** The titles of the pushes sent to `deviceToken` once the due jobs have run. */
    async listTitles(deviceToken: string) {
      await waitForJobs();
      return this.sender.messages
        .filter((push) => push.deviceToken === deviceToken)
        .map((push) => push.title);
    },

    async listRetryJobs() {
      await waitForJobs();
      return runQuery(`
        select payload, (extract(epoch from run_at - created_at) * 1000)::int as "delayMs"
        from graphile_worker._private_jobs`);
    },

    /** Runs the scheduled retries now. */
    async runRetryJobs() {
      await waitForJobs();
      await runQuery(
        'select graphile_worker.reschedule_jobs(array_agg(id), run_at => now()) from graphile_worker.jobs',
      );
      await runQuery(`notify "jobs:insert", '{"count":10}'`);
      await waitForJobs();
    },

    /** Inserts an event directly; by default `actor` opens `gate` from the app. */
    insertEvent: (
      gate: Gate,
      actor: TestMember | null,
      { type = 'app_open', ...fields }: Partial<GateEvent> = {},
    ) =>
      insertEvent(server, gate, {
        actor: actor ?? undefined,
        type,
        result: RESULT_BY_EVENT_TYPE[type] ?? 'opened',
        ...fields,
      }),
  };
}

/** Returns the device token. */
export async function registerDevice(
  user: TestUser,
  { expoToken = randomUUID(), platform = 'ios' } = {},
) {
  await user.put('/me/push-device', { expoToken, platform }).expect(204);
  return expoToken;
}

/** Enables the preferences in `names`, and disables the others. */
export async function setEnabledPreferences(user: TestUser, names: string[]) {
  await user
    .put('/me/notification-preferences', {
      ownOpens: names.includes('ownOpens'),
      guestEntries: names.includes('guestEntries'),
      allEvents: names.includes('allEvents'),
    })
    .expect(200);
}
