import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { StartingPoint } from '../../types/api/catalog';
import { selectionKey, toSelection } from '../../utils/matching/selection';
import { GUTTER, TARGET } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { rowLayout } from './rowLayout';
import { TextAction } from './TextAction';
import { TickChip } from './TickChip';

const SHOWN_AT_FIRST = 4;
const EVERYTHING = toSelection({});

/** One tap fills the chooser. A starting point is lit for as long as the choices equal it. */
export function StartingPoints(): ReactElement {
  const t = useStrings('filters');
  const language = useLanguage();
  const { offer, selection, perform } = useChooser();
  const [allShown, setAllShown] = useState(false);
  const points = offer.catalog.startingPoints;

  const key = selectionKey(selection);
  const isLit = (point: StartingPoint): boolean => selectionKey(point.selection) === key;
  const undoable = key !== selectionKey(EVERYTHING) && !points.some(isLit);
  const more = points.length - SHOWN_AT_FIRST;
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
            ticked={isLit(point)}
            onPress={() =>
              perform({
                type: 'fill',
                selection: isLit(point) ? EVERYTHING : point.selection,
                undoable,
              })
            }
          />
        ))}
      </View>
    </View>
  );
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
