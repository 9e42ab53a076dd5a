import type { ArticleCard, ArticleDetail } from '../../types/api/articles';

/** What the device knows of an article: its card from a list, or all of it. */
export type KnownArticle = ArticleCard | ArticleDetail;

export function isWhole(article: KnownArticle | undefined): article is ArticleDetail {
  return article !== undefined && 'summaries' in article;
}

/** The later revision. Of the same revision the whole article, which has every language. */
export function fresher(article: KnownArticle, other: KnownArticle | undefined): KnownArticle {
  if (!other || other.revision < article.revision) return article;
  return other.revision > article.revision || (isWhole(other) && !isWhole(article))
    ? other
    : article;
}

/**
 * Like `fresher`, but a newer card does not cost the reader the text: it lends the older whole
 * article its facts, such as a retraction, while the revision still says that the text is old.
 */
export function combine(article: KnownArticle, other: KnownArticle | undefined): KnownArticle {
  const best = fresher(article, other);
  const whole = [article, other].find(isWhole);
  return whole && !isWhole(best) ? { ...whole, ...best, revision: whole.revision } : best;
}
