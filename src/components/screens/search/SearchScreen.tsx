import { useState, type ReactElement } from 'react';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSelectionSummary } from '../../../hooks/useInterests';
import { useStrings } from '../../../hooks/useLanguage';
import { useSearch } from '../../../hooks/useSearch';
import { LONGEST_QUERY, searchScopeSchema } from '../../../types/api/search';
import { toSelection } from '../../../utils/matching/selection';
import { GUTTER } from '../../../utils/theme/theme';
import { ChooserSheet } from '../../filters/ChooserSheet';
import { Banner } from '../../ui/Banner';
import { IconButton } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Segmented } from '../../ui/Segmented';
import { AboutSearch } from './AboutSearch';
import { NoResults } from './NoResults';
import { ResultList } from './ResultList';

export function SearchScreen(): ReactElement {
  const t = useStrings('search');
  const search = useSearch();
  const { text, scope, filters, results } = search;
  const [choosing, setChoosing] = useState(false);
  const summary = useSelectionSummary(filters);
  const choose = (): void => {
    Keyboard.dismiss();
    setChoosing(true);
  };
  // It scrolls with the results, for which large text would otherwise leave no room.
  const header = (
    <>
      {search.hasFilters && (
        <Banner
          tone="info"
          message={summary}
          action={{ label: t('clearFilters'), onPress: () => search.setFilters(toSelection({})) }}
        />
      )}
      {results?.found && <AboutSearch search={search} found={results.found} />}
    </>
  );

  return (
    <Screen
      title={t('title')}
      actions={<IconButton icon="options-outline" label={t('filters')} onPress={choose} />}
      header={
        <View style={styles.controls}>
          <SearchField
            label={t('field')}
            placeholder={t('placeholder')}
            value={text}
            maxLength={LONGEST_QUERY}
            onChange={search.type}
            onSubmit={() => search.submit(text, scope)}
          />
          <Segmented
            label={t('scope')}
            options={searchScopeSchema.options.map((value) => ({
              value,
              label: t(`scopes.${value}`),
            }))}
            value={scope}
            onChange={search.setScope}
          />
        </View>
      }
    >
      {results?.found?.total ? (
        <ResultList {...results} found={results.found} header={header} onOpen={search.keep} />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
          {header}
          <NoResults search={search} />
        </ScrollView>
      )}
      {choosing && (
        <ChooserSheet
          title={t('filters')}
          value={filters}
          showCounts={false}
          onApply={search.setFilters}
          onClose={() => setChoosing(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, paddingBottom: 8, paddingHorizontal: GUTTER },
});
