import { useEffect, useState } from 'react';
import type { CallResult, FailureKind } from '../types/client';
import { fresher, type KnownArticle } from '../utils/articles/knownArticle';
import { articlesHeld } from '../utils/store/articles/articlesSlice';
import { loadArticle } from '../utils/store/articles/loadArticle';
import { markRead } from '../utils/store/reads/readsThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useOffline } from './useConnection';

interface OpenArticle {
  /** Only its card while the rest loads. */
  article: KnownArticle | undefined;
  failure: FailureKind | null;
  retry: () => void;
}

/** An article that the reader has opened, which marks it as read. */
export function useArticle(id: string): OpenArticle {
  const dispatch = useAppDispatch();
  const [result, setResult] = useState<CallResult<string> | null>(null);
  const offline = useOffline();
  const [wasOffline, setWasOffline] = useState(offline);
  if (offline !== wasOffline) {
    setWasOffline(offline);
    if (!offline && result?.ok === false) setResult(null);
  }

  useEffect(() => {
    if (result === null) void dispatch(loadArticle(id)).then(setResult);
  }, [dispatch, id, result]);

  const article = useAppSelector((state) => state.articles.byId[result?.ok ? result.data : id]);
  const exists = article !== undefined;
  useEffect(() => {
    if (exists) dispatch(markRead(id));
  }, [dispatch, id, exists]);

  return {
    article,
    failure: result?.ok === false ? result.kind : null,
    retry: () => setResult(null),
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
