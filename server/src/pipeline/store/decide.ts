import { isDeepStrictEqual } from 'node:util';
import type { Journal } from '../../../../src/types/api/catalog';
import type { Classification, ClassifierInput } from '../../classify/classification';
import type { Db } from '../../db/store';
import { fromJson } from '../../db/tables/columns';
import { saysWithdrawn } from '../../sources/corrections';
import { mergeRecords, type KeptRecord } from '../merge/mergeRecords';
import type { Publication } from '../merge/publications';
import {
  articleContent,
  withCorrection,
  type ArticleContent,
  type Tagging,
} from './articleContent';
import type { Snapshot, StoredArticle } from './loadSnapshot';
import { isNonArticle, namesakeCounter, type CountNamesakes } from './nonArticles';

export interface IntakeRules {
  /** Null when the classifier fails on the record. */
  classify: (input: ClassifierInput) => Classification | null;
  journals: Map<string, Journal>;
  /** Classify even where the record is as it was, because the rules may have changed. */
  afresh: boolean;
}

/** What a publication is to be in the store. */
export type Decision = {
  records: KeptRecord[];
  merged: KeptRecord;
  /** The classifier failed on it. */
  unclassified: boolean;
} & (
  | { kind: 'heldBack' | 'notice' | 'untitled' | 'notArticle' }
  | {
      kind: 'article';
      content: ArticleContent;
      /** The article that it already is, followed by any duplicates of that one. */
      stored: StoredArticle[];
    }
);

const NO_TAGS: Tagging = {
  ...{ topicIds: [], designId: null, phaseId: null, evidence: [] },
  ...{ participants: null, pilot: false, centrality: 1 },
};

function classifierInput(record: ClassifierInput): ClassifierInput {
  const { title, abstract, keywords, publicationTypes, mesh, journal } = record;
  return { title, abstract, keywords, publicationTypes, mesh, journal };
}

function storedTagging({ row }: StoredArticle): Tagging {
  const { designId, phaseId, participants, centrality } = row;
  const [topicIds, evidence] = [fromJson(row.topicIds), fromJson(row.evidence)];
  return {
    topicIds,
    designId,
    phaseId,
    moreTags: fromJson(row.moreTags),
    evidence,
    participants,
    pilot: row.pilot === 1,
    centrality,
  };
}

function keepsTags(article: StoredArticle, merged: KeptRecord, { afresh }: IntakeRules): boolean {
  // Its text is gone, and those whose feed had it must still see that it was withdrawn.
  if (saysWithdrawn(merged) && (merged.abstract.length === 0 || !afresh)) return true;
  const before = classifierInput(mergeRecords(article.records));
  return !afresh && !article.unclassified && isDeepStrictEqual(before, classifierInput(merged));
}

function decide(
  { records, articleIds }: Publication,
  snapshot: Snapshot,
  rules: IntakeRules,
  namesakes: CountNamesakes,
): Decision {
  const merged = mergeRecords(records);
  const base = { records, merged, unclassified: false };
  const stored = articleIds.map((id) => snapshot.articles.get(id)!);
  const listed = !isNonArticle(merged, namesakes);
  const asArticle = (tagging: Tagging | null): Decision => {
    const notices = records.flatMap(({ pmid }) => snapshot.notices.get(pmid ?? '') ?? []);
    const correction = stored.find((article) => article.correction)?.correction ?? null;
    const tags = withCorrection(
      tagging ?? (stored[0] ? storedTagging(stored[0]) : NO_TAGS),
      correction,
    );
    const content = articleContent(merged, records, tags, { notices, listed });
    return { ...base, kind: 'article', content, stored, unclassified: tagging === null };
  };

  // Readers may have saved or cited it, so an article keeps its id whatever is learnt later.
  if (stored[0]) {
    const keeps = keepsTags(stored[0], merged, rules);
    return asArticle(keeps ? storedTagging(stored[0]) : rules.classify(merged));
  }
  if (merged.notice) return { ...base, kind: 'notice' };
  if (!merged.title) return { ...base, kind: 'untitled' };
  if (!listed) return { ...base, kind: 'notArticle' };
  const journal = rules.journals.get(merged.journalId);
  if (!journal?.active) return { ...base, kind: 'heldBack' };
  const classification = rules.classify(merged);
  return journal.scope === 'all' || classification?.neurological
    ? asArticle(classification)
    : { ...base, kind: 'heldBack', unclassified: classification === null };
}

export async function decideAll(
  db: Db,
  publications: Publication[],
  snapshot: Snapshot,
  rules: IntakeRules,
): Promise<Decision[]> {
  const namesakes = await namesakeCounter(
    db,
    publications.flatMap(({ records }) => records),
  );
  return publications.map((publication) => decide(publication, snapshot, rules, namesakes));
}
