// An article as a citation, and as RIS and BibTeX. Citation.js is no use here: it drops the signs
// that LaTeX lacks, or else escapes nothing, and a line break in a title ends its RIS record.
import type { Article } from '../../types/api/articles';
import type { Catalog, Journal } from '../../types/api/catalog';
import type { ExportFormat } from '../../types/api/library';
import { articleLinks } from './articleLinks';
import { splitName, toWords } from './words';

type Cited = Article & { abstract?: string };
type Field = [name: string, value: string | null | undefined | false];

const journalOf = (article: Article, catalog: Catalog | null): Journal | undefined =>
  catalog?.journals.find(({ id }) => id === article.journalId);

const yearOf = (article: Article): string =>
  String(article.issueYear ?? article.pubDate.slice(0, 4));

const oneLine = (text: string): string => text.replace(/[\s\p{Cc}]+/gu, ' ').trim();

function warningOf({ retracted, expressionOfConcern }: Article): string | null {
  return retracted ? 'Retracted' : expressionOfConcern ? 'Expression of concern' : null;
}

const MOST_CITED_AUTHORS = 6;

/** As the ICMJE gives it: six authors, then "et al". */
export function toVancouver(article: Article, catalog: Catalog | null): string {
  const { authors, volume, issue, pages, doi, pmid } = article;
  const named = authors.slice(0, MOST_CITED_AUTHORS);
  const place = `${volume ?? ''}${issue ? `(${issue})` : ''}`;
  return [
    [...named, ...(authors.length > named.length ? ['et al'] : [])].join(', '),
    article.title,
    journalOf(article, catalog)?.abbreviation,
    `${yearOf(article)}${place && `;${place}`}${pages ? `:${pages}` : ''}`,
    doi ? `doi: ${doi}` : pmid && `PMID: ${pmid}`,
    warningOf(article),
  ]
    .flatMap((part) => (part ? oneLine(part).replace(/(?<![.?!])$/, '.') : []))
    .join(' ');
}

const GROUP = /\s.*\b(?:the|of|for|group|study|investigators|consortium|network|team|trial)\b/i;

/** Null for a group, which is printed as it stands. */
function personOf(author: string): { surname: string; given: string; suffix: string } | null {
  const { surname, initials, suffix } = splitName(author);
  if (!initials || (surname.includes(' ') && GROUP.test(` ${surname}`))) return null;
  const letters = initials.match(/\p{Lu}\p{M}*/gu) ?? [];
  return { surname, given: letters.map((letter) => `${letter}.`).join(' '), suffix };
}

/** "1077-84" is 1077 to 1084. What is no plain range stays whole. */
function pageRange(pages: string | null): string[] {
  const [, letters, first, last] = /^([a-z]*)(\d+)[-–]\1?(\d+)$/i.exec(pages ?? '') ?? [];
  if (!first || !last) return pages ? [pages] : [];
  return [first, first.slice(0, -last.length) + last].map((page) => letters + page);
}

function toRis(article: Cited, journal: Journal | undefined): string {
  const [firstPage, lastPage] = pageRange(article.pages);
  const authors = article.authors.map((author): Field => {
    const person = personOf(author);
    const parts = person ? [person.surname, person.given, person.suffix] : [author];
    return ['AU', parts.filter(Boolean).join(', ')];
  });
  const fields: Field[] = [
    ['TY', 'JOUR'],
    ...authors,
    ['TI', article.title],
    ['T2', journal?.title],
    ['J2', journal?.abbreviation],
    ['SN', journal?.issn],
    ['PY', yearOf(article)],
    ['VL', article.volume],
    ['IS', article.issue],
    ['SP', firstPage],
    ['EP', lastPage],
    ['AB', article.abstract],
    ['DO', article.doi],
    ['AN', article.pmid],
    ['C2', article.pmcid],
    ['UR', articleLinks(article)[0]?.url],
    ['N1', warningOf(article)],
  ];
  const lines = fields.flatMap(([tag, value]) => (value ? `${tag}  - ${oneLine(value)}\r\n` : []));
  return `${lines.join('')}ER  - \r\n\r\n`;
}

const LATEX_NAMES: Record<string, string> = {
  '\\': 'textbackslash',
  '~': 'textasciitilde',
  '^': 'textasciicircum',
  '{': 'textbraceleft',
  '}': 'textbraceright',
};

/** BibTeX counts escaped braces too, so only those that come in pairs can be written as \{ \}. */
function toLatex(text: string): string {
  const paired = !/[{}]/.test(text.replace(/\{[^{}]*\}/g, ''));
  return oneLine(text).replace(/[\\~^{}%$&#_]/g, (sign) => {
    const name = paired && '{}'.includes(sign) ? undefined : LATEX_NAMES[sign];
    return name ? `{\\${name}}` : `\\${sign}`;
  });
}

/** For the fields that LaTeX reads as they stand. */
const verbatim = (text: string): string => oneLine(text).replace(/[\\{}]/g, encodeURIComponent);

function bibtexName(author: string): string {
  const person = personOf(author);
  if (!person || /,|\band\b/i.test(person.surname)) return `{${toLatex(author)}}`;
  return [person.surname, person.suffix, person.given].filter(Boolean).map(toLatex).join(', ');
}

function toBibtex(article: Cited, journal: Journal | undefined): string {
  const surname = toWords(splitName(article.authors[0] ?? '').surname)
    .slice(0, 3)
    .join('');
  // The same in every export, and never another article's.
  const key = `${surname}${yearOf(article)}-${article.pmid ?? article.id}`.replace(/[^\w-]/g, '');
  const text = (value: string | null | undefined): string => toLatex(value ?? '');
  const fields: Field[] = [
    ['author', article.authors.map(bibtexName).join(' and ')],
    // The second braces keep a style from printing "mri" for MRI.
    ['title', `{${text(article.title)}}`],
    ['journal', text(journal?.title)],
    ['shortjournal', text(journal?.abbreviation)],
    ['issn', text(journal?.issn)],
    ['year', yearOf(article)],
    ['volume', text(article.volume)],
    ['number', text(article.issue)],
    ['pages', pageRange(article.pages).map(toLatex).join('--')],
    ['abstract', text(article.abstract)],
    ['doi', verbatim(article.doi ?? '')],
    ['pmid', text(article.pmid)],
    ['pmcid', text(article.pmcid)],
    ['url', verbatim(articleLinks(article)[0]?.url ?? '')],
    ['note', warningOf(article)],
  ];
  const lines = fields.flatMap(([name, value]) => (value ? `  ${name} = {${value}}` : []));
  return `@article{${key},\n${lines.join(',\n')}\n}\n\n`;
}

export const EXPORT_FORMATS = {
  ris: { write: toRis, name: 'articles.ris', type: 'application/x-research-info-systems' },
  bibtex: { write: toBibtex, name: 'articles.bib', type: 'application/x-bibtex' },
} as const satisfies Record<ExportFormat, unknown>;

/** Two such texts, one after the other, are a file of both. */
export function toReferences(
  articles: Cited[],
  format: ExportFormat,
  catalog: Catalog | null,
): string {
  const { write } = EXPORT_FORMATS[format];
  return articles.map((article) => write(article, journalOf(article, catalog))).join('');
}
