import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useUnsentChanges } from '../../../hooks/useAppStatus';
import { useServices } from '../../../hooks/useAppStore';
import { useStrings } from '../../../hooks/useLanguage';
import type { Failure } from '../../../types/client';
import { isRefusal } from '../../../utils/api/send';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/Rows';
import { TextField } from '../../ui/TextField';

/** Sends what is pending first, and asks before losing whatever has not arrived. */
export function SignOutRow(): ReactElement {
  const t = useStrings('settings');
  const [{ signOut }, { sendUnsynced }] = [useAccount(), useServices()];
  const { count } = useUnsentChanges();
  const [state, setState] = useState<'idle' | 'sending' | 'asking'>('idle');

  async function begin(): Promise<void> {
    setState('sending');
    if ((await sendUnsynced()) === 0) await signOut();
    else setState('asking');
  }

  return (
    <>
      <LinkRow
        label={t('signOut')}
        value={state === 'sending' ? t('sending') : undefined}
        icon="log-out-outline"
        disabled={state === 'sending'}
        onPress={() => void begin()}
      />
      {/* A slow server may still take the changes while the question is open. */}
      {state === 'asking' && (
        <Dialog
          destructive={count > 0}
          title={t(count > 0 ? 'unsentTitle' : 'allSent')}
          message={count > 0 ? t('unsent', { count }) : undefined}
          cancelLabel={t('stay')}
          confirmLabel={t(count > 0 ? 'signOutAnyway' : 'signOut')}
          onConfirm={() => void signOut()}
          onCancel={() => setState('idle')}
        />
      )}
    </>
  );
}

/** The same in every language. */
const WORD = 'DELETE';

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [t, failures] = [useStrings('settings'), useStrings('failures')];
  const { deleteAccount } = useAccount();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<'typing' | 'deleting' | Failure>('typing');

  async function confirm(): Promise<void> {
    setState('deleting');
    const failure = await deleteAccount();
    if (failure) setState(failure);
  }

  return (
    <Dialog
      destructive
      title={t('deleteTitle')}
      message={t('deleteMessage')}
      confirmLabel={t('deleteConfirm')}
      confirmDisabled={typed.trim() !== WORD}
      busy={state === 'deleting'}
      onConfirm={() => void confirm()}
      onCancel={onClose}
    >
      <TextField
        label={t('typeToConfirm', { word: WORD })}
        value={typed}
        onChangeText={setTyped}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      {typeof state === 'object' && (
        <Banner
          inset
          tone="danger"
          message={failures(state.kind) + (isRefusal(state) ? '' : ` ${t('deleteUnconfirmed')}`)}
        />
      )}
    </Dialog>
  );
}

export function DeleteAccountRow(): ReactElement {
  const t = useStrings('settings');
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={t('deleteAccount')}
        tone="danger"
        icon="trash-outline"
        onPress={() => setOpen(true)}
      />
      {open && <DeleteAccountDialog onClose={() => setOpen(false)} />}
    </>
  );
}
