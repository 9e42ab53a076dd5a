import type { ArticleCard, ArticleDetail } from '../../types/api/articles';
import { chooseFinding, type Summary } from '../../types/api/summaries';
import type { Language } from '../../types/api/common';

/** The summary in that language, or else the English one. A blocked article has none. */
export function chooseSummary(
  { summaries, summaryStatus }: Pick<ArticleDetail, 'summaries' | 'summaryStatus'>,
  language: Language,
): Summary | undefined {
  return summaryStatus === 'ready' ? (summaries[language] ?? summaries.en) : undefined;
}

export function toTeaser(
  article: Pick<ArticleDetail, 'summaries' | 'summaryStatus'>,
  language: Language,
): ArticleCard['teaser'] {
  const summary = chooseSummary(article, language);
  if (!summary) return null;
  const { lang, objective, conclusion, findings } = summary;
  return { lang, objective, conclusion, finding: chooseFinding(findings, language) };
}
