import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ActivityIndicator, Platform, useWindowDimensions, View } from 'react-native';
import { useFeedActions, type Feed } from '../../../hooks/useFeed';
import { useFilterSummary, useInterests } from '../../../hooks/useInterests';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import type { Selection } from '../../../types/api/selection';
import { GUTTER, TARGET } from '../../../utils/theme/theme';
import { useFollowing } from '../../filters/Follow';
import { IconButton } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';

export type FeedSheet = 'filter' | 'interests' | 'list';

interface Props {
  feed: Feed;
  onOpen: (sheet: FeedSheet) => void;
}

// The web has no pull to refresh, so it gets a button.
const ON_WEB = Platform.OS === 'web';
/** The width that the bar needs, in any language, to spell out "Top picks". */
const WIDTH_FOR_WORDS = ON_WEB ? 384 : 336;

/** One bar, and under its title a line that says which articles the feed lists. */
export function FeedHeader({ feed, onOpen }: Props): ReactElement {
  const [styles, t, common] = [useStyles(), useStrings('feed'), useStrings('common')];
  const { refresh } = useFeedActions();
  const { width, fontScale } = useWindowDimensions();
  const narrow = width / fontScale < WIDTH_FOR_WORDS;
  const { scope, query } = feed;
  const temporary = scope.kind === 'temporary' ? scope.selection : null;
  return (
    <View>
      <View style={styles.bar}>
        <View style={styles.title}>
          <Text
            variant="screenTitle"
            heading={1}
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={narrow && ON_WEB && styles.smallTitle}
          >
            {common('tabs.Feed')}
          </Text>
        </View>
        <PicksButton narrow={narrow} />
        {ON_WEB && <IconButton icon="refresh" label={t('refresh')} onPress={refresh} />}
        <IconButton
          icon={temporary ? 'options' : 'options-outline'}
          color={temporary ? 'accent' : 'ink'}
          label={t('filter')}
          disabled={!query}
          onPress={() => onOpen('filter')}
        />
        <IconButton icon="ellipsis-horizontal" label={t('list')} onPress={() => onOpen('list')} />
      </View>
      {temporary ? (
        <TemporaryLine feed={feed} onOpen={onOpen} selection={temporary} />
      ) : (
        <OwnLine feed={feed} onOpen={onOpen} />
      )}
    </View>
  );
}

function PicksButton({ narrow }: { narrow: boolean }): ReactElement {
  const [styles, t, navigation] = [useStyles(), useStrings('picks'), useNavigation()];
  const open = (): void => navigation.navigate('Picks');
  if (narrow) {
    return <IconButton icon="ribbon-outline" color="accent" label={t('title')} onPress={open} />;
  }
  return (
    <Touchable onPress={open} style={styles.picksTarget}>
      <Text variant="secondary" strong color="accent" style={styles.picks}>
        {t('title')}
      </Text>
    </Touchable>
  );
}

/** Shows that the list on screen is about to give way. A pull to refresh has its own spinner. */
function Busy({ feed: { request, shown } }: Pick<Props, 'feed'>): ReactElement | null {
  const [{ colors }, label] = [useTheme(), useStrings('common')('loading')];
  const reason = request.state === 'loading' && shown ? request.reason : null;
  if (reason !== 'query' && !(reason === 'refresh' && ON_WEB)) return null;
  return (
    <ActivityIndicator accessible role="progressbar" aria-label={label} color={colors.accent} />
  );
}

/** With one interest it opens the chooser; with several, the choice of one of them. */
function OwnLine({ feed, onOpen }: Props): ReactElement {
  const [styles, t] = [useStyles(), useStrings('feed')];
  const interests = useInterests()?.interests ?? [];
  const { scope, unreadOnly, shown } = feed;
  const [first, several] = [interests[0], interests.length > 1];
  const summary = useFilterSummary(feed.query?.filter ?? null);
  const narrowed = interests.find(({ id }) => scope.kind === 'interest' && id === scope.id);
  const choices = several
    ? (narrowed?.label ?? t('allInterests', { count: interests.length }))
    : (first?.name ?? summary);
  const hidden = shown && !shown.incomplete ? shown.muted.week : 0;
  const muted = hidden > 0 && t('mutedShort', { count: hidden });
  const unread = unreadOnly && t('unread');

  return (
    <Touchable
      accessibilityHint={t(several ? 'narrowTitle' : 'filterTitle')}
      aria-label={[unread, choices || t('filterTitle'), muted].filter(Boolean).join(', ')}
      disabled={!first}
      onPress={() => onOpen(several ? 'interests' : 'filter')}
      style={styles.line}
    >
      <Text variant="secondary" color="muted" numberOfLines={1} style={styles.shrinks}>
        {unread && <Text strong color="accent">{`${unread} · `}</Text>}
        <Text strong={!!narrowed} color={narrowed ? 'accent' : 'muted'}>
          {choices}
        </Text>
        {muted && ` · ${muted}`}
      </Text>
      {several && <Icon name="chevron-down" size={14} color="muted" />}
      <Busy feed={feed} />
    </Touchable>
  );
}

/** Stays in view for as long as the feed is not the reader's own. */
function TemporaryLine({
  feed,
  onOpen,
  selection,
}: Props & { selection: Selection }): ReactElement {
  const [styles, t] = [useStyles(), useStrings('feed')];
  const summary = useFilterSummary(feed.query?.filter ?? null);
  const [{ narrowTo }, { keep }] = [useFeedActions(), useFollowing()];
  const actions = [
    { label: t('keep'), onPress: () => keep(selection) },
    { label: t('reset'), onPress: () => narrowTo(null) },
  ];
  return (
    <View style={styles.temporary}>
      <Touchable onPress={() => onOpen('filter')} style={styles.temporaryWords}>
        <Text variant="meta" strong color="accent">
          {t('temporary')}
        </Text>
        <Text variant="meta" numberOfLines={1}>
          {feed.unreadOnly ? `${t('unread')} · ${summary}` : summary}
        </Text>
      </Touchable>
      <Busy feed={feed} />
      {actions.map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Text variant="secondary" strong color="accent">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

/** How far the line's touch target reaches up behind the title, which takes no touches. */
const BEHIND_TITLE = 22;

const useStyles = makeStyles((colors) => ({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: 4,
    pointerEvents: 'box-none',
  },
  title: { flex: 1, pointerEvents: 'none' },
  smallTitle: { fontSize: 21 },
  picksTarget: { minHeight: TARGET, justifyContent: 'center', paddingHorizontal: 2 },
  picks: {
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: 16,
    backgroundColor: colors.tint,
  },
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    marginTop: -BEHIND_TITLE,
    paddingTop: BEHIND_TITLE - 4,
    paddingBottom: 4,
    paddingHorizontal: GUTTER,
    outlineOffset: -2,
  },
  shrinks: { flexShrink: 1 },
  temporary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: GUTTER - 8,
    backgroundColor: colors.tint,
  },
  temporaryWords: {
    flexGrow: 1,
    flexBasis: 120,
    minHeight: TARGET,
    justifyContent: 'center',
    paddingHorizontal: 8,
  },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', paddingHorizontal: 8 },
}));
