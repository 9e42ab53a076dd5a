import { SaxesParser } from 'saxes';
import { Refusal } from '../../runtime/refusal';
import { decodeUtf8 } from '../bytes';
import { megabytes, MOST_NESTING, MOST_RECORD_BYTES, MOST_RECORD_ELEMENTS } from '../limits';
import type { Element } from '../text/element';
import { withoutUnread, xmlPieces } from './xmlPieces';

const ROOT = 'PubmedArticleSet';

function tooLarge(what: string): Refusal {
  return new Refusal('tooLarge', `${what}, which is the limit`);
}

/** A parser that hands over each child of the root as a tree. It knows no DTD and no entity. */
function entryParser(onEntry: (entry: Element) => void): SaxesParser<{ xmlns: false }> {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const open: Element[] = [];
  let current: Element | undefined;
  let depth = 0;
  let elements = 0;
  const onText = (text: string): void => void current?.children.push(text);
  const count = (): void => {
    if (++elements > MOST_RECORD_ELEMENTS)
      throw tooLarge(`a record has more than ${MOST_RECORD_ELEMENTS} elements and attributes`);
  };
  parser.on('attribute', count);
  parser.on('text', onText);
  parser.on('cdata', onText);
  parser.on('opentag', ({ name, attributes }) => {
    if (++depth === 1) {
      if (name === ROOT) return;
      throw new Refusal('invalid', `it holds <${name.slice(0, 40)}>, not PubMed's <${ROOT}>`);
    }
    if (depth > MOST_NESTING) throw tooLarge(`it is nested deeper than ${MOST_NESTING} levels`);
    count();
    const element: Element = { name, attributes, children: [] };
    if (current) {
      current.children.push(element);
      open.push(current);
    }
    current = element;
  });
  parser.on('closetag', () => {
    if (--depth === 1 && current) {
      onEntry(current);
      elements = 0;
    }
    current = open.pop();
  });
  parser.on('error', ({ message }) => {
    const fault = message.slice(0, 100).replace(/\.$/, '');
    throw new Refusal('invalid', `its XML is cut off or damaged (${fault})`);
  });
  return parser;
}

/**
 * Hands over the children of a `PubmedArticleSet` one by one, so that each tree is short-lived.
 * After each chunk of bytes it tells how many that chunk completed.
 */
export async function* readEntries(
  chunks: AsyncIterable<Uint8Array>,
  onEntry: (entry: Element) => void,
): AsyncIterable<number> {
  let completed = 0;
  let recordBytes = 0;
  let started = false;
  // Within a comment or CDATA section, what looks like a tag is none.
  let plain = true;
  const parser = entryParser((entry) => {
    onEntry(entry);
    completed += 1;
    recordBytes = 0;
  });
  for await (const pieces of xmlPieces(chunks)) {
    for (const piece of pieces) {
      recordBytes += piece.length;
      if (recordBytes > MOST_RECORD_BYTES)
        throw tooLarge(`a record is larger than ${megabytes(MOST_RECORD_BYTES)}`);
      // An XML declaration may have nothing before it, but a saved file often has.
      const xml: string = started ? decodeUtf8(piece) : decodeUtf8(piece).trimStart();
      started = true;
      plain &&= !xml.includes('![') && !xml.includes('!--');
      parser.write(plain ? withoutUnread(xml) : xml);
    }
    yield completed;
    completed = 0;
  }
  parser.close();
}
