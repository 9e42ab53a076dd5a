import { isUtf8 } from 'node:buffer';
import { Refusal } from '../runtime/refusal';
import { megabytes } from './limits';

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

export function decodeUtf8(bytes: Buffer): string {
  if (!isUtf8(bytes)) throw new Refusal('invalid', 'it is not UTF-8 text, or is cut off');
  return bytes.toString();
}
