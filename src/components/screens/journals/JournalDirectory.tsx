import { useMemo, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useChoiceSearch } from '../../../hooks/useChoiceSearch';
import { useLanguage } from '../../../hooks/useLanguage';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStrings } from '../../../hooks/useStrings';
import { useUnfolded } from '../../../hooks/useUnfolded';
import type { Filters } from '../../../types/api/catalog';
import { buildDirectoryRows, type DirectoryRow } from '../../../utils/filters/journalDirectory';
import { offerChoices } from '../../../utils/filters/offerChoices';
import { optionLabel } from '../../../utils/filters/optionLabels';
import { acceptedIds } from '../../../utils/matching/criteria';
import { toSelection } from '../../../utils/matching/selection';
import { GUTTER } from '../../../utils/theme/metrics';
import { FoundRows } from '../../filters/FoundRows';
import { rowLayout } from '../../filters/rowLayout';
import { SearchField } from '../../ui/SearchField';
import { Text } from '../../ui/Text';
import { FieldRow } from './FieldRow';
import { JournalRow } from './JournalRow';

const JOURNALS_ONLY = ['journal'] as const;

/** The journals by category and field. One that is no longer read shows only to a search. */
export function JournalDirectory({ catalog }: { catalog: Filters }): ReactElement {
  const t = useStrings('journals');
  const language = useLanguage();
  const { selection } = usePreferences();
  const [unfolded, fold] = useUnfolded();
  const [active, everything] = useMemo(() => {
    const journalIds = catalog.journals.map(({ id }) => id);
    const offer = (kept: object) => offerChoices(catalog, toSelection(kept));
    return [offer({}), offer({ journalIds })];
  }, [catalog]);
  const { query, setQuery, sought, hits } = useChoiceSearch(everything, JOURNALS_ONLY);
  const followed = acceptedIds(selection?.journalIds ?? [], catalog, 'journal');
  const { roots } = hits ? everything : active;
  const rows = buildDirectoryRows(roots.journal, catalog.journals, unfolded, hits);

  const renderRow = (row: DirectoryRow): ReactElement => {
    const { key } = row;
    if (row.type === 'journal') {
      return <JournalRow key={key} journal={row.journal} chosen={!!followed?.has(key)} />;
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
      {hits ? (
        <FoundRows query={sought} rows={rows} renderRow={renderRow} advice={t('notListed')} />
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

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: 8 },
  intro: { paddingHorizontal: GUTTER, paddingTop: 4 },
  category: { paddingHorizontal: GUTTER, paddingTop: 24, paddingBottom: 8 },
});
