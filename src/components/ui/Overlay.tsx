import type { ReactElement, ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useReducedMotion } from '../../hooks/useReducedMotion';

interface Props {
  visible: boolean;
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The dimmed layer under a sheet or dialog. A tap on it, Escape and Android's Back all close. */
export function Overlay({ visible, label, onClose, style, children }: Props): ReactElement {
  const styles = useStyles();
  const still = useReducedMotion() || Platform.OS === 'web';
  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={still ? 'none' : 'fade'}
      aria-label={label}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.layer, style]}>
        {children}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  // Last in order and lowest in depth, so that the keyboard's focus starts in the content.
  scrim: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
