import type { AccountTables } from './accounts';
import type { ArticleTables } from './articles';
import type { CatalogTables } from './catalog';
import type { NotificationTables } from './notifications';
import type { PipelineTables } from './pipeline';
import type { ReaderTables } from './readers';
import type { RecordTables } from './records';
import type { SavedTables } from './saved';
import type { SearchTables } from './search';
import type { TranslationTables } from './translations';

/** Moments are ISO 8601 text in UTC, which sorts the same on both engines. */
export interface Tables
  extends
    AccountTables,
    ArticleTables,
    CatalogTables,
    NotificationTables,
    PipelineTables,
    ReaderTables,
    RecordTables,
    SavedTables,
    SearchTables,
    TranslationTables {
  migrations: { name: string };
  meta: { key: string; value: string };
}
