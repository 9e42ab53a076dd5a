import { memo, type ReactElement } from 'react';
import { useStrings } from '../../hooks/useStrings';
import { Segmented } from '../ui/Segmented';
import { useChooser } from './ChooserContext';

export type ChooserView = 'browse' | 'selected';

interface Props {
  view: ChooserView;
  onChange: (view: ChooserView) => void;
}

export const ViewSwitch = memo(function ViewSwitch({ view, onChange }: Props): ReactElement {
  const t = useStrings('filters');
  const { length } = useChooser('trailing').chosen;
  const selected = length > 0 ? `${t('selected')} ${length}` : t('selected');
  return (
    <Segmented
      label={t('view')}
      options={[
        { value: 'browse', label: t('browse') },
        { value: 'selected', label: selected },
      ]}
      value={view}
      onChange={onChange}
    />
  );
});
