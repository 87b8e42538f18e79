import type { TestDatabase } from '../../harness/database.js';

const SUFFIX =
  ' Featherstonehaugh-Wolfeschlegelsteinhausen de la Santísima Trinidad y Bergerdorff of the Upper Meadows';

/** Extends every stored name and unit to the length that the server allows. */
export async function storeLongestNames(database: TestDatabase): Promise<void> {
  await database.query(`
    UPDATE users SET name = left(name || '${SUFFIX}', 100);
    UPDATE communities SET name = left(name || '${SUFFIX}', 100);
    UPDATE gates SET name = left(name || '${SUFFIX}', 100);
    UPDATE memberships SET
      unit = left(unit || '${SUFFIX}', 100),
      invited_name = left(invited_name || '${SUFFIX}', 100);
    UPDATE guest_passes SET guest_name = left(guest_name || '${SUFFIX}', 60);
    UPDATE gate_events SET unit = left(unit || '${SUFFIX}', 100);
  `);
}
