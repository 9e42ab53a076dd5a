import { Refusal } from '../runtime/errors';
import { createCatalog } from './migrations/001-catalog';
import { createArticles } from './migrations/002-articles';
import { createPipeline } from './migrations/003-pipeline';
import { createTranslations } from './migrations/004-translations';
import { createReaders } from './migrations/005-readers';
import { createSaved } from './migrations/006-saved';
import { createNotifications } from './migrations/007-notifications';
import { createSearch } from './migrations/008-search';
import { upgradeRecords } from './migrations/009-records';
import { upgradeSummaries } from './migrations/010-summaries';
import { upgradeNights } from './migrations/011-nights';
import { upgradeAccounts } from './migrations/012-accounts';
import { upgradeSearch } from './migrations/013-search';
import { createInterests } from './migrations/014-interests';
import { createPicks } from './migrations/015-picks';
import type { Db, Engine, Store } from './store';

/** In order. A released migration never changes: add another. */
const MIGRATIONS: Record<string, (tx: Db, engine: Engine) => Promise<void>> = {
  '001-catalog': createCatalog,
  '002-articles': createArticles,
  '003-pipeline': createPipeline,
  '004-translations': createTranslations,
  '005-readers': createReaders,
  '006-saved': createSaved,
  '007-notifications': createNotifications,
  '008-search': createSearch,
  '009-records': upgradeRecords,
  '010-summaries': upgradeSummaries,
  '011-nights': upgradeNights,
  '012-accounts': upgradeAccounts,
  '013-search': upgradeSearch,
  '014-interests': createInterests,
  '015-picks': createPicks,
};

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
