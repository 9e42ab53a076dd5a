import type { Feature } from '../feature';
import { notificationsSlice, type NotificationsState } from './notificationsSlice';
import { syncDevice } from './notificationThunks';

export const notificationsFeature: Feature<NotificationsState> = {
  reducer: notificationsSlice.reducer,
  sync: syncDevice,
};
