import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useOffline } from '../../../hooks/useConnection';
import { useStrings } from '../../../hooks/useStrings';
import type { FeedList } from '../../../utils/articles/feedList';
import { GUTTER } from '../../../utils/theme/metrics';
import { Button } from '../../ui/Button';
import { Spinner } from '../../ui/Spinner';
import { Text } from '../../ui/Text';

interface Props {
  list: FeedList;
  request: Feed['request'];
}

/** Below the last card: the next page on its way, why it is not, or that there is none. */
export function FeedEnd({ list, request }: Props): ReactElement {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const { loadMore } = useFeedActions();
  const offline = useOffline();
  const hasMore = list.nextCursor !== null || list.sifted;
  const paging = request.state !== 'idle' && request.reason === 'more' ? request : null;

  if (paging?.state === 'loading') return <Spinner />;
  const note = !hasMore
    ? t('end')
    : offline
      ? t('moreOffline')
      : paging && failures(paging.failure);
  return (
    <View style={styles.end}>
      <Text variant="secondary" color="muted" style={styles.note}>
        {note}
      </Text>
      {paging && <Button variant="text" label={common('retry')} onPress={loadMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 40 },
  note: { textAlign: 'center' },
});
