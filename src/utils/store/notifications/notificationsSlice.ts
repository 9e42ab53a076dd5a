import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { registerDevice } from '../../../types/api/devices';
import type { NotificationPermission } from '../../../types/platform';
import { translator } from '../../i18n/translator';
import type { AppThunk, Feature, RootState, SyncReason } from '../rootState';
import { selectLanguage } from '../session/selectLanguage';

interface NotificationsState {
  permission: NotificationPermission;
}

declare module '../rootState' {
  interface RootState {
    notifications: NotificationsState;
  }
}

const initialState: NotificationsState = { permission: 'undetermined' };

const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(state, { payload }: PayloadAction<NotificationPermission>) {
      state.permission = payload;
    },
  },
});

const { permissionRead } = notificationsSlice.actions;

const channelName = (state: RootState): string =>
  translator(selectLanguage(state), 'common')('notificationChannel');

/** Reads the permission, which the reader may have changed outside the app, and acts on it. */
const registerIfAllowed =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call, platform: { push } }) => {
    const permission = await push.getPermission();
    dispatch(permissionRead(permission));
    const device = permission === 'granted' ? await push.getToken() : null;
    if (!device) return;
    const result = await call(registerDevice, { body: device });
    if (result.ok) await push.start(channelName(getState()));
  };

const syncDevice =
  (reason: SyncReason): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { platform }) => {
    await dispatch(registerIfAllowed());
    // A reader who has opened the app needs no calling to it.
    if (reason === 'start' || reason === 'foreground') await platform.push.withdraw();
  };

export const askPermission =
  (): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, getState, { platform: { push } }) => {
    const permission = await push.requestPermission(channelName(getState()));
    dispatch(permissionRead(permission));
    dispatch(registerIfAllowed()).catch(console.error);
    return permission;
  };

export const notificationsFeature: Feature<NotificationsState> = {
  reducer: notificationsSlice.reducer,
  sync: syncDevice,
};
