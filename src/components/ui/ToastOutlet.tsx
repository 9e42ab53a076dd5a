import { useIsFocused } from '@react-navigation/native';
import { useContext, type ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { RADIUS, TARGET } from '../../utils/theme/metrics';
import { Text } from './Text';
import { CurrentToast, useToast } from './ToastProvider';
import { Touchable } from './Touchable';

/** Each screen has one, so that a toast sits above that screen's footer or the tab bar. */
export function ToastOutlet(): ReactElement | null {
  const styles = useStyles();
  const toast = useContext(CurrentToast);
  const { hide } = useToast();
  if (!useIsFocused()) return null;
  return (
    <View aria-live="polite" style={styles.outlet}>
      {toast && (
        <View style={styles.toast}>
          <Text variant="secondary" color="page" style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && (
            <Touchable
              onPress={() => {
                hide();
                toast.action?.onPress();
              }}
              style={styles.action}
            >
              <Text variant="cardTitle" color="tint">
                {toast.action.label}
              </Text>
            </Touchable>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  outlet: { position: 'absolute', left: 12, right: 12, bottom: 12 },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: 16,
    paddingHorizontal: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.ink,
  },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 140, paddingVertical: 12 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
}));
