import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  BackgroundTaskResult,
  BackgroundTaskStatus,
  getStatusAsync,
  registerTaskAsync,
  unregisterTaskAsync,
} from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import type { NotificationPermission, PushChannel } from '../../types/platform';

const COLLECT_TASK = 'collect-message';
const COLLECT_EVERY_MINUTES = 60;
const TOKEN_KEY = 'deviceToken.v1';
const ASKED_KEY = 'askedForNotifications.v1';
/** Names both Android's channel and the one notification, so that a new one replaces the last. */
const DIGEST = 'digest';

/** Must be called as the bundle loads: the system may start it with no screen at all. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  const { Success, Failed } = BackgroundTaskResult;
  defineTask(COLLECT_TASK, async () => ((await work()) ? Success : Failed));
}

async function getPermission(): Promise<NotificationPermission> {
  if ((await getStatusAsync()) === BackgroundTaskStatus.Restricted) return 'noBackgroundTasks';
  const { status, canAskAgain } = await Notifications.getPermissionsAsync();
  // Android reports "denied" before it has ever asked.
  const unasked = status === 'denied' && canAskAgain && !(await AsyncStorage.getItem(ASKED_KEY));
  return unasked ? 'undetermined' : status;
}

async function nameChannel(name: string): Promise<void> {
  if (Platform.OS !== 'android') return;
  const importance = Notifications.AndroidImportance.DEFAULT;
  await Notifications.setNotificationChannelAsync(DIGEST, { name, importance });
}

/** Needs no vendor: a background task collects the message, and the phone itself raises it. */
export const pushChannel: PushChannel = {
  getPermission,

  async requestPermission(channelName) {
    if ((await getPermission()) === 'noBackgroundTasks') return 'noBackgroundTasks';
    // Android 13 and later ask nothing until the app has a channel.
    await nameChannel(channelName);
    await Notifications.requestPermissionsAsync();
    await AsyncStorage.setItem(ASKED_KEY, 'true');
    return getPermission();
  },

  async getToken() {
    const token = (await AsyncStorage.getItem(TOKEN_KEY)) ?? randomUUID();
    await AsyncStorage.setItem(TOKEN_KEY, token);
    return { token, platform: Platform.OS === 'ios' ? 'ios' : 'android' };
  },

  onOpen(listener) {
    const open = (): void => {
      Notifications.clearLastNotificationResponse();
      listener();
    };
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    if (Notifications.getLastNotificationResponse()) open();
    return () => subscription.remove();
  },

  async start(channelName) {
    await nameChannel(channelName);
    await registerTaskAsync(COLLECT_TASK, { minimumInterval: COLLECT_EVERY_MINUTES });
  },

  stop: () => unregisterTaskAsync(COLLECT_TASK),

  async show(text, at) {
    await Notifications.scheduleNotificationAsync({
      identifier: DIGEST,
      content: { body: text },
      trigger: at
        ? { type: Notifications.SchedulableTriggerInputTypes.DATE, date: at, channelId: DIGEST }
        : { channelId: DIGEST },
    });
  },

  async withdraw() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },

  openSettings: () => Linking.openSettings(),
};
