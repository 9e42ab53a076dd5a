import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { useStrings } from '../../../hooks/useStrings';
import { GUTTER } from '../../../utils/theme/metrics';
import { Button } from '../../ui/Button';

/** Offers a refresh that came while the reader was reading. At the foot, where a thumb is. */
export function WaitingPill({ count }: { count: number }): ReactElement {
  const t = useStrings('feed');
  const { showWaiting } = useFeedActions();
  const label = count > 0 ? t('waiting', { count }) : t('waitingUpdate');
  useAnnouncement(label);
  return (
    <View aria-live="polite" style={styles.place}>
      <Button icon="arrow-up" label={label} onPress={showWaiting} />
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: 16,
    left: GUTTER,
    right: GUTTER,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
});
