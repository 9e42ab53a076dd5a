import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { makeStyles } from '../../../hooks/makeStyles';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { GUTTER } from '../../../utils/theme/metrics';
import { ArticleRow } from '../../article/ArticleRow';
import { useStar } from '../../article/useStar';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const SWIPE_TO_REMOVE = 96;

/** A swipe to the left does what the star does, which is the way for those who cannot swipe. */
export function SavedRow({ article }: { article: KnownArticle }): ReactElement {
  const styles = useStyles();
  const star = useStar(article);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  return (
    // Keyed, or the list would recycle a row that is swiped open for the next article.
    <Swipeable
      key={article.id}
      rightThreshold={SWIPE_TO_REMOVE}
      onSwipeableOpenStartDrag={() => setSwipedId(article.id)}
      onSwipeableClose={() => setSwipedId(null)}
      onSwipeableOpen={() => {
        setSwipedId(null);
        if (star.saved) star.toggle();
      }}
      renderRightActions={() => (
        <View aria-hidden style={styles.behind}>
          <Icon name="trash-outline" color="page" />
          <Text variant="secondary" strong color="page">
            {star.label}
          </Text>
        </View>
      )}
    >
      <ArticleRow article={article} swiping={swipedId === article.id} />
    </Swipeable>
  );
}

const useStyles = makeStyles((colors) => ({
  behind: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.danger,
  },
}));
