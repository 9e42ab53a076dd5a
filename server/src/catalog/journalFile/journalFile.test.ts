import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { describeWithShared, sharedFile } from '../../../test/support/shared';
import { Refusal } from '../../runtime/errors';
import { parseSeed } from '../seed/parseSeed';
import { readSeedFiles } from '../seed/seedFiles';
import { importRows } from './importRows';
import { LARGEST_FILE_BYTES, readJournalFile, writeJournalFile } from './journalFile';

const stored = parseSeed(readSeedFiles()).journal;
const read = async (text, format = 'csv', into = stored) =>
  importRows(into, (await readJournalFile(Buffer.from(text), format)).rows);
const find = (journals, id) => journals.find((one) => one.id === id);

function workbook(...sheets) {
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (items, write) => items.map(write).join('');
  const cell = (text, at) =>
    /^\d+$/.test(text)
      ? `<c r="${at}"><v>${BigInt(text)}</v></c>`
      : `<c r="${at}" t="inlineStr"><is><t>${text}</t></is></c>`;
  const row = (cells, r) =>
    `<row r="${r + 1}">${each(cells, (text, c) => cell(text, 'ABCD'[c] + (r + 1)))}</row>`;
  const files = {
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>${each(sheets, (_, n) => `<sheet name="S${n}" sheetId="${n + 1}" r:id="r${n}"/>`)}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(sheets, (_, n) => `<Relationship Id="r${n}" Type="${office}/worksheet" Target="worksheets/${n}.xml"/>`)}</Relationships>`,
  };
  sheets.forEach((rows, n) => {
    files[`xl/worksheets/${n}.xml`] =
      `<worksheet><sheetData>${each(rows, row)}</sheetData></worksheet>`;
  });
  return zipSync(
    Object.fromEntries(Object.entries(files).map(([name, xml]) => [name, strToU8(xml)])),
  );
}

const HEADER = 'nlmId,title,issn,category';
const CLEAN = `${HEADER}
0401060,Neurology today,1526-632X,neurology
2985213R,The Lancet,0140-6736,related
9918317485806676,Evidence,2766-5526,general
0417615,Pediatría,0003-9888,related
`;

describe('importing a journal file', async () => {
  const clean = await read(CLEAN);

  it('adds and updates, and keeps what the file leaves out', async () => {
    expect(clean).toHaveLength(stored.length + 1);
    expect(find(clean, 'neurology')).toEqual({
      ...find(stored, 'neurology'),
      title: 'Neurology today',
      issn: '1526-632X',
    });
    expect(find(clean, 'pediatria')).toMatchObject({ nlmId: '0417615', scope: 'neurology-only' });
    expect(await read(`${HEADER},reason\n0401060,,,,`)).toEqual(stored);
  });

  it.each(
    Object.entries({
      semicolons: CLEAN.replaceAll(',', ';'),
      tabs: CLEAN.replaceAll(',', '\t'),
      'a byte-order mark and Windows line ends': `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`,
      "Excel's Unicode text": Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
      "Excel's plain CSV": Buffer.from(CLEAN, 'latin1'),
      'UTF-16 with the high byte first': Buffer.from(`\ufeff${CLEAN}`, 'utf16le').swap16(),
      'other letter case': CLEAN.replace(HEADER, 'NLM ID,Title,ISSN,CATEGORY')
        .replace(/X,neurology|3R/g, (text) => text.toLowerCase())
        .replaceAll('related', 'Related'),
      'stray spaces': CLEAN.replaceAll(',', ' ,\u00a0'),
      'spaces around quoted cells': CLEAN.replace('The Lancet', ' "The Lancet" '),
      'empty rows': CLEAN.replaceAll('\n', '\n,,,\n\n'),
      'a title above the header': `Journals; title, issn to follow\n\n${CLEAN}`,
      'ISSNs without a hyphen': CLEAN.replaceAll('-', ''),
      'ISSNs turned into numbers': CLEAN.replace('0140-6736', '1406736').replace(
        '0003-9888',
        '39888',
      ),
      'ids without their leading zero': CLEAN.replaceAll('\n0', '\n'),
      'an id in scientific notation': CLEAN.replace('9918317485806676', '9.91832E+15'),
      'that with a decimal comma': CLEAN.replace('9918317485806676', '"9,92E+15"'),
      'an id cut to 15 digits': CLEAN.replace('9918317485806676', '9918317485806670'),
      'an id rounded to 15 digits': CLEAN.replace('9918317485806676', '9918317485806680'),
      'hundreds of empty columns': CLEAN.replaceAll('\n', `${','.repeat(300)}\n`),
      'a row given twice': CLEAN + CLEAN.split('\n')[4],
    }),
  )('reads %s as it reads the clean file', async (_, text) => {
    expect(await read(text)).toEqual(clean);
  });

  it.each([
    ['0401060,Neurology,0028-3879,neurology', /Row 2, column issn: .*wrong check digit/],
    ['0401060,Neurology,0028-3878,neuro', /Row 2, column category: "neuro" must be/],
    [
      '0401060,Neurology,0140-6736,neurology',
      /Row 2, column issn: ISSN 0140-6736 belongs to The Lancet/,
    ],
    [
      '0401061,Neurology,0028-3878,neurology',
      /belongs to Neurology \(neurology\), whose NLM id is 0401060/,
    ],
    ['9.91834E+15,New journal,1932-6203,general', /Row 2, column nlmId: .*has lost digits/],
    ['9.91834E+15,Neurology,0028-3878,neurology', /Row 2, column nlmId: .*has lost digits/],
    ['101285081,,1932-6203,general', /Row 2, column title: is needed/],
    ['0401060,Brain, mind,0028-3878,neurology', /Row 2, column 5: has no heading/],
    ['0401060,"Neurology,0028-3878,neurology\n0372537,Brain,,', /Row 2: a quotation mark/],
    ['0401060,"Neurology,,\n0372537,"Brain",,', /Row 2: a quotation mark/],
    ['0401060,One,,\n401060,Two,,', /Row 3, column nlmId: neurology is also in row 2/],
    ['x,A,,\n\n0401060,B,12,', /Row 2, column nlmId: .*Row 4, column issn: /],
  ])('refuses %j by naming the row and column', async (rows, cause) => {
    await expect(read(`${HEADER}\n${rows}`)).rejects.toThrow(cause);
  });

  it('keeps the letters that Windows-1252 has and Latin-1 lacks', async () => {
    const file = Buffer.from(CLEAN.replace('Pediatría', 'Niño\x92s C\x9cur'), 'latin1');
    expect((await read(file)).at(-1).title).toBe('Niño’s Cœur');
  });

  it('reads the sheet of a workbook that has the list, with ids typed as numbers', async () => {
    const rows = CLEAN.split('\n').map((line) => line.split(','));
    expect(await read(workbook([['Notes']], [['Our journals'], [], ...rows]), 'xlsx')).toEqual(
      clean,
    );
    await expect(read(CLEAN, 'xlsx')).rejects.toThrow(/cannot be read as an Excel workbook/);
    const packed = zipSync({ sheet: new Uint8Array(51 * 2 ** 20) }, { level: 1 });
    await expect(read(packed, 'xlsx')).rejects.toThrow(/larger than 50 MB/);
  });

  it.each(['NeurologÃ\u00ada', 'Alzheimerâ€™s', 'MÃ©decine', 'Neurolog\ufffda'])(
    'refuses the garbled title %s',
    async (title) => {
      await expect(read(CLEAN.replace('Pediatría', title))).rejects.toThrow(
        /Row 5, column title: .*garbled/,
      );
    },
  );

  it('takes Portuguese capitals for what they are, and refuses a file without a header', async () => {
    expect((await read(CLEAN.replace('Pediatría', 'SÃO PAULO'))).at(-1).title).toBe('SÃO PAULO');
    await expect(read(CLEAN.replace(HEADER, ''))).rejects.toThrow(/names the columns/);
  });

  it('keeps the current record of a journal that the file names by its former one', async () => {
    const journal = find(
      await read(`${HEADER}\n9005460,Neurología,0213-4853,neurology`),
      'neurologia',
    );
    expect(journal).toMatchObject({ nlmId: '101778590', formerNlmIds: ['9005460'] });
  });

  it('moves a journal to a new record by its id, but not through a copied row', async () => {
    const row = (issn) => `id,${HEADER}\nbrain,101285081,Brain,${issn},neurology`;
    expect(find(await read(row('0006-8950')), 'brain').formerNlmIds).toEqual(['0372537']);
    await expect(read(row('1932-6203'))).rejects.toThrow(/Row 2, column id: .*leave it empty/);
  });

  it('gives a namesake an id of its own', async () => {
    expect((await read(`${HEADER}\n101285081,Brain,1932-6203,related`)).at(-1).id).toBe(
      'brain-101285081',
    );
  });

  it('names the entry of a fault in JSON', async () => {
    await expect(read('[{"nlmId":"0401060","title":{"a":1}},7]', 'json')).rejects.toThrow(
      /Entry 1, column title: is not text \| Entry 2/,
    );
    await expect(read('[{', 'json')).rejects.toThrow(/not JSON/);
  });

  it('refuses what is past its limits', async () => {
    await expect(read(Buffer.alloc(LARGEST_FILE_BYTES + 1))).rejects.toThrow(/at most 5 MB/);
    await expect(read(HEADER + '\n,,,'.repeat(20_001))).rejects.toThrow(/at most 20000 rows/);
  });

  it('reads or refuses any damaged file, and never makes a journal twice', async () => {
    const damage = fc.tuple(
      fc.nat(CLEAN.length),
      fc.nat(5),
      fc.string({ unit: fc.constantFrom(...'",;\t\n 0E+.x'), maxLength: 4 }),
    );
    await fc.assert(
      fc.asyncProperty(damage, async ([at, length, text]) => {
        let journals = [];
        try {
          journals = await read(CLEAN.slice(0, at) + text + CLEAN.slice(at + length));
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
        }
        expect(journals.length).toBeLessThanOrEqual(stored.length + 1);
      }),
      { numRuns: 300 },
    );
  });
});

describe.each(['csv', 'tsv', 'json'])('exporting %s', async (format) => {
  it('rebuilds the whole list from nothing', async () => {
    expect(await read(writeJournalFile(stored, format), format, [])).toEqual(stored);
  });

  it('brings any text back as it was, and starts no cell with a formula', async () => {
    const text = fc
      .string({ unit: fc.constantFrom(...`=+-@'",;|aé1 `), minLength: 1, maxLength: 8 })
      .filter((title) => title === title.trim() && !title.includes('  '));
    await fc.assert(
      fc.asyncProperty(text, async (title) => {
        const journals = [{ ...stored[0], title, reason: title }];
        const file = writeJournalFile(journals, format);
        expect(await read(file, format, [])).toEqual(journals);
        if (format === 'json') return;
        const cells = parse(file, { bom: true, delimiter: format === 'csv' ? ',' : '\t' }).flat();
        expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
      }),
    );
  });
});

describeWithShared('the reference list', () => {
  it('imports as it is, into the same journals', async () => {
    const journals = await read(readFileSync(sharedFile('reference/journals.tsv')), 'tsv');
    expect(journals.map((one) => ({ ...one, title: '' }))).toEqual(
      stored.map((one) => ({ ...one, title: '' })),
    );
  });
});
