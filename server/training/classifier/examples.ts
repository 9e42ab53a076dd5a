import {
  MODEL_DESIGNS,
  OBSERVATIONAL_DESIGNS,
  OTHER,
  type ModelName,
} from '../../src/classify/models/seedModels';
import { relevanceFeatures } from '../../src/classify/models/relevanceFeatures';
import { textFeatures } from '../../src/classify/models/textFeatures';
import { topicFeatures } from '../../src/classify/models/topicFeatures';
import { ownMentions, type Scan } from '../../src/classify/scan';
import { scanRecord } from '../../src/classify/scanRecord';
import { seedRules } from '../../src/classify/rules/compileRules';
import { hashOf } from '../../src/learning/features';
import { NO, YES, type Example, type Training } from '../../src/learning/train';
import type { MeshHeading } from '../../src/sources/sourceRecord';
import { readTable, type CorpusRecord } from './corpus';
import { designLabels, observationLabels } from './designLabels';

const SHARED = { outputs: 1, bits: 20, runs: 4, dropout: 0.3, leastExamples: 4, leastWeight: 0.06 };

/** How each model is trained, and the least weight that its file keeps. */
export const SETTINGS: Record<ModelName, Training & { leastWeight: number }> = {
  topic: {
    ...SHARED,
    bits: 21,
    epochs: 12,
    rate: 0.05,
    rarity: 2.5,
    dropout: 0.1,
    leastExamples: 2,
    leastWeight: 0.04,
  },
  design: {
    ...SHARED,
    outputs: MODEL_DESIGNS.length,
    bits: 21,
    epochs: 16,
    rate: 0.1,
    rarity: 1,
    leastWeight: 0.11,
  },
  observation: { ...SHARED, outputs: OBSERVATIONAL_DESIGNS.length, epochs: 10, rate: 0.05 },
  relevance: { ...SHARED, epochs: 10, rate: 0.1, rarity: 2 },
};

/** Trials are scarce in the corpus and common in a night's harvest. */
const WEIGHTS: Record<string, number> = { [OTHER]: 0.6, rct: 1.5, 'non-randomised-trial': 2 };

/** These topics fill the corpus, and would otherwise teach the features that all topics share. */
const PLENTIFUL = ['dementia', 'movement', 'neurogenetics', 'neuromuscular'];

type Examples = (record: CorpusRecord, scan: Scan) => Example[];

function topicsOf(mesh: MeshHeading[]): Set<string | undefined> {
  const { headings, ownerOf } = seedRules();
  return new Set(mesh.flatMap(({ name }) => headings.get(name) ?? []).map((id) => ownerOf.get(id)));
}

/** A major heading makes a topic right and no heading wrong; a minor one is half of each. */
const topicExamples: Examples = ({ mesh }, scan) => {
  if (mesh.length === 0) return [];
  const [major, any] = [topicsOf(mesh.filter((heading) => heading.major)), topicsOf(mesh)];
  const mentioned = [...scan.mentions].filter(([, hits]) => ownMentions(hits).length > 0);
  return mentioned.map(([id]) => ({
    features: topicFeatures(scan, id),
    allowed: any.has(id) ? YES : NO,
    weight: (any.has(id) && !major.has(id) ? 0.1 : 1) * (PLENTIFUL.includes(id) ? 1 : 2),
  }));
};

function labelled(outputs: string[], labelsOf: (record: CorpusRecord) => string[]): Examples {
  return (record, scan) => {
    const labels = labelsOf(record);
    const allowed = labels.map((id) => [...outputs, OTHER].indexOf(id));
    // People's labels have fewer gaps than NLM's, where a missing type proves little.
    const weight = record.label ? 2 : (WEIGHTS[labels.at(-1) ?? ''] ?? 1);
    return allowed.length > 0 ? [{ features: textFeatures(scan), allowed, weight }] : [];
  };
}

/**
 * Right with a major heading of the nervous system; wrong with no such heading at all. Studies of
 * memory and other mental processes, and those with only a minor heading, could be either.
 */
function relevanceExamples(): Examples {
  const tree = readTable('reference/mesh-tree.tsv');
  const under = (branch: RegExp): Set<string | undefined> =>
    new Set(tree.filter(({ treeNumber = '' }) => branch.test(treeNumber)).map(({ name }) => name));
  const nervous = under(/^(C10|A08|G11\.561|E01\.370\.376|E04\.525|H02\.403\.600)/);
  const mental = under(/^F02\.463/);
  return ({ mesh }, scan) => {
    const found = mesh.filter(({ name }) => nervous.has(name) || seedRules().headings.has(name));
    const major = found.filter((heading) => heading.major);
    const unsure = found.length > 0 || mesh.some(({ name }) => mental.has(name));
    if (mesh.length === 0 || (major.length === 0 && unsure)) return [];
    const weight = major.length > 0 && topicsOf(major).size === 0 ? 0.3 : 1;
    return [{ features: relevanceFeatures(scan), allowed: major.length > 0 ? YES : NO, weight }];
  };
}

/** Models learn from the text alone. Every fourth record also counts as a bare title, as letters arrive. */
export function examplesFor(name: ModelName, records: CorpusRecord[]): Example[] {
  const examplesOf = {
    topic: topicExamples,
    design: labelled(MODEL_DESIGNS, designLabels),
    observation: labelled(OBSERVATIONAL_DESIGNS, observationLabels),
    relevance: relevanceExamples(),
  }[name];
  const { index } = seedRules();
  return records.flatMap((record) => {
    const views =
      hashOf(record.title) % 4 === 0
        ? [record, { ...record, abstract: [], keywords: [] }]
        : [record];
    return views.flatMap((view) => examplesOf(record, scanRecord(view, index)));
  });
}
