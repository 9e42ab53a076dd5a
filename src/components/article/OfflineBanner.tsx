import type { ReactElement } from 'react';
import { useOffline } from '../../hooks/useAppStatus';
import { useStrings } from '../../hooks/useLanguage';
import { Banner } from '../ui/Banner';

/** Above articles that come from the device, and so may lack a retraction or a correction. */
export function OfflineBanner(): ReactElement | null {
  const t = useStrings('feed');
  return useOffline() ? <Banner icon="cloud-offline-outline" message={t('offline')} /> : null;
}
