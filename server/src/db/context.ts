import type { Logger } from 'pino';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Config } from '../runtime/config';
import type { Store } from './store';

/** What every feature is handed. */
export interface Context {
  config: Config;
  store: Store;
  clock: () => Date;
  log: Logger;
  /** The catalog as it stands in the store: the same object for as long as nothing changes. */
  catalog: () => Promise<Catalog>;
}
