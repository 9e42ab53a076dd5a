import type { Article } from '../../types/api/articles';
import type { Catalog, FilterOption } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { GroupId } from '../../types/api/selection';
import { findOption, optionLabel, shortLabel } from '../filters/optionLabels';
import { formats } from '../i18n/formats';
import type { Accepted } from '../matching/criteria';
import { toTeaser } from './chooseSummary';
import { isWhole, type KnownArticle } from './knownArticle';

/** What a card is worded from, besides its article. */
export interface CardContext {
  catalog: Catalog | null;
  language: Language;
  ownTopics: Accepted;
}

/** Finished strings. A value that the article lacks is null. */
export interface CardData {
  title: string;
  journal: string | null;
  date: string;
  design: string | null;
  phase: string | null;
  /** "n = 312". */
  size: string | null;
  /** The reader's own first, and a topic before its subspecialties. */
  topics: string[];
  warning: 'retracted' | 'concern' | null;
  freeFullText: boolean;
  finding: { text: string; lang: Language } | null;
}

function rankTopics({ topicIds }: Article, catalog: Catalog, own: Accepted): FilterOption[] {
  // "General" gets no chip, so its topic stands for it.
  const chosen = new Set(
    topicIds
      .filter((id) => own?.has(id))
      .map((id) => findOption(catalog, 'topic', id))
      .map((option) => (option?.general ? option.parentId : option?.id)),
  );
  return topicIds
    .flatMap((id) => {
      const option = findOption(catalog, 'topic', id);
      if (!option || option.general) return [];
      return { option, rank: (chosen.has(id) ? 0 : 2) + (option.parentId ? 1 : 0) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ option }) => option);
}

/**
 * A card has room for short labels only, and for a subspecialty in place of its topic. The article's
 * own screen spells them all out.
 */
export function toCardData(
  article: KnownArticle,
  { catalog, language, ownTopics }: CardContext,
  labels: 'short' | 'full' = 'short',
): CardData {
  const label = labels === 'short' ? shortLabel : optionLabel;
  const named = (group: GroupId, id: string | null): string | null =>
    catalog && id ? label(catalog, group, id, language) : null;
  const ranked = catalog ? rankTopics(article, catalog, ownTopics) : [];
  const topics = ranked
    .filter(({ id }) => labels === 'full' || ranked.every(({ parentId }) => parentId !== id))
    .flatMap(({ id }) => named('topic', id) ?? []);
  const teaser = isWhole(article) ? toTeaser(article, language) : article.teaser;
  const { participants } = article;
  return {
    title: article.title,
    journal: named('journal', article.journalId),
    date: formats(language).calendarDate(article.pubDate, article.pubDatePrecision),
    design: named('design', article.designId),
    // "Preclinical" is a design and a phase, and one badge says it.
    phase: article.phaseId === article.designId ? null : named('phase', article.phaseId),
    size: participants ? `n = ${formats(language).number(participants)}` : null,
    topics: [...new Set(topics)],
    warning: article.retracted ? 'retracted' : article.expressionOfConcern ? 'concern' : null,
    freeFullText: article.freeFullText,
    finding: teaser?.finding ?? null,
  };
}
