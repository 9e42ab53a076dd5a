import { useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Platform, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { makeStyles } from '../../../hooks/useTheme';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { GUTTER } from '../../../utils/theme/theme';
import { ArticleRow } from '../../article/ArticleRow';
import { useStar } from '../../article/StarButton';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { countAsTap } from '../../ui/Touchable';

const SWIPE_TO_REMOVE = 96;
/** How far a finger moves before it counts as either a swipe or a scroll. */
const SLACK = 16;

interface Props {
  article: KnownArticle;
  /** In place of the article's plain card. */
  children?: ReactNode;
}

/**
 * A swipe to the left does what the star does, which is the way for those who cannot swipe. It
 * uses no ready-made Swipeable: one is deprecated, and the other needs all of Reanimated.
 */
export function SavedRow({ article, children }: Props): ReactElement {
  const styles = useStyles();
  const star = useStar(article);
  const [shift] = useState(() => new Animated.Value(0));
  const [swiping, setSwiping] = useState(false);

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${article.id}`)
    .runOnJS(true)
    .activeOffsetX(-SLACK)
    .failOffsetY([-SLACK, SLACK])
    .onStart(() => setSwiping(true))
    .onUpdate(({ translationX }) => shift.setValue(Math.min(translationX, 0)))
    .onEnd(({ translationX, absoluteX, absoluteY }, completed) => {
      // With a mouse, the end of a swipe is also a click on the card.
      countAsTap(absoluteX, absoluteY);
      const removed = completed && translationX < -SWIPE_TO_REMOVE && star.saved;
      if (removed) star.toggle();
      // A removed row is back in place at once, since the list recycles it for another article.
      const back = { toValue: 0, duration: removed ? 0 : 150 };
      Animated.timing(shift, { ...back, useNativeDriver: Platform.OS !== 'web' }).start(() =>
        setSwiping(false),
      );
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} style={styles.row}>
        {swiping && (
          <View aria-hidden style={styles.behind}>
            <Icon name="trash-outline" color="page" />
            <Text variant="secondary" strong color="page">
              {star.label}
            </Text>
          </View>
        )}
        <Animated.View style={[styles.card, { transform: [{ translateX: shift }] }]}>
          {children ?? <ArticleRow article={article} />}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { overflow: 'hidden' },
  card: { backgroundColor: colors.page },
  behind: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 8,
    paddingHorizontal: GUTTER,
    backgroundColor: colors.danger,
  },
}));
