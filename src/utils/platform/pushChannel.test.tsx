import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerTaskAsync } from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { fakeServer } from '../../../test/fakeServer';
import { collectMessage } from '../../types/api/devices';
import { credentialStore } from './credentialStore';
import { defineBackgroundTask } from './defineBackgroundTask';
import { pushChannel } from './pushChannel';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => void items.set(key, value),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => jest.requireActual('crypto').randomUUID() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: jest.fn(),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));

beforeEach(() => AsyncStorage.clear());

it('takes "denied" for a refusal only after it has asked', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
  expect(await pushChannel.getPermission()).toBe('undetermined');
  expect(await pushChannel.requestPermission('New articles')).toBe('denied');
  expect(await pushChannel.getPermission()).toBe('denied');
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
    Platform.OS === 'android' ? 1 : 0,
  );
});

it('keeps one token for the installation', async () => {
  const { token } = await pushChannel.getToken();
  expect(await pushChannel.getToken()).toEqual({ token, platform: Platform.OS });
});

it('reports the tap that started the app, and clears it', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce({});
  const listener = jest.fn();
  pushChannel.onOpen(listener)();
  expect(listener).toHaveBeenCalledTimes(1);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

it("schedules the night's message for the morning from the task that it registered", async () => {
  jest.setSystemTime(new Date(2026, 2, 10, 3));
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  await credentialStore.write({ server: 'https://digest.example.org', token: 'token-1' });
  const server = fakeServer();
  const message = { text: 'Three are new', count: 3, expiresAt: '2026-03-12T00:00:00Z' };
  server.on(collectMessage, () => ({ message }));

  defineBackgroundTask(server.send);
  await pushChannel.start('New articles');
  const [name, task] = defineTask.mock.calls[0];
  expect(registerTaskAsync).toHaveBeenCalledWith(name, { minimumInterval: 60 });
  expect(await task()).toBe(1);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'digest',
    content: { body: 'Three are new' },
    trigger: { type: 'date', date: new Date(2026, 2, 10, 7), channelId: 'digest' },
  });
});
