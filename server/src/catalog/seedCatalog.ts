import { readFileSync } from 'node:fs';
import type { Catalog } from '../../../src/types/api/catalog';
import { toSelection } from '../../../src/utils/matching/selection';
import { packageFile } from '../runtime/packageFile';
import { buildCatalog } from './buildCatalog';
import { sectionIdOf, type Entries } from './entries';

const read = (name: string): any[] =>
  JSON.parse(readFileSync(packageFile(`server/seed/${name}.json`), 'utf8'));

export function seedEntries(): Entries {
  const options = read('vocabulary').map((o, order) => ({
    parentId: null,
    shortLabels: o.labels,
    explanations: null,
    general: false,
    active: true,
    mergedInto: null,
    order,
    ...o,
    synonyms: { nl: [], en: [], es: [], ...o.synonyms },
  }));
  return {
    journal: read('journals').map((j) => ({ active: true, ...j })),
    field: read('fields').map((f, order) => ({
      id: sectionIdOf({ ...f, field: f.name }),
      ...f,
      order,
    })),
    topic: options.filter((o) => o.groupId === 'topic'),
    design: options.filter((o) => o.groupId === 'design'),
    phase: options.filter((o) => o.groupId === 'phase'),
    startingPoint: read('startingPoints').map((p, order) => ({
      ...p,
      order,
      active: true,
      selection: toSelection(p.selection),
    })),
  };
}

/** The catalog of a fresh store, for work that needs no store. */
export function seedCatalog(): Catalog {
  return buildCatalog(seedEntries());
}
