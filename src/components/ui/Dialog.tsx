import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import { GUTTER, RADIUS } from '../../utils/theme/theme';
import { Button } from './Button';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** While it is busy it cannot be cancelled. */
  busy?: boolean;
  confirmDisabled?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

/** Asks before what is hard to undo; mount it to open it. Alert does nothing on the web. */
export function Dialog({ title, message, busy, ...props }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('common');
  const insets = useSafeAreaInsets();
  const cancel = (): void => {
    if (!busy) props.onCancel();
  };
  return (
    <Overlay label={title} onClose={cancel} style={styles.layer}>
      <View
        onAccessibilityEscape={cancel}
        style={[styles.dialog, { marginVertical: Math.max(insets.top, GUTTER) }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text variant="articleTitle" heading={2} maxFontSizeMultiplier={1.5}>
            {title}
          </Text>
          {!!message && <Text color="muted">{message}</Text>}
          {props.children}
          <View style={styles.buttons}>
            <Button variant="text" label={props.cancelLabel ?? t('cancel')} onPress={cancel} />
            <Button
              variant={props.destructive ? 'danger' : 'filled'}
              label={props.confirmLabel}
              busy={busy}
              disabled={props.confirmDisabled}
              onPress={props.onConfirm}
            />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { justifyContent: 'center', paddingHorizontal: GUTTER },
  dialog: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 420,
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  content: { gap: 12, padding: GUTTER },
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    marginTop: 8,
  },
}));
