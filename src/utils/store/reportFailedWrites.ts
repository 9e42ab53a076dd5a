import type { KeyValueStorage } from '../../types/platform';

/** Tells after each write whether any row on the device is behind, as on a full phone. */
export function reportFailedWrites(
  storage: KeyValueStorage,
  report: (failed: boolean) => void,
): KeyValueStorage {
  const behind = new Set<string>();
  return {
    getItem: (key) => storage.getItem(key),
    removeItem: (key) => storage.removeItem(key),
    async setItem(key, value) {
      const failedBefore = behind.size > 0;
      await storage.setItem(key, value).then(
        () => behind.delete(key),
        () => behind.add(key),
      );
      if (failedBefore !== behind.size > 0) report(!failedBefore);
    },
  };
}
