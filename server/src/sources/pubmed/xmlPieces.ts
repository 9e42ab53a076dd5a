import { MOST_RECORD_BYTES } from '../limits';

const BOUNDARY = Buffer.from('<Pubmed');

// Most of a record's bulk. They are never read, and never nested in their own kind.
const UNREAD_ELEMENTS =
  'Reference|AffiliationInfo|ForeName|Identifier|Investigator|Grant|Chemical|CoiStatement';
const UNREAD = new RegExp(`<(${UNREAD_ELEMENTS})(?: [^<>/]*)?>`, 'g');

/** Cuts what is never read by a plain search, which is many times quicker than parsing it. */
export function withoutUnread(xml: string): string {
  let kept = '';
  let position = 0;
  UNREAD.lastIndex = 0;
  for (let open = UNREAD.exec(xml); open; open = UNREAD.exec(xml)) {
    const close = `</${open[1]}>`;
    const end = xml.indexOf(close, open.index);
    if (end < 0) break;
    kept += xml.slice(position, open.index);
    position = UNREAD.lastIndex = end + close.length;
  }
  return kept + xml.slice(position);
}

/**
 * The bytes in pieces that each lie within one record. V8 keeps a whole string alive for any slice
 * of it, so a DOI that is held on to would otherwise pin all the records that were read with it.
 */
export async function* xmlPieces(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Buffer[]> {
  let rest = Buffer.alloc(0);
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([rest, chunk]);
    const pieces = [];
    let start = 0;
    let end = bytes.indexOf(BOUNDARY, Math.max(1, rest.length - BOUNDARY.length));
    for (; end > 0; end = bytes.indexOf(BOUNDARY, end + 1)) {
      pieces.push(bytes.subarray(start, end));
      start = end;
    }
    rest = bytes.subarray(start);
    yield rest.length > MOST_RECORD_BYTES ? [...pieces, rest] : pieces;
  }
  yield [rest];
}
