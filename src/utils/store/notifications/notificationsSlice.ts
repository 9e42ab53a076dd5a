import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../../types/platform';

export interface NotificationsState {
  permission: NotificationPermission;
}

declare module '../rootState' {
  interface RootState {
    notifications: NotificationsState;
  }
}

const initialState: NotificationsState = { permission: 'undetermined' };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
  },
});

export const { permissionRead } = notificationsSlice.actions;
