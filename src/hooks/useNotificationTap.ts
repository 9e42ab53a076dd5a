import { useEffect } from 'react';
import { useServices } from './useServices';

/** Refreshes and calls `onTap` for each tapped notification. While it is null, a tap waits. */
export function useNotificationTap(onTap: (() => void) | null): void {
  const { platform, sync } = useServices();
  useEffect(() => {
    if (!onTap) return;
    return platform.push.onOpen(() => {
      onTap();
      void sync('foreground');
    });
  }, [onTap, platform, sync]);
}
