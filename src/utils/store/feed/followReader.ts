import { getArticles } from '../../../types/api/articles';
import { lackingCards, withCards, withoutFarCards } from '../../articles/feedWindow';
import { inTurns } from '../inTurns';
import type { AppThunk } from '../rootState';
import { feedChanged } from './feedSlice';

/** The reader's place is noted in steps of this many cards. */
const STEP = 20;

/** Lets go of the cards far from the reader's place, and brings back those near it. */
export const followReader = inTurns(async (dispatch, getState, { call }) => {
  for (;;) {
    const { shown, place, edition } = getState().feed;
    if (!shown) return;
    const lighter = withoutFarCards(shown, place);
    if (lighter !== shown) dispatch(feedChanged({ shown: lighter }));

    const ids = lackingCards(lighter, place).slice(0, STEP);
    if (ids.length === 0) return;
    const result = await call(getArticles, { query: { ids: ids.join(',') } });
    const { feed } = getState();
    if (!result.ok || !feed.shown || feed.edition !== edition) return;
    dispatch(feedChanged({ shown: withCards(feed.shown, ids, result.data.items) }));
  }
});

/** Called on every scroll event, so it dispatches only a change. */
export const noteScroll =
  (scrolled: boolean, firstVisible: number): AppThunk =>
  (dispatch, getState) => {
    const { feed } = getState();
    const place = Math.round(firstVisible / STEP) * STEP;
    if (feed.scrolled === scrolled && feed.place === place) return;
    dispatch(feedChanged({ scrolled, place }));
    void dispatch(followReader());
  };
