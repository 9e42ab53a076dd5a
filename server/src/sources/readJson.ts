import { isUtf8 } from 'node:buffer';
import { Refusal } from '../runtime/errors';
import { refuseExcessJson } from '../runtime/jsonLimits';
import { limitBytes, MOST_JSON_BYTES, MOST_JSON_VALUES, MOST_NESTING } from './limits';

const LIMITS = { values: MOST_JSON_VALUES, containers: MOST_JSON_VALUES, levels: MOST_NESTING };

/** One stray byte in a reply must not cost a page of records. A whole file can be in another encoding. */
export async function readJson(
  chunks: AsyncIterable<Uint8Array>,
  from: 'reply' | 'file' = 'reply',
): Promise<unknown> {
  const parts = [];
  for await (const chunk of limitBytes(chunks, MOST_JSON_BYTES)) parts.push(chunk);
  const bytes = Buffer.concat(parts);
  if (from === 'file' && !isUtf8(bytes))
    throw new Refusal('invalid', 'it is not UTF-8 text, or is cut off');
  // Raw control characters are white space between values, and a fault within a text.
  const json = bytes
    .toString()
    .replace(/[^ -\uffff]/g, ' ')
    .trim();
  refuseExcessJson(json, 'it', LIMITS);
  try {
    return JSON.parse(json);
  } catch {
    // The parser's message quotes the text, in which PubMed may repeat the API key.
    throw new Refusal('invalid', 'its JSON is cut off or damaged');
  }
}
