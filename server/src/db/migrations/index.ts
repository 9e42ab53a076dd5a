import type { Db, Engine } from '../store';
import { createCatalog } from './001-catalog';
import { createArticles } from './002-articles';
import { createPipeline } from './003-pipeline';
import { createTranslations } from './004-translations';
import { createReaders } from './005-readers';
import { createSaved } from './006-saved';
import { createNotifications } from './007-notifications';
import { createSearch } from './008-search';
import { upgradeRecords } from './009-records';
import { upgradeSummaries } from './010-summaries';
import { upgradeNights } from './011-nights';
import { upgradeAccounts } from './012-accounts';
import { upgradeSearch } from './013-search';
import { createInterests } from './014-interests';
import { createPicks } from './015-picks';

/** In order. A released migration never changes: add another. */
export const MIGRATIONS: Record<string, (tx: Db, engine: Engine) => Promise<void>> = {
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
