import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useDevice';
import { useFeed, useFeedActions } from '../../../hooks/useFeed';
import { useStrings } from '../../../hooks/useLanguage';
import type { FeedList } from '../../../utils/articles/feedList';
import { countUnread } from '../../../utils/articles/feedReads';
import { toSelection } from '../../../utils/matching/selection';
import { GUTTER } from '../../../utils/theme/theme';
import { OfflineBanner } from '../../article/OfflineBanner';
import { ChooserSheet } from '../../filters/ChooserSheet';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { FeedArticles } from './FeedArticles';
import { FeedHeader, type FeedSheet } from './FeedHeader';
import { EmptyFeed } from './FeedNotices';
import { InterestSheet, ListSheet } from './FeedSheets';

export function FeedScreen(): ReactElement {
  const t = useStrings('feed');
  const navigation = useNavigation();
  const feed = useFeed(useIsFocused());
  const { filterForNow } = useFeedActions();
  const [sheet, setSheet] = useState<FeedSheet | null>(null);
  const { query, scope, shown, heldBack } = feed;
  const close = (): void => setSheet(null);
  const editFilters = (): void =>
    scope.kind === 'temporary' ? setSheet('filter') : navigation.navigate('Preferences');
  const newIn = (list: FeedList): number => countUnread(list, feed.visit.checkedAt).new;
  // No one selection says what several interests do, so their filter starts from nothing.
  const [first, second] = query?.filter.interests ?? [];

  return (
    <Screen
      header={
        <>
          <FeedHeader feed={feed} onOpen={setSheet} />
          {shown && <OfflineBanner />}
        </>
      }
    >
      <FeedArticles
        key={feed.listKey}
        feed={feed}
        empty={<EmptyFeed feed={feed} onEditFilters={editFilters} />}
      />
      {shown && heldBack && <HeldBackButton count={newIn(heldBack) - newIn(shown)} />}
      {sheet === 'list' && <ListSheet feed={feed} onClose={close} />}
      {sheet === 'interests' && <InterestSheet scope={scope} onClose={close} />}
      {sheet === 'filter' && first && (
        <ChooserSheet
          title={t('filterTitle')}
          value={toSelection(second ? {} : first)}
          onApply={filterForNow}
          onClose={close}
        />
      )}
    </Screen>
  );
}

/** Offers a refresh that came while the reader was reading. At the foot, where a thumb is. */
function HeldBackButton({ count }: { count: number }): ReactElement {
  const t = useStrings('feed');
  const { showHeldBack } = useFeedActions();
  const label = count > 0 ? t('waiting', { count }) : t('waitingUpdate');
  useAnnouncement(label);
  return (
    <View aria-live="polite" style={styles.foot}>
      <Button icon="arrow-up" label={label} onPress={showHeldBack} />
    </View>
  );
}

const styles = StyleSheet.create({
  foot: {
    position: 'absolute',
    bottom: 16,
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
