import { memo, type ReactElement } from 'react';
import { useLanguage } from '../../hooks/useLanguage';
import type { Catalog } from '../../types/api/catalog';
import type { Gesture } from '../../utils/filters/applyGesture';
import { steadyCount } from '../../utils/filters/describeEffect';
import { describeChoice } from '../../utils/filters/describeChoice';
import type { Choice } from '../../utils/filters/offerChoices';
import { tickState } from '../../utils/filters/ticks';
import { useChooser } from './ChooserContext';
import { TickChip } from './TickChip';

const COUNT_DIGITS = { topic: 3, design: 4, phase: 3, journal: 3 };

interface FaceProps {
  choice: Choice;
  catalog: Catalog;
  ticked: boolean;
  showCounts: boolean;
  count: number | undefined;
  perform: (gesture: Gesture) => void;
}

// Memoised on plain values, so that a tick redraws only the chips that it changes.
const Face = memo(function Face({ choice, catalog, ticked, count, ...props }: FaceProps) {
  const language = useLanguage();
  const { label, spoken } = describeChoice(choice, catalog, language, count);
  return (
    <TickChip
      label={label}
      aria-label={spoken}
      ticked={ticked}
      count={props.showCounts ? steadyCount(count, COUNT_DIGITS[choice.kind], language) : undefined}
      onPress={() => props.perform({ type: 'toggle', choice })}
    />
  );
});

export function ChoiceChip({ choice }: { choice: Choice }): ReactElement {
  const { offer, ticks, counts, showCounts, perform } = useChooser();
  return (
    <Face
      choice={choice}
      catalog={offer.catalog}
      ticked={tickState(choice, ticks[choice.kind]) === true}
      showCounts={showCounts}
      count={counts?.options[choice.kind][choice.id]}
      perform={perform}
    />
  );
}
