import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import { COLUMN, GUTTER, TARGET } from '../../utils/theme/theme';
import { IconButton } from './Button';
import { Text } from './Text';
import { ToastOutlet } from './ToastProvider';

interface TopBarProps {
  title?: string;
  onBack?: () => void;
  /** Icon buttons, at the right. */
  actions?: ReactNode;
}

function TopBar({ title, onBack, actions }: TopBarProps): ReactElement | null {
  const t = useStrings('common');
  if (!title && !onBack && !actions) return null;
  return (
    <View style={[barStyles.bar, onBack && barStyles.withBack]}>
      {onBack && (
        <IconButton
          icon={Platform.OS === 'ios' ? 'chevron-back' : 'arrow-back'}
          label={t('back')}
          onPress={onBack}
        />
      )}
      <View style={barStyles.title}>
        {!!title && (
          <Text
            variant={onBack ? 'articleTitle' : 'screenTitle'}
            heading={1}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
        )}
      </View>
      {actions}
    </View>
  );
}

const barStyles = StyleSheet.create({
  bar: {
    minHeight: TARGET + 4,
    flexDirection: 'row',
    alignItems: 'center',
    paddingBottom: 4,
    paddingLeft: GUTTER,
    paddingRight: 8,
  },
  withBack: { paddingLeft: 6 },
  title: { flex: 1 },
});

interface Props extends TopBarProps {
  /** Pinned under the title, unpadded. */
  header?: ReactNode;
  /** Fixed above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pads the children and lets them scroll; otherwise they fill the screen, as a list does. */
  scroll?: boolean;
  children?: ReactNode;
}

/** The frame of every screen. The status bar's room is left by the app's own frame. */
export function Screen({ header, footer, scroll, children, ...topBar }: Props): ReactElement {
  const styles = useStyles();
  const aboveTabs = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView edges={aboveTabs ? [] : ['bottom']} style={styles.page}>
      <View style={styles.column}>
        <TopBar {...topBar} />
        {header}
        <View style={styles.fill}>
          {scroll ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <ToastOutlet />
        </View>
        {!!footer && <Footer>{footer}</Footer>}
      </View>
    </SafeAreaView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, alignItems: 'center', backgroundColor: colors.page },
  column: { flex: 1, width: '100%', maxWidth: COLUMN },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingHorizontal: GUTTER, paddingTop: 8, paddingBottom: 32 },
}));

/** The fixed foot of a screen or sheet. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  return <View style={useFooterStyles().footer}>{children}</View>;
}

const useFooterStyles = makeStyles((colors) => ({
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
}));
