import type { ArticleCard, ArticleDetail } from '../src/types/api/articles';
import type { Summary } from '../src/types/api/summaries';
import type { Language } from '../src/types/api/common';
import type { FeedItem, FeedPage } from '../src/types/api/feed';

/** Seven hours before the test store's clock. */
export const LAST_NIGHT = '2026-03-10T02:00:00.000Z';

const TEXT = {
  objective: 'To test whether the drug prevents a second stroke.',
  methods: 'We randomised 400 patients.',
  results: 'Fewer strokes occurred (HR 0.72).',
  conclusion: 'The drug prevented strokes, but not deaths.',
};

const article = (id: string) => ({
  ...{ id, revision: 1, pmid: `9000000${id}`, pmcid: null, doi: `10.5555/test.${id}` },
  ...{ title: `Invented study ${id}`, authors: ['Example Study Group'], journalId: 'stroke' },
  ...{ pubDate: '2026-03-01', pubDatePrecision: 'day' as const, indexedAt: LAST_NIGHT },
  ...{ topicIds: ['stroke', 'stroke-general'], designId: 'rct', phaseId: null },
  ...{ sourceIds: ['pubmed' as const], summaryStatus: 'ready' as const },
  ...{ volume: null, issue: null, pages: null, participants: null, moreTags: {}, issueYear: null },
  ...{ retracted: false, expressionOfConcern: false, hasErratum: false, freeFullText: false },
});

export function testSummary(lang: Language, text: Partial<Summary> = {}): Summary {
  const facts = { articleId: '1', generatedAt: LAST_NIGHT, checkPassed: true };
  const findings = { en: TEXT.conclusion, [lang]: TEXT.conclusion };
  return { ...TEXT, ...facts, findings, lang, machineTranslated: lang !== 'en', ...text };
}

export function testCard(id: string, fields: Partial<ArticleCard> = {}): ArticleCard {
  const { objective, conclusion } = TEXT;
  const finding = { text: conclusion, lang: 'en' as const };
  return { ...article(id), teaser: { lang: 'en', objective, conclusion, finding }, ...fields };
}

export function testDetail(id: string, fields: Partial<ArticleDetail> = {}): ArticleDetail {
  const text = 'Stroke often recurs, and we tested a drug against it.';
  return {
    ...article(id),
    ...{ abstract: `Background: ${text}`, abstractSections: [{ label: 'Background', text }] },
    ...{ copyright: null, evidence: [], summaries: { en: testSummary('en') } },
    ...fields,
  };
}

export function testFeedItem(id: string, fields: Partial<FeedItem> = {}): FeedItem {
  const marks = { listedAt: LAST_NIGHT, newlyMatched: false, isNew: false, read: false };
  const ranking = { interestIds: [], matchedTerms: [], importance: 0, leading: false };
  return { ...testCard(id), ...marks, ...ranking, ...fields };
}

export const TEST_STATUS = {
  state: 'current',
  historyId: 'first',
  lastUpdatedAt: LAST_NIGHT,
} as const;

/** Its counts are of `items`, unless `fields` says that there are more. */
export function testFeedPage(items: FeedItem[], fields: Partial<FeedPage> = {}): FeedPage {
  const unread = items.filter(({ read }) => !read);
  return {
    ...{ items, nextCursor: null, asOf: 10, since: 5, preferenceVersion: 1, emptiedBy: null },
    newCount: items.filter(({ isNew }) => isNew).length,
    unread: {
      total: unread.length,
      new: unread.filter(({ isNew }) => isNew).length,
      today: unread.filter(({ listedAt }) => listedAt >= LAST_NIGHT).length,
    },
    muted: { total: 0, week: 0 },
    status: TEST_STATUS,
    ...fields,
  };
}
