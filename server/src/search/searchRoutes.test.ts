import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';
import { indexPending } from '../textIndex/indexPending';

async function setUp(articles) {
  const { context, signUp } = await testServer();
  const ids = await addArticles(
    context,
    articles.map((article) => ({ journalId: 'bmc-neurol', ...article })),
  );
  await indexPending(context);
  const reader = await signUp();
  const ask = (q, more = {}) => reader.get(`/search?${new URLSearchParams({ q, ...more })}`);
  const search = async (q, more?) => {
    const { status, body } = await ask(q, more);
    expect(status, `${q}: ${body.message}`).toBe(200);
    return body;
  };
  /** The places in `articles` of the hits, in order. */
  const find = async (q, more?) => (await search(q, more)).items.map(({ id }) => ids.indexOf(id));
  const expectFound = async (cases, more?) => {
    for (const [q, places] of Object.entries(cases))
      expect((await find(q, more)).toSorted(), q).toEqual(places);
  };
  const update = (place, columns) =>
    context.store.write((tx) =>
      tx.updateTable('articles').set(columns).where('id', '=', +ids[place]).execute(),
    );
  return { context, reader, ids, ask, search, find, expectFound, update };
}

const marked = (text, hits) => hits.map(({ start, end }) => text.slice(start, end));

describe('searching', () => {
  it.each(['author', 'all'])('finds an author by surname and initials (%s)', async (scope) => {
    const { expectFound } = await setUp([
      { authors: ['Müller A'] },
      { authors: ['Müller B', 'Sørensen A'], abstract: 'A study.' },
      { authors: ['Müller AB'] },
      { authors: ['van der Berg JH', "O'Example P"] },
      { authors: ['van Voorbeeld K', 'der Beispiel L', 'Berg M', 'Weiß-Członkowska É'] },
    ]);
    await expectFound(
      {
        'Muller A': [0, 2],
        'müller, a.': [0, 2],
        'A. Müller': [0, 2],
        'Muller AB': [2],
        'Muller A.B.': [2],
        'Muller C': [],
        Muller: [0, 1, 2],
        'Muller B Sorensen': [1],
        Sørensen: [1],
        'van der Berg': [3],
        'van der Berg J': [3],
        'van der berg jh': [3],
        Berg: [3, 4],
        'O’Example P': [3],
        'Weiss-Czlonkowska E': [4],
      },
      { scope },
    );
  });

  it('takes signs, figures, plurals and spellings as a reader means them', async () => {
    const { expectFound } = await setUp([
      { title: 'COVID-19 and Parkinson’s tremors', abstract: 'It fell (HR 0·72).' },
      { title: 'COVID in 19 wards', abstract: 'HR rose from 0 to 72, as Example et al. saw.' },
      { title: 'CGRP/PACAP therapies in Down syndrome', abstract: 'WHO pre-treatment advice.' },
      { title: 'ALS and amyloid-β', abstract: 'Ischaemic haemorrhage in a child, by ¹⁸F-FDG.' },
      { title: 'Vitamin D in PRES', abstract: 'Demyelinating tumor.' },
    ]);
    await expectFound({
      'COVID-19': [0],
      "Parkinson's": [0],
      parkinsons: [0],
      'HR 0.72': [0],
      'hr 0,72': [0],
      'PACAP therapy': [2],
      'down who': [2],
      al: [1],
      ALS: [3],
      'amyloid-beta': [3],
      'ischemic hemorrhages children': [3],
      '18F-FDG': [3],
      'vitamin D': [4],
      'vitamin B': [],
      PRES: [4],
      tumours: [4],
      demyelinat: [4],
    });
  });

  it('keeps to the scope', async () => {
    const { find } = await setUp(
      [
        { title: 'Example' },
        { authors: ['Example A'] },
        { abstract: 'An example.', authors: [] },
      ].map((article) => ({ authors: [], ...article })),
    );
    const scopes = ['title', 'author', 'abstract', 'all'];
    const found = await Promise.all(scopes.map((scope) => find('example', { scope })));
    expect(found).toEqual([[0], [1], [2], [0, 2, 1]]);
  });

  it('finds topics, designs and journals by name in each language, also after retagging', async () => {
    const { context, ids, search, expectFound } = await setUp([
      { topicIds: ['acute-reperfusion'], designId: 'rct', title: 'Zebra' },
      { topicIds: ['epilepsy'], journalId: 'n-engl-j-med' },
      { topicIds: ['stroke'], designId: 'cohort' },
    ]);
    await expectFound({
      beroerte: [0, 2],
      ICTUS: [0, 2],
      'reperfusion aguda': [0],
      'stroke RCTs': [0],
      'beroerte zebra': [0],
      NEJM: [1],
      'New England Journal of Medicine epilepsie': [1],
    });
    await expectFound({ beroerte: [] }, { scope: 'title' });
    expect((await search('reperfusie', { lang: 'en' })).filedUnder).toEqual(['Reperfusion']);
    await retagArticles(context, [{ id: ids[2], topicIds: ['epilepsy'] }]);
    await expectFound({ beroerte: [0], epilepsia: [1, 2] });
  });

  it('finds a drug by itself, and offers the topic that lists it', async () => {
    const { search, find } = await setUp([
      { topicIds: ['acute-reperfusion'], title: 'Alteplase' },
      { topicIds: ['acute-reperfusion'], title: 'Tenecteplase' },
      { topicIds: ['acute-reperfusion'] },
    ]);
    expect(await find('tenecteplase')).toEqual([1]);
    expect(await find('tenecteplase OR alteplase')).toEqual([1, 0]);
    expect(await find('reperfusion NOT alteplase')).toEqual([2, 1]);
    expect((await search('tenecteplase', { lang: 'en' })).related).toEqual([
      { group: 'topic', id: 'acute-reperfusion', label: 'Reperfusion' },
    ]);
  });

  it('lists the articles of filters alone, and asks for one or the other', async () => {
    const { reader, ask, find } = await setUp([{ designId: 'rct' }, {}, { designId: 'rct' }]);
    expect(await find('', { designIds: 'rct' })).toEqual([2, 0]);
    const selection = { topicIds: [], designIds: ['rct'], phaseIds: [], journalIds: [] };
    expect((await reader.post('/search', { selection })).body.total).toBe(2);
    expect((await ask('')).status).toBe(400);
  });

  it('finds the article of a pasted title or citation, also when it was cut', async () => {
    const title =
      'To treat OR NOT to treat (again): "zebra" stripes and their long-term consequences for cognition, gait and sleep in a multicentre, double-blind, placebo-controlled trial among older adults living at high altitude';
    const team = [...'ABCDEFGHIJKLMNOP'].map(
      (letter) => `Voorbeeld${letter.toLowerCase()} ${letter}`,
    );
    const { expectFound, search } = await setUp([
      { title, authors: ['Müller AB', 'Example C'] },
      { title: 'Okapi.', authors: ['Example C'] },
      { title: 'Okapi and zebra stripes at night.', authors: team },
      { title: 'Okapi.', authors: ['Müller AB'] },
    ]);
    const cut = (text) => text.slice(0, 200);
    await expectFound({
      [cut(title)]: [0],
      [title.slice(0, 51)]: [0],
      [cut(`Müller AB, Example C. ${title}`)]: [0],
      [cut(`Müller, A. B., & Example, C. (2026). ${title}`)]: [0],
      'Example C. Okapi. BMC Neurol. 2026 Jan 5;26(1):12-9.': [1],
      'Voorbeelda, A et al. “Okapi and zebra stripes at night.” BMC neurology vol. 26': [2],
      [cut(`${team.join(', ')}. Okapi and zebra stripes at night.`)]: [2],
      'Nobody X. Okapi at dawn. BMC Neurol. 2026;26(1):12-9.': [],
      'okapi stripes gait altitude': [],
    });
    expect(await search('Example C. Okapi. BMC Neurol. 2020;1:2.')).toMatchObject({
      foundBy: 'reference',
    });
  });

  it('ranks title, text, then tag, and the newest first within each', async () => {
    const { find } = await setUp([
      { topicIds: ['epilepsy'] },
      { title: 'Epilepsy now' },
      { abstract: 'On epilepsy.' },
      { title: 'Epilepsy then', indexedAt: '2020-01-01T00:00:00.000Z' },
    ]);
    expect(await find('epilepsy')).toEqual([1, 3, 2, 0]);
  });

  it('finds an article by a pasted identifier or address', async () => {
    const { update, expectFound } = await setUp([
      { pmid: '90001234', doi: '10.5555/s0-1(26)7' },
      { doi: '10.5555/s0-1' },
    ]);
    await update(0, { pmcid: 'PMC777' });
    const pasted = [
      '90001234',
      'PMID: 90001234',
      'https://pubmed.ncbi.nlm.nih.gov/90001234/',
      'https://europepmc.org/article/MED/90001234',
      'https://pmc.ncbi.nlm.nih.gov/articles/pmc777/',
      'doi:10.5555/S0-1(26)7.',
      'https://doi.org/10.5555%2FS0-1%2826%297',
      'https://example.org/doi/10.5555/s0-1(26)7/full?from=mail',
    ];
    await expectFound({ ...Object.fromEntries(pasted.map((q) => [q, [0]])), '10.5555/s0-12': [] });
  });

  it('narrows by facets, and never shows a merged duplicate', async () => {
    const { context, ids, ask, find } = await setUp([
      { title: 'Zebra', designId: 'rct' },
      { title: 'Zebra', topicIds: ['tia'] },
      { title: 'Zebra', designId: 'rct' },
    ]);
    await retagArticles(context, [{ id: ids[2], mergedInto: ids[0] }]);
    expect(await find('zebra')).toEqual([1, 0]);
    expect(await find('zebra', { designIds: 'rct' })).toEqual([0]);
    expect(await find('zebra', { topicIds: 'stroke' })).toEqual([1]);
    expect((await ask('zebra', { topicIds: 'nonsense' })).body.code).toBe('unknownIds');
  });

  it('reaches every hit once, 20 a page', async () => {
    const { search, find } = await setUp(Array.from({ length: 541 }, () => ({ title: 'Zebra' })));
    const pages = [];
    for (let page = 1; page <= 29; page += 1) pages.push(await find('zebra', { page }));
    expect(pages.map((page) => page.length).slice(-3)).toEqual([20, 1, 0]);
    expect(new Set(pages.flat()).size).toBe(541);
    expect((await search('zebra', { page: 29 })).total).toBe(541);
  });

  it('sees articles that arrive between two searches', async () => {
    const { context, ids, find } = await setUp([{ title: 'Zebra' }, { title: 'Zebra' }]);
    expect(await find('zebra')).toEqual([1, 0]);
    await retagArticles(context, [{ id: ids[0], designId: 'rct' }]);
    ids.push(...(await addArticles(context, [{ title: 'Zebra', designId: 'rct' }])));
    await indexPending(context);
    expect(await find('zebra', { designIds: 'rct' })).toEqual([2, 0]);
  });

  it('forgets the old words of a changed article', async () => {
    const { context, update, expectFound } = await setUp([{ title: 'Zebra' }]);
    await update(0, { title: 'Okapi', searchIndexed: 0 });
    await indexPending(context);
    await expectFound({ zebra: [], okapi: [0] });
  });

  it('marks the hits in the title, the authors and one whole sentence', async () => {
    const { search } = await setUp([
      {
        title: 'Guillain–Barré relapses, and a Barré sign',
        authors: ['Müller B', 'Müller A'],
        abstract:
          'Relapse is rare (RR).After Guillain-Barré, relapse fell vs. Placebo (P<0.01). Good.',
      },
    ]);
    const [item] = (await search('Muller A guillain-barre relapse')).items;
    expect(marked(item.title, item.titleHits)).toEqual(['Guillain–Barré relapses']);
    expect(item.authorHits).toEqual(['Müller A']);
    expect(item.snippet.text).toBe('After Guillain-Barré, relapse fell vs. Placebo (P<0.01).');
    expect(marked(item.snippet.text, item.snippet.hits)).toEqual(['Guillain-Barré', 'relapse']);
  });

  it('takes 2 to 200 characters', async () => {
    const { ask } = await setUp([]);
    const lengths = [1, 2, 200, 201];
    const replies = await Promise.all(lengths.map((length) => ask(` ${'x'.repeat(length)} `)));
    expect(replies.map(({ status }) => status)).toEqual([400, 200, 200, 400]);
    expect(replies[0].body.message).toContain('2 to 200 characters');
  });

  it('answers any text, and finds each title by itself', async () => {
    const signs = [
      ...'"\'*:()&|!<>-^{}\\%_.,\0ß²β中',
      ' OR ',
      ' NOT ',
      ' NEAR(',
      ' a ',
      ' de ',
      '1',
    ];
    const piece = fc.oneof(
      fc.constantFrom(...signs, 'stroke'),
      fc.string({ unit: 'grapheme', maxLength: 3 }),
    );
    const texts = fc.sample(fc.array(piece, { minLength: 1, maxLength: 12 }), 80);
    const queries = texts.map((pieces, index) => `One more ${pieces.join('')} zebra ${index}`);
    const { find } = await setUp(queries.map((q) => ({ title: q.replaceAll('\0', ' ') })));
    for (const [index, q] of queries.entries()) expect(await find(q), q).toContain(index);
    for (const q of ['""', '**', "' OR 1=1 --", 'a '.repeat(100), 'qq '.repeat(66)])
      expect(await find(q), q).toEqual([]);
  });
});
