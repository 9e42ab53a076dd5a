import type { Filters } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { FeedCounts } from '../../types/api/feed';
import type { GroupId } from '../../types/api/selection';
import { formats } from '../i18n/formats';
import { translator } from '../i18n/translator';
import { TERM_GROUP, type Lists } from '../matching/selection';
import { narrowedGroups } from './editInterests';

const FEW_PER_WEEK = 2;
const [WEEK, FOUR_WEEKS] = [7, 28];

type Rate = FeedCounts['feed'];

/** The server has no articles yet, so a zero says nothing about the reader's choices. */
function awaitsArticles(counts: FeedCounts, catalog: Filters): boolean {
  const delivering = catalog.journals.some((journal) => journal.articlesPerWeek > 0);
  return counts.feed.total + counts.muted.total === 0 && !counts.widening && !delivering;
}

export function describeRate(perWeek: number, language: Language): string {
  const t = translator(language, 'filters');
  return perWeek < 1 ? t('underOneAWeek') : t('perWeek', { count: Math.round(perWeek) });
}

/** "92 in the last 4 weeks", or in as many days as a young store has. */
export function describeTotal(total: number, days: number, language: Language): string {
  const t = translator(language, 'filters');
  return days >= FOUR_WEEKS ? t('inFourWeeks', { total }) : t('inDays', { total, count: days });
}

/** "≈ 23 a week". Less than a week of articles gives no weekly rate. */
export function briefRate({ total, perWeek }: Rate, days: number, language: Language): string {
  const t = translator(language, 'filters');
  if (total === 0) return t('noneRecently');
  if (days < WEEK) return describeTotal(total, days, language);
  return t('perWeekShort', { rate: perWeek < 1 ? perWeek : Math.round(perWeek) });
}

/** Whose rate the footer gives: the open interest's, beside others or not, or the whole feed's. */
export type EffectOf = 'onlyInterest' | 'oneOfSeveral' | 'newInterest' | 'feed' | 'mutes';

/** The footer's two lines, and a brief form for where they do not fit. */
export function describeEffect(
  counts: FeedCounts,
  of: EffectOf,
  catalog: Filters,
  language: Language,
): { headline: string; detail: string; brief?: string } {
  const [t, interests] = [translator(language, 'filters'), translator(language, 'interests')];
  if (awaitsArticles(counts, catalog)) {
    return { headline: t('awaitingArticles'), detail: t('awaitingArticlesHint') };
  }
  if (of === 'newInterest') return { headline: interests('fresh'), detail: interests('notYet') };
  const { days, feed, muted } = counts;
  const rate = of === 'feed' || of === 'mutes' ? feed : counts;
  const total = describeTotal(rate.total, days, language);
  const own = days < WEEK ? t('tooEarly') : total;
  const details = {
    onlyInterest: own,
    oneOfSeveral: interests('together', { rate: briefRate(feed, days, language) }),
    feed: Object.keys(counts.interests).length > 1 ? interests('eachOnce') : own,
    mutes: interests('hid', { total: describeTotal(muted.total, days, language) }),
  };
  const headline = days < WEEK ? total : describeRate(rate.perWeek, language);
  return {
    headline: rate.total === 0 ? t('noneRecently') : headline,
    detail: details[of],
    brief: briefRate(rate, days, language),
  };
}

/** The way out when little matches: one group to widen, or `several` when no single one helps. */
export function suggestWidening(
  counts: FeedCounts,
  lists: Lists,
  catalog: Filters,
): { group: GroupId; gain: number } | 'several' | null {
  const { widening, total, perWeek } = counts;
  if (perWeek >= FEW_PER_WEEK || awaitsArticles(counts, catalog)) return null;
  const narrowed = narrowedGroups(lists);
  // A term is meant to be rare, and one interest of several may well be small.
  const oneOfSeveral = Object.keys(counts.interests).length > 1;
  if (narrowed.includes(TERM_GROUP) || (oneOfSeveral && (total > 0 || narrowed.length < 2)))
    return null;
  if (widening) return narrowed.includes(widening.group) ? widening : null;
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
