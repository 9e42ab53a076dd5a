import type { ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useHardwareBack } from '../../../hooks/useDevice';
import { useStrings } from '../../../hooks/useLanguage';
import type { FeedFilter } from '../../../types/api/selection';
import { InterestsEditor } from '../../filters/InterestsEditor';
import { AwaitingChoices } from '../../filters/PreferenceNotice';
import { StepScreen } from './StepScreen';

interface Props {
  filter: FeedFilter;
  onChange: (filter: FeedFilter) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function ChoicesStep({ filter, onChange, onBack, onContinue }: Props): ReactElement {
  const t = useStrings('onboarding');
  const catalog = useCatalog();
  useHardwareBack(catalog ? undefined : onBack);
  if (!catalog) {
    return (
      <StepScreen step="choices" onBack={onBack}>
        <AwaitingChoices />
      </StepScreen>
    );
  }
  return (
    <InterestsEditor
      catalog={catalog}
      value={filter}
      onChange={onChange}
      label={t('continue')}
      onDone={onContinue}
      onLeave={onBack}
      frame={(parts) => <StepScreen step="choices" {...parts} />}
    />
  );
}
