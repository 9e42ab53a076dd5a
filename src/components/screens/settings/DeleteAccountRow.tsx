import { useState, type ReactElement } from 'react';
import { useAccount } from '../../../hooks/useAccount';
import { useStrings } from '../../../hooks/useStrings';
import type { FailureKind } from '../../../types/client';
import { Banner } from '../../ui/Banner';
import { Dialog } from '../../ui/Dialog';
import { LinkRow } from '../../ui/LinkRow';
import { TextField } from '../../ui/TextField';
import { useToast } from '../../ui/ToastProvider';

/** The same in every language. */
const WORD = 'DELETE';

function DeleteAccountDialog({ onClose }: { onClose: () => void }): ReactElement {
  const [t, failures] = [useStrings('settings'), useStrings('failures')];
  const { deleteAccount } = useAccount();
  const toast = useToast();
  const [typed, setTyped] = useState('');
  const [state, setState] = useState<'typing' | 'deleting' | { failed: FailureKind }>('typing');

  async function confirm(): Promise<void> {
    setState('deleting');
    const failure = await deleteAccount();
    if (failure) setState({ failed: failure.kind });
    else toast.show({ message: t('deleted') });
  }

  return (
    <Dialog
      visible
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
      {typeof state === 'object' && <Banner inset tone="danger" message={failures(state.failed)} />}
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
