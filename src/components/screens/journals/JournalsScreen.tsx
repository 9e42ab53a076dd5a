import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useChoiceSearch, useUnfolded } from '../../../hooks/useChooser';
import { useAnnouncement } from '../../../hooks/useDevice';
import { useSavedFilter } from '../../../hooks/useInterests';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import type { Filters } from '../../../types/api/catalog';
import { holds } from '../../../utils/filters/editInterests';
import { buildDirectoryRows, type DirectoryRow } from '../../../utils/filters/journalDirectory';
import { offerChoices } from '../../../utils/filters/offerChoices';
import { optionLabel } from '../../../utils/filters/optionLabels';
import type { Lists } from '../../../utils/matching/selection';
import { GUTTER } from '../../../utils/theme/theme';
import { AwaitingChoices } from '../../filters/PreferenceNotice';
import { FoundRows, rowLayout } from '../../filters/RowList';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { FieldRow, JournalRow } from './DirectoryRows';

const JOURNALS_ONLY = ['journal'] as const;

/** The journals by category and field. One that is no longer read shows only to a search. */
function JournalDirectory({ catalog }: { catalog: Filters }): ReactElement {
  const t = useStrings('journals');
  const language = useLanguage();
  const filter = useSavedFilter();
  const [unfolded, fold] = useUnfolded();
  const [active, everything] = useMemo(() => {
    const journalIds = catalog.journals.map(({ id }) => id);
    return [offerChoices(catalog), offerChoices(catalog, { journalIds })];
  }, [catalog]);
  const { query, setQuery, found } = useChoiceSearch(everything, JOURNALS_ONLY);
  const categories = (found ? everything : active).rootsOf('journal');
  const rows = buildDirectoryRows(categories, catalog.journals, unfolded, found?.hits ?? null);
  const nothing = useStrings('filters')('nothingFound', { query: found?.query.trim() ?? '' });
  useAnnouncement(found && rows.length === 0 ? nothing : undefined);

  function relationOf(id: string): 'muted' | 'chosen' | undefined {
    const isIn = (lists: Lists): boolean => holds(lists, { group: 'journal', id }, catalog);
    if (filter && isIn(filter.muted)) return 'muted';
    return filter?.interests.some(isIn) ? 'chosen' : undefined;
  }

  const renderRow = (row: DirectoryRow): ReactElement => {
    const { key } = row;
    if (row.type === 'journal') {
      return <JournalRow key={key} journal={row.journal} relation={relationOf(key)} />;
    }
    const label = optionLabel(catalog, 'journal', key, language);
    return row.type === 'field' ? (
      <FieldRow
        key={key}
        label={label}
        count={row.count}
        open={row.open}
        onPress={() => fold(key)}
      />
    ) : (
      <Text key={key} variant="overline" color="accent" heading={2} style={styles.category}>
        {label} · {row.count}
      </Text>
    );
  };

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('search')}
          placeholder={t('searchHint')}
          value={query}
          onChange={setQuery}
        />
      </View>
      {found ? (
        <FoundRows
          query={found.query}
          rows={rows}
          renderRow={renderRow}
          empty={
            <View role="status">
              <EmptyState title={nothing} message={t('notListed')} />
            </View>
          }
        />
      ) : (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={rowLayout.list}>
          <Text variant="secondary" color="muted" style={styles.intro}>
            {t('intro', { count: catalog.journals.filter((journal) => journal.active).length })}
          </Text>
          {rows.map(renderRow)}
        </ScrollView>
      )}
    </>
  );
}

export function JournalsScreen(): ReactElement {
  const t = useStrings('journals');
  const navigation = useNavigation();
  const catalog = useCatalog();
  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()}>
      {catalog ? <JournalDirectory catalog={catalog} /> : <AwaitingChoices />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  intro: { paddingHorizontal: GUTTER, paddingTop: 4 },
  category: { paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 8 },
});
