import { memo, type ReactElement } from 'react';
import type { SearchItem } from '../../../types/api/search';
import { ArticleRow } from '../../article/ArticleRow';
import { Text } from '../../ui/Text';
import { HighlightedText } from './HighlightedText';

interface Props {
  item: SearchItem;
  onOpen: () => void;
}

export const ResultRow = memo(function ResultRow({ item, onOpen }: Props): ReactElement {
  // The card alone, since the device keeps what is opened or starred.
  const { titleHits, authorHits, snippet, ...card } = item;
  const authors = authorHits.join(', ');
  const excerpt = (
    <>
      {!!authors && (
        <Text variant="secondary">
          <HighlightedText text={authors} hits={[{ start: 0, end: authors.length }]} />
        </Text>
      )}
      {snippet && (
        <Text variant="secondary" color="muted" lang="en">
          <HighlightedText {...snippet} />
        </Text>
      )}
    </>
  );
  return (
    <ArticleRow
      article={card}
      title={<HighlightedText text={card.title} hits={titleHits} />}
      excerpt={authors || snippet ? excerpt : undefined}
      onOpen={onOpen}
    />
  );
});
