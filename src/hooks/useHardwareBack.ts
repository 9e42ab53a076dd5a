import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Gives Android's Back to `onBack` while there is one. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
