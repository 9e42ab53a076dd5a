import { useCallback, useEffect } from 'react';
import type { NotificationPermission } from '../types/platform';
import { askPermission } from '../utils/store/notifications/notificationsSlice';
import { useAppDispatch, useAppSelector, useServices } from './useAppStore';

interface Notifications {
  permission: NotificationPermission;
  /** Asks the system, and registers this device when it agrees. */
  requestPermission: () => Promise<NotificationPermission>;
  openSystemSettings: () => void;
}

export function useNotifications(): Notifications {
  const dispatch = useAppDispatch();
  const { push } = useServices().platform;
  return {
    permission: useAppSelector((state) => state.notifications.permission),
    requestPermission: useCallback(() => dispatch(askPermission()), [dispatch]),
    openSystemSettings: useCallback(() => void push.openSettings(), [push]),
  };
}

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
