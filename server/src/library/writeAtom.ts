import { escapeUTF8 } from 'entities';
import type { ArticleCard } from '../../../src/types/api/articles';
import type { Catalog } from '../../../src/types/api/catalog';
import type { Language } from '../../../src/types/api/common';
import { PACKS } from '../../../src/utils/languages/packs';
import { articleLinks } from '../../../src/utils/text/articleLinks';
import { toVancouver } from '../../../src/utils/text/references';

const TITLE = 'Neurology Literature Digest';
const MOST_AUTHORS = 3;

// XML has no way at all to write these.
const NOT_XML = /[\p{Cc}\p{Cs}\ufffe\uffff]/gu;

const escaped = (text: string): string => escapeUTF8(text.replace(NOT_XML, ' '));
const element = (name: string, text: string): string => `<${name}>${escaped(text)}</${name}>`;

interface AtomFeed {
  id: string;
  lang: Language;
  /** For a feed that has no articles. */
  createdAt: string;
  /** Newest first. */
  items: (ArticleCard & { listedAt: string })[];
}

function toEntry(item: AtomFeed['items'][number], lang: Language, catalog: Catalog): string {
  const { warnings, disclaimer } = PACKS[lang].article;
  const warning = item.retracted
    ? warnings.retracted
    : item.expressionOfConcern && warnings.concern;
  const [link] = articleLinks(item);
  const teaser = item.retracted ? null : item.teaser;
  const summary = [teaser?.objective, teaser?.conclusion];
  const paragraphs = [
    ...summary,
    teaser && teaser.lang !== 'en' ? PACKS[lang].summary.machineTranslated : '',
    toVancouver(item, catalog),
    summary.some(Boolean) ? disclaimer : '',
  ];
  return [
    '<entry>',
    element('id', `urn:neurodigest:article:${item.id}`),
    element('title', warning ? `[${warning}] ${item.title}` : item.title),
    element('updated', item.listedAt),
    link ? `<link href="${escaped(link.url)}"/>` : '',
    ...item.authors
      .slice(0, MOST_AUTHORS)
      .map((name) => `<author>${element('name', name)}</author>`),
    '<content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml">',
    ...paragraphs.map((text) => (text ? element('p', text) : '')),
    '</div></content></entry>',
  ].join('');
}

/** RFC 4287. It has no link to itself, so that a saved or forwarded copy gives no secret away. */
export function writeAtom({ id, lang, createdAt, items }: AtomFeed, catalog: Catalog): string {
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    `<feed xmlns="http://www.w3.org/2005/Atom" xml:lang="${lang}">`,
    element('id', `urn:neurodigest:feed:${id}`),
    element('title', TITLE),
    element(
      'updated',
      items
        .map((item) => item.listedAt)
        .sort()
        .at(-1) ?? createdAt,
    ),
    `<author>${element('name', TITLE)}</author>`,
    ...items.map((item) => toEntry(item, lang, catalog)),
    '</feed>\n',
  ].join('\n');
}
