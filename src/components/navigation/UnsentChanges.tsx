import type { ReactElement } from 'react';
import { useUnsentChanges } from '../../hooks/useConnection';
import { useStrings } from '../../hooks/useStrings';
import { Banner } from '../ui/Banner';

/** Stands above the tabs, where it moves no row under a finger as it comes and goes. */
export function UnsentChanges(): ReactElement | null {
  const t = useStrings('common');
  const { count, heldUpBy } = useUnsentChanges();
  if (!heldUpBy) return null;
  const message = t('unsent', { count, reason: t(`problems.${heldUpBy}`) });
  return <Banner icon="cloud-upload-outline" message={message} />;
}
