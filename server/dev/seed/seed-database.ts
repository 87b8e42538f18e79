import { sql } from 'drizzle-orm';
import { DateTime } from 'luxon';
import type { Database, Queryable } from '../../src/db/database.js';
import { getOnlyRow } from '../../src/db/rows.js';
import { communities, gateEvents, users } from '../../src/db/schema/index.js';
import { insertPairedGate } from './gates.js';
import { insertMembers } from './members.js';
import { listPassPlans } from './pass-plans.js';
import { insertPassWithEvents } from './passes.js';
import type { SeedContext } from './seed-context.js';
import { generateTraffic } from './traffic.js';

const TIMEZONE = 'America/Los_Angeles';

/** Inserts the Cedar Ridge community, unless the database already has a user. */
export async function seedEmptyDatabase(
  db: Database,
  now: Date,
): Promise<void> {
  if ((await db.$count(users)) > 0) {
    return;
  }
  await db.transaction(async (transaction) => {
    const context = await insertCommunity(
      transaction,
      DateTime.fromJSDate(now, { zone: TIMEZONE }),
    );
    // The trigger would enqueue a push for every past event.
    await transaction.execute(
      sql`alter table gate_events disable trigger gate_events_publish`,
    );
    for (const plan of listPassPlans(context.now)) {
      await insertPassWithEvents(transaction, context, plan);
    }
    await transaction.insert(gateEvents).values(generateTraffic(context));
    await transaction.execute(
      sql`alter table gate_events enable trigger gate_events_publish`,
    );
  });
}

async function insertCommunity(
  db: Queryable,
  now: DateTime,
): Promise<SeedContext> {
  const createdAt = now.minus({ days: 90 }).toJSDate();
  const { id: communityId } = getOnlyRow(
    await db
      .insert(communities)
      .values({ name: 'Cedar Ridge', timezone: TIMEZONE, createdAt })
      .returning(),
  );
  const mainGate = await insertPairedGate(
    db,
    { communityId, name: 'Main gate', openSeconds: 10, createdAt },
    now.toJSDate(),
  );
  const northGate = await insertPairedGate(
    db,
    {
      communityId,
      name: 'North gate',
      createdAt: now.minus({ days: 60 }).toJSDate(),
    },
    now.toJSDate(),
  );
  const members = await insertMembers(db, communityId, now);
  return { now, mainGate, northGate, members };
}
