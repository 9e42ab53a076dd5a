import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useStrings';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/LinkRow';

/** Sends what is pending first, and asks before losing whatever did not arrive. */
export function SignOutRow(): ReactElement {
  const t = useStrings('settings');
  const { sendUnsynced, signOut } = useAccount();
  const [sending, setSending] = useState(false);
  const [unsent, setUnsent] = useState(0);

  async function begin(): Promise<void> {
    setSending(true);
    const left = await sendUnsynced();
    setSending(false);
    if (left === 0) await signOut();
    else setUnsent(left);
  }

  return (
    <>
      <LinkRow
        label={t('signOut')}
        value={sending ? t('sending') : undefined}
        icon="log-out-outline"
        disabled={sending}
        onPress={() => void begin()}
      />
      <Dialog
        visible={unsent > 0}
        destructive
        title={t('unsentTitle')}
        message={t('unsent', { count: unsent })}
        cancelLabel={t('stay')}
        confirmLabel={t('signOutAnyway')}
        onConfirm={() => void signOut()}
        onCancel={() => setUnsent(0)}
      />
    </>
  );
}
