import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, type ReactElement } from 'react';
import { Platform, RefreshControl } from 'react-native';
import type { Feed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useTheme } from '../../../hooks/useTheme';
import type { FeedItem } from '../../../types/api/feed';
import { buildFeedRows, type FeedRow } from '../../../utils/articles/buildFeedRows';
import { hasCard } from '../../../utils/articles/feedList';
import type { CardOptions } from '../../article/ArticleCard';
import { ArticleRow } from '../../article/ArticleRow';
import { SkeletonRows } from '../../article/SkeletonRows';
import { EndOfNew } from './EndOfNew';
import { FeedEnd } from './FeedEnd';
import { SectionHeading } from './SectionHeading';

interface Props {
  feed: Feed;
  heading: ReactElement;
  empty: ReactElement;
}

// The list would otherwise follow its old first card, and hide the new ones above it.
const KEEP_OFFSET = { disabled: true };
const SCREENS_AHEAD = 4;

const keyOf = (row: FeedRow): string => row.key;
const typeOf = (row: FeedRow): string => row.type;

function markOf(item: FeedItem, readHere: ReadonlySet<string>): CardOptions['mark'] {
  if (item.read || readHere.has(item.id)) return 'read';
  return item.newlyMatched ? 'newlyMatched' : item.isNew ? 'new' : undefined;
}

export function FeedArticles({ feed, heading, empty }: Props): ReactElement {
  const { shown, checkedAt, request, readHere, news } = feed;
  const { refresh, loadMore, noteTouch, noteScroll } = useFeedActions();
  const { colors } = useTheme();
  const list = useRef<FlashListRef<FeedRow>>(null);
  useScrollToTop(list);

  const rows = useMemo(() => (shown ? buildFeedRows(shown, checkedAt) : []), [shown, checkedAt]);
  const headings = useMemo(
    () => rows.flatMap((row, index) => (row.type === 'section' ? index : [])),
    [rows],
  );
  const renderRow = useCallback<ListRenderItem<FeedRow>>(
    ({ item: row, target }) => {
      if (row.type === 'endOfNew') return <EndOfNew caughtUpAbove={news === 'caughtUp'} />;
      if (row.type === 'section') {
        return <SectionHeading section={row.section} copy={target === 'StickyHeader'} />;
      }
      if (!hasCard(row.item)) return <SkeletonRows count={1} />;
      return <ArticleRow article={row.item} mark={markOf(row.item, readHere)} />;
    },
    [readHere, news],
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
      ListHeaderComponent={heading}
      ListEmptyComponent={empty}
      ListFooterComponent={shown?.items.length ? <FeedEnd list={shown} request={request} /> : null}
      onEndReached={loadMore}
      onEndReachedThreshold={SCREENS_AHEAD}
      onTouchStart={noteTouch}
      onScroll={({ nativeEvent }) =>
        noteScroll(nativeEvent.contentOffset.y > 0, list.current?.getFirstVisibleIndex() ?? 0)
      }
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
