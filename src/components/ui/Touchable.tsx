import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// On the web, Pressable answers the space bar for buttons only.
const SPACE_BAR_ROLES = new Set(['checkbox', 'switch', 'radio', 'tab']);
const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

/** Anything that can be tapped. It shows that it was pressed. */
export function Touchable({ role = 'button', onPress, style, ...props }: Props): ReactElement {
  const needsSpaceBar = Platform.OS === 'web' && SPACE_BAR_ROLES.has(role) && !props.disabled;
  const onKeyDown = (event: { key: string; preventDefault(): void }): void => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(needsSpaceBar && { onKeyDown })}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
