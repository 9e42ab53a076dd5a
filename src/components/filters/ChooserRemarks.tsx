import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useStrings } from '../../hooks/useStrings';
import type { Filters } from '../../types/api/catalog';
import { suggestWidening } from '../../utils/filters/describeEffect';
import { Banner } from '../ui/Banner';
import { useChooser } from './ChooserContext';
import { WideningBar } from './WideningBar';

/** What the last gesture did, with its undo, and the way out when little or nothing matches. */
export function ChooserRemarks({ catalog }: { catalog: Filters }): ReactElement {
  const t = useStrings('filters');
  const common = useStrings('common');

  const { remark, counts, selection, perform } = useChooser('trailing');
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
      {widening && <WideningBar widening={widening} />}
    </>
  );
}
