import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/useDevice';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import { RADIUS, TARGET } from '../../utils/theme/theme';
import type { Action } from './Button';
import { useOverlayOpen } from './Overlay';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  /** No later toast takes it away. Toasts with the same message join, and one Undo undoes all. */
  undo?: () => void;
  action?: Action;
}

interface Shown extends Omit<Toast, 'undo'> {
  undos: (() => void)[];
}

interface Toaster {
  show: (toast: Toast) => void;
  hide: (message: string) => void;
}

const SHOWN_MS = 4_000;
const SHOWN_WITH_BUTTON_MS = 10_000;
const MOST_ON_SCREEN = 3;

const Toasts = createContext<Shown[]>([]);
const ToasterContext = createContext<Toaster | null>(null);

function add(shown: Shown[], { undo, ...toast }: Toast): Shown[] {
  const earlier = shown.find(({ message }) => message === toast.message)?.undos ?? [];
  const kept = shown.filter(({ message, undos }) => message !== toast.message && undos.length > 0);
  return [...kept, { ...toast, undos: undo ? [undo, ...earlier] : earlier }];
}

const textOf = ({ message, undos }: Shown): string =>
  undos.length > 1 ? `${message} (${undos.length})` : message;

export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider above it');
  return toaster;
}

/** Announces and ends one toast, whichever screen is drawing it. */
function Lifetime({ toast }: { toast: Shown }): null {
  const { hide } = useToast();
  useAnnouncement(textOf(toast));
  useEffect(() => {
    const hasButton = toast.action ?? toast.undos[0];
    const end = setTimeout(() => hide(toast.message), hasButton ? SHOWN_WITH_BUTTON_MS : SHOWN_MS);
    return () => clearTimeout(end);
  }, [toast, hide]);
  return null;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toasts, setToasts] = useState<Shown[]>([]);
  const toaster = useMemo<Toaster>(
    () => ({
      show: (toast) => setToasts((shown) => add(shown, toast)),
      hide: (message) => setToasts((shown) => shown.filter((each) => each.message !== message)),
    }),
    [],
  );
  return (
    <ToasterContext value={toaster}>
      <Toasts value={toasts}>{children}</Toasts>
      {toasts.map((toast) => (
        <Lifetime key={toast.message} toast={toast} />
      ))}
    </ToasterContext>
  );
}

function ToastRow({ toast }: { toast: Shown }): ReactElement {
  const [styles, t, { hide }] = [useStyles(), useStrings('common'), useToast()];
  const undoAll = { label: t('undo'), onPress: () => toast.undos.forEach((undo) => undo()) };
  const action = toast.undos.length > 0 ? undoAll : toast.action;
  return (
    <View style={styles.toast}>
      <Text variant="secondary" color="page" style={styles.message}>
        {textOf(toast)}
      </Text>
      {action && (
        <Touchable
          onPress={() => {
            hide(toast.message);
            action.onPress();
          }}
          style={styles.action}
        >
          <Text variant="cardTitle" color="tint">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

function ToastList({
  toasts,
  style,
}: {
  toasts: Shown[];
  style: StyleProp<ViewStyle>;
}): ReactElement {
  const styles = useStyles();
  return (
    <View aria-live="polite" style={[styles.list, style]}>
      {toasts.slice(-MOST_ON_SCREEN).map((toast) => (
        <ToastRow key={toast.message} toast={toast} />
      ))}
    </View>
  );
}

/** Each screen has one, so that the toasts sit above that screen's footer or the tab bar. */
export function ToastOutlet(): ReactElement | null {
  const [styles, toasts] = [useStyles(), useContext(Toasts)];
  const [focused, covered] = [useIsFocused(), useOverlayOpen()];
  return focused && !covered ? <ToastList toasts={toasts} style={styles.atFoot} /> : null;
}

/** The toasts raised since a sheet opened, over its title and clear of its buttons. */
export function SheetToasts({ top }: { top: number }): ReactElement {
  const toasts = useContext(Toasts);
  const [earlier] = useState(toasts);
  const since = toasts.filter((toast) => !earlier.includes(toast));
  return <ToastList toasts={since} style={{ top, right: TARGET + 12 }} />;
}

const useStyles = makeStyles((colors) => ({
  list: { position: 'absolute', left: 12, right: 12, gap: 4 },
  // A new toast goes on top, so that an Undo stays where the finger is heading.
  atFoot: { bottom: 12, flexDirection: 'column-reverse' },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 12 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
}));
