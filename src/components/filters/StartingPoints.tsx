import { memo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { StartingPoint } from '../../types/api/catalog';
import type { Gesture } from '../../utils/filters/applyGesture';
import { selectionKey, toSelection } from '../../utils/matching/selection';
import { GUTTER, TARGET } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { rowLayout } from './rowLayout';
import { TextAction } from './TextAction';
import { TickChip } from './TickChip';

const SHOWN_AT_FIRST = 4;
const EVERYTHING = toSelection({});

interface FaceProps {
  points: StartingPoint[];
  lit: StartingPoint | undefined;
  /** The choices are the reader's own work, so replacing them can be undone. */
  undoable: boolean;
  perform: (gesture: Gesture) => void;
}

const Face = memo(function Face({ points, lit, undoable, perform }: FaceProps) {
  const t = useStrings('filters');
  const language = useLanguage();
  const [allShown, setAllShown] = useState(!!lit && points.indexOf(lit) >= SHOWN_AT_FIRST);
  const more = points.length - SHOWN_AT_FIRST;
  const take = (point: StartingPoint): void =>
    perform({ type: 'fill', selection: point === lit ? EVERYTHING : point.selection, undoable });
  return (
    <View style={styles.points}>
      <View style={styles.head}>
        <Text variant="overline" color="muted" heading={2}>
          {t('startingPoints')}
        </Text>
        {more > 0 && (
          <TextAction
            label={allShown ? t('fewerPoints') : t('morePoints', { count: more })}
            aria-expanded={allShown}
            onPress={() => setAllShown(!allShown)}
          />
        )}
      </View>
      <View style={rowLayout.chips}>
        {(allShown ? points : points.slice(0, SHOWN_AT_FIRST)).map((point) => (
          <TickChip
            key={point.id}
            label={point.labels[language]}
            ticked={point === lit}
            onPress={() => take(point)}
          />
        ))}
      </View>
    </View>
  );
});

/** One tap fills the chooser. A starting point is lit for as long as the choices equal it. */
export function StartingPoints(): ReactElement {
  const { offer, selection, perform } = useChooser();
  const points = offer.catalog.startingPoints;
  const key = selectionKey(selection);
  const lit = points.find((point) => selectionKey(point.selection) === key);
  const undoable = !lit && key !== selectionKey(EVERYTHING);
  return <Face points={points} lit={lit} undoable={undoable} perform={perform} />;
}

const styles = StyleSheet.create({
  points: { paddingBottom: 16 },
  head: {
    minHeight: TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: GUTTER - 4,
  },
});
