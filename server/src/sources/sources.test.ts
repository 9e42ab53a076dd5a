import { describe, expect, it } from 'vitest';
import { europepmcJson } from '../../test/support/europepmcJson';
import { inventedRecords, LANCET, NEUROLOGY } from '../../test/support/inventedRecords';
import { pubmedXml } from '../../test/support/pubmedXml';
import { startSourceStandIn } from '../../test/support/sourceStandIn';
import { readConfig } from '../runtime/config';
import { europepmcSource } from './europepmc/europepmcSource';
import { pubmedSource } from './pubmed/pubmedSource';

const DAY = '2026-03-10';
const listed = ({ nlmId, issn, essn }, formerNlmIds = []) => ({
  id: `journal-${nlmId}`,
  nlmId,
  formerNlmIds,
  issns: [essn, issn],
});
const numbered = (index) => ({
  nlmId: String(101000000 + index),
  title: `Journal ${index}`,
  issn: `1${String(index).padStart(3, '0')}-0001`,
  essn: `2${String(index).padStart(3, '0')}-0001`,
});
const some = (count, changes = {}, first) =>
  inventedRecords(count, { created: DAY, ...changes }, first);
const hits = (count, idlist, rest = {}) => ({
  body: JSON.stringify({ esearchresult: { count: String(count), idlist, ...rest } }),
});

async function fetchAll(id, standIn, { signal, ...request } = {}, settings = {}) {
  const create = id === 'pubmed' ? pubmedSource : europepmcSource;
  const config = readConfig({ ...standIn.settings, ...settings });
  const source = create(config, { signal, patient: true });
  const kinds = ['added', 'revised', 'problems', 'unrecognised', 'undelivered', 'shortfall'];
  const found = Object.fromEntries([...kinds, 'warning'].map((kind) => [kind, []]));
  const window = { journals: [listed(NEUROLOGY)], from: '2026-03-09', to: '2026-03-11' };
  for await (const event of source.fetch({ ...window, ...request })) {
    const { kind, batch, revised, journalIds, pmids, message } = event;
    if (!batch) found[kind].push(...(journalIds ?? pmids ?? [message]));
    found[revised ? 'revised' : 'added'].push(...(batch?.records.map(({ pmid }) => pmid) ?? []));
    found.problems.push(...(batch?.problems.map((problem) => problem.message) ?? []));
  }
  return found;
}

describe.each(['pubmed', 'europepmc'])('%s', (id) => {
  it('gives what entered the listed journals in the window, however old its publication', async () => {
    const standIn = await startSourceStandIn([
      { pmid: '1', created: DAY, published: '2024-11-01' },
      { pmid: '2', created: '2026-03-08' },
      { pmid: '3', created: DAY, journal: LANCET },
      { pmid: '4', created: '2026-03-09' },
      { pmid: '5', created: '2026-03-11' },
    ]);
    expect((await fetchAll(id, standIn)).added).toEqual(['1', '4', '5']);
  });

  it('gives revisions apart from new records', async () => {
    const standIn = await startSourceStandIn([
      { pmid: '1', created: DAY },
      { pmid: '2', created: '2026-02-01', revised: DAY },
      { pmid: '3', created: '2026-02-01' },
      { pmid: '4', created: '1998-02-01', revised: DAY },
    ]);
    const storedPmids = async (pmids) => pmids.filter((pmid) => pmid !== '4');
    expect(await fetchAll(id, standIn, { storedPmids })).toMatchObject({
      added: ['1'],
      revised: ['2'],
    });
  });

  it('searches all of 250 journals without an overlong address or query', async () => {
    const journals = Array.from({ length: 250 }, (_, index) => numbered(index));
    const standIn = await startSourceStandIn(
      journals.map((journal, index) => ({ pmid: String(index + 1), created: DAY, journal })),
    );
    const { added } = await fetchAll(id, standIn, { journals: journals.map((one) => listed(one)) });
    expect(added).toHaveLength(250);
    expect(standIn.requests.filter(({ form }) => form.get('query')?.length > 1500)).toEqual([]);
  });

  it('asks nothing when no journal is listed', async () => {
    const standIn = await startSourceStandIn(some(1));
    expect((await fetchAll(id, standIn, { journals: [] })).added).toEqual([]);
    expect(standIn.requests).toEqual([]);
  });

  it('counts a record without a title and keeps the others', async () => {
    const standIn = await startSourceStandIn([...some(1), { pmid: '7', created: DAY, title: '' }]);
    expect(await fetchAll(id, standIn)).toMatchObject({
      added: ['90000001'],
      problems: ['Record 7 was skipped: it has no title'],
    });
  });

  it.each([
    ['503', /HTTP 503/],
    ['error200', /Search Backend failed|no Europe PMC result list/],
    ['truncate', /cut off/],
    ['hang', /no whole reply/],
    ['stall', /no whole reply/],
  ])('fails on the fault %s, naming the cause', async (fault, cause) => {
    const standIn = await startSourceStandIn(some(2));
    standIn.faults[id] = fault;
    const seconds = ['hang', 'stall'].includes(fault) ? '0.1' : '2';
    await expect(
      fetchAll(id, standIn, {}, { DIGEST_SOURCE_TIMEOUT_SECONDS: seconds }),
    ).rejects.toThrow(cause);
  });

  it('gets past throttling, a relayed 400 and a spell of gateway errors', async () => {
    const standIn = await startSourceStandIn(some(2));
    const statuses = [429, 500, 400, 502, 502, 502, 502];
    standIn.intercept = () => statuses.length > 0 && { status: statuses.shift() };
    const { added } = await fetchAll(id, standIn, {}, { DIGEST_SOURCE_RETRY_SECONDS: '5' });
    expect(added).toHaveLength(2);
  });

  it('stops in the middle of a request when told to', async () => {
    const standIn = await startSourceStandIn(some(2));
    const stop = new AbortController();
    standIn.faults[id] = 'hang';
    standIn.intercept = () => stop.abort(new Error('Shutting down'));
    await expect(fetchAll(id, standIn, { signal: stop.signal })).rejects.toThrow('Shutting down');
    expect(standIn.requests).toHaveLength(1);
  });
});

describe('PubMed alone', () => {
  it('fetches 1,400 records from a service that refuses a fourth request in a second', async () => {
    const standIn = await startSourceStandIn(some(1400));
    const times = [];
    let refused = 0;
    standIn.intercept = () => {
      times.push(performance.now());
      return times.at(-1) - times.at(-4) < 1000 && { status: 429, body: String(++refused) };
    };
    const { added } = await fetchAll('pubmed', standIn, {}, { NCBI_API_KEY: '' });
    expect([added.length, refused]).toEqual([1400, 0]);
  });

  it('splits a search past 9,999 hits by day, and one day by journal', async () => {
    const old = { created: '2026-03-07', revised: DAY };
    const standIn = await startSourceStandIn([
      ...some(5001, old, 1),
      ...some(5001, { ...old, journal: LANCET }, 10001),
    ]);
    const listedIds = [];
    const storedPmids = async (pmids) => (listedIds.push(...pmids), []);
    const journals = [listed(NEUROLOGY), listed(LANCET)];
    await fetchAll('pubmed', standIn, { journals, storedPmids });
    expect([listedIds.length, new Set(listedIds).size]).toEqual([10002, 10002]);
  });

  it('pages through a list that comes in parts', async () => {
    const standIn = await startSourceStandIn(some(3, {}, 1));
    standIn.intercept = ({ form }) =>
      form.has('term') && hits(3, [String(Number(form.get('retstart')) + 1)]);
    expect((await fetchAll('pubmed', standIn)).added).toEqual(['1', '2', '3']);
  });

  it.each([
    ['hits are counted but not listed', hits(12, []), /counts 12 hits/],
    ['each page repeats the first', hits(2, ['1']), /listed 1 of its 2/],
    [
      'the dates are dropped',
      hits(1, ['1'], { errorlist: { fieldsnotfound: ['crdt'] } }),
      /ignores "crdt"/,
    ],
    [
      'a field is unknown',
      hits(0, [], { errorlist: { fieldsnotfound: ['jid'] } }),
      /ignores "jid"/,
    ],
    [
      'a range is dropped',
      hits(0, [], { warninglist: { phrasesignored: ['2026[lr]'] } }),
      /ignores/,
    ],
  ])('fails when %s', async (_, answer, cause) => {
    const standIn = await startSourceStandIn();
    standIn.intercept = () => answer;
    await expect(fetchAll('pubmed', standIn)).rejects.toThrow(cause);
  });

  it.each([
    [pubmedXml([]), /did not deliver 3 of the 3/],
    ['<eFetchResult><ERROR>Backend failed</ERROR></eFetchResult>', /eFetchResult/],
    [pubmedXml(some(3)).slice(0, -30), /cut off/],
  ])('fails when the records that were listed do not come (%#)', async (body, cause) => {
    const standIn = await startSourceStandIn(some(3));
    standIn.intercept = ({ path }) => path === 'efetch.fcgi' && { body };
    await expect(fetchAll('pubmed', standIn)).rejects.toThrow(cause);
  });

  it('is not held up by one deleted record', async () => {
    const standIn = await startSourceStandIn(some(1, {}, 1));
    standIn.intercept = ({ form }) => form.has('term') && hits(2, ['1', '2']);
    expect(await fetchAll('pubmed', standIn)).toMatchObject({
      added: ['1'],
      undelivered: ['2'],
    });
  });

  it('follows a journal under its former NLM id', async () => {
    const standIn = await startSourceStandIn(some(1, { journal: numbered(1) }));
    const journals = [listed(NEUROLOGY, [numbered(1).nlmId])];
    expect((await fetchAll('pubmed', standIn, { journals })).added).toHaveLength(1);
  });

  it('reports an unknown journal, and takes none of the hits that are left without it', async () => {
    const standIn = await startSourceStandIn(some(5, { journal: LANCET }));
    standIn.unknownNlmIds = [NEUROLOGY.nlmId];
    expect(await fetchAll('pubmed', standIn)).toMatchObject({
      added: [],
      unrecognised: ['journal-0401060'],
    });
  });

  it.each([
    [400, { error: 'API key invalid', 'api-key': 'stand-in-key' }, /refused; check NCBI_API_KEY$/],
    [400, { error: 'Backend failed' }, /esearch.fcgi: HTTP 400$/],
    [200, { esearchresult: { ERROR: 'Bad stand-in-key' } }, /Bad \(key\)$/],
  ])(
    'blames the API key only as NCBI does, and never shows it (%#)',
    async (status, body, message) => {
      const standIn = await startSourceStandIn();
      standIn.intercept = () => ({ status, body: JSON.stringify(body) });
      await expect(fetchAll('pubmed', standIn)).rejects.toThrow(message);
    },
  );

  it.each([
    ['a control character', 'Sleep\u000bapnoea', 'was mended'],
    ['a reference to one', 'Sleep&#xB;apnoea', 'was mended'],
    ['an entity of HTML', 'Sleep&nbsp;apnoea', 'was mended'],
    ['a bare ampersand', 'Sleep & apnoea', 'was mended'],
    ['an unknown entity', 'Sleep &e; apnoea', 'was skipped'],
    ['an open tag', '<i>Sleep', 'was skipped'],
    ['a bare <', 'P<0.05', 'was skipped'],
    ['too many levels', '<i>'.repeat(200), 'was skipped'],
  ])('names a record with %s, and keeps its neighbours', async (_, title, outcome) => {
    const standIn = await startSourceStandIn(some(3, {}, 1));
    standIn.records[1].title = title;
    expect(await fetchAll('pubmed', standIn)).toMatchObject({
      added: outcome === 'was mended' ? ['1', '2', '3'] : ['1', '3'],
      problems: [expect.stringContaining(`Record 2 ${outcome}: `)],
    });
  });
});

describe('Europe PMC alone', () => {
  async function withPages(...pages) {
    const standIn = await startSourceStandIn();
    standIn.intercept = () => ({ body: pages.length > 1 ? pages.shift() : pages[0] });
    return standIn;
  }
  const cursors = (standIn) => standIn.requests.map(({ form }) => form.get('cursorMark'));

  it('sends the cursor back intact and ends on a page without one', async () => {
    const standIn = await withPages(
      europepmcJson(some(2, {}, 1), { hitCount: 3, nextCursorMark: 'Ao+x/1==' }),
      europepmcJson(some(1, {}, 3), { hitCount: 3 }),
    );
    expect(await fetchAll('europepmc', standIn)).toMatchObject({
      added: ['1', '2', '3'],
      shortfall: [],
    });
    expect(cursors(standIn)).toEqual(['*', 'Ao+x/1==']);
  });

  it('stops when fewer records come than were announced, and says so', async () => {
    const page = { hitCount: 3, nextCursorMark: 'A' };
    const standIn = await withPages(europepmcJson(some(2, {}, 1), page), europepmcJson([], page));
    expect(await fetchAll('europepmc', standIn)).toMatchObject({
      added: ['1', '2'],
      shortfall: ['Europe PMC announced 3 records and delivered 2'],
    });
    expect(cursors(standIn)).toEqual(['*', 'A']);
  });

  it.each([
    ['none of 29 comes', europepmcJson([], { hitCount: 29 })],
    ['one of 29 comes', europepmcJson(some(1), { hitCount: 29 })],
    ['each page repeats the first', europepmcJson(some(1), { hitCount: 29, nextCursorMark: 'A' })],
  ])('fails when %s', async (_, page) => {
    const standIn = await withPages(page);
    await expect(fetchAll('europepmc', standIn)).rejects.toThrow(
      /29 (hits|records and delivered 1)/,
    );
  });

  it('keeps a page in which one record has a raw control character and a stray byte', async () => {
    const page = europepmcJson(some(2, {}, 1)).replace('Seizure ', 'Seizure\u000b');
    const standIn = await withPages(Buffer.from(page, 'latin1'));
    expect((await fetchAll('europepmc', standIn)).added).toEqual(['1', '2']);
  });
});
