import { registerDevice } from '../../../types/api/devices';
import type { NotificationPermission } from '../../../types/platform';
import { translator } from '../../i18n/translator';
import type { AppThunk } from '../rootState';
import { selectLanguage } from '../session/selectLanguage';
import { permissionRead } from './notificationsSlice';

/** Reads the permission, which the reader may have changed outside the app, and acts on it. */
export const syncDevice =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call, platform: { push } }) => {
    const permission = await push.getPermission();
    dispatch(permissionRead(permission));
    const device = permission === 'granted' ? await push.getToken() : null;
    if (!device) return;
    const result = await call(registerDevice, { body: device });
    if (result.ok) await push.start();
  };

export const askPermission =
  (): AppThunk<Promise<NotificationPermission>> =>
  async (dispatch, getState, { platform: { push } }) => {
    const t = translator(selectLanguage(getState()), 'common');
    const permission = await push.requestPermission(t('notificationChannel'));
    dispatch(permissionRead(permission));
    dispatch(syncDevice()).catch(console.error);
    return permission;
  };
