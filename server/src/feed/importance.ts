// How much an article matters to a neurologist: a sum of points, from server/seed/importance.json.
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Catalog, Journal } from '../../../src/types/api/catalog';
import type { MatchIndex } from '../articles/matchIndex/matchIndex';
import type { RankFacts, Version } from '../articles/matchIndex/version';
import { packageFile } from '../runtime/packageFile';

const points = z.number().min(-1000).max(1000);
const pointsById = z.record(z.string(), points);

const weights = z
  .strictObject({
    design: pointsById,
    /** For no design, or one that is not listed. Such an article is most often original research. */
    otherDesign: points,
    /** By tier, and for the `top` journals. */
    journal: pointsById,
    /** By design. A review is worth what its journal is; a case report is one in any journal. */
    journalFactor: pointsById,
    phase: pointsById,
    size: z.strictObject({
      usual: z.number().positive(),
      perTenfold: points,
      perTenfoldInTrials: points,
      mostTenfolds: z.number().positive(),
    }),
    trialDesigns: z.array(z.string()),
    pilot: points,
    noAbstract: points,
    /** In full for an article in which neurology plays no part. */
    notCentral: points,
    retracted: points,
    leading: z.strictObject({ designs: z.array(z.string()), from: points }),
  })
  .parse(JSON.parse(readFileSync(packageFile('server/seed/importance.json'), 'utf8')));

interface Ranked extends RankFacts {
  hasAbstract: boolean;
  designId: string | null;
  phaseId: string | null;
  journal: Pick<Journal, 'tier' | 'top'> | undefined;
}

function sizePoints({ participants, designId }: Ranked): number {
  if (!participants) return 0;
  const { usual, perTenfold, perTenfoldInTrials, mostTenfolds } = weights.size;
  const tenfolds = Math.max(
    -mostTenfolds,
    Math.min(mostTenfolds, Math.log10(participants / usual)),
  );
  return (
    tenfolds * (weights.trialDesigns.includes(designId ?? '') ? perTenfoldInTrials : perTenfold)
  );
}

/** To one decimal. */
export function scoreImportance(article: Ranked): number {
  const { designId, phaseId, journal } = article;
  const sum =
    (weights.design[designId ?? ''] ?? weights.otherDesign) +
    (weights.journal[journal?.top ? 'top' : String(journal?.tier)] ?? 0) *
      (weights.journalFactor[designId ?? ''] ?? 1) +
    (article.hasAbstract ? 0 : weights.noAbstract) +
    (weights.phase[phaseId ?? ''] ?? 0) +
    sizePoints(article) +
    article.pilot * weights.pilot +
    (1 - article.centrality) * weights.notCentral +
    article.retracted * weights.retracted;
  return Math.round(sum * 10) / 10;
}

type Scorer = (version: Version) => number;

function createScorer(index: MatchIndex): Scorer {
  const journals = new Map<string | null, Journal>(index.catalog.journals.map((j) => [j.id, j]));
  const optionOf = (group: string, { position }: Version): string | null =>
    index.groups.get(group)?.idsAt(position)[0] ?? null;
  const known = new Map<Version, number>();
  return (version) => {
    let score = known.get(version);
    if (score !== undefined) return score;
    score = scoreImportance({
      ...version.facts,
      hasAbstract: version.hasAbstract,
      designId: optionOf('design', version),
      phaseId: optionOf('phase', version),
      journal: journals.get(optionOf('journal', version)),
    });
    known.set(version, score);
    return score;
  };
}

const scorers = new WeakMap<MatchIndex, { catalog: Catalog; scorer: Scorer }>();

/** Scores each version once, until a curator changes the catalog. */
export function scorerOf(index: MatchIndex): Scorer {
  const { catalog } = index;
  if (scorers.get(index)?.catalog !== catalog) {
    scorers.set(index, { catalog, scorer: createScorer(index) });
  }
  return scorers.get(index)!.scorer;
}

export function isLeading(designId: string | null, importance: number): boolean {
  return weights.leading.designs.includes(designId ?? '') && importance >= weights.leading.from;
}
