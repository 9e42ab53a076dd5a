import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../../hooks/useAppStatus';
import { useCardContext } from '../../../hooks/useCatalog';
import { useFeedActions, type Feed } from '../../../hooks/useFeed';
import { useFormat, useStrings } from '../../../hooks/useLanguage';
import { useChoicesLoading } from '../../../hooks/usePreferences';
import { groupLabel } from '../../../utils/filters/optionLabels';
import { GUTTER } from '../../../utils/theme/theme';
import { SkeletonRows } from '../../article/SkeletonRows';
import { PreferenceNotice } from '../../filters/PreferenceNotice';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { EmptyState, Spinner } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';

/** When the server last added to the feed. */
export function useUpdatedText({ shown, visit }: Feed): string | null {
  const [t, format] = [useStrings('feed'), useFormat()];
  const at = shown?.status.lastUpdatedAt;
  if (!at) return null;
  return new Date(at).toDateString() === new Date(visit.checkedAt).toDateString()
    ? t('updatedToday', { time: format.time(at) })
    : t('updated', { moment: format.dateTime(at) });
}

/** Why the cards may be out of date. These scroll away, so that they cannot squeeze out the list. */
export function FeedTop({ feed: { shown, request } }: { feed: Feed }): ReactElement {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const [{ refresh }, offline] = [useFeedActions(), useOffline()];
  const failure = request.state === 'failed' && request.reason !== 'more' && request.failure;
  const run = shown?.status.state;
  return (
    <View>
      <PreferenceNotice />
      {/* Offline, what the cache says of the last run is itself out of date. */}
      {offline || !run ? null : failure ? (
        <Banner message={failures(failure)} action={{ label: common('retry'), onPress: refresh }} />
      ) : (
        run !== 'current' &&
        run !== 'awaitingFirstRun' && (
          <Banner icon="alert-circle-outline" message={t(`runs.${run}`)} />
        )
      )}
    </View>
  );
}

/** Below the last card: the next page on its way, why it is not, or that there is none. */
export function FeedEnd({ feed: { shown, request } }: { feed: Feed }): ReactElement {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const [{ loadMore, refresh }, offline] = [useFeedActions(), useOffline()];
  const hasMore = !!shown?.nextCursor || !!shown?.incomplete;
  const failed = hasMore && !offline && request.state === 'failed' ? request : null;

  if (hasMore && request.state === 'loading') return <Spinner />;
  const stop = offline
    ? t('moreOffline')
    : failed && `${t('moreFailed')} ${failures(failed.failure)}`;
  return (
    <View style={styles.end}>
      <Text variant="secondary" color="muted" style={styles.note}>
        {hasMore ? stop : t(shown?.query.unreadOnly ? 'endOfUnread' : 'end')}
      </Text>
      {failed && (
        <Button
          variant="text"
          label={common('retry')}
          onPress={shown?.nextCursor ? loadMore : refresh}
        />
      )}
    </View>
  );
}

interface EmptyProps {
  feed: Feed;
  onEditFilters: () => void;
}

/** Why there are no cards. It claims that nothing matches only on the server's word. */
export function EmptyFeed({ feed, onEditFilters }: EmptyProps): ReactElement {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const { refresh, setUnreadOnly } = useFeedActions();
  const [{ catalog, language }, choices] = [useCardContext(), useChoicesLoading()];
  const { shown, query, request, news } = feed;
  const failure = query ? request.state === 'failed' && request.failure : choices.failure;
  const showRead = { label: t('showRead'), onPress: () => setUnreadOnly(false) };
  const editFilters = { label: t('editFilters'), onPress: onEditFilters };

  if (!shown && failure) {
    return (
      <EmptyState
        icon={failure === 'offline' ? 'cloud-offline-outline' : 'alert-circle-outline'}
        title={t('notLoaded')}
        message={failures(failure)}
        action={{ label: common('retry'), onPress: query ? refresh : choices.retry }}
      />
    );
  }
  if (!shown || (shown.incomplete && request.state === 'loading')) return <SkeletonRows />;
  const { unreadOnly } = shown.query;
  if (shown.incomplete) {
    const title = t(unreadOnly ? 'noUnreadHere' : 'noMatchesHere');
    return <EmptyState title={title} action={unreadOnly ? showRead : editFilters} />;
  }
  if (shown.status.state === 'awaitingFirstRun') {
    return <EmptyState icon="moon-outline" title={t('firstRun')} message={t('firstRunHint')} />;
  }
  const { emptiedBy, muted } = shown;
  if (unreadOnly && !emptiedBy) {
    const caughtUp = news?.kind === 'caughtUp';
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t(caughtUp ? 'news.caughtUp' : 'nothingUnread')}
        message={caughtUp ? t('nothingUnread') : undefined}
        action={showRead}
      />
    );
  }
  const group = emptiedBy && catalog && groupLabel(catalog, emptiedBy.group, language);
  const cause =
    muted.total > 0
      ? t('allMuted', { count: muted.total })
      : group && t('emptiedBy', { group, count: emptiedBy.gain });
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatches')}
      message={cause ?? undefined}
      action={editFilters}
    />
  );
}

const styles = StyleSheet.create({
  end: { alignItems: 'center', paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 40 },
  note: { textAlign: 'center' },
});
