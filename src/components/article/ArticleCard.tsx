import type { ReactElement, ReactNode } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useStrings } from '../../hooks/useStrings';
import type { CardData } from '../../utils/articles/toCardData';
import { GUTTER } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Badges } from './Badges';
import { SourceLine } from './SourceLine';

/** At the normal text size. Larger text gets more lines, and so shows as many words. */
const TITLE_LINES = 4;

export interface CardOptions {
  mark?: 'new' | 'newlyMatched' | 'read';
  /** In place of the plain title, as with a search's highlights. */
  title?: ReactNode;
  /** In place of the objective. */
  excerpt?: ReactNode;
}

interface Props extends CardOptions {
  data: CardData;
  onOpen: () => void;
  star: ReactNode;
  /** Controls of their own, below the part that opens the article. */
  children: ReactNode;
}

export function ArticleCard({ data, mark, title, excerpt, ...parts }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  const { teaser, journal, date, design, phase, topics } = data;
  const warning = data.warning && t(`warnings.${data.warning}`);
  const markLabel = mark && t(`marks.${mark}`);
  const spoken = [warning, data.title, markLabel, journal, date, design, phase, ...topics];
  return (
    <View role="article" style={styles.card}>
      <Touchable
        aria-label={spoken.filter(Boolean).join(', ')}
        accessibilityHint={teaser?.objective}
        onPress={parts.onOpen}
        style={styles.body}
      >
        <SourceLine data={data} mark={markLabel} markStandsOut={mark !== 'read'} />
        {!!warning && (
          <Text variant="overline" color={data.warning === 'retracted' ? 'danger' : 'notice'}>
            {warning}
          </Text>
        )}
        <Text
          variant={mark === 'read' ? 'body' : 'cardTitle'}
          color={mark === 'read' ? 'muted' : 'ink'}
          numberOfLines={Math.ceil(TITLE_LINES * Dimensions.get('window').fontScale)}
          testID="title"
          style={styles.title}
        >
          {title ?? data.title}
        </Text>
        {excerpt ??
          (!!teaser?.objective && (
            <Text variant="secondary" color="muted" numberOfLines={2} lang={teaser.lang}>
              {teaser.objective}
            </Text>
          ))}
        <Badges data={data} mostTopics={2} />
      </Touchable>
      {mark && mark !== 'read' && <View style={styles.dot} />}
      <View style={styles.star}>{parts.star}</View>
      {parts.children}
      <View style={styles.rule} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  // Lets a browser repaint only the card that was recycled. The focus ring must then lie inside.
  card: { backgroundColor: colors.page, ...Platform.select({ web: { contain: 'content' } }) },
  body: { gap: 6, paddingTop: 16, paddingHorizontal: GUTTER, outlineOffset: -2 },
  title: { lineHeight: 23 },
  dot: {
    position: 'absolute',
    top: 22,
    left: 7,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  star: { position: 'absolute', top: 1, right: 8 },
  rule: { height: 1, marginHorizontal: GUTTER, backgroundColor: colors.hairline },
}));
