import { eq } from 'drizzle-orm';
import type { z } from 'zod';
import { getOnlyRow } from '../../db/rows.js';
import { users, type User } from '../../db/schema/index.js';
import type { Context } from '../../dependencies.js';
import { lockUser } from './lock-user.js';
import type { updateUserSchema } from './schemas.js';

export async function updateUser(
  { db }: Context,
  user: User,
  changes: z.output<typeof updateUserSchema>,
): Promise<User> {
  if (Object.keys(changes).length === 0) {
    return user;
  }
  const { name, phone } = changes;
  return db.transaction(async (transaction) => {
    await lockUser(transaction, user.id);
    return getOnlyRow(
      await transaction
        .update(users)
        .set({ name, phone: phone === '' ? null : phone })
        .where(eq(users.id, user.id))
        .returning(),
    );
  });
}
