import { isUtf8 } from 'node:buffer';
import { decodeHTMLStrict, escapeUTF8 } from 'entities';
import { SaxesParser } from 'saxes';
import { describeError, Refusal } from '../../runtime/errors';
import { megabytes, MOST_NESTING, MOST_RECORD_BYTES, MOST_RECORD_ELEMENTS } from '../limits';
import type { Element } from '../text/element';

const ROOT = 'PubmedArticleSet';
const ROOT_END = /<\/PubmedArticleSet\s*>|<PubmedArticleSet\s*\/>/;
const ENTRY_START = /<(?:(?:PubmedArticle|PubmedBookArticle|DeleteCitation)[\s>]|!--|!\[CDATA\[)/g;
const LONGEST_START = 20;

/** A child of the root. `fault` says what was wrong with its XML, if it could be read or not. */
export type Entry =
  { element: Element; fault?: string } | { element?: undefined; pmid: string; fault: string };

const tooLarge = (what: string): Refusal => new Refusal('tooLarge', `${what}, which is the limit`);

/** The bytes, cut before each entry, so that damage in one record stays within it. */
async function* cutBeforeEntries(chunks: AsyncIterable<Uint8Array>): AsyncIterable<Buffer[]> {
  let rest = Buffer.alloc(0);
  let searched = 0;
  for await (const chunk of chunks) {
    const bytes = Buffer.concat([rest, chunk]);
    // One character for each byte, so that positions agree.
    const text = bytes.toString('latin1', searched);
    const pieces = [];
    let [start, resume] = [0, Math.max(0, text.length - LONGEST_START)];
    ENTRY_START.lastIndex = 0;
    for (let found = ENTRY_START.exec(text); found; found = ENTRY_START.exec(text)) {
      if (found[0].startsWith('<!')) {
        // Within a comment or a CDATA section, what looks like a tag is none.
        const end = text.indexOf(found[0] === '<!--' ? '-->' : ']]>', ENTRY_START.lastIndex);
        if (end < 0) {
          resume = found.index;
          break;
        }
        ENTRY_START.lastIndex = end;
      } else {
        pieces.push(bytes.subarray(start, searched + found.index));
        start = searched + found.index;
      }
      resume = Math.max(resume, ENTRY_START.lastIndex);
    }
    rest = bytes.subarray(start);
    searched += resume - start;
    yield pieces;
    if (rest.length > MOST_RECORD_BYTES)
      throw tooLarge(`a record is larger than ${megabytes(MOST_RECORD_BYTES)}`);
  }
  yield [rest];
}

interface SetParser {
  /** The entries that this text completes. Throws at a fault, and is of no use after that. */
  write(xml: string): Element[];
  depth(): number;
}

/** It knows no DTD and no entity, so nothing is ever expanded or fetched. */
function setParser(): SetParser {
  const parser = new SaxesParser({ position: false, xmlns: false });
  const [open, complete]: [Element[], Element[]] = [[], []];
  let current: Element | undefined;
  let [depth, elements] = [0, 0];
  const onText = (text: string): void => void current?.children.push(text);
  const count = (): void => {
    if (++elements > MOST_RECORD_ELEMENTS)
      throw tooLarge(`it has more than ${MOST_RECORD_ELEMENTS} elements and attributes`);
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
      complete.push(current);
      elements = 0;
    }
    current = open.pop();
  });
  parser.on('error', ({ message }) => {
    throw new Refusal(
      'invalid',
      `its XML is damaged (${message.slice(0, 100).replace(/\.$/, '')})`,
    );
  });
  return {
    write(xml) {
      parser.write(xml);
      return complete.splice(0);
    },
    depth: () => depth,
  };
}

/** Publishers' text has control characters, HTML's entities and bare `&`; files get joined. */
function mended(xml: string): string {
  return xml
    .split(`</${ROOT}>`)[0]!
    .replace(/[^\t\n\r -\ufffd]|&#(x0*[01]?[\da-f]|0*([12]?\d|3[01]));/gi, ' ')
    .replace(/&(?!#)(\w+;)?/g, (found: string, name?: string) => {
      const text = decodeHTMLStrict(found);
      return name && text === found ? found : escapeUTF8(text);
    });
}

/**
 * The children of a `PubmedArticleSet` as trees, each read when it is asked for. A damaged one is
 * mended or passed over. Throws a `Refusal` when the whole is no such set, or is cut off.
 */
export async function* readEntries(
  chunks: AsyncIterable<Uint8Array>,
): AsyncIterable<Iterable<Entry>> {
  let parser: SetParser | undefined;
  let xml = '';

  function parse(text: string): Element[] {
    try {
      const elements = parser!.write(text);
      if (parser!.depth() > 1) throw new Refusal('invalid', 'its XML is cut off');
      return elements;
    } catch (error) {
      parser = setParser();
      parser.write(`<${ROOT}>`);
      throw error;
    }
  }

  function read(piece: Buffer): Entry[] {
    xml = piece.toString();
    if (!parser) {
      parser = setParser();
      // An XML declaration may have nothing before it, but a saved file often has.
      return parser.write(xml.trimStart()).map((element) => ({ element }));
    }
    const pmid = /<PMID[^>]*>(\d+)</.exec(xml.slice(0, 1000))?.[1] ?? '';
    if (!isUtf8(piece)) return [{ pmid, fault: 'it is not UTF-8 text' }];
    try {
      return parse(xml).map((element) => ({ element }));
    } catch (error) {
      const fault = describeError(error);
      try {
        return parse(mended(xml)).map((element) => ({ element, fault }));
      } catch {
        return [{ pmid, fault }];
      }
    }
  }

  function* readAll(pieces: Buffer[]): Iterable<Entry> {
    for (const piece of pieces) yield* read(piece);
  }
  for await (const pieces of cutBeforeEntries(chunks)) yield readAll(pieces);
  if (!ROOT_END.test(xml)) throw new Refusal('invalid', 'its XML is cut off');
}
