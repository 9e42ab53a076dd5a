import type { Platform } from '../../types/platform';

/** A phone runs one copy of the app, so nothing else writes to its storage. */
export const onStorageChange: Platform['onStorageChange'] = () => () => undefined;
