import { fold } from '../text/fold';
import { chooseSummary } from './chooseSummary';
import { isWhole, type KnownArticle } from './knownArticle';
import { toCardData, type Reading } from './toCardData';

const foldedTexts = new WeakMap<Reading, WeakMap<KnownArticle, string>>();

function searchableText(article: KnownArticle, reading: Reading): string {
  const labels = (['short', 'full'] as const).flatMap((length) => {
    const { journal, design, phase, topics } = toCardData(article, reading, length);
    return [journal, design, phase, ...topics];
  });
  const summary = isWhole(article) ? chooseSummary(article, reading.language) : undefined;
  const texts = isWhole(article)
    ? [
        article.abstract,
        summary?.objective,
        summary?.methods,
        summary?.results,
        summary?.conclusion,
      ]
    : [article.teaser?.objective, article.teaser?.conclusion];
  const { title, authors, doi, pmid, pmcid } = article;
  return fold([title, ...authors, doi, pmid, pmcid, ...labels, ...texts].join('\n'));
}

/** The articles that hold every word of the query, whatever its case and accents. */
export function searchSaved(
  articles: KnownArticle[],
  query: string,
  reading: Reading,
): KnownArticle[] {
  const words = fold(query).split(/\s+/).filter(Boolean);
  if (words.length === 0) return articles;
  const texts = foldedTexts.get(reading) ?? new WeakMap<KnownArticle, string>();
  foldedTexts.set(reading, texts);
  return articles.filter((article) => {
    const text = texts.get(article) ?? searchableText(article, reading);
    texts.set(article, text);
    return words.every((word) => text.includes(word));
  });
}
