import { SaxesParser } from 'saxes';
import { expect, it } from 'vitest';
import { PACKS } from '../../../src/utils/languages/packs';
import { addArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { indexPending } from '../textIndex/indexPending';

/** The texts of a well-formed document, by their elements' names. */
function textsOf(xml) {
  const [parser, texts, open] = [new SaxesParser(), {}, []];
  parser.on('opentag', ({ name }) => open.push(name));
  parser.on('closetag', () => open.pop());
  parser.on('text', (text) => (texts[open.slice(-2).join(' ')] ??= []).push(text));
  parser.write(xml).close();
  return texts;
}

async function setUp(articles = []) {
  const server = await testServer();
  await addArticles(server.context, articles);
  await indexPending(server.context);
  const reader = await server.signUp();
  const create = async () => (await reader.post('/account/atom')).body.path;
  return { ...server, reader, create, read: (url) => server.app.inject({ url }) };
}

it("gives the reader's own feed in their language, with outside text as text", async () => {
  const title = 'Zebra <script>&amp; ]]> "stripes"';
  const summaries = { en: { conclusion: 'Fewer.' }, nl: { conclusion: 'Minder\u000b<b>.' } };
  const { reader, create, read } = await setUp([
    { title, summaries },
    { title: 'Zebra gait', summaries, retracted: true },
    { title: 'Zebra mice' },
    { title: 'Okapi' },
  ]);
  await reader.put('/preferences', { terms: ['zebra'], muted: { terms: ['mouse'] }, locale: 'nl' });
  const { headers, body } = await read(await create());
  expect(headers['content-type']).toBe('application/atom+xml; charset=utf-8');
  const texts = textsOf(body);
  expect(texts['entry title'].toSorted()).toEqual([title, '[Ingetrokken] Zebra gait']);
  expect(texts['div p'].filter((text) => text.startsWith('Minder'))).toEqual(['Minder <b>.']);
  expect(texts['div p']).toContain(PACKS.nl.summary.machineTranslated);
  expect(body).not.toContain(reader.email);
});

it('is off until asked for, opens nothing else, and ends when replaced or revoked', async () => {
  const { context, as, reader, create, read } = await setUp();
  const status = async (path) => (await read(path)).statusCode;
  expect((await reader.get('/account/atom')).body).toEqual({ createdAt: null });
  expect(await status(`/api/atom/${reader.token}`)).toBe(404);

  const [first, second] = [await create(), await create()];
  const token = second.split('/').at(-1);
  expect([await status(first), await status(second)]).toEqual([404, 200]);
  expect((await as(token).get('/feed')).status).toBe(401);
  const rows = await context.store.db.selectFrom('atomAddresses').selectAll().execute();
  expect(JSON.stringify(rows)).not.toContain(token);

  await reader.delete('/account/atom');
  expect(await status(second)).toBe(404);
  const third = await create();
  await reader.delete('/account');
  expect(await status(third)).toBe(404);
});
