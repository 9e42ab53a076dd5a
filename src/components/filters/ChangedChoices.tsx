import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import { describeChosen } from '../../utils/filters/describeSelection';
import { hasChanged, type Chosen } from '../../utils/filters/listChosen';
import { Banner } from '../ui/Banner';
import { useChooser } from './ChooserContext';

interface Props {
  chosen: Chosen[];
  onReview: () => void;
}

/** Names the reader's choices that a curator has retired, merged or stopped reading. */
export function ChangedChoices({ chosen, onReview }: Props): ReactElement | null {
  const t = useStrings('filters');
  const language = useLanguage();
  const { catalog } = useChooser().offer;
  const names = chosen.filter(hasChanged).map((entry) => describeChosen(entry, catalog, language));
  if (names.length === 0) return null;
  return (
    <Banner
      message={t('changedChoices', { names: names.join(', ') })}
      action={{ label: t('review'), onPress: onReview }}
    />
  );
}
