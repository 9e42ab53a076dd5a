import { readdirSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { Readable } from 'node:stream';
import { gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { europepmcJson } from '../../test/support/europepmcJson';
import { inventedRecords } from '../../test/support/inventedRecords';
import { pubmedArticle, pubmedXml } from '../../test/support/pubmedXml';
import { describeWithShared, sharedFile } from '../../test/support/shared';
import { temporaryFolder } from '../../test/support/testContext';
import { chunksOf } from '../db/bulk';
import { parsePubmedXml } from './pubmed/parsePubmedXml';
import { readRecordFile } from './readRecordFile';

function fileOf(content) {
  const path = join(temporaryFolder(), 'records');
  writeFileSync(path, content);
  return path;
}

async function read(path, onBadRecord?) {
  const records = [];
  for await (const batch of readRecordFile(path)) {
    records.push(...batch.records);
    for (const { message } of batch.problems) onBadRecord?.(message);
  }
  return records;
}

const XML = pubmedXml(inventedRecords(3));
const JSON_PAGE = europepmcJson(inventedRecords(3));
const withinSet = (xml) => pubmedXml([`<PubmedArticle>${xml}</PubmedArticle>`]);

describe('readRecordFile', () => {
  it.each([
    ['XML', XML],
    ['gzipped XML', gzipSync(XML)],
    ['XML with a byte-order mark and CRLF', `\ufeff${XML.replaceAll('\n', '\r\n')}`],
    ['XML after a blank line', `\n ${XML}`],
    ['JSON', JSON_PAGE],
    ['gzipped JSON with a byte-order mark', gzipSync(`\ufeff${JSON_PAGE}`)],
  ])('reads %s, whatever the file is called', async (_, content) => {
    const records = await read(fileOf(content));
    expect(records.map(({ pmid }) => pmid)).toEqual(['90000001', '90000002', '90000003']);
  });

  it('reads a file of many batches whole', async () => {
    const records = await read(fileOf(gzipSync(pubmedXml(inventedRecords(1234)))));
    expect(new Set(records.map(({ key }) => key)).size).toBe(1234);
  });

  it('tells of a bad record and goes on', async () => {
    const told = [];
    const path = fileOf(pubmedXml([{ pmid: 'x' }, {}]));
    expect(await read(path, (message) => told.push(message))).toHaveLength(1);
    expect(told).toEqual(['Record x was skipped: it has no valid PMID']);
  });

  it('reads all whole records around a damaged one, and then names it', async () => {
    const records = inventedRecords(700);
    records[150].title = '<i>Open';
    const found = [];
    const reading = async () => {
      for await (const batch of readRecordFile(fileOf(pubmedXml(records))))
        found.push(...batch.records);
    };
    await expect(reading()).rejects.toThrow('Record 90000151 was skipped: its XML is damaged');
    expect(found).toHaveLength(699);
  });

  it('reads files that were joined, and no record within a comment', async () => {
    const hidden = `<!-- ${pubmedArticle({ pmid: '7' })} -->`;
    const records = await read(fileOf(XML + pubmedXml([{ pmid: '6' }, hidden, { pmid: '8' }])));
    expect(records.map(({ pmid }) => pmid).slice(2)).toEqual(['90000003', '6', '8']);
  });

  it('finds the same entries however the bytes arrive', async () => {
    const title = '<![CDATA[<PubmedArticle> é]]>';
    const deletion = '<DeleteCitation><PMID>5</PMID><PMID>6</PMID></DeleteCitation>';
    const entries = [
      { pmid: '1', title },
      '<!-- <DeleteCitation> -->',
      { pmid: '2', title: '<' },
      { pmid: '3' },
      deletion,
    ];
    const bytes = Buffer.from(pubmedXml(entries));
    const property = fc.asyncProperty(fc.integer({ min: 1, max: 300 }), async (size) => {
      const chunks = Readable.from(chunksOf([...bytes], size).map((part) => Buffer.from(part)));
      const [batch] = await Readable.from(parsePubmedXml(chunks)).toArray();
      expect(batch).toMatchObject({
        records: [{ pmid: '1' }, { pmid: '3' }],
        problems: [{ key: '2', kind: 'damaged' }],
        deleted: ['5', '6'],
      });
    });
    await fc.assert(property, { numRuns: 40 });
  });

  const entity = (definition) =>
    `<!DOCTYPE PubmedArticleSet [<!ENTITY e ${definition}>]>` +
    `<PubmedArticleSet>${pubmedArticle({ title: '&e;' })}</PubmedArticleSet>`;

  it.each([
    ['nothing', () => '', /it is empty/],
    ['plain text', () => 'PMID- 1', /neither PubMed XML nor/],
    ['a web page', () => '<html></html>', /holds <html>/],
    ['half of the XML', () => XML.slice(0, 2000), /cut off/],
    ['half of the JSON', () => JSON_PAGE.slice(0, 900), /cut off/],
    ['half of the gzip', () => gzipSync(XML).subarray(0, 400), /gzip data is cut off/],
    ['XML in Latin-1', () => Buffer.from(XML, 'latin1'), /not UTF-8/],
    ['an entity of its own', () => entity('"text"'), /undefined entity/],
    ['an entity in another file', () => entity('SYSTEM "other.txt"'), /undefined entity/],
    ['deep XML', () => withinSet('<a>'.repeat(200)), /deeper than 100/],
    ['deep JSON', () => '['.repeat(200), /deeper than 100/],
    ['countless elements', () => withinSet('<a/>'.repeat(200_001)), /200000 elements/],
    ['countless attributes', () => withinSet(`<a${' b=""'.repeat(200_001)}/>`), /and attributes/],
    [
      'countless records',
      () => JSON_PAGE.replace('"result":[', `$&${'{},'.repeat(20_000)}`),
      /20000 records/,
    ],
    ['countless values', () => `[${'0,'.repeat(2_000_001)}0]`, /2000000 values/],
    ['a huge zipped record', () => gzipSync(withinSet(' '.repeat(17e6))), /larger than 16 MB/],
    ['huge zipped JSON', () => gzipSync(`[${' '.repeat(34e6)}]`), /larger than 32 MB/],
  ])('refuses %s, naming the file and the cause', async (_, content, cause) => {
    const path = fileOf(content());
    const error = await read(path).catch((thrown) => thrown);
    expect(error.message).toContain(`Cannot read ${path}: `);
    expect(error.message).toMatch(cause);
  });

  it('refuses a missing file, a folder and a file past the size limit', async () => {
    await expect(read(join(temporaryFolder(), 'none'))).rejects.toThrow('no such file');
    await expect(read(temporaryFolder())).rejects.toThrow('it is a folder');
    const path = fileOf(XML);
    truncateSync(path, 2 ** 30 + 1);
    await expect(read(path)).rejects.toThrow('larger than 1024 MB');
  });
});

describeWithShared('real records', () => {
  const COUNTS = {
    'baseline-sample-2018.xml.gz': 177,
    'book-article.xml': 0,
    'season-date.xml': 2,
    'efetch-empty-set.xml': 0,
    'core-attention-3.json': 3,
    'core-cancer-25.json': 25,
    'core-last-page-empty.json': 0,
    'core-neuropathy-rct-same-doi-2.json': 2,
    'core-retracted-2.json': 2,
    'empty.json': 0,
    'listed-1.xml.gz': 3916,
    'listed-recent.xml.gz': 1091,
    'other-5.xml.gz': 581,
    'study-types.xml.gz': 2111,
  };
  const REFUSALS = [
    [/^lite-/, /resultType=core/],
    [/^error-/, /Invalid page size/],
    [/^(esearch|einfo|efetch-error).*xml$/, /not PubMed's <PubmedArticleSet>/],
    [/^(esearch|rate-limit).*json$/, /no Europe PMC result list/],
    [/\.(md|tsv)$/, /neither PubMed XML nor/],
  ];

  it.each(['samples/xml', 'samples/pubmed', 'samples/europepmc', 'corpus'])(
    'reads each file of %s whole, or refuses it by cause',
    async (folder) => {
      for (const name of readdirSync(sharedFile(folder))) {
        const reading = read(sharedFile(`${folder}/${name}`), expect.fail);
        const cause = REFUSALS.find(([pattern]) => pattern.test(name))?.[1];
        if (cause) await expect(reading, name).rejects.toThrow(cause);
        else
          expect((await reading).length, name).toBe(
            COUNTS[name] ?? (folder === 'corpus' ? 4000 : 1),
          );
      }
    },
    120_000,
  );

  it.each([
    ['xml/references-with-ids.xml', { doi: '10.1128/jb.00024-24', pmcid: 'PMC11112993' }],
    ['xml/medline-date.xml', { pubDate: '2023-01-01', pubDatePrecision: 'month' }],
    ['xml/season-date.xml', { pubDate: '1990-01-01', pubDatePrecision: 'year' }],
    ['xml/other-abstract.xml', { abstract: expect.arrayContaining([expect.anything()]) }],
    ['xml/erratum-in.xml', { corrections: ['erratum'], notice: null }],
    ['xml/erratum-notice.xml', { notice: { kind: 'erratum', pmids: ['38587102'] } }],
    ['xml/retracted-with-concern.xml', { corrections: ['retraction', 'concern'] }],
    ['xml/retraction-notice.xml', { notice: { kind: 'retraction', pmids: ['37457286'] } }],
    ['europepmc/core-retracted-2.json', { pmid: '42550576', corrections: ['retraction'] }],
  ])('reads %s rightly', async (name, expected) => {
    expect((await read(sharedFile(`samples/${name}`)))[0]).toMatchObject(expected);
  });

  it('keeps the exponents of MathML', async () => {
    const [record] = await read(sharedFile('samples/xml/mathml-collective-references.xml'));
    expect(record.abstract[0].text).toContain('³He/¹²⁹Xe');
  });
});
