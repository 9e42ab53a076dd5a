import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useDevice';
import { useStrings } from '../../../hooks/useLanguage';
import type { Found, SearchResults } from '../../../hooks/useSearch';
import type { SearchItem } from '../../../types/api/search';
import { GUTTER } from '../../../utils/theme/theme';
import { FoundRow } from '../../library/FoundRow';
import { Spinner } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { SearchFailure } from './SearchFailure';

function ResultRow({ item, onOpen }: { item: SearchItem; onOpen: () => void }): ReactElement {
  // The card apart from its marks, since the device keeps what is opened or starred.
  const found = useMemo(() => {
    const { titleHits, authorHits, snippet, ...article } = item;
    return { titleHits, authorHits, snippet, article };
  }, [item]);
  return <FoundRow {...found} onOpen={onOpen} />;
}

interface Props extends SearchResults {
  found: Found;
  header: ReactNode;
  onOpen: () => void;
}

export function ResultList({ found, loading, failure, header, ...on }: Props): ReactElement {
  const t = useStrings('search');
  const count = t('found', { count: found.total });
  const names = found.filedUnder.join(', ');
  const summary = names ? `${count}, ${t('filedUnder', { names })}` : count;
  useAnnouncement(summary);
  return (
    <FlashList
      // Another search starts at the top.
      key={JSON.stringify(found.request)}
      data={found.items}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => <ResultRow item={item} onOpen={on.onOpen} />}
      onEndReached={on.loadMore}
      onEndReachedThreshold={1}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={
        <>
          {header}
          <Text
            role="status"
            aria-live="polite"
            variant="meta"
            color="muted"
            style={styles.summary}
          >
            {loading === 'first' ? t('searching') : summary}
          </Text>
        </>
      }
      ListFooterComponent={
        <>
          {loading === 'more' && <Spinner />}
          {failure && <SearchFailure failure={failure} onRetry={on.retry} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ summary: { paddingTop: 8, paddingHorizontal: GUTTER } });
