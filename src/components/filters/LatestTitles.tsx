import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useStrings } from '../../hooks/useStrings';
import type { Counts } from '../../types/api/feed';
import { GUTTER } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';

export function LatestTitles({ latest }: Pick<Counts, 'latest'>): ReactElement {
  const styles = useStyles();
  const t = useStrings('filters');
  return (
    <View style={styles.panel}>
      <Text variant="overline" color="accent" heading={2}>
        {t('latest')}
      </Text>
      {latest.map(({ id, title }) => (
        <Text key={id} variant="secondary" lang="en">
          {title}
        </Text>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: { gap: 10, paddingHorizontal: GUTTER, paddingVertical: 12, backgroundColor: colors.tint },
}));
