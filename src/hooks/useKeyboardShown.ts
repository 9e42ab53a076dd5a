import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

// Only iOS tells before the keyboard moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardShown(): boolean {
  const [shown, setShown] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(`keyboard${WHEN}Show`, () => setShown(true)),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setShown(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return shown;
}
