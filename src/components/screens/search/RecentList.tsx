import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import type { Search } from '../../../hooks/useSearch';
import { GUTTER } from '../../../utils/theme/theme';
import { Button } from '../../ui/Button';
import { Divider, LinkRow } from '../../ui/Rows';
import { Text } from '../../ui/Text';

export function RecentList({ search }: { search: Search }): ReactElement {
  const [t, common] = [useStrings('search'), useStrings('common')];
  return (
    <View style={styles.list}>
      <View style={styles.heading}>
        <Text variant="overline" color="muted" heading={2}>
          {t('recent')}
        </Text>
        <Button
          variant="text"
          label={common('clear')}
          aria-label={t('clearRecent')}
          onPress={search.clearRecent}
        />
      </View>
      {search.recent.map(({ query, scope }) => (
        <View key={query}>
          <LinkRow
            label={query}
            value={scope === 'all' ? undefined : t(`scopes.${scope}`)}
            icon="time-outline"
            onPress={() => search.submit(query, scope)}
          />
          <Divider />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: GUTTER, paddingBottom: 32 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
