import { useState, type ReactElement } from 'react';
import { useStrings } from '../../hooks/useLanguage';
import { useLibraryAddress } from '../../hooks/useLibrary';
import { isLibraryAddress } from '../../utils/text/articleLinks';
import { Dialog } from '../ui/Dialog';
import { LinkRow } from '../ui/Rows';
import { TextField } from '../ui/TextField';

const LONGEST_ADDRESS = 500;

function LibraryDialog({ onClose }: { onClose: () => void }): ReactElement {
  const t = useStrings('library');
  const [address, setAddress] = useLibraryAddress();
  const [typed, setTyped] = useState(address);
  const [refused, setRefused] = useState(false);

  function save(): void {
    const given = typed.trim();
    if (given && !isLibraryAddress(given)) return setRefused(true);
    setAddress(given);
    onClose();
  }

  return (
    <Dialog
      title={t('address.title')}
      message={t('address.message')}
      confirmLabel={t('address.save')}
      onConfirm={save}
      onCancel={onClose}
    >
      <TextField
        label={t('address.field')}
        placeholder="https://proxy.example.org/login?url="
        error={refused ? t('address.invalid') : undefined}
        value={typed}
        maxLength={LONGEST_ADDRESS}
        onChangeText={(text) => {
          setTyped(text);
          setRefused(false);
        }}
        onSubmitEditing={save}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Dialog>
  );
}

/** The setting for the hospital library's proxy or link resolver. */
export function LibraryRow(): ReactElement {
  const t = useStrings('library');
  const [address] = useLibraryAddress();
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={t('address.title')}
        value={address.split(/[/?]/)[2] ?? t('address.none')}
        onPress={() => setOpen(true)}
      />
      {open && <LibraryDialog onClose={() => setOpen(false)} />}
    </>
  );
}
