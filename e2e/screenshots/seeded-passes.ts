import type { Page } from '@playwright/test';

import type { TestDatabase } from '../harness/database.js';

interface SeededPass {
  id: string;
  token: string;
}

/** Matches the start of the guest name, which `storeLongestNames` extends. */
export async function getSeededPass(
  database: TestDatabase,
  guestName: string,
): Promise<SeededPass> {
  const [row] = await database.query(
    `SELECT id, token FROM guest_passes WHERE guest_name LIKE '${guestName}%'`,
  );
  if (!row) throw new Error(`No seeded pass has guestName ${guestName}`);
  return row as SeededPass;
}

export async function openPassDetail(
  page: Page,
  database: TestDatabase,
  guestName: string,
): Promise<void> {
  const { id } = await getSeededPass(database, guestName);
  await page.goto(`/passes/${id}`);
}
