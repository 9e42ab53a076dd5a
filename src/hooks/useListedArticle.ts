import { fresher, type KnownArticle } from '../utils/articles/knownArticle';
import { articlesHeld } from '../utils/store/articles/articlesSlice';
import { useAppDispatch, useAppSelector } from './useAppStore';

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
