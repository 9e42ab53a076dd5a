import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useListedArticle } from '../../hooks/useArticle';
import { useCardContext } from '../../hooks/useCatalog';
import type { KnownArticle } from '../../utils/articles/knownArticle';
import { toCardData } from '../../utils/articles/toCardData';
import { ArticleCard, type CardOptions } from './ArticleCard';
import { StarButton, useStar } from './StarButton';

interface Props extends CardOptions {
  article: KnownArticle;
  onOpen?: () => void;
}

/** A card in any list, wired to the star and to the article's screen. */
export const ArticleRow = memo(function ArticleRow({
  article: listed,
  onOpen,
  ...options
}: Props): ReactElement {
  const navigation = useNavigation();
  const { article, hold } = useListedArticle(listed);
  const data = toCardData(article, useCardContext());
  const star = useStar(article);

  function open(): void {
    hold();
    onOpen?.();
    navigation.navigate('Article', { id: article.id });
  }

  return (
    <ArticleCard
      {...options}
      data={data}
      onOpen={open}
      star={<StarButton {...star} color="outline" />}
    />
  );
});
