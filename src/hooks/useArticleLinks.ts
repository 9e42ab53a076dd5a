import type { Platform } from '../types/platform';
import { useServices } from './useServices';

export function useArticleLinks(): Pick<Platform, 'openInBrowser' | 'shareLink'> {
  return useServices().platform;
}
