import { expandTopics } from '../../../src/utils/matching/tags';
import { seedCatalog } from '../../src/catalog/seed/parseSeed';
import { createClassifier } from '../../src/classify/createClassifier';
import { seedRules } from '../../src/classify/rules/compileRules';
import { isHeldOut, labelledRecords, type CorpusRecord } from './corpus';

const catalog = seedCatalog();
const classify = createClassifier(catalog);
const heldOut = (records: CorpusRecord[]): CorpusRecord[] =>
  records.filter(({ pmid }) => isHeldOut(pmid));
const share = <T>(rows: T[], test: (row: T) => boolean): number =>
  Number((rows.filter(test).length / rows.length).toFixed(3));

const beforeIndexing = (record: CorpusRecord): CorpusRecord => ({
  ...record,
  mesh: [],
  publicationTypes: record.publicationTypes.filter(({ name }) =>
    /^(Letter|Editorial|Comment|News)$/.test(name),
  ),
});

const DESIGNS_OF_LABEL = {
  randomized_trial: ['rct', 'trial-secondary-analysis'],
  meta_analysis: ['meta-analysis'],
  systematic_review: ['systematic-review'],
  protocol: ['protocol'],
};

/** Against the designs that people labelled. */
export function measureDesigns(): object[] {
  const rows = heldOut(labelledRecords('designs')).map((record) => ({
    label: record.label,
    design: classify(record).designId ?? '',
  }));
  return Object.entries(DESIGNS_OF_LABEL).map(([label, ids]) => {
    const wanted = rows.filter((row) => row.label === label);
    const given = rows.filter(({ design }) => ids.includes(design));
    return {
      label,
      n: wanted.length,
      recall: share(wanted, (row) => given.includes(row)),
      precision: share(given, (row) => row.label === label),
    };
  });
}

/** Of the trials with a total marked in digits. */
export function measureSampleSizes(): object[] {
  const rows = heldOut(labelledRecords('trials')).flatMap((record) => {
    const totals = (record.participants ?? [])
      .filter((text) => /\d/.test(text))
      .map((text) => Number(text.replace(/\D/g, '')));
    return totals.length > 0 ? { totals, read: classify(record).participants } : [];
  });
  return [
    {
      n: rows.length,
      right: share(rows, ({ totals, read }) => read !== null && totals.includes(read)),
      wrong: share(rows, ({ totals, read }) => read !== null && !totals.includes(read)),
    },
  ];
}

/** A subspecialty is wanted when a major heading has it, and accepted when any heading has it. */
export function measureSubspecialties(corpus: CorpusRecord[]): object[] {
  const { headings, ownerOf } = seedRules();
  const idsOf = (mesh: CorpusRecord['mesh']): string[] =>
    mesh.flatMap(({ name }) => headings.get(name) ?? []);
  const rows = heldOut(corpus)
    .filter(({ mesh, abstract }) => mesh.length > 0 && abstract.length > 0)
    .map((record) => ({
      given: expandTopics(classify(beforeIndexing(record)).topicIds, catalog),
      wanted: idsOf(record.mesh.filter(({ major }) => major)),
      accepted: idsOf(record.mesh),
    }));
  return [...ownerOf].flatMap(([id, topic]) => {
    const wanted = rows.filter((row) => row.wanted.includes(id));
    const given = rows.filter((row) => row.given.includes(id));
    if (id === topic || wanted.length < 5) return [];
    return {
      id,
      n: wanted.length,
      recall: share(wanted, (row) => row.given.includes(id)),
      precision: share(given, (row) => row.accepted.includes(id)),
    };
  });
}

/** Of the records that the journal list lets into the feed. */
export function measureCoverage(corpus: CorpusRecord[]): object[] {
  const scopes = new Map<string | null, string>(
    catalog.journals.map(({ nlmId, scope }) => [nlmId, scope]),
  );
  const rows = heldOut(corpus).flatMap((record) => {
    const scope = !record.label && scopes.get(record.journal.nlmId);
    const tags = scope && classify(beforeIndexing(record));
    return tags && (scope === 'all' || tags.neurological) ? tags : [];
  });
  return [
    {
      n: rows.length,
      noTopic: share(rows, ({ topicIds }) => topicIds.length === 0),
      noDesign: share(rows, ({ designId }) => !designId),
    },
  ];
}
