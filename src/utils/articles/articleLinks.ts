import type { Article } from '../../types/api/articles';

type Identifiers = Pick<Article, 'doi' | 'pmid' | 'pmcid'>;

export interface ArticleLink {
  kind: 'DOI' | 'PMID' | 'PMCID';
  value: string;
  url: string;
}

// A browser would resolve a segment of dots, so the slash before one is escaped too.
const doiPath = (doi: string): string => encodeURIComponent(doi).replace(/%2F(?!\.)/g, '/');

const KINDS = [
  { kind: 'DOI', field: 'doi', url: (doi: string) => `https://doi.org/${doiPath(doi)}` },
  {
    kind: 'PMID',
    field: 'pmid',
    url: (pmid: string) => `https://pubmed.ncbi.nlm.nih.gov/${encodeURIComponent(pmid)}/`,
  },
  {
    kind: 'PMCID',
    field: 'pmcid',
    url: (pmcid: string) => `https://pmc.ncbi.nlm.nih.gov/articles/${encodeURIComponent(pmcid)}/`,
  },
] as const;

/** An https link for each identifier that the article has. The first leads to the original. */
export function articleLinks(article: Identifiers): ArticleLink[] {
  return KINDS.flatMap(({ kind, field, url }) => {
    const value = article[field];
    return value ? [{ kind, value, url: url(value) }] : [];
  });
}
