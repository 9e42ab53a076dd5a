import type { Platform } from '../../types/platform';

export const defaultServer: Platform['server'] = { address: location.origin, fixed: true };
