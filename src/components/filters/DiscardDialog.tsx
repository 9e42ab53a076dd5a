import type { ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { Dialog } from '../ui/Dialog';

interface Props {
  onDiscard: () => void;
  onKeep: () => void;
}

export function DiscardDialog({ onDiscard, onKeep }: Props): ReactElement {
  const t = useStrings('filters');
  return (
    <Dialog
      visible
      title={t('discardTitle')}
      message={t('discardMessage')}
      confirmLabel={t('discard')}
      cancelLabel={t('keepEditing')}
      destructive
      onConfirm={onDiscard}
      onCancel={onKeep}
    />
  );
}
