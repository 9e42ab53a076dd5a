import { useMemo, useState, type ReactElement } from 'react';
import { useCatalog } from '../../hooks/useCatalog';
import { useDraftEditor } from '../../hooks/useChooser';
import { useSavedFilter } from '../../hooks/useInterests';
import { useStrings } from '../../hooks/useLanguage';
import type { Filters } from '../../types/api/catalog';
import type { FeedFilter, Selection } from '../../types/api/selection';
import type { Layout } from '../../utils/filters/buildChooserRows';
import {
  groupsOf,
  interestsOf,
  selectionKey,
  toFilter,
  toSelection,
} from '../../utils/matching/selection';
import { Sheet } from '../ui/Sheet';
import { Chooser } from './Chooser';
import { AwaitingChoices, DiscardDialog } from './PreferenceNotice';

interface Props {
  title: string;
  value: Selection;
  showCounts?: boolean;
  /** `onClose` follows it. */
  onApply: (selection: Selection) => void;
  onClose: () => void;
}

interface ChooserProps extends Pick<Props, 'value' | 'showCounts' | 'onApply'> {
  catalog: Filters;
  onChange: (selection: Selection) => void;
}

const selectionOf = (filter: FeedFilter): Selection => toSelection(interestsOf(filter)[0]);

/** The reader's mutes hold under a temporary filter too, so its counts leave them out. */
function SelectionChooser({ catalog, value, showCounts, ...props }: ChooserProps): ReactElement {
  const t = useStrings('filters');
  const muted = useSavedFilter()?.muted;
  const filter = useMemo(() => toFilter(toSelection(value), muted), [value, muted]);
  const editor = useDraftEditor(catalog, filter, (next) => props.onChange(selectionOf(next)));
  const layout = useMemo(
    (): Layout => ({ of: 'selection', groups: groupsOf(catalog), startingPoints: true }),
    [catalog],
  );
  return (
    <Chooser
      editor={editor}
      layout={layout}
      showCounts={showCounts}
      label={t('apply')}
      onDone={(done) => props.onApply(selectionOf(done))}
    />
  );
}

/** The chooser of one selection, over another screen. Mount it to open it. */
export function ChooserSheet({ title, value, showCounts, onApply, onClose }: Props): ReactElement {
  const catalog = useCatalog();
  const [draft, setDraft] = useState<Selection | null>(null);
  const [asking, setAsking] = useState(false);
  const changed = !!draft && selectionKey(draft) !== selectionKey(toSelection(value));

  function apply(selection: Selection): void {
    onApply(selection);
    onClose();
  }

  return (
    <>
      <Sheet title={title} onClose={() => (changed ? setAsking(true) : onClose())}>
        {catalog ? (
          <SelectionChooser
            catalog={catalog}
            value={draft ?? value}
            showCounts={showCounts}
            onChange={setDraft}
            onApply={apply}
          />
        ) : (
          <AwaitingChoices />
        )}
      </Sheet>
      {asking && <DiscardDialog onDiscard={onClose} onKeep={() => setAsking(false)} />}
    </>
  );
}
