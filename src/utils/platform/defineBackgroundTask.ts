import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { Send } from '../../types/client';
import { deliverMessage } from '../notifications/deliverMessage';
import { credentialStore as credentials } from './credentialStore';
import { COLLECT_TASK, pushChannel as push } from './pushChannel';

/** Must be called as the bundle loads: the system may start it with no screen at all. */
export function defineBackgroundTask(send: Send): void {
  defineTask(COLLECT_TASK, async () => {
    const asked = await deliverMessage({ send, credentials, push, now: () => new Date() });
    return asked ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  });
}
