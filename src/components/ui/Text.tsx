import { createContext, useContext, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';
import { useTheme } from '../../hooks/useTheme';
import { FONTS, typography, type ColorRole, type TextVariant } from '../../utils/theme/theme';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
  strong?: boolean;
  heading?: 1 | 2 | 3;
  /** Set it where the words are not in the interface's language. */
  lang?: string;
}

const InsideText = createContext(false);
const styles = StyleSheet.create({ ...typography, strong: { fontFamily: FONTS.semibold } });

/** All of the app's text. Inside another Text it inherits whatever it does not set. */
export function Text({ variant, color, strong, heading, style, ...props }: Props): ReactElement {
  const { colors } = useTheme();
  const nested = useContext(InsideText);
  const shownVariant = variant ?? (nested ? undefined : 'body');
  const shownColor = color ?? (nested ? undefined : 'ink');
  return (
    <InsideText value>
      <NativeText
        accessibilityLanguage={props.lang}
        {...(heading && { role: 'heading', 'aria-level': heading })}
        {...props}
        style={[
          shownVariant && styles[shownVariant],
          strong && styles.strong,
          shownColor && { color: colors[shownColor] },
          style,
        ]}
      />
    </InsideText>
  );
}
