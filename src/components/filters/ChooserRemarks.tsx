import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import type { Filters } from '../../types/api/catalog';
import { suggestWidening } from '../../utils/filters/describeEffect';
import { toSelection } from '../../utils/matching/selection';
import { Banner } from '../ui/Banner';
import { useChooser } from './ChooserContext';

/** What the last gesture did, with its undo, and the way out when little or nothing matches. */
export function ChooserRemarks({ catalog }: { catalog: Filters }): ReactElement {
  const t = useStrings('filters');
  const common = useStrings('common');

  const { remark, counts, selection, perform } = useChooser();
  const widening = counts && suggestWidening(counts, selection, catalog);
  const said = remark?.type === 'backToAll' ? t(`backToAll.${remark.kind}`) : t('replaced');
  useAnnouncement(remark ? said : undefined);
  return (
    <>
      {remark && (
        <Banner
          tone="info"
          message={said}
          action={{ label: common('undo'), onPress: () => perform({ type: 'undo' }) }}
        />
      )}
      {widening === 'several' && (
        <Banner
          message={t('widenSeveral')}
          action={{
            label: t('clearAll'),
            onPress: () => perform({ type: 'fill', selection: toSelection({}), undoable: true }),
          }}
        />
      )}
      {widening && widening !== 'several' && (
        <Banner
          message={t('tooNarrow')}
          action={{
            label: t(`allowAll.${widening.group}`, { count: widening.gain }),
            onPress: () => perform({ type: 'selectAll', kind: widening.group }),
          }}
        />
      )}
    </>
  );
}
