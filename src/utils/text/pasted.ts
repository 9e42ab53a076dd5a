// What readers paste in place of a query: an identifier, an address, a title or a citation.
import { LONGEST_QUERY } from '../../types/api/search';
import { toLine, type ArticleText } from './matchQuery';
import { readName, toWords } from './words';

export interface Identifier {
  kind: 'doi' | 'pmid' | 'pmcid';
  /** The ways to read it, the likeliest first. */
  values: string[];
}

const PMID = /(?:\bpmid:? ?|\/(?:pubmed|med)\/|pubmed\.[a-z.]+\/)(\d{1,10})\b/g;
const LIST_OF_PMIDS = /^\d{5,10}(?:(?:[\s,;]|\bor\b)+\d{5,10})*$/;

/** A pasted DOI may end in a sentence's full stop, or in a publisher's "/full". */
function readingsOf(doi: string): string[] {
  const bare = doi.replace(/[?#].*|[/.,;)\]>"']+$/, '');
  return [doi, doi.replace(/\W$/, ''), bare, bare.replace(/[/.](?:full|abstract|e?pdf|html)$/, '')];
}

/** The PMIDs, PMCIDs and DOIs in a text, bare or within an address. */
export function identifiersIn(pasted: string): Identifier[] {
  const text = pasted
    .replace(/%([2-7][\da-f])/gi, (_, code: string) => String.fromCharCode(parseInt(code, 16)))
    .replace(/\p{Cc}/gu, ' ')
    .toLowerCase()
    .trim();
  const dois = text.match(/\b10\.\d{4,9}\/\S+/g) ?? [];
  const pmcids = text.toUpperCase().match(/\bPMC\d+\b/g) ?? [];
  const pmids = LIST_OF_PMIDS.test(text)
    ? text.match(/\d+/g)!
    : [...text.matchAll(PMID)].map((found) => found[1]!);
  return [
    ...dois.map((doi) => ({ kind: 'doi' as const, values: readingsOf(doi) })),
    ...pmids.map((pmid) => ({ kind: 'pmid' as const, values: [pmid] })),
    ...pmcids.map((pmcid) => ({ kind: 'pmcid' as const, values: [pmcid] })),
  ];
}

type Identified = Record<Identifier['kind'], string | null>;

export function identified<Article extends Identified>(
  articles: Article[],
  identifiers: Identifier[],
): Article[] {
  return identifiers.flatMap(({ kind, values }) => {
    const best = values.find((value) => articles.some((article) => article[kind] === value));
    return articles.filter((article) => article[kind] === best);
  });
}

/** Fewer words than this may well be a title, but say too little to be taken for one. */
export const SHORTEST_TITLE = 4;
const LEADING_AUTHORS = 3;

export interface Citation {
  words: string[];
  /** It filled the field, so its last word may be half of one. */
  cut: boolean;
}

/** Null for a text that is neither cut nor holds a year, "et al" or several sentences. */
export function readCitation(text: string): Citation | null {
  const words = toWords(text);
  // The cut may fall just after a space, which is then trimmed.
  const cut = text.length >= LONGEST_QUERY - 1;
  const likely = cut || /\b(?:19|20)\d\d\b|\bet al\b|[.?!]["”]?\s\S/.test(text);
  return likely && words.length >= SHORTEST_TITLE ? { words, cut } : null;
}

/** 2 where it holds the article's title or is cut off within it, 1 where only its authors fit. */
function citationFit({ words, cut }: Citation, article: ArticleText): number {
  const pasted = toLine(words);
  const titleWords = toWords(article.title);
  const title = toLine(titleWords);
  const surnames = article.authors
    .slice(0, LEADING_AUTHORS)
    .map((author) => toLine(readName(author).surname));
  const hasAuthor = surnames.length > 0 && pasted.includes(surnames[0]!);
  if (pasted.includes(title) && (hasAuthor || titleWords.length >= SHORTEST_TITLE)) return 2;
  if (!cut) return 0;
  const fewest = hasAuthor ? 2 : SHORTEST_TITLE + 1;
  for (let from = 0; from <= words.length - fewest; from += 1)
    if (title.startsWith(toLine(words.slice(from)).trimEnd())) return 2;
  const sameTeam = hasAuthor && surnames.every((surname) => pasted.includes(surname));
  return sameTeam && surnames.length === LEADING_AUTHORS && pasted.startsWith(surnames[0]!) ? 1 : 0;
}

/** The articles that fit a citation best, in any style. */
export function cited<Article extends ArticleText>(
  articles: Article[],
  citation: Citation,
): Article[] {
  const fits = articles.map((article) => citationFit(citation, article));
  const best = fits.reduce((most, fit) => Math.max(most, fit), 1);
  return articles.filter((_, at) => fits[at] === best);
}
