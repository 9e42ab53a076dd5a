import type { ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useStrings';
import type { Selection } from '../../../types/api/selection';
import { AwaitingChoices } from '../../filters/AwaitingChoices';
import { Chooser } from '../../filters/Chooser';
import { StepScreen } from './StepScreen';

interface Props {
  selection: Selection;
  onChange: (selection: Selection) => void;
  onBack: () => void;
  onContinue: () => void;
}

export function ChoicesStep({ selection, onChange, onBack, onContinue }: Props): ReactElement {
  const t = useStrings('onboarding');
  const catalog = useCatalog();
  return (
    <StepScreen step="choices" onBack={onBack}>
      {catalog ? (
        <Chooser
          catalog={catalog}
          value={selection}
          onChange={onChange}
          action={{ label: t('continue'), onPress: onContinue }}
        />
      ) : (
        <AwaitingChoices />
      )}
    </StepScreen>
  );
}
