import { z } from 'zod';
import type { Config } from '../../runtime/config';
import { Refusal } from '../../runtime/errors';
import { createPost, type PostOptions } from '../createPost';
import { readJson } from '../readJson';
import { emptyBatch, type RecordBatch } from '../source';
import { parsePubmedXml } from './parsePubmedXml';

const DATE_TERM = /\b(crdt|lr|mhda)\]|^(crdt|lr|mhda|jid)$/i;

const phrases = z.array(z.string()).default([]);
const answerSchema = z.object({
  esearchresult: z.object({
    ERROR: z.undefined().optional(),
    count: z.string().regex(/^\d+$/).transform(Number),
    idlist: z.array(z.string().regex(/^\d+$/)),
    errorlist: z.object({ phrasesnotfound: phrases, fieldsnotfound: phrases }).prefault({}),
    warninglist: z.object({ phrasesignored: phrases, quotedphrasesnotfound: phrases }).prefault({}),
  }),
});
const failureSchema = z.object({ esearchresult: z.object({ ERROR: z.string() }) });

interface Hits {
  count: number;
  ids: string[];
  /** Terms that PubMed did not know. It runs the rest of the query without them. */
  dropped: string[];
}

export interface Eutils {
  search(term: string, start: number, most: number): Promise<Hits>;
  fetch(ids: string[]): Promise<RecordBatch>;
  /** The same reply, for a reader of one's own. */
  fetchXml<T>(ids: string[], read: (body: AsyncIterable<Uint8Array>) => Promise<T>): Promise<T>;
}

async function readHits(body: AsyncIterable<Uint8Array>, start: number): Promise<Hits> {
  const json = await readJson(body);
  const answer = answerSchema.safeParse(json).data?.esearchresult;
  if (!answer) {
    const failure = failureSchema.safeParse(json).data?.esearchresult.ERROR.slice(0, 200);
    throw new Refusal('invalid', `it is no search result${failure ? `: ${failure}` : ''}`);
  }
  const { count, idlist, errorlist, warninglist } = answer;
  if (idlist.length === 0 && count > start)
    throw new Refusal('invalid', `it counts ${count} hits but lists none`);
  const dropped = [...Object.values(errorlist), ...Object.values(warninglist)].flat();
  // What is left of the query then finds nothing or the wrong things, and still looks like success.
  const lost = errorlist.fieldsnotfound[0] ?? dropped.find((phrase) => DATE_TERM.test(phrase));
  if (lost) throw new Refusal('invalid', `it ignores "${lost.slice(0, 80)}" in the search`);
  return { count, ids: idlist, dropped };
}

async function readRecords(body: AsyncIterable<Uint8Array>): Promise<RecordBatch> {
  let whole = emptyBatch();
  for await (whole of parsePubmedXml(body, Infinity));
  return whole;
}

/** PubMed's two calls, at one shared pace. */
export function createEutils(config: Config, signal?: AbortSignal, options?: PostOptions): Eutils {
  const { ncbiApiKey, ncbiEmail } = config;
  const provider = {
    name: 'PubMed',
    baseUrl: config.pubmedUrl,
    perSecond: config.pubmedPerSecond,
    timeoutMs: config.sourceTimeoutMs,
    retryMs: config.sourceRetryMs,
    apiKey: ncbiApiKey,
    parameters: {
      db: 'pubmed',
      tool: 'neurodigest',
      ...(ncbiApiKey && { api_key: ncbiApiKey }),
      ...(ncbiEmail && { email: ncbiEmail }),
    },
  };
  const post = createPost(provider, { ...options, signal });
  const fetchXml: Eutils['fetchXml'] = (ids, read) =>
    post('efetch.fcgi', { id: ids.join(','), retmode: 'xml' }, read);
  return {
    search: (term, start, most) =>
      post(
        'esearch.fcgi',
        { term, retmode: 'json', retstart: String(start), retmax: String(most) },
        (body) => readHits(body, start),
      ),
    fetch: (ids) => fetchXml(ids, readRecords),
    fetchXml,
  };
}
