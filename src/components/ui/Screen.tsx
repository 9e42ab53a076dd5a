import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { makeStyles } from '../../hooks/makeStyles';
import { COLUMN, GUTTER } from '../../utils/theme/metrics';
import { Footer } from './Footer';
import { ToastOutlet } from './ToastProvider';
import { TopBar, type TopBarProps } from './TopBar';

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
