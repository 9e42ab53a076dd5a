import { memo, useState, type ReactElement } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useCounts, type CountsState } from '../../hooks/useCounts';
import { useAnnouncement, useKeyboardShown } from '../../hooks/useDevice';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import type { FeedFilter } from '../../types/api/selection';
import { describeEffect, type EffectOf } from '../../utils/filters/describeEffect';
import { hasOthers, interestInFocus, type Draft } from '../../utils/filters/editDraft';
import { GUTTER, TARGET } from '../../utils/theme/theme';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { Footer } from '../ui/Screen';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';
import { ChooserRemarks } from './ChooserRemarks';

// A browser tells of its keyboard only by shrinking the window, as does a phone on its side.
const SHORTEST_WINDOW = { short: 500, ample: 640 };
// The most of the window that a note, or the latest titles, take from the list.
const SHARE_OF_WINDOW = { note: 0.2, titles: 0.34 };
// Large text can wrap the full wording until it crowds out the list.
const TALLEST_FULL_WORDING = 100;

/** How much height the chooser has: `short` is a small phone, and `cramped` one with its keyboard. */
export function useRoom(): 'ample' | 'short' | 'cramped' {
  const { height } = useWindowDimensions();
  if (useKeyboardShown() || height < SHORTEST_WINDOW.short) return 'cramped';
  return height < SHORTEST_WINDOW.ample ? 'short' : 'ample';
}

interface RateProps extends CountsState {
  of: EffectOf;
  brief?: boolean;
}

/** "About 23 articles a week". It fades to muted while it still speaks of earlier choices. */
function Rate({ counts, stale, of, brief }: RateProps): ReactElement {
  const [t, language, catalog] = [useStrings('filters'), useLanguage(), useCatalog()];
  const styles = useStyles();
  const [tooTall, setTooTall] = useState(false);
  const waiting = stale
    ? { headline: t('counting'), detail: ' ' }
    : { headline: t('noCounts'), detail: t('noCountsHint') };
  const words = counts && catalog ? describeEffect(counts, of, catalog, language) : null;
  const { headline, detail } = words ?? waiting;
  const short = brief || tooTall;
  useAnnouncement(stale ? undefined : headline);
  return (
    <View
      role="status"
      aria-live="polite"
      aria-busy={stale}
      onLayout={({ nativeEvent }) =>
        nativeEvent.layout.height > TALLEST_FULL_WORDING && setTooTall(true)
      }
      style={styles.rate}
    >
      <Text
        variant={brief ? 'secondary' : 'cardTitle'}
        strong
        color={stale || !counts ? 'muted' : 'ink'}
        numberOfLines={short ? 2 : undefined}
      >
        {short ? (words?.brief ?? headline) : headline}
      </Text>
      {!short && (
        <Text variant="meta" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** What a whole filter brings, outside the chooser. */
export function FeedRate({ filter }: { filter: FeedFilter }): ReactElement {
  return (
    <View style={useStyles().line}>
      <Rate of="feed" {...useCounts(filter)} />
    </View>
  );
}

function effectOf(draft: Draft): EffectOf {
  if (draft.focus.view !== 'interest') return draft.focus.view === 'mutes' ? 'mutes' : 'feed';
  if (!draft.filter.interests.includes(interestInFocus(draft)!)) return 'newInterest';
  return hasOthers(draft) ? 'oneOfSeveral' : 'onlyInterest';
}

interface Props {
  counting: boolean;
  stale: boolean;
  label: string;
  onDone: (filter: FeedFilter) => void;
  /** Leads to the choices that a curator has changed; absent while those are in view. */
  onReview?: () => void;
}

/** Whatever comes and goes here grows upward and scrolls, so the button and the chips stay put. */
export const ChooserFooter = memo(function ChooserFooter(props: Props): ReactElement {
  const [t, styles, room] = [useStrings('filters'), useStyles(), useRoom()];
  const { counts, draft, perform } = useChooser();
  const [open, setOpen] = useState(false);
  const { height } = useWindowDimensions();
  const titles = (draft.focus.view === 'interest' && room !== 'cramped' && counts?.latest) || [];
  const listed = open && titles.length > 0;

  function finish(): void {
    const { filter, remark } = perform({ type: 'addTyped' });
    if (remark?.type !== 'refused') props.onDone(filter);
  }

  const button = <Button label={props.label} onPress={finish} />;
  return (
    <>
      {(room !== 'cramped' || !!draft.remark) && (
        <ScrollView
          tabIndex={listed ? 0 : undefined}
          keyboardShouldPersistTaps="handled"
          style={[
            styles.above,
            { maxHeight: height * SHARE_OF_WINDOW[listed ? 'titles' : 'note'] },
          ]}
        >
          {listed ? (
            <View style={styles.titles}>
              <Text variant="overline" color="accent" heading={2}>
                {t('latest')}
              </Text>
              {titles.map(({ id, title }) => (
                <Text key={id} variant="secondary" lang="en">
                  {title}
                </Text>
              ))}
            </View>
          ) : (
            <ChooserRemarks onReview={props.onReview} />
          )}
        </ScrollView>
      )}
      <Footer>
        {props.counting && (
          <View style={styles.line}>
            <Rate
              counts={counts}
              stale={props.stale}
              of={effectOf(draft)}
              brief={room !== 'ample'}
            />
            {titles.length > 0 && (
              <Touchable
                aria-label={t('latest')}
                aria-expanded={open}
                onPress={() => setOpen(!open)}
                style={styles.toggle}
              >
                <Icon name={open ? 'chevron-down' : 'chevron-up'} size={18} color="accent" />
                <Text variant="meta" strong color="accent" maxFontSizeMultiplier={1.3}>
                  {t('titles')}
                </Text>
              </Touchable>
            )}
            {room !== 'ample' && button}
          </View>
        )}
        {(room === 'ample' || !props.counting) && button}
      </Footer>
    </>
  );
});

const useStyles = makeStyles((colors) => ({
  above: { flexGrow: 0 },
  titles: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12, backgroundColor: colors.tint },
  line: { minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  rate: { flex: 1 },
  toggle: { minWidth: TARGET, minHeight: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
