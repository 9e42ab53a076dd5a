import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useFormat } from '../../../hooks/useFormat';
import { useStrings } from '../../../hooks/useStrings';
import type { FeedList } from '../../../utils/articles/feedList';
import { GUTTER } from '../../../utils/theme/metrics';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';

/** What is new and how fresh the feed is, with the two tools for working through it. */
export function ReviewBar({ feed, list }: { feed: Feed; list: FeedList }): ReactElement {
  const [t, common, format, toast] = [
    useStrings('feed'),
    useStrings('common'),
    useFormat(),
    useToast(),
  ];
  const { setUnreadOnly, markAllRead } = useFeedActions();
  const { news, unreadOnly, checkedAt } = feed;
  const { lastUpdatedAt } = list.status;

  function updated(at: string): string {
    return new Date(at).toDateString() === new Date(checkedAt).toDateString()
      ? t('updatedToday', { time: format.time(at) })
      : t('updated', { moment: format.dateTime(at) });
  }

  function markAll(): void {
    const undo = markAllRead();
    if (!undo) return;
    toast.show({ message: t('markedAllRead'), action: { label: common('undo'), onPress: undo } });
  }

  return (
    <View style={styles.bar}>
      <View style={styles.words}>
        {news && (
          <Text variant="secondary" strong>
            {news === 'new' ? t('newSince', { count: list.newCount }) : t('caughtUp')}
          </Text>
        )}
        {!!lastUpdatedAt && (
          <Text variant="meta" color="muted">
            {updated(lastUpdatedAt)}
          </Text>
        )}
      </View>
      <View style={styles.tools}>
        <Chip
          label={t('unread')}
          aria-label={t('unreadOnly')}
          selected={unreadOnly}
          onPress={() => setUnreadOnly(!unreadOnly)}
        />
        <IconButton
          icon="checkmark-done"
          label={t('markAllRead')}
          disabled={list.items.length === 0}
          onPress={markAll}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  tools: { flexDirection: 'row', alignItems: 'center' },
});
