// Run with TEST_DATABASE_URL as well: each engine is held to the device, and so to the other.
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';
import { createMatcher, toSearchText } from '../../../src/utils/text/matchQuery';
import { markHits } from '../../../src/utils/text/hits';
import { parseTerm } from '../../../src/utils/text/parseQuery';
import { searchArticles } from '../../../src/utils/text/searchArticles';
import { addArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { indexPending } from '../textIndex/indexPending';
import { openTextIndex } from '../textIndex/textIndex';

const WORDS =
  `stroke strokes epilepsy trial a of D B-cell β-cell APOE4 APOE ε4 TDP-43 TDP43 NF-κB NFkB
  post-stroke poststroke Parkinson’s haemorrhage hemorrhages 0·72 0.72 2026 mouse mice MS ALS Lee
  Sjögren de novo 中文 p-tau217`.split(/\s+/);
const NAMES = ['Müller A', 'Mueller AB', 'Lee MS', 'Jack CR Jr', 'van der Berg JH', 'Trial Group'];
const TYPED = `Muller|Müller A|A. Mueller|Jack CR Jr|Berg J|van der Berg|Lee et al|2025|hemorr|epil*
  |beroerte|RCT|NEJM|PMID: 90000003|10.5555/test.4`.split(/\s*\|/);

const prose = (most) =>
  fc
    .array(fc.tuple(fc.constantFrom(...WORDS), fc.constantFrom(' ', ' ', ' ', '. ', '-', ', ')), {
      maxLength: most,
      size: 'max',
    })
    .map((pairs) => pairs.flat().join(''));

const article = fc.record({
  title: prose(6),
  abstract: fc.array(fc.record({ text: prose(8) }), { maxLength: 2 }),
  authors: fc.shuffledSubarray(NAMES, { maxLength: 3 }),
  topicIds: fc.subarray(['acute-reperfusion', 'epilepsy']),
  designId: fc.constantFrom(null, 'rct'),
  journalId: fc.constantFrom('bmc-neurol', 'n-engl-j-med'),
  issueYear: fc.constantFrom(null, 2025, 2026),
});

const { query } = fc.letrec((tie) => ({
  query: fc.oneof(
    { maxDepth: 3 },
    fc.constantFrom(...WORDS, ...TYPED),
    fc.oneof(prose(2), fc.constantFrom(...NAMES)).map((words) => `"${words}"`),
    fc
      .tuple(tie('query'), fc.constantFrom(' ', ' ', ' OR ', ' NOT ', ' AND '), tie('query'))
      .map((parts) => parts.join('')),
    fc
      .tuple(tie('query'), fc.constantFrom('', '', '[ti]', '[au]', '[tiab]'))
      .map(([inner, tag]) => `(${inner})${tag}`),
    fc
      .tuple(tie('query'), fc.constantFrom('"', '(', ')', ' OR', '*', '-', '\\', "'"))
      .map((parts) => parts.join('')),
  ),
}));
const text = query.map((one) => one.trim()).filter((one) => one.length >= 2 && one.length <= 200);

async function setUp() {
  const { context, signUp } = await testServer();
  const ids = await addArticles(context, fc.sample(article, 40));
  await indexPending(context);
  const reader = await signUp();
  const { items } = (await reader.get(`/articles?ids=${ids}`)).body;
  return { context, reader, articles: items };
}

const byId = (a, b) => a.id - b.id;

it('finds and marks on the server what the device finds and marks', async () => {
  const { context, reader, articles } = await setUp();
  const catalog = await context.catalog();
  const scopes = fc.constantFrom('all', 'all', 'all', 'title', 'author', 'abstract');
  let partial = 0;
  await fc.assert(
    fc.asyncProperty(text, scopes, async (q, scope) => {
      const ask = async (page) =>
        (await reader.get(`/search?${new URLSearchParams({ q, scope, page })}`)).body;
      const first = await ask(1);
      const items = [...first.items, ...(first.total > 20 ? (await ask(2)).items : [])];
      const device = searchArticles(articles, q, scope, catalog);
      expect(items.sort(byId)).toMatchObject(
        device.found.map((one) => ({ id: one.id, ...markHits(one, device.query) })),
      );
      if (items.length > 0 && items.length < articles.length) partial += 1;
    }),
    { numRuns: 400 },
  );
  expect(partial).toBeGreaterThan(100);
});

it('matches a term in the index as it does in memory', async () => {
  const { context, articles } = await setUp();
  const index = openTextIndex(context);
  onTestFinished(index.close);
  const match = createMatcher(articles.map(toSearchText));
  await fc.assert(
    fc.asyncProperty(text, async (term) => {
      const parsed = parseTerm(term);
      const places = 'query' in parsed ? match(parsed.query) : [];
      expect([...(await index.findTerm(term))]).toEqual(places.map((at) => +articles[at].id));
    }),
    { numRuns: 400 },
  );
});
