import { SUMMARY_VERSION } from '../../src/summarize/english/extractSummary';

// These write rows directly, for tests of what readers are served. To test how articles come about,
// or to have them summarised, send records through the pipeline instead.

const highest = async (tx, table, column) =>
  (await tx.selectFrom(table).select(tx.fn.max(column).as('n')).executeTakeFirst()).n ?? 0;

const tagColumns = ({ journalId, topicIds, designId, phaseId, ...rank }) => ({
  journalId,
  topicIds: JSON.stringify(topicIds),
  designId,
  phaseId,
  moreTags: JSON.stringify(rank.moreTags),
  participants: rank.participants,
  pilot: +rank.pilot,
  centrality: rank.centrality,
  retracted: +rank.retracted,
  listed: +rank.listed,
});

function rowsOf(article, id, seq) {
  const { title, authors, abstract, summaries, indexedAt, runId, quiet, evidence } = article;
  const { doi, pmid, pmcid, volume, issue, issueYear, pages, expressionOfConcern, freeFullText } =
    article;
  const tags = tagColumns(article);
  const sections = typeof abstract === 'string' ? [{ text: abstract }] : abstract;
  return {
    articles: [
      {
        ...tags,
        ...{ id, revision: 1, mergedInto: null, pmid, pmcid, doi, title, indexedAt },
        authors: JSON.stringify(authors),
        pubDate: indexedAt.slice(0, 10),
        pubDatePrecision: 'day',
        sourceIds: '["pubmed"]',
        summaryStatus: summaries.en ? 'ready' : 'failed',
        searchIndexed: 0,
        ...{ volume, issue, issueYear, pages },
        expressionOfConcern: +expressionOfConcern,
        hasErratum: 0,
        freeFullText: +freeFullText,
      },
    ],
    articleTexts: [
      {
        articleId: id,
        abstract: JSON.stringify(sections.map((s) => ({ label: null, category: null, ...s }))),
        copyright: null,
        evidence: JSON.stringify(evidence),
      },
    ],
    articleVersions: [
      {
        ...tags,
        seq,
        articleId: id,
        at: indexedAt,
        runId,
        quiet: +quiet,
        hasAbstract: +(sections.length > 0),
      },
    ],
    summaries: Object.entries(summaries).map(([lang, text]) => ({
      ...{ objective: '', methods: '', results: '', conclusion: '', ...text },
      ...{ articleId: id, lang, generatedAt: indexedAt, version: SUMMARY_VERSION },
    })),
    findings: Object.entries(article.findings).map(([lang, text]) => ({
      articleId: id,
      lang,
      text,
    })),
  };
}

/** Stores articles with these fields, and defaults for the rest. Gives their ids, as the API has them. */
export function addArticles(context, articles) {
  return context.store.write(async (tx) => {
    const lastId = await highest(tx, 'articles', 'id');
    const lastSeq = await highest(tx, 'articleVersions', 'seq');
    const all = articles.map((given, i) => {
      const id = lastId + i + 1;
      const defaults = {
        ...{ title: `Invented study ${id}`, authors: ['Example Study Group'], abstract: [] },
        ...{ pmid: String(90_000_000 + id), doi: `10.5555/test.${id}`, journalId: 'stroke' },
        ...{
          topicIds: [],
          designId: null,
          phaseId: null,
          evidence: [],
          summaries: {},
          findings: {},
        },
        ...{ pmcid: null, volume: null, issue: null, issueYear: null, pages: null },
        ...{ moreTags: {}, participants: null, pilot: false, centrality: 1, listed: true },
        ...{ retracted: false, expressionOfConcern: false, freeFullText: false },
        ...{ indexedAt: context.clock().toISOString(), runId: null, quiet: false },
      };
      return rowsOf({ ...defaults, ...given }, id, lastSeq + i + 1);
    });
    for (const table of ['articles', 'articleTexts', 'articleVersions', 'summaries', 'findings']) {
      const rows = all.flatMap((tables) => tables[table]);
      for (let i = 0; i < rows.length; i += 200) {
        await tx
          .insertInto(table)
          .values(rows.slice(i, i + 200))
          .execute();
      }
    }
    return articles.map((_, i) => String(lastId + i + 1));
  });
}

/** Changes articles' tags or `abstract`, as late indexing does; `mergedInto` makes one a duplicate. */
export function retagArticles(context, changes) {
  return context.store.write(async (tx) => {
    let seq = await highest(tx, 'articleVersions', 'seq');
    for (const {
      id,
      runId = null,
      mergedInto,
      at,
      quiet = false,
      abstract,
      ...change
    } of changes) {
      const row = await tx
        .selectFrom('articles')
        .selectAll()
        .where('id', '=', +id)
        .executeTakeFirst();
      const columns = {
        ...tagColumns({
          ...row,
          topicIds: JSON.parse(row.topicIds),
          moreTags: JSON.parse(row.moreTags),
          ...change,
        }),
        mergedInto: mergedInto ? +mergedInto : null,
      };
      const revision = row.revision + 1;
      if (abstract) {
        const sections = JSON.stringify([{ label: null, category: null, text: abstract }]);
        await tx
          .updateTable('articleTexts')
          .set({ abstract: sections })
          .where('articleId', '=', +id)
          .execute();
      }
      const texts = await tx
        .selectFrom('articleTexts')
        .select('abstract')
        .where('articleId', '=', +id)
        .executeTakeFirst();
      const version = {
        articleId: +id,
        runId,
        quiet: +quiet,
        hasAbstract: +(texts.abstract !== '[]'),
      };
      await tx
        .updateTable('articles')
        .set({ ...columns, revision, ...(abstract && { searchIndexed: 0 }) })
        .where('id', '=', +id)
        .execute();
      const moment = at ?? context.clock().toISOString();
      await tx
        .insertInto('articleVersions')
        .values({ ...columns, ...version, seq: (seq += 1), at: moment })
        .execute();
    }
  });
}

/** Records a finished run, which the feed's status reads. Gives its id. */
export async function addRun(context, fields = {}) {
  const now = context.clock().toISOString();
  const earlier = await context.store.db.selectFrom('runs').select('id').execute();
  const id = `run-${String(earlier.length + 1).padStart(6, '0')}`;
  const run = {
    ...{ id, kind: 'fetch', state: 'done', startedAt: now, finishedAt: now },
    ...{ fetched: 0, added: 0, errors: 0, sourcesDown: 0, details: '{}', ...fields },
  };
  await context.store.write((tx) => tx.insertInto('runs').values(run).execute());
  return run.id;
}
