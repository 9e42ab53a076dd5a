import { Refusal } from '../runtime/errors';

const MEGABYTE = 2 ** 20;

/** NLM's files of 30,000 records unzip to about 300 MB. */
export const MOST_FILE_BYTES = 1024 * MEGABYTE;

/** Papers with thousands of authors reach a few megabytes and some 60,000 elements and attributes. */
export const MOST_RECORD_BYTES = 16 * MEGABYTE;
export const MOST_RECORD_ELEMENTS = 200_000;

/** JSON is read whole. Europe PMC's largest page, of 1,000 records, is about 10 MB. */
export const MOST_JSON_BYTES = 32 * MEGABYTE;
export const MOST_JSON_VALUES = 2_000_000;
export const MOST_JSON_RECORDS = 20_000;

/** Of one title or abstract that holds markup. */
export const MOST_MARKUP_CHARACTERS = 500_000;

export const MOST_REPLY_BYTES = 128 * MEGABYTE;

export const MOST_NESTING = 100;

export function megabytes(bytes: number): string {
  return `${bytes / MEGABYTE} MB`;
}

export function refuseLargerThan(most: number, size: number): void {
  if (size > most)
    throw new Refusal('tooLarge', `it is larger than ${megabytes(most)}, which is the limit`);
}

export async function* limitBytes(
  chunks: AsyncIterable<Uint8Array>,
  most: number,
): AsyncIterable<Uint8Array> {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    refuseLargerThan(most, size);
    yield chunk;
  }
}
