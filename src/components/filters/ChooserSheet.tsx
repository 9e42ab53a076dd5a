import { useState, type ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useStrings } from '../../hooks/useStrings';
import type { Selection } from '../../types/api/selection';
import { selectionKey } from '../../utils/matching/selection';
import { Sheet } from '../ui/Sheet';
import { AwaitingChoices } from './AwaitingChoices';
import { Chooser, type ChooserOptions } from './Chooser';
import { DiscardDialog } from './DiscardDialog';

interface Props extends ChooserOptions {
  title: string;
  value: Selection;
  applyLabel?: string;
  /** `onClose` follows it. */
  onApply: (selection: Selection) => void;
  onClose: () => void;
}

/** The chooser over another screen. Mount it to open it. */
export function ChooserSheet(props: Props): ReactElement {
  const { title, value, applyLabel, onApply, onClose, ...options } = props;
  const t = useStrings('filters');
  const catalog = useCatalog();
  const [draft, setDraft] = useState<Selection | null>(null);
  const [asking, setAsking] = useState(false);
  const selection = draft ?? value;

  const close = (): void =>
    selectionKey(selection) === selectionKey(value) ? onClose() : setAsking(true);
  const apply = (): void => {
    onApply(selection);
    onClose();
  };

  return (
    <Sheet visible title={title} onClose={close}>
      {catalog ? (
        <Chooser
          catalog={catalog}
          value={selection}
          onChange={setDraft}
          action={{ label: applyLabel ?? t('apply'), onPress: apply }}
          {...options}
        />
      ) : (
        <AwaitingChoices />
      )}
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </Sheet>
  );
}
