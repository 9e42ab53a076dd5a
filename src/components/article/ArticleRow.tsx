import { useNavigation } from '@react-navigation/native';
import { memo, useState, type ReactElement } from 'react';
import useLatestCallback from 'use-latest-callback';
import { useListedArticle } from '../../hooks/useListedArticle';
import { useCardContext } from '../../hooks/useCardContext';
import type { KnownArticle } from '../../utils/articles/knownArticle';
import { toCardData } from '../../utils/articles/toCardData';
import { ArticleCard, type CardOptions } from './ArticleCard';
import { CardConclusion } from './CardConclusion';
import { CardFooter } from './CardFooter';
import { StarButton } from './StarButton';
import { useStar } from './useStar';

interface Props extends CardOptions {
  article: KnownArticle;
  onOpen?: () => void;
  /** With a mouse, the end of a swipe is also a click on the card. */
  swiping?: boolean;
}

/** A card in any list, wired to the star and to the article's screen. */
export const ArticleRow = memo(function ArticleRow({
  article: listed,
  onOpen,
  swiping,
  ...options
}: Props): ReactElement {
  const navigation = useNavigation();
  const { article, hold } = useListedArticle(listed);
  const data = toCardData(article, useCardContext());
  const star = useStar(article);
  // An id, since the list recycles this row for other articles.
  const [unfoldedId, setUnfoldedId] = useState<string | null>(null);
  const unfolded = unfoldedId === article.id;
  const toggleFold = useLatestCallback(() => setUnfoldedId(unfolded ? null : article.id));
  const { teaser } = data;

  function open(): void {
    if (swiping) return;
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
    >
      <CardFooter
        hasConclusion={!!teaser?.conclusion}
        freeFullText={data.freeFullText}
        unfolded={unfolded}
        onToggle={toggleFold}
      />
      {unfolded && !!teaser?.conclusion && (
        <CardConclusion text={teaser.conclusion} lang={teaser.lang} />
      )}
    </ArticleCard>
  );
});
