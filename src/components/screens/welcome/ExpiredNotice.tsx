import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useStrings';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';

/** Says whose data the device still holds after their session ended, and offers to remove it. */
export function ExpiredNotice(): ReactElement | null {
  const t = useStrings('welcome');
  const { owner, forget } = useAccount();
  const [asking, setAsking] = useState(false);
  if (!owner) return null;
  return (
    <>
      <Banner
        inset
        message={t('expired', { email: owner.email })}
        action={{ label: t('forget'), onPress: () => setAsking(true) }}
      />
      <Dialog
        visible={asking}
        destructive
        title={t('forgetTitle')}
        message={t('forgetMessage')}
        confirmLabel={t('forgetConfirm')}
        onConfirm={() => void forget()}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
