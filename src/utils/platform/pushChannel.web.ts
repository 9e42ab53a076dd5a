import type { PushChannel } from '../../types/platform';

const nothing = (): Promise<void> => Promise.resolve();

/** A browser runs no task for a closed page. */
export function defineBackgroundTask(): void {}

/** A closed page can be woken only through its browser vendor's push service, so it is not. */
export const pushChannel: PushChannel = {
  getPermission: () => Promise.resolve('unsupported'),
  requestPermission: () => Promise.resolve('unsupported'),
  getToken: () => Promise.resolve(null),
  onOpen: () => () => undefined,
  start: nothing,
  stop: nothing,
  show: nothing,
  withdraw: nothing,
  openSettings: nothing,
};
