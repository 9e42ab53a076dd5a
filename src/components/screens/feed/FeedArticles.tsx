import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Platform, RefreshControl, View } from 'react-native';
import { useFeedActions, useFeedScrolled, type Feed } from '../../../hooks/useFeed';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles, useTheme } from '../../../hooks/useTheme';
import { buildFeedRows, type FeedRow } from '../../../utils/articles/buildFeedRows';
import { markOf } from '../../../utils/articles/feedReads';
import { GUTTER } from '../../../utils/theme/theme';
import { ArticleRow } from '../../article/ArticleRow';
import { Text } from '../../ui/Text';
import { FeedEnd, FeedTop, useUpdatedText } from './FeedNotices';

// The list would otherwise follow its old first card, and hide the new ones above it.
const KEEP_OFFSET = { disabled: true };
const SCREENS_AHEAD = 4;
const HEADING_HEIGHT = 31;

const keyOf = (row: FeedRow): string => row.key;
const typeOf = (row: FeedRow): string => row.type;

export function FeedArticles({ feed, empty }: { feed: Feed; empty: ReactElement }): ReactElement {
  const { shown, visit, request, news, compact } = feed;
  const { refresh, loadMore, noteTouch, noteScroll } = useFeedActions();
  const [{ colors }, t, updated] = [useTheme(), useStrings('feed'), useUpdatedText(feed)];
  const list = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(list);

  const { checkedAt, answer } = visit;
  const rows = useMemo(() => (shown ? buildFeedRows(shown, checkedAt) : []), [shown, checkedAt]);
  const headings = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'section' ? index : [])),
    [rows],
  );

  // The end may be reached during a refresh or without a network, so each answer asks again.
  const [endReachedAt, setEndReachedAt] = useState<number | null>(null);
  const cursor = rows.length > 0 && endReachedAt === rows.length ? shown?.nextCursor : null;
  useEffect(() => {
    if (cursor) loadMore();
  }, [cursor, answer, loadMore]);

  // The reader's card stays in view when the cards change size, and when an undo brings them back.
  const firstVisible = useRef(0);
  const hasRows = rows.length > 0;
  useEffect(() => {
    const index = firstVisible.current;
    if (!hasRows || index <= 1) return;
    void list.current?.scrollToIndex({ index, animated: false, viewOffset: -HEADING_HEIGHT });
  }, [hasRows, compact]);

  // The notice that says why is at the top.
  const refreshFailed = request.state === 'failed' && request.reason === 'refresh';
  useEffect(() => {
    if (refreshFailed) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [refreshFailed]);

  const status = news ? t(`news.${news.kind}`, { count: news.count }) : updated;
  const isNews = news?.kind === 'new';
  const renderRow = useCallback<ListRenderItem<FeedRow>>(
    ({ item: row, index, target }) => {
      if (row.type === 'endOfNew') return <EndOfNew />;
      if (row.type === 'section') {
        const copy = target === 'StickyHeader';
        const title = t(`sections.${row.section}`);
        return <SectionHeading {...{ title, copy, isNews }} status={index === 0 ? status : null} />;
      }
      const { item } = row;
      return (
        <ArticleRow article={item} mark={markOf(item)} leading={item.leading} compact={compact} />
      );
    },
    [t, status, isNews, compact],
  );

  return (
    <FlashList
      ref={list}
      testID="feed"
      data={rows}
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={renderRow}
      stickyHeaderIndices={headings}
      maintainVisibleContentPosition={KEEP_OFFSET}
      ListHeaderComponent={<FeedTop feed={feed} />}
      ListEmptyComponent={empty}
      ListFooterComponent={hasRows ? <FeedEnd feed={feed} /> : null}
      onEndReached={() => setEndReachedAt(rows.length)}
      onEndReachedThreshold={SCREENS_AHEAD}
      onTouchStart={noteTouch}
      onScroll={({ nativeEvent }) => {
        if (hasRows) firstVisible.current = list.current?.getFirstVisibleIndex() ?? 0;
        noteScroll(nativeEvent.contentOffset.y > 0);
      }}
      refreshControl={
        Platform.OS === 'web' ? undefined : (
          <RefreshControl
            refreshing={request.state === 'loading' && request.reason === 'refresh'}
            onRefresh={refresh}
            tintColor={colors.accent}
            colors={[colors.accent]}
            progressBackgroundColor={colors.raised}
          />
        )
      }
    />
  );
}

interface HeadingProps {
  title: string;
  /** The first heading also says what awaits the reader, which so costs no line of its own. */
  status: string | null;
  isNews: boolean;
  /** The list draws a heading a second time to make it stick. */
  copy: boolean;
}

function SectionHeading({ title, status, isNews, copy }: HeadingProps): ReactElement | null {
  const [styles, scrolled] = [useStyles(), useFeedScrolled()];
  // The list places its copy only on a scroll, so it would cover a notice that has just appeared.
  if (copy && !scrolled) return null;
  return (
    <View aria-hidden={copy} style={styles.ground}>
      <View style={styles.ruled}>
        <Text variant="overline" heading={2}>
          {title}
        </Text>
        {!!status && (
          <Text variant="meta" strong={isNews} color={isNews ? 'accent' : 'muted'}>
            {status}
          </Text>
        )}
      </View>
    </View>
  );
}

/** Marks a place in the list, and says nothing of what has been read. */
function EndOfNew(): ReactElement {
  const [styles, t] = [useStyles(), useStrings('feed')];
  return (
    <Text variant="meta" strong color="accent" style={styles.band}>
      {t('endOfNew')}
    </Text>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { paddingHorizontal: GUTTER, backgroundColor: colors.page },
  ruled: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 8,
    paddingBottom: 4,
    borderBottomWidth: 1,
    borderBottomColor: colors.ink,
  },
  band: {
    marginTop: -1,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
    textAlign: 'center',
    backgroundColor: colors.tint,
  },
}));
