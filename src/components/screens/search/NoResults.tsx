import type { ReactElement } from 'react';
import { useOffline } from '../../../hooks/useAppStatus';
import { useStrings } from '../../../hooks/useLanguage';
import type { Search } from '../../../hooks/useSearch';
import { SkeletonRows } from '../../article/SkeletonRows';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { RecentList } from './RecentList';
import { SearchFailure } from './SearchFailure';

/** What stands in place of the list: before a search, during a first one, and after a vain one. */
export function NoResults({ search }: { search: Search }): ReactElement {
  const t = useStrings('search');
  const offline = useOffline();
  const { results, recent, scope, hasFilters } = search;

  if (!results) {
    return (
      <>
        {offline && <Banner icon="cloud-offline-outline" message={t('offline')} />}
        {recent.length > 0 ? (
          <RecentList search={search} />
        ) : (
          <EmptyState icon="search" title={t('start')} message={t('startHint')} />
        )}
      </>
    );
  }
  if (results.failure) return <SearchFailure failure={results.failure} onRetry={results.retry} />;
  if (results.loading) return <SkeletonRows />;
  const widen = { label: t('searchAll'), onPress: () => search.setScope('all') };
  return (
    <EmptyState
      icon="search"
      title={t(hasFilters ? 'noneWithFilters' : 'none')}
      message={hasFilters ? undefined : t('noneHint')}
      action={scope === 'all' ? undefined : widen}
    />
  );
}
