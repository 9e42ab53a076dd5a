import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Feed } from '../../../hooks/useFeed';
import { useOffline } from '../../../hooks/useConnection';
import { useSelectionSummary } from '../../../hooks/useSelectionSummary';
import { useStrings } from '../../../hooks/useStrings';
import { GUTTER, TARGET } from '../../../utils/theme/metrics';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { ReviewBar } from './ReviewBar';

interface Props {
  feed: Feed;
  onChoose: () => void;
}

/** What stands above the first card, and scrolls away with it. */
export function FeedHeading({ feed, onChoose }: Props): ReactElement {
  const t = useStrings('feed');
  const { query, temporary, shown } = feed;
  const summary = useSelectionSummary(query && !temporary ? query.selection : null);
  const run = shown?.status.state;
  // Offline, what the cache says of the last run is itself out of date.
  const offline = useOffline();
  return (
    <View>
      {!!summary && (
        <Touchable accessibilityHint={t('filterTitle')} onPress={onChoose} style={styles.selection}>
          <Text variant="secondary" color="muted">
            {summary}
          </Text>
        </Touchable>
      )}
      {!offline && run && run !== 'current' && run !== 'awaitingFirstRun' && (
        <View style={styles.notice}>
          <Banner inset icon="alert-circle-outline" message={t(`runs.${run}`)} />
        </View>
      )}
      {shown && (shown.items.length > 0 || run !== 'awaitingFirstRun') && (
        <ReviewBar feed={feed} list={shown} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  selection: { minHeight: TARGET - 4, justifyContent: 'center', paddingHorizontal: GUTTER },
  notice: { paddingHorizontal: GUTTER, paddingVertical: 4 },
});
