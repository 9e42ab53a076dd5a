import { plugins } from '@citation-js/core';
import '@citation-js/plugin-bibtex';
import '@citation-js/plugin-ris';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { toVancouver } from '../../../src/utils/text/references';
import { addArticles, retagArticles } from '../../test/support/addArticles';
import { testServer } from '../../test/support/testServer';

const TRIAL = {
  title: 'MRI in Müller’s Aβ42 ≥ 5 trial?',
  authors: ['van der Berg JH', 'Jack CR Jr', 'Rock and Roll Study Group', 'for the ADNI'],
  abstract: [{ label: 'AIM', text: 'One.' }, { text: 'Two.' }],
  ...{ journalId: 'muscle-nerve', indexedAt: '2025-12-20T00:00:00.000Z', issueYear: 2026 },
  ...{ volume: '73', issue: '2', pages: '1077-84', doi: '10.5555/a_b', pmid: '90000001' },
};

async function setUp(articles) {
  const { app, context, signUp } = await testServer();
  const ids = await addArticles(context, articles);
  const reader = await signUp();
  const headers = { authorization: `Bearer ${reader.token}` };
  const file = (format, wanted = ids) =>
    app.inject({ url: `/api/export?ids=${wanted}&format=${format}`, headers });
  /** As Citation.js reads the file. */
  const parsed = async (format, wanted?) => {
    const { statusCode, body } = await file(format, wanted);
    expect(statusCode, body).toBe(200);
    const forceType = format === 'ris' ? '@ris/file' : '@bibtex/text';
    return plugins.input.chain(body, { forceType, generateGraph: false });
  };
  return { context, reader, ids, file, parsed };
}

const plain = (title) => title.replace(/^<span class="nocase">(.*)<\/span>$/s, '$1').normalize();

describe.each(['ris', 'bibtex'])('an export as %s', (format) => {
  it('is a download that an outside parser reads', async () => {
    const { file, parsed } = await setUp([TRIAL]);
    expect((await file(format)).headers['content-disposition']).toMatch(/articles\.(ris|bib)"$/);
    const [item] = await parsed(format);
    expect(plain(item.title)).toBe(TRIAL.title);
    expect(item).toMatchObject({ type: 'article-journal', DOI: TRIAL.doi, page: '1077-1084' });
    expect(item['container-title']).toMatch(/^Muscle & nerve$/i);
    expect([item.issued['date-parts'][0][0], item.volume, item.issue].join()).toBe('2026,73,2');
    expect(item.author).toHaveLength(4);
    expect(item.author[1]).toEqual({ family: 'Jack', given: 'C. R.', suffix: 'Jr' });
    expect(Object.values(item.author[3])).toEqual(['for the ADNI']);
  });

  it('keeps any title as text, in one record', async () => {
    const signs = [
      ...'{}%\\$&#_~^@,="',
      '\n',
      '\r\nER  - \r\nTY  - JOUR\r\n',
      '},\n@article{x,',
      '\\input{x}',
    ];
    const piece = fc.oneof(fc.constantFrom(...signs), fc.constantFrom(' word ', 'β'));
    const titles = fc
      .sample(fc.array(piece, { minLength: 1, maxLength: 8 }), 60)
      .map((pieces) => `A ${pieces.join('')} z`);
    const { parsed } = await setUp(titles.map((title) => ({ title, abstract: title })));
    const squeezed = (title) => title.replace(/\s+/g, ' ');
    expect((await parsed(format)).map(({ title }) => plain(title))).toEqual(titles.map(squeezed));
  });
});

it('exports in the order given and a merged duplicate once, and names unknown ids', async () => {
  const { context, ids, file, parsed } = await setUp([{ title: 'One' }, { title: 'Two' }, {}]);
  await retagArticles(context, [{ id: ids[2], mergedInto: ids[0] }]);
  expect((await parsed('ris', [2, 3, 1])).map(({ title }) => title)).toEqual(['Two', 'One']);
  expect((await file('ris', [1, 9])).json()).toMatchObject({ code: 'unknownIds', ids: ['9'] });
  const tooMany = Array.from({ length: 1001 }, () => 1);
  for (const reply of [file('ris', []), file('ris', tooMany), file('csv')])
    expect((await reply).statusCode).toBe(400);
});

it('cites in the Vancouver style, and says when an article was retracted', async () => {
  const authors = [...'ABCDEFG'].map((letter) => `Example ${letter}`);
  const early = { title: 'Early.', authors, indexedAt: TRIAL.indexedAt, retracted: true };
  const { context, reader } = await setUp([TRIAL, early]);
  const cite = async (id) =>
    toVancouver((await reader.get(`/articles/${id}`)).body, await context.catalog());
  expect(await cite(1)).toBe(
    'van der Berg JH, Jack CR Jr, Rock and Roll Study Group, for the ADNI. MRI in Müller’s Aβ42 ≥ 5 trial? Muscle Nerve. 2026;73(2):1077-84. doi: 10.5555/a_b.',
  );
  expect(await cite(2)).toBe(
    `${authors.slice(0, 6).join(', ')}, et al. Early. Stroke. 2025. doi: 10.5555/test.2. Retracted.`,
  );
});
