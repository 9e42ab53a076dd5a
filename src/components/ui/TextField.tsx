import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useAnnouncement } from '../../hooks/useDevice';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import { RADIUS, TARGET, typography } from '../../utils/theme/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

/** For what must arrive exactly as typed. */
export const VERBATIM = { autoCapitalize: 'none', autoCorrect: false, spellCheck: false } as const;
/** For a field whose Enter key leads on to the next, with the keyboard staying open. */
export const GOES_ON = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  blurOnSubmit: false,
} as const;

interface Props extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Leaves the label to screen readers, as in a search box. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  icon,
  trailing,
  ...input
}: Props): ReactElement {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      {!hideLabel && (
        <Text variant="secondary" strong aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, focused && styles.focused, !!error && styles.invalid]}>
        {icon && <Icon name={icon} size={20} />}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          aria-describedby={note ? noteId : undefined}
          accessibilityHint={note}
          placeholderTextColor={colors.muted}
          keyboardAppearance={dark ? 'dark' : 'light'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={styles.input}
        />
        {trailing}
      </View>
      {!!note && (
        <Text
          key={error}
          id={noteId}
          variant="secondary"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
          aria-live={error ? 'assertive' : undefined}
        >
          {note}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  field: { gap: 4 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.outline,
    backgroundColor: colors.raised,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  invalid: { borderColor: colors.danger, outlineColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingVertical: 8,
    paddingLeft: 0,
    paddingRight: 12,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.ink,
    // The box around it shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
