import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'color'> {
  /** Every wording that may come to show here, at its longest. */
  roomFor: string[];
  children: string;
}

/** As tall as the tallest of its wordings, so that a change of words moves nothing beneath it. */
export function SteadyText({ roomFor, children, ...text }: Props): ReactElement {
  return (
    <View style={styles.stack}>
      {roomFor.map((words) => (
        <Text key={words} aria-hidden selectable={false} {...text} style={styles.room}>
          {words}
        </Text>
      ))}
      <Text {...text} style={styles.shown}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  room: { width: '100%', marginRight: '-100%', opacity: 0 },
  shown: { width: '100%' },
});
