import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';
import { europepmcJson } from './europepmcJson';
import { inventedRecord } from './inventedRecords';
import { pubmedXml } from './pubmedXml';

const ERRORS_SENT_AS_SUCCESS = {
  'esearch.fcgi': '{"esearchresult":{"ERROR":"Search Backend failed"}}',
  'efetch.fcgi': '<eFetchResult><ERROR>Backend failed</ERROR></eFetchResult>',
  searchPOST: '{"version":"6.9"}',
};

const captures = (query, pattern) => [...query.matchAll(pattern)].map((match) => match[1]);

function within(day, query, pattern) {
  const [, from, to] = pattern.exec(query.replaceAll('/', '-')) ?? [];
  return !from || (day >= from && day <= to);
}

function esearch(records, form, { unknownNlmIds, faults }) {
  if (faults.pubmed === 'unknownField')
    return JSON.stringify({
      esearchresult: { count: '0', idlist: [], errorlist: { fieldsnotfound: ['jid'] } },
    });
  const term = form.get('term');
  const asked = captures(term, /(\w+)\[jid\]/g);
  const known = new Set(asked.filter((id) => !unknownNlmIds.includes(id)));
  const pmids = captures(term, /(\d+)\[uid\]/g);
  const [name] = captures(term, /"(.*)"\[ta\]/g);
  const fits = ({ pmid, journal, created, revised }) =>
    (pmids.length === 0 || pmids.includes(pmid)) &&
    (name ? Object.values(journal).includes(name) : known.size === 0 || known.has(journal.nlmId)) &&
    within(created, term, /([\d-]+):([\d-]+)\[crdt\]/) &&
    within(revised, term, /([\d-]+):([\d-]+)\[lr\]/);
  const ids = records.filter(fits).map((record) => record.pmid);
  const start = Number(form.get('retstart'));
  const idlist = ids.slice(0, 9999).slice(start, start + Number(form.get('retmax') ?? 20));
  const phrasesnotfound = asked.filter((id) => !known.has(id)).map((id) => `${id}[jid]`);
  const esearchresult = { count: String(ids.length), idlist, errorlist: { phrasesnotfound } };
  return JSON.stringify({ esearchresult });
}

function efetch(records, form, { omitted, damaged }) {
  const ids = new Set(form.get('id').split(','));
  const sent = records.filter(({ pmid }) => ids.has(pmid) && !omitted.includes(pmid));
  return pubmedXml(
    sent.map((one) => (damaged.includes(one.pmid) ? { ...one, title: '<i>' } : one)),
  );
}

function searchPOST(records, form, { faults }) {
  const query = form.get('query');
  const hits = records.filter(
    ({ journal, created, revised }) =>
      (query.includes(`ISSN:"${journal.issn}"`) || query.includes(`ESSN:"${journal.essn}"`)) &&
      within(created, query, /FIRST_IDATE:\[(\S+) TO (\S+)\]/) &&
      within(revised, query, /UPDATE_DATE:\[(\S+) TO (\S+)\]/),
  );
  if (faults.europepmc === 'short')
    return europepmcJson(hits.slice(0, 1), { hitCount: hits.length });
  const start = Number(/^Ao\+(\d+)\/==$/.exec(form.get('cursorMark'))?.[1] ?? 0);
  const end = start + Number(form.get('pageSize'));
  const nextCursorMark = end < hits.length ? `Ao+${end}/==` : undefined;
  return europepmcJson(hits.slice(start, end), { hitCount: hits.length, nextCursorMark });
}

const ANSWERS = { 'esearch.fcgi': esearch, 'efetch.fcgi': efetch, searchPOST };

/**
 * PubMed and Europe PMC on loopback, for this test. Hand `settings` to `testContext`, and change
 * the other fields at any time.
 */
export async function startSourceStandIn(records = []) {
  const standIn = {
    /** Each is an `inventedRecord`, or just its changes. */
    records,
    /**
     * For `pubmed` and `europepmc`: an HTTP status such as '503', 'hang', 'stall' (mid-body),
     * 'truncate', 'error200' or 'empty' (no hits). PubMed also has 'unknownField', and Europe PMC
     * 'short' (one record of those announced).
     */
    faults: {},
    /** PMIDs that efetch leaves out, and that it sends as broken XML. */
    omitted: [],
    damaged: [],
    /** Dropped from a search, as PubMed drops a term that it does not know. */
    unknownNlmIds: [],
    /** `{source, path, form}` of each request so far. */
    requests: [],
    /** Awaited for each request. `{status, body, headers}` replaces the answer. */
    intercept: async (_request) => undefined,
    settings: {},
  };
  const server = createServer(async (incoming, response) => {
    const [, source, path] = incoming.url.split('/');
    const request = {
      source,
      path,
      form: new URLSearchParams(await text(incoming).catch(() => '')),
    };
    standIn.requests.push(request);
    const own = incoming.url.length > 2000 ? { status: 414 } : await standIn.intercept(request);
    if (own) return response.writeHead(own.status ?? 200, own.headers).end(own.body);
    const fault = standIn.faults[source];
    if (fault === 'hang' || request.form.size === 0) return;
    if (Number(fault)) return response.writeHead(Number(fault)).end('<html>Not now</html>');
    if (fault === 'error200') return response.end(ERRORS_SENT_AS_SUCCESS[path]);
    const held = standIn.records.map(inventedRecord).filter((one) => one.sources.includes(source));
    const body = ANSWERS[path](fault === 'empty' ? [] : held, request.form, standIn);
    if (fault === 'stall') return response.write(body.slice(0, body.length / 2));
    response.end(fault === 'truncate' ? body.slice(0, body.length / 2) : body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const base = `http://127.0.0.1:${server.address().port}`;
  standIn.settings = {
    PUBMED_URL: `${base}/pubmed`,
    EUROPEPMC_URL: `${base}/europepmc`,
    // A key raises the pace.
    NCBI_API_KEY: 'stand-in-key',
    DIGEST_SOURCE_TIMEOUT_SECONDS: '4',
    DIGEST_SOURCE_RETRY_SECONDS: '0.2',
  };
  return standIn;
}
