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

const PLACEHOLDER = /\{(url|doi|pmid)\}|\$@/g;

export const isLibraryAddress = (text: string): boolean =>
  /^https?:\/\/[\w-]+(?:\.[\w-]+)*(?::\d+)?(?:[/?]\S*)?$/i.test(text);

/**
 * The way to an article through a library. Its address is a pattern with {url}, {doi} or {pmid}, a
 * proxy's prefix (EZproxy, OpenAthens), or else an OpenURL link resolver. Null where the article
 * lacks what the address needs.
 */
export function libraryLink(address: string, article: Identifiers): string | null {
  const url = articleLinks(article)[0]?.url;
  if (!url) return null;
  const { doi, pmid } = article;

  const pattern = address.replace(/\/login\/?$/, '/login?url=').replace(/[?&]q?url=$/i, '$&{url}');
  const fields = [...pattern.matchAll(PLACEHOLDER)].map((found) => found[1] ?? 'url');
  if (fields.length > 0) {
    // EZproxy takes all that follows its "url=" as it stands.
    const raw = /\/login\?(?:.*&)?url=(?:\{url\}|\$@)$|^[^?]*$/i.test(pattern);
    const values: Record<string, string | null> = {
      url: raw ? url : encodeURIComponent(url),
      doi: doi && doiPath(doi),
      pmid: pmid && encodeURIComponent(pmid),
    };
    if (fields.some((field) => !values[field])) return null;
    return pattern.replace(PLACEHOLDER, (_, field: string = 'url') => values[field]!);
  }

  const ids = [doi && `info:doi/${doi}`, pmid && `info:pmid/${pmid}`].flatMap((id) => id || []);
  if (ids.length === 0) return null;
  const parameters = [
    'url_ver=Z39.88-2004',
    `rft_val_fmt=${encodeURIComponent('info:ofi/fmt:kev:mtx:journal')}`,
    ...ids.map((id) => `rft_id=${encodeURIComponent(id)}`),
  ];
  return `${address.replace(/[?&]$/, '')}${/\?./.test(address) ? '&' : '?'}${parameters.join('&')}`;
}
