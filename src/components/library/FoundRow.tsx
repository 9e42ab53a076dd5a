import { Fragment, memo, type ReactElement } from 'react';
import { makeStyles } from '../../hooks/useTheme';
import type { Highlighted, HitMarks } from '../../types/api/search';
import type { KnownArticle } from '../../utils/articles/knownArticle';
import { ArticleRow } from '../article/ArticleRow';
import { Text } from '../ui/Text';

/** Goes inside a Text, whose size it takes. */
function HighlightedText({ text, hits }: Highlighted): ReactElement {
  const styles = useStyles();
  return (
    <>
      {hits.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(hits[index - 1]?.end ?? 0, start)}
          <Text testID="hit" strong color="ink" style={styles.hit}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(hits.at(-1)?.end ?? 0)}
    </>
  );
}

interface Props extends HitMarks {
  article: KnownArticle;
  onOpen?: () => void;
}

/** An article's card with the hits of a search marked, in Search and in Saved. */
export const FoundRow = memo(function FoundRow(props: Props): ReactElement {
  const { article, titleHits, authorHits, snippet, onOpen } = props;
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
      article={article}
      title={<HighlightedText text={article.title} hits={titleHits} />}
      excerpt={authors || snippet ? excerpt : undefined}
      onOpen={onOpen}
    />
  );
});

const useStyles = makeStyles((colors) => ({ hit: { backgroundColor: colors.noticeGround } }));
