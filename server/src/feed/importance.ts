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
    phase: pointsById,
    size: z.strictObject({
      usual: z.number().positive(),
      perTenfold: points,
      perTenfoldInTrials: points,
      mostTenfolds: z.number().positive(),
    }),
    trialDesigns: z.array(z.string()),
    pilot: points,
    /** In full for an article in which neurology plays no part. */
    notCentral: points,
    retracted: points,
    leading: z.strictObject({ designs: z.array(z.string()), from: points }),
  })
  .parse(JSON.parse(readFileSync(packageFile('server/seed/importance.json'), 'utf8')));

interface Ranked extends RankFacts {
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
    (weights.journal[journal?.top ? 'top' : String(journal?.tier)] ?? 0) +
    (weights.phase[phaseId ?? ''] ?? 0) +
    sizePoints(article) +
    article.pilot * weights.pilot +
    (1 - article.centrality) * weights.notCentral +
    article.retracted * weights.retracted;
  return Math.round(sum * 10) / 10;
}

const journalsById = new WeakMap<Catalog, Map<string | null, Journal>>();

function optionOf(index: MatchIndex, group: string, { position }: Version): string | null {
  return index.groups.get(group)?.idsAt(position)[0] ?? null;
}

export function importanceOf(index: MatchIndex, version: Version): number {
  let journals = journalsById.get(index.catalog);
  if (!journals) {
    journals = new Map(index.catalog.journals.map((journal) => [journal.id, journal]));
    journalsById.set(index.catalog, journals);
  }
  const { participants, pilot, centrality, retracted } = version.facts;
  return scoreImportance({
    participants,
    pilot,
    centrality,
    retracted,
    designId: optionOf(index, 'design', version),
    phaseId: optionOf(index, 'phase', version),
    journal: journals.get(optionOf(index, 'journal', version)),
  });
}

export function isLeading(designId: string | null, importance: number): boolean {
  return weights.leading.designs.includes(designId ?? '') && importance >= weights.leading.from;
}
