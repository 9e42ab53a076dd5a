import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RecentSearches } from '../../../hooks/useRecentSearches';
import { useStrings } from '../../../hooks/useStrings';
import type { SearchScope } from '../../../types/api/search';
import { GUTTER } from '../../../utils/theme/metrics';
import { Button } from '../../ui/Button';
import { Divider } from '../../ui/Divider';
import { LinkRow } from '../../ui/LinkRow';
import { Text } from '../../ui/Text';

interface Props {
  recent: RecentSearches;
  onPick: (query: string, scope: SearchScope) => void;
}

export function RecentList({ recent, onPick }: Props): ReactElement {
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
          onPress={recent.clear}
        />
      </View>
      {recent.list.map(({ query, scope }) => (
        <View key={query}>
          <LinkRow
            label={query}
            value={scope === 'all' ? undefined : t(`scopes.${scope}`)}
            icon="time-outline"
            onPress={() => onPick(query, scope)}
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
