import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useLanguage';
import { useSaved } from '../../../hooks/useSaved';
import { LONGEST_QUERY, SHORTEST_QUERY } from '../../../types/api/search';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { markHits } from '../../../utils/text/hits';
import type { Query } from '../../../utils/text/query';
import { searchArticles } from '../../../utils/text/searchArticles';
import { GUTTER } from '../../../utils/theme/theme';
import { SkeletonRows } from '../../article/SkeletonRows';
import { ExportSheet } from '../../library/ExportSheet';
import { FoundRow } from '../../library/FoundRow';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { SavedRow } from './SavedRow';

// A new save belongs in view at the top, not hidden above the card that was first.
const KEEP_OFFSET = { disabled: true };

function Row({ article, query }: { article: KnownArticle; query: Query | null }): ReactElement {
  const marks = useMemo(() => query && markHits(article, query), [article, query]);
  return (
    <SavedRow article={article}>{marks && <FoundRow article={article} {...marks} />}</SavedRow>
  );
}

export function SavedScreen(): ReactElement {
  const [t, common, library] = [useStrings('saved'), useStrings('common'), useStrings('library')];
  const { articles, state, missing, reload } = useSaved(useIsFocused());
  const [text, setText] = useState('');
  const [exporting, setExporting] = useState(false);
  const [sought, catalog] = [useDeferredValue(text.trim()), useCatalog()];
  const { found, query } = useMemo(
    () =>
      sought.length < SHORTEST_QUERY
        ? { found: articles, query: null }
        : searchArticles(articles, sought, 'all', catalog),
    [articles, sought, catalog],
  );
  const retry = { label: common('retry'), onPress: () => void reload() };

  function empty(): ReactElement {
    if (state === 'loading') return <SkeletonRows />;
    if (state === 'unknown') {
      return <EmptyState icon="cloud-offline-outline" title={t('notLoaded')} action={retry} />;
    }
    if (articles.length === 0) {
      return <EmptyState icon="star-outline" title={t('empty')} message={t('emptyHint')} />;
    }
    const clear = { label: t('clearSearch'), onPress: () => setText('') };
    return <EmptyState icon="search" title={t('noHits')} action={clear} />;
  }

  return (
    <Screen
      title={common('tabs.Saved')}
      actions={
        found.length > 0 && (
          <IconButton
            icon="download-outline"
            label={library('exportSaved')}
            onPress={() => setExporting(true)}
          />
        )
      }
      header={
        <>
          {(articles.length > 0 || text !== '') && (
            <View style={styles.search}>
              <SearchField
                label={t('search')}
                placeholder={t('search')}
                value={text}
                maxLength={LONGEST_QUERY}
                onChange={setText}
              />
            </View>
          )}
          {state === 'ready' && missing > 0 && (
            <Banner message={t('missing', { count: missing })} action={retry} />
          )}
        </>
      }
    >
      <FlashList
        key={sought}
        data={found}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <Row article={item} query={query} />}
        maintainVisibleContentPosition={KEEP_OFFSET}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={empty()}
        contentContainerStyle={styles.list}
      />
      {exporting && (
        <ExportSheet
          title={library('exportCount', { count: found.length })}
          articles={found}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  list: { paddingBottom: 72 },
});
