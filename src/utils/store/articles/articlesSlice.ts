import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { combine, type KnownArticle } from '../../articles/knownArticle';

/** The opened and saved articles that are in memory. The article library keeps them on the device. */
export interface ArticlesState {
  byId: Record<string, KnownArticle>;
}

declare module '../rootState' {
  interface RootState {
    articles: ArticlesState;
  }
}

const initialState: ArticlesState = { byId: {} };

export const articlesSlice = createSlice({
  name: 'articles',
  initialState,
  reducers: {
    articlesHeld(state, { payload }: PayloadAction<KnownArticle[]>) {
      const held = original(state)?.byId;
      for (const article of payload) state.byId[article.id] = combine(article, held?.[article.id]);
    },
  },
});

export const { articlesHeld } = articlesSlice.actions;
