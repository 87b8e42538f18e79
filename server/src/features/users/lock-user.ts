import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/database.js';
import { users } from '../../db/schema/index.js';
import { ApiError } from '../../http/api-error.js';

/**
 * Serializes one user's changes with each other and with the deletion of the
 * account, until `transaction` ends. It must be the transaction's first lock.
 * The lock mode does not block inserts that reference the user.
 */
export async function lockUser(
  transaction: Queryable,
  userId: string,
): Promise<void> {
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (rows.length === 0) {
    throw new ApiError('unauthenticated', `user ${userId} was deleted`);
  }
}
