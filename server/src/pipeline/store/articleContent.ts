import { isDeepStrictEqual } from 'node:util';
import { sourceIdSchema, type Evidence } from '../../../../src/types/api/articles';
import type { TagCorrection } from '../../../../src/types/api/runs';
import type { Classification } from '../../classify/classification';
import type { ArticleRow, ArticleTables, RankColumns, TagColumns } from '../../db/tables/articles';
import { fromJson, toFlag, toJson, type Flag } from '../../db/tables/columns';
import { saysWithdrawn } from '../../sources/corrections';
import type { CorrectionKind } from '../../sources/sourceRecord';
import type { KeptRecord } from '../merge/mergeRecords';

type Bookkeeping =
  'id' | 'revision' | 'mergedInto' | 'indexedAt' | 'summaryStatus' | 'searchIndexed';

/** What an article says, as the columns that hold it. */
export interface ArticleContent {
  columns: Omit<ArticleRow, Bookkeeping>;
  texts: Omit<ArticleTables['articleTexts'], 'articleId'>;
}

export type Tagging = Omit<Classification, 'neurological'>;

const GROUP_OF = { topicIds: 'topic', designId: 'design', phaseId: 'phase' } as const;

/** The curator's word replaces the tags and the evidence of each group that it names. */
export function withCorrection(tagging: Tagging, correction: TagCorrection | null): Tagging {
  if (!correction) return tagging;
  const fields = (Object.keys(GROUP_OF) as (keyof TagCorrection)[]).filter(
    (field) => correction[field] !== undefined,
  );
  const groups = new Set<Evidence['group']>(fields.map((field) => GROUP_OF[field]));
  const corrected = fields.flatMap((field) =>
    [correction[field] ?? []]
      .flat()
      .map((id): Evidence => ({ group: GROUP_OF[field], id, basis: 'curator', detail: '' })),
  );
  const evidence = [...tagging.evidence.filter(({ group }) => !groups.has(group)), ...corrected];
  return { ...tagging, ...correction, evidence };
}

export function articleContent(
  merged: KeptRecord,
  records: readonly KeptRecord[],
  tagging: Tagging,
  { notices, listed }: { notices: readonly CorrectionKind[]; listed: boolean },
): ArticleContent {
  const marks = [...merged.corrections, ...notices];
  // Some publishers turn the article's own record into the notice.
  if (merged.notice?.kind === 'retraction' || records.some(saysWithdrawn)) marks.push('retraction');
  const marked = (kind: CorrectionKind): Flag => toFlag(marks.includes(kind));
  return {
    columns: {
      pmid: merged.pmid,
      pmcid: merged.pmcid,
      doi: merged.doi,
      title: merged.title,
      authors: toJson(merged.authors),
      journalId: merged.journalId,
      pubDate: merged.pubDate,
      pubDatePrecision: merged.pubDatePrecision,
      volume: merged.volume,
      issue: merged.issue,
      issueYear: merged.issueYear,
      pages: merged.pages,
      participants: tagging.participants,
      pilot: toFlag(tagging.pilot),
      centrality: tagging.centrality,
      listed: toFlag(listed),
      topicIds: toJson(tagging.topicIds),
      designId: tagging.designId,
      phaseId: tagging.phaseId,
      moreTags: toJson(tagging.moreTags ?? {}),
      sourceIds: toJson(
        sourceIdSchema.options.filter((id) => records.some((record) => record.source === id)),
      ),
      retracted: marked('retraction'),
      expressionOfConcern: marked('concern'),
      hasErratum: marked('erratum'),
      freeFullText: toFlag(merged.freeFullText),
    },
    texts: {
      abstract: toJson(merged.abstract),
      copyright: merged.copyright,
      evidence: toJson(tagging.evidence),
    },
  };
}

function tagColumns({ journalId, topicIds, designId, phaseId, moreTags }: TagColumns): TagColumns {
  return { journalId, topicIds, designId, phaseId, moreTags };
}

export function rankColumns(columns: RankColumns): RankColumns {
  const { participants, pilot, centrality, retracted, listed } = columns;
  return { participants, pilot, centrality, retracted, listed };
}

/** What the feed's history keeps of an article. */
export function versionColumns(
  columns: TagColumns & RankColumns,
  { abstract }: Pick<ArticleContent['texts'], 'abstract'>,
): TagColumns & RankColumns & { hasAbstract: Flag } {
  return {
    ...tagColumns(columns),
    ...rankColumns(columns),
    hasAbstract: toFlag(abstract !== '[]'),
  };
}

/** The order of topics does not count, as it does not change what an article matches. */
export function sameTags(one: TagColumns, other: TagColumns): boolean {
  const comparable = (tags: TagColumns) => ({
    ...tagColumns(tags),
    topicIds: new Set(fromJson(tags.topicIds)),
  });
  return isDeepStrictEqual(comparable(one), comparable(other));
}

/** Whether `stored` has another value in any of the columns of `wanted`. */
export function differs<Columns extends object>(wanted: Columns, stored: Columns): boolean {
  return (Object.keys(wanted) as (keyof Columns)[]).some((name) => wanted[name] !== stored[name]);
}
