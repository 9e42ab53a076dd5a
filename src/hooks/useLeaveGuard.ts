import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

interface LeaveGuard {
  asking: boolean;
  stay: () => void;
  /** Goes where the reader was going, or else back, without asking. */
  leave: () => void;
}

/** Holds back every way out of a screen while `unsaved`: gesture, button, browser and reload. */
export function useLeaveGuard(unsaved: boolean): LeaveGuard {
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction | null>(null);
  const [leaving, setLeaving] = useState(false);
  const guarding = unsaved && !leaving;

  usePreventRemove(guarding, ({ data }) => setHeld(data.action));

  useEffect(() => {
    if (!leaving) return;
    if (held) navigation.dispatch(held);
    else navigation.goBack();
  }, [leaving, held, navigation]);

  useEffect(() => {
    if (!guarding || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [guarding]);

  return {
    asking: held !== null && !leaving,
    stay: () => setHeld(null),
    leave: () => setLeaving(true),
  };
}
