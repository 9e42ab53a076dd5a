import type { ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useStrings';
import type { FeedFilter, Selection } from '../../../types/api/selection';
import { toFilter, toSelection } from '../../../utils/matching/selection';
import { InterestsEditor } from '../../filters/InterestsEditor';
import { AwaitingChoices } from '../../filters/PreferenceNotice';
import { StepScreen } from './StepScreen';

interface Props {
  filter?: FeedFilter;
  selection?: Selection;
  onChange: (filter: FeedFilter & Selection) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function ChoicesStep({ filter, selection, onChange, onBack, onContinue }: Props): ReactElement {
  const t = useStrings('onboarding');
  const catalog = useCatalog();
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
      value={filter ?? toFilter(selection)}
      onChange={(next) => onChange((filter ? next : toSelection(next.interests[0]!)) as FeedFilter & Selection)}
      label={t('continue')}
      onDone={onContinue}
      onLeave={onBack}
      frame={(parts) => <StepScreen step="choices" {...parts} />}
    />
  );
}
