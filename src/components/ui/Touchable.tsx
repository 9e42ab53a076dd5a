import type { ReactElement } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { raiseShield } from './tapShield';

interface Props extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

// On the web, Pressable answers the space bar for buttons only.
const SPACE_BAR_ROLES = new Set(['checkbox', 'switch', 'radio', 'tab']);
const styles = StyleSheet.create({ pressed: { opacity: 0.6 }, disabled: { opacity: 0.45 } });

const DOUBLE_TAP = { distance: 32, ms: 350 };
let lastTap: { x: number; y: number } | null = null;

/** Makes a press at this place, in the next moment, a second tap. */
export function countAsTap(x: number, y: number): void {
  const tap = (lastTap = { x, y });
  const lowerShield = raiseShield(x, y, DOUBLE_TAP.distance);
  const end = (): void => {
    lowerShield();
    if (lastTap === tap) lastTap = null;
  };
  // Counted from the next frame, so that a slow render cannot use the time up.
  requestAnimationFrame(() => setTimeout(end, DOUBLE_TAP.ms));
}

/**
 * Whether a press is the second half of a double tap. It goes by the place on the screen, not by
 * the control, because the first half may have put another row, step or screen under the finger.
 */
function isSecondTap(event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press by keyboard or screen reader has no place.
  if (!x || !y) return false;
  if (lastTap && Math.hypot(x - lastTap.x, y - lastTap.y) < DOUBLE_TAP.distance) return true;
  countAsTap(x, y);
  return false;
}

/** Anything that can be tapped. It shows that it was pressed, and takes a double tap as one. */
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
      onPress={(event) => isSecondTap(event) || onPress()}
      {...(needsSpaceBar && { onKeyDown })}
      {...props}
      style={({ pressed }) => [style, pressed && styles.pressed, props.disabled && styles.disabled]}
    />
  );
}
