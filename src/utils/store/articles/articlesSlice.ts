import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';
import { getArticle, type ArticleDetail } from '../../../types/api/articles';
import { combine, type KnownArticle } from '../../articles/knownArticle';
import { api, request } from '../api';
import { historyWentBack } from '../reads/readsSlice';
import type { Feature } from '../rootState';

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

const articlesSlice = createSlice({
  name: 'articles',
  initialState,
  reducers: {
    articlesHeld(state, { payload }: PayloadAction<KnownArticle[]>) {
      const held = original(state)?.byId;
      for (const article of payload) state.byId[article.id] = combine(article, held?.[article.id]);
    },
  },
  // A revision from before a restore would outrank every later one.
  extraReducers: (builder) => builder.addCase(historyWentBack, () => initialState),
});

export const { articlesHeld } = articlesSlice.actions;

export const articlesFeature: Feature<ArticlesState> = { reducer: articlesSlice.reducer };

export const { useArticleQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** The id of a merged duplicate gives the article that it became. */
    article: build.query<ArticleDetail, string>({
      query: (id) => request(getArticle, { params: { id } }),
      async onQueryStarted(_id, { dispatch, queryFulfilled }) {
        const reply = await queryFulfilled.catch(() => null);
        if (reply) dispatch(articlesHeld([reply.data]));
      },
    }),
  }),
});
