import type { ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import { describeChosen } from '../../utils/filters/describeSelection';
import { hasChanged } from '../../utils/filters/listChosen';
import { Banner } from '../ui/Banner';
import { useChooser } from './ChooserContext';

/** Names the reader's choices that a curator has retired, merged or stopped reading. */
export function ChangedChoices({ onReview }: { onReview: () => void }): ReactElement | null {
  const t = useStrings('filters');
  const language = useLanguage();
  const { offer, chosen } = useChooser('trailing');
  const names = chosen
    .filter(hasChanged)
    .map((entry) => describeChosen(entry, offer.catalog, language));
  if (names.length === 0) return null;
  return (
    <Banner
      message={t('changedChoices', { names: names.join(', ') })}
      action={{ label: t('review'), onPress: onReview }}
    />
  );
}
