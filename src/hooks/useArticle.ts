import { useDeferredValue, useEffect, useRef } from 'react';
import type { FailureKind } from '../types/client';
import { fresher, isWhole, type KnownArticle } from '../utils/articles/knownArticle';
import { failureOf } from '../utils/store/api';
import { articlesHeld, useArticleQuery } from '../utils/store/articles/articlesSlice';
import { readLibrary } from '../utils/store/articles/libraryThunks';
import { markRead } from '../utils/store/reads/readsSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

interface OpenArticle {
  /** Only its card while the rest loads. */
  article: KnownArticle | undefined;
  failure: FailureKind | null;
  retry: () => void;
  /** The text has been drawn, so what lies below it can follow. */
  onScreen: boolean;
  markUnread: () => void;
}

/**
 * An article that the reader has opened, which marks it as read. The device's copy shows at once,
 * and the server is asked all the same, since the article may have been retracted or translated.
 */
export function useArticle(id: string): OpenArticle {
  const dispatch = useAppDispatch();
  const { currentData, error, isFetching, refetch } = useArticleQuery(id, { refetchOnFocus: true });
  const currentId = currentData?.id ?? id;
  const article = useAppSelector((state) => state.articles.byId[currentId]) ?? currentData;

  const whole = isWhole(article);
  useEffect(() => {
    if (!whole) void dispatch(readLibrary([id]));
  }, [dispatch, id, whole]);

  // The mark redraws the feed and rewrites its cache, which the text must not wait for.
  const onScreen = useDeferredValue(whole || (article !== undefined && error !== undefined), false);
  const keptUnread = useRef(false);
  useEffect(() => {
    if (onScreen && !keptUnread.current) dispatch(markRead(id));
  }, [dispatch, id, onScreen]);

  return {
    article,
    failure: isFetching ? null : (failureOf(error)?.kind ?? null),
    retry: () => void refetch(),
    onScreen,
    markUnread() {
      keptUnread.current = true;
      dispatch(markRead(id, false));
    },
  };
}

interface ListedArticle {
  /** A list's card, unless the device has since learnt more. */
  article: KnownArticle;
  /** Lets the article's own screen paint from the card at once. */
  hold: () => void;
}

export function useListedArticle(listed: KnownArticle): ListedArticle {
  const dispatch = useAppDispatch();
  const held = useAppSelector((state) => state.articles.byId[listed.id]);
  return { article: fresher(listed, held), hold: () => dispatch(articlesHeld([listed])) };
}
