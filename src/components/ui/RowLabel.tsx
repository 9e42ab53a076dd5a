import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorRole } from '../../utils/theme/colors';
import { Text } from './Text';

interface Props {
  label: string;
  detail?: string;
  color?: ColorRole;
}

/** The words of a row in a list of settings. */
export function RowLabel({ label, detail, color }: Props): ReactElement {
  return (
    <View style={rowStyles.words}>
      <Text color={color}>{label}</Text>
      {!!detail && (
        <Text variant="secondary" color="muted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export const rowStyles = StyleSheet.create({
  // The padding, taken back by the margin, keeps a focus ring clear of the words.
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 8,
    marginHorizontal: -8,
  },
  words: { flex: 1 },
});
