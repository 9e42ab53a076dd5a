import { useCallback } from 'react';
import type { NotificationPermission } from '../types/platform';
import { askPermission } from '../utils/store/notifications/notificationThunks';
import { useAppDispatch, useAppSelector } from './useAppStore';
import { useServices } from './useServices';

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
