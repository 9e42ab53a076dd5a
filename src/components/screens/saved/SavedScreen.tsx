import { useIsFocused } from '@react-navigation/native';
import { FlashList, type ListRenderItem } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOffline } from '../../../hooks/useOffline';
import { useReading } from '../../../hooks/useReading';
import { useSaved } from '../../../hooks/useSaved';
import { useStrings } from '../../../hooks/useStrings';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { searchSaved } from '../../../utils/articles/searchSaved';
import { GUTTER } from '../../../utils/theme/metrics';
import { SkeletonRows } from '../../article/SkeletonRows';
import { SearchField } from '../../ui/SearchField';
import { Banner } from '../../ui/Banner';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SavedRow } from './SavedRow';

// A new save belongs in view at the top, not hidden above the card that was first.
const KEEP_OFFSET = { disabled: true };

const keyOf = ({ id }: KnownArticle): string => id;
const renderRow: ListRenderItem<KnownArticle> = ({ item }) => <SavedRow article={item} />;

export function SavedScreen(): ReactElement {
  const [t, common] = [useStrings('saved'), useStrings('common')];
  const { articles, state, missing, unsent, reload } = useSaved(useIsFocused());
  const [query, setQuery] = useState('');
  const [sought, reading, offline] = [useDeferredValue(query), useReading(), useOffline()];
  const hits = useMemo(() => searchSaved(articles, sought, reading), [articles, sought, reading]);
  const retry = { label: common('retry'), onPress: () => void reload() };

  function empty(): ReactElement {
    if (state === 'loading') return <SkeletonRows />;
    if (state === 'unknown') {
      return <EmptyState icon="cloud-offline-outline" title={t('notLoaded')} action={retry} />;
    }
    if (articles.length === 0) {
      return <EmptyState icon="star-outline" title={t('empty')} message={t('emptyHint')} />;
    }
    const clear = { label: t('clearSearch'), onPress: () => setQuery('') };
    return <EmptyState icon="search" title={t('noHits')} action={clear} />;
  }

  return (
    <Screen
      title={common('tabs.Saved')}
      header={
        <>
          {(articles.length > 0 || query !== '') && (
            <View style={styles.search}>
              <SearchField
                label={t('search')}
                placeholder={t('search')}
                value={query}
                onChange={setQuery}
              />
            </View>
          )}
          {offline && unsent > 0 && (
            <Banner icon="cloud-offline-outline" message={t('unsent', { count: unsent })} />
          )}
          {state === 'ready' && missing > 0 && (
            <Banner message={t('missing', { count: missing })} action={retry} />
          )}
        </>
      }
    >
      <FlashList
        key={sought}
        data={hits}
        keyExtractor={keyOf}
        renderItem={renderRow}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={empty()}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  list: { paddingBottom: 72 },
});
