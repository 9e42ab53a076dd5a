import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useStrings';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';

/** Says why the last session ended, and offers to remove what the device still holds of it. */
export function SessionNotice(): ReactElement | null {
  const t = useStrings('welcome');
  const { owner, deleted, forget } = useAccount();
  const [asking, setAsking] = useState(false);
  if (deleted) return <Banner inset tone="info" message={t('deleted')} />;
  if (!owner) return null;
  return (
    <>
      <Banner
        inset
        message={t('expired', { email: owner.email })}
        action={{ label: t('forget'), onPress: () => setAsking(true) }}
      />
      {asking && (
        <Dialog
          destructive
          title={t('forgetTitle')}
          message={t('forgetMessage')}
          confirmLabel={t('forgetConfirm')}
          onConfirm={() => void forget()}
          onCancel={() => setAsking(false)}
        />
      )}
    </>
  );
}
