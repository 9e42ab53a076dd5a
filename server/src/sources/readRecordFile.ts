import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream';
import { createGunzip } from 'node:zlib';
import { describeError, Refusal } from '../runtime/errors';
import { parsePage } from './europepmc/parsePage';
import { limitBytes, MOST_FILE_BYTES, refuseLargerThan } from './limits';
import { parsePubmedXml } from './pubmed/parsePubmedXml';
import { readJson } from './readJson';
import type { RecordBatch } from './source';

type Chunks = AsyncIterable<Uint8Array>;

const CHUNK_BYTES = 256 * 1024;
const GZIP_MARK = 0x1f;
const CAUSES: Record<string, string> = {
  ENOENT: 'there is no such file',
  EISDIR: 'it is a folder',
  EACCES: 'permission is denied',
  Z_BUF_ERROR: 'its gzip data is cut off',
  Z_DATA_ERROR: 'its gzip data is damaged',
};

/** The first chunk, and all the chunks again. A pipe cannot be read twice. */
async function peek(chunks: Chunks): Promise<[Uint8Array, Chunks]> {
  const iterator = chunks[Symbol.asyncIterator]();
  const first = await iterator.next();
  if (first.done) throw new Refusal('invalid', 'it is empty');
  async function* again(): Chunks {
    yield first.value;
    yield* { [Symbol.asyncIterator]: () => iterator };
  }
  return [first.value, again()];
}

async function unzipped(file: Chunks): Promise<Chunks> {
  const [start, chunks] = await peek(file);
  if (start[0] !== GZIP_MARK) return chunks;
  // A failure reaches the reader of the last stream, so the callback has nothing to do.
  return pipeline(chunks, createGunzip({ chunkSize: CHUNK_BYTES }), () => {});
}

async function* readBatches(path: string): AsyncIterable<RecordBatch> {
  const file = await open(path);
  const stream = file.createReadStream({ highWaterMark: CHUNK_BYTES });
  try {
    refuseLargerThan(MOST_FILE_BYTES, (await file.stat()).size);
    const [start, chunks] = await peek(limitBytes(await unzipped(stream), MOST_FILE_BYTES));
    const opening = new TextDecoder().decode(start).trimStart();
    if (opening.startsWith('<')) yield* parsePubmedXml(chunks);
    else if (/^[{[]/.test(opening)) yield parsePage(await readJson(chunks, 'file'));
    else throw new Refusal('invalid', 'it is neither PubMed XML nor Europe PMC JSON in UTF-8');
  } finally {
    stream.destroy();
  }
}

/**
 * What a PubMed XML or Europe PMC `core` JSON file holds, gzipped or not. A file that cannot be read
 * whole is a `Refusal`, which comes after all that could be read of it.
 */
export async function* readRecordFile(path: string): AsyncIterable<RecordBatch> {
  try {
    let damaged: RecordBatch['problems'][0] | undefined;
    for await (const batch of readBatches(path)) {
      damaged ??= batch.problems.find(({ kind }) => kind === 'damaged');
      yield batch;
    }
    if (damaged) throw new Refusal('invalid', `${damaged.message}. All whole records were read`);
  } catch (error) {
    const cause = CAUSES[(error as NodeJS.ErrnoException).code ?? ''] ?? describeError(error);
    const code = error instanceof Refusal ? error.code : 'invalid';
    throw new Refusal(code, `Cannot read ${path}: ${cause}`);
  }
}
