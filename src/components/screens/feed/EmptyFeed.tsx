import type { ReactElement } from 'react';
import { useChoicesLoading } from '../../../hooks/useChoicesLoading';
import type { Feed } from '../../../hooks/useFeed';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useCardContext } from '../../../hooks/useCardContext';
import { useStrings } from '../../../hooks/useStrings';
import { groupLabel } from '../../../utils/filters/optionLabels';
import { SkeletonRows } from '../../article/SkeletonRows';
import { EmptyState } from '../../ui/EmptyState';

interface Props {
  feed: Feed;
  onEditFilters: () => void;
}

/** Why there are no cards. It claims that nothing matches only on the server's word. */
export function EmptyFeed({ feed: { shown, query, request }, onEditFilters }: Props): ReactElement {
  const [t, common, failures] = [useStrings('feed'), useStrings('common'), useStrings('failures')];
  const { refresh, setUnreadOnly } = useFeedActions();
  const { catalog, language } = useCardContext();
  const choices = useChoicesLoading();

  const failure = query ? request.state === 'failed' && request.failure : choices.failure;
  if (failure) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('notLoaded')}
        message={failures(failure)}
        action={{ label: common('retry'), onPress: query ? refresh : choices.retry }}
      />
    );
  }
  if (!shown || shown.sifted) return <SkeletonRows />;
  if (shown.status.state === 'awaitingFirstRun') {
    return <EmptyState icon="moon-outline" title={t('firstRun')} message={t('firstRunHint')} />;
  }
  const { emptiedBy } = shown;
  if (shown.query.unreadOnly && !emptiedBy) {
    return (
      <EmptyState
        icon="checkmark-circle-outline"
        title={t('caughtUp')}
        message={t('nothingUnread')}
        action={{ label: t('showRead'), onPress: () => setUnreadOnly(false) }}
      />
    );
  }
  const group = emptiedBy && catalog && groupLabel(catalog, emptiedBy.group, language);
  return (
    <EmptyState
      icon="funnel-outline"
      title={t('noMatches')}
      message={group ? t('emptiedBy', { group, count: emptiedBy.gain }) : undefined}
      action={{ label: t('editFilters'), onPress: onEditFilters }}
    />
  );
}
