import {
  createContext,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { Action } from './Button';

interface Toast {
  message: string;
  action?: Action;
}

interface Toaster {
  /** Replaces the toast that is showing. */
  show: (toast: Toast) => void;
  hide: () => void;
}

const SHOWN_MS = 4_000;
const SHOWN_WITH_ACTION_MS = 10_000;

export const CurrentToast = createContext<Toast | null>(null);
const ToasterContext = createContext<Toaster | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<Toast | null>(null);
  const toaster = useMemo(() => ({ show: setToast, hide: () => setToast(null) }), []);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(toaster.hide, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast, toaster]);
  return (
    <ToasterContext value={toaster}>
      <CurrentToast value={toast}>{children}</CurrentToast>
    </ToasterContext>
  );
}

export function useToast(): Toaster {
  const toaster = useContext(ToasterContext);
  if (!toaster) throw new Error('useToast needs a ToastProvider above it');
  return toaster;
}
