import type { Db } from '../db/store';
import type { Tables } from '../db/tables';
import { Refusal } from '../runtime/refusal';

/** `email` as `emailSchema` gives it. */
export async function findUser(db: Db, email: string): Promise<Tables['users']> {
  const user = await db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) throw new Refusal('accountNotFound', 'account not found');
  return user;
}
