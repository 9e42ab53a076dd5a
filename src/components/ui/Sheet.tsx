import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import { COLUMN, GUTTER, RADIUS } from '../../utils/theme/theme';
import { IconButton } from './Button';
import { Overlay } from './Overlay';
import { Footer } from './Screen';
import { Text } from './Text';
import { SheetToasts } from './ToastProvider';

interface Props {
  title: string;
  onClose: () => void;
  /** As tall as its content, which is padded and scrolls; otherwise nearly the whole screen. */
  fit?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Mount it to open it. */
export function Sheet({ title, onClose, fit, footer, children }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('common');
  const insets = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      onClose={onClose}
      style={[styles.layer, { paddingTop: insets.top + 24 }]}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.sheet, !fit && styles.fill, { paddingBottom: insets.bottom }]}
      >
        <View style={styles.head}>
          <Text variant="articleTitle" heading={2} maxFontSizeMultiplier={1.5} style={styles.fill}>
            {title}
          </Text>
          <IconButton icon="close" label={t('close')} onPress={onClose} />
        </View>
        {fit ? (
          <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {!!footer && <Footer>{footer}</Footer>}
      </View>
      <SheetToasts top={insets.top + 12} />
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: { justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN,
    borderTopLeftRadius: RADIUS * 2,
    borderTopRightRadius: RADIUS * 2,
    backgroundColor: colors.raised,
  },
  fill: { flex: 1 },
  head: { flexDirection: 'row', alignItems: 'center', padding: 8, paddingLeft: GUTTER },
  content: { paddingHorizontal: GUTTER, paddingBottom: 24 },
}));
