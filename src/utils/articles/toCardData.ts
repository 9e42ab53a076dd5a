import type { Article } from '../../types/api/articles';
import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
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

function rankTopics({ topicIds }: Article, catalog: Catalog, own: Accepted): string[] {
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
      return { id, rank: (chosen.has(id) ? 0 : 2) + (option.parentId ? 1 : 0) };
    })
    .sort((a, b) => a.rank - b.rank)
    .map(({ id }) => id);
}

/** A card has room for short labels only; the article's own screen spells them out. */
export function toCardData(
  article: KnownArticle,
  { catalog, language, ownTopics }: CardContext,
  labels: 'short' | 'full' = 'short',
): CardData {
  const label = labels === 'short' ? shortLabel : optionLabel;
  const named = (kind: 'journal' | 'design' | 'phase', id: string | null): string | null =>
    catalog && id ? label(catalog, kind, id, language) : null;
  const topics = catalog
    ? rankTopics(article, catalog, ownTopics).map((id) => label(catalog, 'topic', id, language))
    : [];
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
