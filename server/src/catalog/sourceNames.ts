import type { SourceId } from '../../../src/types/api/articles';

export const SOURCE_NAMES: Record<SourceId, string> = { pubmed: 'PubMed', europepmc: 'Europe PMC' };
