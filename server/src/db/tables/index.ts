import type { ArticleTables, TranslationTables } from './articles';
import type { CatalogTables } from './catalog';
import type { PipelineTables, RecordTables } from './pipeline';
import type { AccountTables, ReaderTables } from './readers';

/** Moments are ISO 8601 text in UTC, which sorts the same on both engines. */
export interface Tables
  extends
    AccountTables,
    ArticleTables,
    CatalogTables,
    PipelineTables,
    ReaderTables,
    RecordTables,
    TranslationTables {
  migrations: { name: string };
  meta: { key: string; value: string };
}
