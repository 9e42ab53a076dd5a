import { z } from 'zod';
import type { Config } from '../../runtime/config';
import { Refusal } from '../../runtime/refusal';
import { createPost } from '../createPost';
import { readJson } from '../readJson';
import { emptyBatch, type RecordBatch } from '../recordBatch';
import { parsePubmedXml } from './parsePubmedXml';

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
  return { count, ids: idlist, dropped };
}

async function readRecords(body: AsyncIterable<Uint8Array>): Promise<RecordBatch> {
  const whole = emptyBatch();
  for await (const { records, skipped } of parsePubmedXml(body)) {
    whole.records.push(...records);
    whole.skipped.push(...skipped);
  }
  return whole;
}

/** PubMed's two calls, at one shared pace. */
export function createEutils(config: Config, signal?: AbortSignal): Eutils {
  const { ncbiApiKey, ncbiEmail } = config;
  const post = createPost({
    name: 'PubMed',
    baseUrl: config.pubmedUrl,
    perSecond: ncbiApiKey ? 10 : 3,
    timeoutMs: config.sourceTimeoutMs,
    secret: ncbiApiKey,
    parameters: {
      db: 'pubmed',
      tool: 'neurodigest',
      ...(ncbiApiKey && { api_key: ncbiApiKey }),
      ...(ncbiEmail && { email: ncbiEmail }),
    },
  });
  return {
    search: (term, start, most) =>
      post(
        'esearch.fcgi',
        { term, retmode: 'json', retstart: String(start), retmax: String(most) },
        (body) => readHits(body, start),
        signal,
      ),
    fetch: (ids) => post('efetch.fcgi', { id: ids.join(','), retmode: 'xml' }, readRecords, signal),
  };
}
