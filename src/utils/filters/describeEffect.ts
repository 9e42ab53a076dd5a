import type { Filters } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { Counts, Widening } from '../../types/api/feed';
import type { Selection } from '../../types/api/selection';
import { formats } from '../i18n/formats';
import type { Translate } from '../i18n/translator';
import { SELECTION_FIELDS } from '../matching/selection';

const FEW_PER_WEEK = 2;

/** The server has no articles yet, so a zero says nothing about the reader's choices. */
function awaitsArticles(counts: Counts, catalog: Filters): boolean {
  const delivering = catalog.journals.some((journal) => journal.articlesPerWeek > 0);
  return counts.total === 0 && !counts.widening && !delivering;
}

export function describeRate(perWeek: number, t: Translate<'filters'>): string {
  return perWeek < 1 ? t('underOneAWeek') : t('perWeek', { count: Math.round(perWeek) });
}

/** The footer's two lines, and a brief form for where they do not fit. */
export function describeEffect(
  counts: Counts | null,
  loading: boolean,
  catalog: Filters,
  t: Translate<'filters'>,
): { headline: string; detail: string; brief?: string } {
  if (!counts)
    return {
      headline: t(loading ? 'counting' : 'noCounts'),
      detail: loading ? ' ' : t('noCountsHint'),
    };
  if (awaitsArticles(counts, catalog)) {
    return { headline: t('awaitingArticles'), detail: t('awaitingArticlesHint') };
  }
  return {
    headline: counts.total === 0 ? t('noneRecently') : describeRate(counts.perWeek, t),
    detail: t('inFourWeeks', { count: counts.total }),
    brief: t('perWeekShort', {
      rate: counts.perWeek < 1 ? counts.perWeek : Math.round(counts.perWeek),
    }),
  };
}

/** The way out when little matches: one group to widen, or `several` when no single one helps. */
export function suggestWidening(
  counts: Counts,
  selection: Selection,
  catalog: Filters,
): Widening | 'several' | null {
  const { widening, total, perWeek } = counts;
  if (perWeek >= FEW_PER_WEEK || awaitsArticles(counts, catalog)) return null;
  if (widening) return selection[SELECTION_FIELDS[widening.group]].length > 0 ? widening : null;
  const narrowed = Object.values(SELECTION_FIELDS).filter((field) => selection[field].length > 0);
  return total === 0 && narrowed.length > 1 ? 'several' : null;
}

// The first two are as wide as a digit, and the last as a thousands mark.
const [FIGURE_SPACE, FIGURE_DASH, PUNCTUATION_SPACE] = ['\u2007', '\u2012', '\u2008'];

/** Always `digits` wide, so that a chip keeps its size whatever number arrives. */
export function steadyCount(count: number | undefined, digits: number, language: Language): string {
  const tooLong = count !== undefined && count >= 10 ** digits;
  const written =
    count === undefined
      ? FIGURE_DASH
      : tooLong
        ? `${Math.round(count / 1000)}k`
        : formats(language).number(count);
  const figures = written.replace(/[.,]/g, '');
  const roomForMark = digits > 3 && figures === written ? PUNCTUATION_SPACE : '';
  return roomForMark + FIGURE_SPACE.repeat(Math.max(0, digits - figures.length)) + written;
}
