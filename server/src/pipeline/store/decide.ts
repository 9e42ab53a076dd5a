import { isDeepStrictEqual } from 'node:util';
import type { Journal } from '../../../../src/types/api/catalog';
import { fromJson } from '../../db/tables/columns';
import type { Classifier, ClassifierInput } from '../../classify/classification';
import type { KeptRecord } from '../merge/combineCopies';
import { mergeRecords } from '../merge/mergeRecords';
import type { Publication } from '../merge/publications';
import {
  articleContent,
  withCorrection,
  type ArticleContent,
  type Tagging,
} from './articleContent';
import type { Snapshot, StoredArticle } from './loadSnapshot';

export interface Rules {
  classify: Classifier;
  journals: Map<string, Journal>;
  /** Classify even where the record is as it was, because the rules may have changed. */
  afresh: boolean;
}

/** What a publication is to be in the store. */
export type Decision = { records: KeptRecord[]; merged: KeptRecord } & (
  | { kind: 'heldBack' | 'notice' | 'untitled' }
  | {
      kind: 'article';
      content: ArticleContent;
      /** The article that it already is, followed by any duplicates of that one. */
      stored: StoredArticle[];
    }
);

function classifierInput(record: ClassifierInput): ClassifierInput {
  const { title, abstract, keywords, publicationTypes, mesh, journal } = record;
  return { title, abstract, keywords, publicationTypes, mesh, journal };
}

function standingTagging(merged: KeptRecord, { row, records }: StoredArticle): Tagging | undefined {
  const before = classifierInput(mergeRecords(records));
  if (!isDeepStrictEqual(before, classifierInput(merged))) return undefined;
  const { topicIds, designId, phaseId, evidence } = row;
  return { topicIds: fromJson(topicIds), designId, phaseId, evidence: fromJson(evidence) };
}

export function decide(publication: Publication, snapshot: Snapshot, rules: Rules): Decision {
  const { records, articleIds } = publication;
  const merged = mergeRecords(records);
  const stored = articleIds.map((id) => snapshot.articles.get(id)!);
  const asArticle = (tagging: Tagging): Decision => {
    const notices = snapshot.notices.get(merged.pmid ?? '') ?? [];
    const correction = stored.find((article) => article.correction)?.correction ?? null;
    const content = articleContent(merged, records, withCorrection(tagging, correction), notices);
    return { kind: 'article', records, merged, content, stored };
  };

  // Readers may have saved or cited it, so an article stays one whatever is learnt later.
  if (stored[0]) {
    const standing = rules.afresh ? undefined : standingTagging(merged, stored[0]);
    return asArticle(standing ?? rules.classify(merged));
  }
  if (merged.notice) return { kind: 'notice', records, merged };
  if (!merged.title) return { kind: 'untitled', records, merged };
  const journal = rules.journals.get(merged.journalId);
  const classification = journal?.active && rules.classify(merged);
  return classification && (journal.scope === 'all' || classification.neurological)
    ? asArticle(classification)
    : { kind: 'heldBack', records, merged };
}
