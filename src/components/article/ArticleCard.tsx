import type { ReactElement, ReactNode } from 'react';
import { Dimensions, Platform, View } from 'react-native';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import type { CardData } from '../../utils/articles/toCardData';
import { GUTTER, TARGET } from '../../utils/theme/theme';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Badges } from './Badges';

export interface CardOptions {
  mark?: 'new' | 'newlyMatched' | 'read';
  /** One of the few trials and guidelines that lead their day. */
  leading?: boolean;
  /** Only the source, the design, the size and the title. */
  compact?: boolean;
  /** In place of the plain title, as with a search's highlights. */
  title?: ReactNode;
  /** In place of the finding. */
  excerpt?: ReactNode;
  /** Controls of their own, below the part that opens the article. */
  footer?: ReactNode;
}

interface Props extends CardOptions {
  data: CardData;
  onOpen: () => void;
  star: ReactNode;
}

/** At the normal text size. Larger text gets more lines, and so shows as many words. */
const TITLE_LINES = { compact: 3, plain: 4, leading: 6 };

const DOT = '\u00a0· ';
const unbroken = (words: string): string => words.replaceAll(' ', '\u00a0');

export function ArticleCard({ data, mark, leading, compact, ...parts }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  const { journal, date, design, phase, size, finding } = data;
  const read = mark === 'read';
  const weighty = leading && !data.warning;
  const look = compact ? 'compact' : weighty ? 'leading' : 'plain';
  const warning = data.warning && t(`warnings.${data.warning}`);
  const markLabel = mark && t(`marks.${mark}`);
  const spoken = [warning, data.title, markLabel, journal, date, design, phase, size];
  const facts = compact ? [phase, size] : [date, data.freeFullText && t('freeFullText')];

  return (
    <View role="article" style={styles.card}>
      <Touchable
        aria-label={[...spoken, ...data.topics].filter(Boolean).join(', ')}
        accessibilityHint={finding?.text}
        onPress={parts.onOpen}
        style={[styles.body, compact && styles.compactBody, !!parts.footer && styles.aboveFooter]}
      >
        <Text variant="meta" color="muted" style={styles.besideStar}>
          <Text strong color="accent">
            {journal}
          </Text>
          {compact && !!design && (
            <Text strong={weighty} color={weighty ? 'ink' : 'muted'}>
              {DOT + design}
            </Text>
          )}
          {facts.map((fact) => (fact ? DOT + unbroken(fact) : '')).join('')}
          {!!markLabel && !compact && DOT}
          {/* The dot in the margin says "new" where a line has no room for the word. */}
          {!!markLabel && !compact && (
            <Text strong={!read} color={read ? 'muted' : 'ink'}>
              {markLabel}
            </Text>
          )}
        </Text>
        {!!warning && (
          <Text variant="overline" color={data.warning === 'retracted' ? 'danger' : 'notice'}>
            {warning}
          </Text>
        )}
        <Text
          variant={compact && !weighty ? 'secondary' : 'body'}
          strong={!read}
          color={read ? 'muted' : 'ink'}
          numberOfLines={Math.ceil(TITLE_LINES[look] * Dimensions.get('window').fontScale)}
          lang="en"
          testID="title"
          style={styles[`${look}Title`]}
        >
          {parts.title ?? data.title}
        </Text>
        {!compact &&
          (parts.excerpt ?? (finding && <Finding {...finding} strong={weighty && !read} />))}
        {!compact && <Badges data={data} mostTopics={2} solid={weighty} />}
      </Touchable>
      {mark && !read && <View style={[styles.dot, compact && styles.compactDot]} />}
      <View style={[styles.star, compact && styles.compactStar]}>{parts.star}</View>
      {parts.footer}
      <View style={styles.rule} />
    </View>
  );
}

type FindingProps = NonNullable<CardData['finding']> & { strong?: boolean };

/** Never clipped, since half of a finding can say the opposite. */
function Finding({ text, lang, strong }: FindingProps): ReactElement {
  const t = useStrings('article');
  return (
    <Text variant="secondary" color={strong ? 'ink' : 'muted'} lang={lang}>
      {text}
      {lang !== 'en' && <Text variant="meta" color="muted">{` (${t('translated')})`}</Text>}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  // Lets a browser repaint only the card that was recycled. The focus ring must then lie inside.
  card: { backgroundColor: colors.page, ...Platform.select({ web: { contain: 'content' } }) },
  body: { gap: 6, paddingVertical: 16, paddingHorizontal: GUTTER, outlineOffset: -2 },
  compactBody: { gap: 2, paddingVertical: 10 },
  aboveFooter: { paddingBottom: 4 },
  besideStar: { paddingRight: TARGET - 12 },
  plainTitle: { lineHeight: 23 },
  leadingTitle: { fontSize: 20, lineHeight: 25 },
  compactTitle: { lineHeight: 21, paddingRight: TARGET - 16 },
  dot: {
    position: 'absolute',
    top: 22,
    left: 7,
    width: 7,
    height: 7,
    borderRadius: 4,
    backgroundColor: colors.accent,
  },
  compactDot: { top: 16 },
  star: { position: 'absolute', top: 1, right: 8 },
  compactStar: { top: 4 },
  rule: { height: 1, marginHorizontal: GUTTER, backgroundColor: colors.hairline },
}));
