import type { Platform } from '../../types/platform';

export const onStorageChange: Platform['onStorageChange'] = (listener) => {
  const onEvent = ({ key }: StorageEvent): void => void (key && listener(key));
  window.addEventListener('storage', onEvent);
  return () => window.removeEventListener('storage', onEvent);
};
