import { Refusal } from '../runtime/refusal';
import { MIGRATIONS } from './migrations';
import type { Store } from './store';

/**
 * Applies what is missing in one transaction. Kysely's own migrator neither locks nor uses a
 * transaction on SQLite, where a command and the server may start at the same moment.
 */
export function migrate(store: Store): Promise<void> {
  return store.write(async (tx) => {
    await tx.schema
      .createTable('migrations')
      .ifNotExists()
      .addColumn('name', 'text', (column) => column.primaryKey())
      .execute();
    const applied = (await tx.selectFrom('migrations').select('name').execute()).map((m) => m.name);
    const unknown = applied.find((name) => !(name in MIGRATIONS));
    if (unknown) {
      throw new Refusal(
        'conflict',
        `This store is from a newer release (it has migration ${unknown}); upgrade neurodigest`,
      );
    }
    for (const [name, up] of Object.entries(MIGRATIONS)) {
      if (applied.includes(name)) continue;
      await up(tx, store.engine);
      await tx.insertInto('migrations').values({ name }).execute();
    }
  });
}
