import { decodeXML, escapeUTF8 } from 'entities';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { europepmcJson, europepmcResult } from '../../test/support/europepmcJson';
import { pubmedArticle, pubmedXml } from '../../test/support/pubmedXml';
import { parsePage } from './europepmc/parsePage';
import { parsePubmedXml } from './pubmed/parsePubmedXml';

async function fromXml(entries, chunkSize = 65_536) {
  const bytes = Buffer.from(pubmedXml(entries));
  async function* chunks() {
    for (let at = 0; at < bytes.length; at += chunkSize) yield bytes.subarray(at, at + chunkSize);
  }
  const records = [];
  for await (const batch of parsePubmedXml(chunks())) records.push(...batch.records);
  return records;
}

const fromResults = (result) => parsePage({ hitCount: result.length, resultList: { result } });
const ADAPTERS = {
  PubMed: async (record) => (await fromXml([record]))[0],
  'Europe PMC': async (record) => parsePage(JSON.parse(europepmcJson([record]))).records[0],
};
const math = (inner) => `<math>${inner}</math>`.replace(/<(\/?)/g, '<$1mml:');

describe.each(Object.entries(ADAPTERS))('a record of %s', (_, adapt) => {
  it.each([
    [
      'In <i>LRRK2</i> carriers, counts were 4 x 10<sup>9</sup>/L.',
      'In LRRK2 carriers, counts were 4 x 10⁹/L.',
    ],
    ['P&lt;5×10<sup>-8</sup> and age &gt;65', 'P<5×10⁻⁸ and age >65'],
    ['10<sup><b>− 3</b> </sup>cells', '10⁻³ cells'],
    ['10<sup>4.5</sup> in Grn<sup>-/-</sup> mice', '10^(4.5) in Grn^(-/-) mice'],
    ['the 5<sup>th</sup> Brand<sup>®</sup> of Aβ<sub>42</sub>', 'the 5th Brand® of Aβ42'],
    ['if a&lt;b and c&gt;d, R&amp;D &lt;LLN', 'if a<b and c>d, R&D <LLN'],
    ['&lt;i&gt;APOE&lt;/i&gt; &amp;epsilon;4 in 10&lt;sup&gt;6&lt;/sup&gt;', 'APOE ε4 in 10⁶'],
    ['10&#x2009;000\n   <b>0.70</b>', '10\u2009000 0.70'],
    [math('<msup> <mn>10</mn> <mrow><mo>-</mo><mn>6</mn></mrow> </msup>'), '10⁻⁶'],
    [math('<mfrac><mn>1</mn><mrow><mn>2</mn><mo>+</mo><mi>x</mi></mrow></mfrac>'), '1/(2+x)'],
    [math('<msub><mi>T</mi><mn>2</mn></msub><annotation>T_2</annotation>'), 'T2'],
  ])('gives the text %s whole', async (markup, text) => {
    const record = await adapt({ title: markup, abstract: [[null, markup]] });
    expect([record.title, record.abstract]).toEqual([
      text,
      [{ label: null, category: null, text }],
    ]);
  });

  it('keeps the results that follow a p-value', async () => {
    const sections = [
      ['Results', 'Relapses fell (P&lt;0.001); HR 0.72.'],
      ['Conclusions', 'It helped those aged &gt;65.'],
    ];
    const { abstract } = await adapt({ abstract: sections });
    expect(abstract.map(({ label, text }) => [label, text])).toEqual(
      sections.map(([label, text]) => [label, decodeXML(text)]),
    );
  });

  it('has its ids, journal, headings and the day it arrived', async () => {
    const record = await adapt({
      doi: '10.5555/ABC',
      pmcid: 'PMC12',
      created: '2026-03-10',
      published: '2024-11',
      mesh: [['D004827', 'Epilepsy', true]],
    });
    expect(record).toMatchObject({
      pmid: '90000001',
      pmcid: 'PMC12',
      doi: '10.5555/abc',
      authors: ['Müller A', 'Invented Study Group'],
      journal: { nlmId: '0401060', title: 'Neurology' },
      enteredOn: '2026-03-10',
      pubDate: '2024-11-01',
      pubDatePrecision: 'month',
      mesh: [{ name: 'Epilepsy', major: true }],
    });
  });

  it('has what a citation needs, and its authors as PubMed prints them', async () => {
    const cited = {
      volume: '104',
      issue: '2 Pt 1',
      pages: 'e12-9',
      authors: ['Roeman CR Jr', 'Penninx BWJH'],
    };
    expect(await adapt(cited)).toMatchObject(cited);
  });

  it('takes neither a reference nor a placeholder for its DOI', async () => {
    expect((await adapt({ doi: null, references: ['10.5555/old.1'] })).doi).toBeNull();
    expect((await adapt({ doi: 'n/a' })).doi).toBeNull();
  });

  it.each([
    ['2023-02-30', '2023-02-01', 'month'],
    ['2023-13', '2023-01-01', 'year'],
    ['unknown', '2026-01-01', 'year'],
  ])(
    'claims no more of the date %s than is known',
    async (published, pubDate, pubDatePrecision) => {
      const record = await adapt({ published, created: '2026-03-10' });
      expect(record).toMatchObject({ pubDate, pubDatePrecision });
    },
  );

  it.each([
    [{ links: [['RetractionOf', '7']] }, [], { kind: 'retraction', pmids: ['7'] }],
    [{ links: [['ExpressionOfConcernFor', '7']] }, [], { kind: 'concern', pmids: ['7'] }],
    [{ types: [['D016440', 'Retraction Notice']] }, [], { kind: 'retraction', pmids: [] }],
    [{ title: 'Correction to: A trial' }, [], { kind: 'erratum', pmids: [] }],
    [{ title: 'Correction of hyponatraemia' }, [], null],
    [{ title: 'Retraction injury in surgery' }, [], null],
    [
      { title: 'Erratum: all', types: [['D016439', 'Corrected and Republished Article']] },
      [],
      null,
    ],
    [{ types: [['D016441', 'Retracted Publication']] }, ['retraction'], null],
    [
      {
        links: [
          ['ErratumIn', '7'],
          ['CommentIn', '8'],
        ],
      },
      ['erratum'],
      null,
    ],
  ])('tells a notice from an article (%j)', async (changes, corrections, notice) => {
    expect(await adapt(changes)).toMatchObject({ corrections, notice });
  });

  it('keeps any text, however it is cut up by emphasis', async () => {
    const word = fc.oneof(
      fc.constantFrom('P<0.05', '>65', 'a&b', '≤', '"', '</', '0·72', '𝛼'),
      fc.stringMatching(/^[a-zA-Z0-9%(),.=-]{1,8}$/),
    );
    const pieces = fc.array(fc.tuple(word, fc.constantFrom('', 'i', 'b', 'u')), { minLength: 1 });
    await fc.assert(
      fc.asyncProperty(pieces, async (parts) => {
        const markup = parts.map(([text, tag]) =>
          tag ? `<${tag}>${escapeUTF8(text)}</${tag}>` : escapeUTF8(text),
        );
        const { title } = await adapt({ title: markup.join(' ') });
        expect(title).toBe(parts.map(([text]) => text).join(' '));
      }),
    );
  });
});

describe('PubMed XML', () => {
  it('uses the original title when there is no English one', async () => {
    const entry = pubmedArticle({ title: '[Not Available].' }).replace(
      '</Article>',
      '<VernacularTitle>Ictus juvenil.</VernacularTitle></Article>',
    );
    expect((await fromXml([entry]))[0].title).toBe('Ictus juvenil.');
  });

  it('takes another English abstract when it has none of its own, a lay one last', async () => {
    const other = (attributes, text) =>
      `<OtherAbstract ${attributes}><AbstractText>${text}</AbstractText></OtherAbstract>`;
    const others = [
      other('Type="Publisher" Language="spa"', 'Ictus.'),
      other('Type="plain-language-summary" Language="eng"', 'In plain words.'),
      other('Type="Publisher" Language="eng"', 'Stroke.'),
    ];
    const textOf = async (abstract, count) => {
      const entry = pubmedArticle({ abstract }).replace(
        '</Article>',
        `</Article>${others.slice(0, count).join('')}`,
      );
      return (await fromXml([entry]))[0].abstract.map(({ text }) => text).join();
    };
    expect([await textOf([], 1), await textOf([], 2), await textOf([], 3)]).toEqual([
      '',
      'In plain words.',
      'Stroke.',
    ]);
    expect(await textOf([[null, 'Its own.']], 3)).toBe('Its own.');
  });

  it('keeps what only looks like a reference list', async () => {
    const [record] = await fromXml([{ title: '<![CDATA[A <Reference>b</Reference> c]]>' }]);
    expect(record.title).toBe('A <Reference>b</Reference> c');
  });

  it('is read the same wherever the bytes are cut', async () => {
    const entries = [{ references: ['10.5555/old.1'] }, { pmid: '2', title: 'Aβ 𝛼' }];
    const whole = await fromXml(entries);
    await fc.assert(
      fc.asyncProperty(fc.integer({ min: 1, max: 3000 }), async (size) => {
        expect(await fromXml(entries, size)).toEqual(whole);
      }),
      { numRuns: 30 },
    );
  });
});

describe('a Europe PMC result', () => {
  it('holds no NUL and no half of a character', () => {
    const { records } = fromResults([{ ...europepmcResult(), title: 'A\0 b\ud800\tc' }]);
    expect(records[0].title).toBe('A b c');
  });

  it('is skipped when its markup has no end', () => {
    const { problems } = fromResults([{ ...europepmcResult(), title: '<i>a'.repeat(200_000) }]);
    expect(problems[0].message).toContain('more than 500000 characters');
  });

  it('survives any one field of a wrong shape', () => {
    const fields = Object.keys(europepmcResult()).filter((key) => key !== 'title');
    fc.assert(
      fc.property(fc.constantFrom(...fields), fc.jsonValue({ maxDepth: 2 }), (field, value) => {
        const { records } = fromResults([{ ...europepmcResult(), [field]: value }]);
        expect(records).toHaveLength(1);
        expect(records[0].pubDate).toMatch(/^\d{4}-\d\d-\d\d$/);
      }),
    );
  });
});
