import { z } from 'zod';
import { Refusal } from '../../runtime/errors';
import { MOST_JSON_RECORDS } from '../limits';
import { addRecord, emptyBatch, type RecordBatch } from '../source';
import { adaptResult } from './adaptResult';
import { resultSchema } from './resultSchema';

const pageSchema = z.object({
  hitCount: z.number(),
  nextCursorMark: z.string().nullish(),
  resultList: z.object({ result: z.array(z.unknown()) }),
});
const failureSchema = z.object({ errMsg: z.string() });
const liteSchema = z.union([
  z.object({ journalTitle: z.string() }),
  z.object({ pubType: z.string() }),
]);

export interface Page extends RecordBatch {
  hitCount: number;
  nextCursor: string | null;
}

/** One answer to a search. Europe PMC sends its failures with HTTP 200 too; those are refused. */
export function parsePage(json: unknown): Page {
  const page = pageSchema.safeParse(json).data;
  if (!page) {
    const failure = failureSchema.safeParse(json).data?.errMsg.slice(0, 200);
    throw new Refusal(
      'invalid',
      failure ? `it is an error message: ${failure}` : 'it holds no Europe PMC result list',
    );
  }
  if (page.resultList.result.length > MOST_JSON_RECORDS)
    throw new Refusal('tooLarge', `it holds more than ${MOST_JSON_RECORDS} records`);
  if (liteSchema.safeParse(page.resultList.result[0]).success)
    throw new Refusal('invalid', 'it holds "lite" results without abstracts; use resultType=core');
  const batch = emptyBatch();
  for (const entry of page.resultList.result) {
    const result = resultSchema.safeParse(entry).data ?? resultSchema.parse({});
    addRecord(batch, result.id, () => adaptResult(result));
  }
  return { ...batch, hitCount: page.hitCount, nextCursor: page.nextCursorMark ?? null };
}
