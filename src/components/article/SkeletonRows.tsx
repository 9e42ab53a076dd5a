import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import { GUTTER } from '../../utils/theme/theme';

const LINES = [
  { width: '36%', height: 10 },
  { width: '96%', height: 14 },
  { width: '92%', height: 14 },
  { width: '72%', height: 14 },
  { width: '90%', height: 10 },
  { width: '80%', height: 10 },
  { width: '24%', height: 18 },
] as const;

/** Stands for cards that are on their way, at about their height. */
export function SkeletonRows({ count = 4 }: { count?: number }): ReactElement {
  const styles = useStyles();
  const label = useStrings('common')('loading');
  return (
    <View accessible role="progressbar" aria-label={label} style={styles.rows}>
      {Array.from({ length: count }, (_, row) => (
        <View key={row} style={styles.row}>
          {LINES.map((line) => (
            <View key={line.width} style={[styles.line, line]} />
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  rows: { flexShrink: 1, overflow: 'hidden', paddingHorizontal: GUTTER },
  row: { gap: 12, paddingVertical: 20, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  line: { borderRadius: 4, opacity: 0.6, backgroundColor: colors.hairline },
}));
