import { isUtf8 } from 'node:buffer';
import { Refusal } from '../runtime/refusal';
import { limitBytes, MOST_JSON_BYTES, MOST_JSON_VALUES, MOST_NESTING } from './limits';

/** `JSON.parse` has no limits of its own, and needs tens of bytes for each `[` or `,`. */
function refuseExcess(json: string): void {
  let depth = 0;
  let values = 0;
  let quoted = false;
  for (let index = 0; index < json.length; index++) {
    const character = json[index];
    if (character === '\\') index++;
    else if (character === '"') quoted = !quoted;
    else if (quoted) continue;
    else if (character === ']' || character === '}') depth--;
    else if ((character === '[' || character === '{') && ++depth > MOST_NESTING)
      throw new Refusal('tooLarge', `it is nested deeper than ${MOST_NESTING} levels`);
    else if (character === ',' && ++values > MOST_JSON_VALUES)
      throw new Refusal('tooLarge', `it holds more than ${MOST_JSON_VALUES} values`);
  }
}

export async function readJson(chunks: AsyncIterable<Uint8Array>): Promise<unknown> {
  const parts = [];
  for await (const chunk of limitBytes(chunks, MOST_JSON_BYTES)) parts.push(chunk);
  const bytes = Buffer.concat(parts);
  if (!isUtf8(bytes)) throw new Refusal('invalid', 'it is not UTF-8 text, or is cut off');
  const json = bytes.toString().trim();
  refuseExcess(json);
  try {
    return JSON.parse(json);
  } catch {
    // The parser's message quotes the text, in which PubMed may repeat the API key.
    throw new Refusal('invalid', 'its JSON is cut off or damaged');
  }
}
