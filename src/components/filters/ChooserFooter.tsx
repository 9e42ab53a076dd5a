import { memo, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Filters } from '../../types/api/catalog';
import { Button, type Action } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { ChangedChoices } from './ChangedChoices';
import { useChooser } from './ChooserContext';
import { ChooserRemarks } from './ChooserRemarks';
import { EffectLine } from './EffectLine';
import { LatestTitles } from './LatestTitles';

// The most of the window that remarks, or the latest titles, take from the list.
const SHARE_OF_WINDOW = { remarks: 0.2, titles: 0.34 };

interface Props extends Action {
  catalog: Filters;
  /** Keeps to one line, for when the keyboard has taken the room. */
  cramped: boolean;
  /** Leads to the choices that a curator has changed; absent while those are in view. */
  onReview?: () => void;
}

/** Whatever comes and goes here grows upward and scrolls, so the button and the chips stay put. */
export const ChooserFooter = memo(function ChooserFooter(props: Props): ReactElement {
  const { catalog, cramped, onReview, ...action } = props;
  const { counts, stale, showCounts } = useChooser('trailing');
  const [open, setOpen] = useState(false);
  const { height } = useWindowDimensions();

  if (cramped) {
    return (
      <Footer>
        <View style={styles.line}>
          <View style={styles.rate}>
            {showCounts && <EffectLine brief counts={counts} stale={stale} catalog={catalog} />}
          </View>
          <Button {...action} />
        </View>
      </Footer>
    );
  }

  const latest = open ? (counts?.latest ?? []) : [];
  const maxHeight = height * SHARE_OF_WINDOW[latest.length > 0 ? 'titles' : 'remarks'];
  return (
    <>
      <ScrollView
        tabIndex={latest.length > 0 ? 0 : undefined}
        style={[styles.above, { maxHeight }]}
      >
        <ChooserRemarks catalog={catalog} />
        {onReview && <ChangedChoices onReview={onReview} />}
        {latest.length > 0 && <LatestTitles latest={latest} />}
      </ScrollView>
      <Footer>
        {showCounts && (
          <EffectLine
            counts={counts}
            stale={stale}
            catalog={catalog}
            latest={{ open, onPress: () => setOpen(!open) }}
          />
        )}
        <Button {...action} />
      </Footer>
    </>
  );
});

const styles = StyleSheet.create({
  above: { flexGrow: 0 },
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  rate: { flex: 1 },
});
