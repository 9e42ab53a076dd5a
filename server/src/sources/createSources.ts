import type { Config } from '../runtime/config';
import { europepmcSource } from './europepmc/europepmcSource';
import { pubmedSource } from './pubmed/pubmedSource';
import type { Source } from './source';

/** PubMed comes first, as its records are the fuller ones. */
export function createSources(config: Config): Source[] {
  return [pubmedSource(config), europepmcSource(config)];
}
