import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const ON_WEB = Platform.OS === 'web';

/**
 * On the web the stack takes a covered screen out of the layout, unless the one above is
 * transparent. A list there would measure every row as empty, lose its place and page without end.
 */
export const PRESENTATION = ON_WEB ? 'transparentModal' : 'card';

/** Hides a covered screen on the web, from the keyboard too, while it keeps its layout. */
export function StackScene({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && ON_WEB;
  return <View style={[styles.scene, covered && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { visibility: 'hidden' } as ViewStyle,
});
