import { decodeHTMLStrict } from 'entities/decode';
import { MOST_MARKUP_CHARACTERS, MOST_NESTING } from '../limits';
import type { Element } from './element';
import { flatten, tidy } from './flatten';

const TEXT_TAGS =
  'a|b|i|u|em|strong|italic|bold|underline|sc|scp|small|span|sub|sup|inf|pre|p|br|div|ul|ol|li|sec|' +
  'title|h[1-6]|citeref|ext-link|inline-formula|named-content|styled-content';
const MATH_TAGS =
  'math|semantics|annotation|none|m(?:[inos]|text|row|space|style|padded|phantom|sup|sub|subsup|' +
  'frac|sqrt|root|fenced|over|under|underover|multiscripts|prescripts|table|tr|td)';
const TAG = new RegExp(
  `<(/?)((?:\\w{1,8}:)?(?:${TEXT_TAGS}|${MATH_TAGS}))(?: [\\w:-]+="[^"<>]*"){0,9} ?(/?)>`,
  'gi',
);
const MARKUP = /<[a-z/]|&#?\w{1,32};/i;

/**
 * Reads text in which tags may be raw or escaped, and `<` may be a plain sign as in `P<0.001`.
 * Only known tag names count as tags; all else stays text.
 */
export function parseLooseMarkup(markup: string): Element {
  if (markup.length > MOST_MARKUP_CHARACTERS)
    throw new Error(`it has a text of more than ${MOST_MARKUP_CHARACTERS} characters`);
  const text = decodeHTMLStrict(markup);
  const root: Element = { name: '', attributes: {}, children: [] };
  const open: Element[] = [];
  const append = (node: Element | string): number => (open.at(-1) ?? root).children.push(node);
  let position = 0;
  for (const { 0: tag, 1: closes, 2: given = '', 3: empty, index } of text.matchAll(TAG)) {
    append(text.slice(position, index));
    position = index + tag.length;
    const name = given.toLowerCase();
    if (closes) {
      const depth = open.findLastIndex((element) => element.name === name);
      if (depth >= 0) open.length = depth;
    } else {
      const element = { name, attributes: {}, children: [] };
      append(element);
      if (!empty && name !== 'br' && open.length < MOST_NESTING) open.push(element);
    }
  }
  append(text.slice(position));
  return root;
}

export function stripMarkup(markup: string): string {
  return MARKUP.test(markup) ? flatten(parseLooseMarkup(markup)) : tidy(markup);
}
