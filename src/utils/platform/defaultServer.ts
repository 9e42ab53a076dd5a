import type { Platform } from '../../types/platform';

/** An operator who builds the app can name their server, so that readers need not type it. */
export const defaultServer: Platform['server'] = {
  address: process.env.EXPO_PUBLIC_SERVER_URL ?? '',
  fixed: false,
};
