import {
  createContext,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useRef,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onClose: () => void;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The open overlays by id, the lowest first. */
type Stack = Map<string, Props>;

const StackContext = createContext<[Stack, Dispatch<SetStateAction<Stack>>] | null>(null);

export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const [stack, setStack] = useState<Stack>(new Map());
  return <StackContext value={[stack, setStack]}>{children}</StackContext>;
}

export function useOverlayOpen(): boolean {
  return !!useContext(StackContext)?.[0].size;
}

function Layer({ onClose, style, children, covered }: Props & { covered: boolean }): ReactElement {
  const styles = useStyles();
  const layer = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS !== 'web' || covered) return;
    const element = layer.current as unknown as HTMLElement;
    if (!element.contains(document.activeElement)) element.focus();
  }, [covered]);
  return (
    <View
      ref={layer}
      aria-hidden={covered}
      {...(Platform.OS === 'web' && { inert: covered, tabIndex: -1 })}
      style={styles.layer}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.dimmed, style]}>
        {children}
        <Touchable role="none" aria-hidden tabIndex={-1} onPress={onClose} style={styles.scrim} />
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * The dimmed layer under a sheet or dialog. A tap on it, Escape and Android's Back close the top
 * one. iOS can freeze when a Modal is presented from another, or dismissed along with it, so there
 * is only ever one: the lowest overlay's, which draws all the others.
 */
export function Overlay(props: Props): ReactElement | null {
  const context = useContext(StackContext);
  if (!context) throw new Error('An overlay needs an OverlayProvider above it');
  const [stack, setStack] = context;
  const id = useId();
  useLayoutEffect(() => setStack((open) => new Map(open).set(id, props)), [id, props, setStack]);
  useLayoutEffect(
    () => () => setStack((open) => new Map([...open].filter(([each]) => each !== id))),
    [id, setStack],
  );

  const [lowest, ...above] = stack;
  if (lowest?.[0] !== id) return null;
  const layers: [string, Props][] = [[id, props], ...above];
  const [topId, top] = above.at(-1) ?? [id, props];
  return (
    // Not animated, since iOS presents no Modal while the last one is still on its way out.
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      aria-label={top.label}
      onRequestClose={top.onClose}
    >
      {layers.map(([key, layer]) => (
        <Layer key={key} {...layer} covered={key !== topId} />
      ))}
    </Modal>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { ...StyleSheet.absoluteFill, outlineStyle: 'solid', outlineWidth: 0 },
  dimmed: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  // Last in order and lowest in depth, so that the keyboard's focus starts in the content.
  scrim: { ...StyleSheet.absoluteFill, zIndex: -1 },
}));
