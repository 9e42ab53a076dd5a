import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import type { TickState } from '../../utils/filters/ticks';
import { Icon } from '../ui/Icon';

export const TICK_BOX_SIZE = 22;

/** Only the drawing: whatever holds it is the checkbox. */
export function TickBox({ state }: { state: TickState }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, state === true && styles.on, state === 'mixed' && styles.mixed]}>
      {state === true && <Icon name="checkmark-sharp" size={18} color="page" />}
      {state === 'mixed' && <View style={styles.dash} />}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: TICK_BOX_SIZE,
    height: TICK_BOX_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: 5,
    borderColor: colors.outline,
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent },
  mixed: { borderColor: colors.accent, backgroundColor: colors.tint },
  dash: { width: 10, height: 2, backgroundColor: colors.accent },
}));
