import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import { RADIUS } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';

const LINE_WIDTHS = {
  objective: '72%',
  methods: '94%',
  results: '86%',
  conclusion: '60%',
} as const;
const PARTS = Object.keys(LINE_WIDTHS) as (keyof typeof LINE_WIDTHS)[];

/** A sketch of a summary, whose headings follow the language as the reader picks one. */
export function SummaryOutline(): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  return (
    <View style={styles.outline}>
      {PARTS.map((part) => (
        <View key={part} style={styles.part}>
          <Text variant="overline" color="accent">
            {t(`parts.${part}`)}
          </Text>
          <View style={[styles.line, { width: LINE_WIDTHS[part] }]} />
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  outline: {
    gap: 12,
    marginVertical: 20,
    padding: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  part: { gap: 4 },
  line: { height: 6, borderRadius: 3, backgroundColor: colors.accent, opacity: 0.2 },
}));
