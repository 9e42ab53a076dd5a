import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import type { Filters } from '../../types/api/catalog';
import { Button, type Action } from '../ui/Button';
import { Footer } from '../ui/Footer';
import { useChooser } from './ChooserContext';
import { ChooserRemarks } from './ChooserRemarks';
import { EffectLine } from './EffectLine';
import { LatestTitles } from './LatestTitles';

interface Props {
  catalog: Filters;
  stale: boolean;
  /** Leaves only the button, for when the keyboard has taken the room. */
  cramped: boolean;
  action: Action;
  /** Notices, shown among the footer's own. */
  children: ReactNode;
}

/** Whatever comes and goes here grows upward and scrolls, so the button and the chips stay put. */
export function ChooserFooter({ catalog, stale, cramped, action, children }: Props): ReactElement {
  const { counts, showCounts } = useChooser();
  const [open, setOpen] = useState(false);
  const { height } = useWindowDimensions();
  const latest = open ? (counts?.latest ?? []) : [];
  return (
    <>
      {!cramped && (
        <ScrollView
          tabIndex={latest.length > 0 ? 0 : undefined}
          style={[styles.above, { maxHeight: height * (open ? 0.34 : 0.22) }]}
        >
          <ChooserRemarks catalog={catalog} />
          {children}
          {latest.length > 0 && <LatestTitles latest={latest} />}
        </ScrollView>
      )}
      <Footer>
        {showCounts && !cramped && (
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
}

const styles = StyleSheet.create({ above: { flexGrow: 0 } });
