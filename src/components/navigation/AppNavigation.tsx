import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, StatusBar } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { useNotificationTap } from '../../hooks/useNotifications';
import { makeStyles, useTheme } from '../../hooks/useTheme';
import type { StackParams } from '../../types/navigation';
import { Banner } from '../ui/Banner';
import { ToastProvider } from '../ui/ToastProvider';
import { linking, RootStack } from './RootStack';

/** Keeps every screen clear of the status bar and the keyboard, under the app-wide notices. */
function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const t = useStrings('common');
  const { sample, storageFailed } = useAppStatus();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <StatusBar barStyle={useTheme().dark ? 'light-content' : 'dark-content'} />
      <SafeAreaView role="main" edges={['top', 'left', 'right']} style={styles.page}>
        {sample && <Banner slim message={t('sample')} />}
        {storageFailed && <Banner tone="danger" message={t('storageFailed')} />}
        {children}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
}));

export function AppNavigation(): ReactElement | null {
  const { stage } = useAppStatus();
  const { colors, dark } = useTheme();
  const t = useStrings('common');
  const language = useLanguage();
  const navigation = useNavigationContainerRef<StackParams>();
  const [ready, setReady] = useState(false);

  const openFeed = useCallback(
    () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true }),
    [navigation],
  );
  useNotificationTap(ready && stage === 'reading' ? openFeed : null);

  useEffect(() => {
    globalThis.document?.documentElement.setAttribute('lang', language);
  }, [language]);

  const theme = useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [colors, dark],
  );

  if (stage === 'starting') return null;
  return (
    <AppFrame>
      <NavigationContainer
        ref={navigation}
        theme={theme}
        linking={linking}
        documentTitle={{ formatter: () => t('appName') }}
        onReady={() => setReady(true)}
      >
        {/* Keyed, so that no toast, Undo or screen outlives the session that it belongs to. */}
        <ToastProvider key={stage === 'welcome' ? 'none' : 'session'}>
          <RootStack />
        </ToastProvider>
      </NavigationContainer>
    </AppFrame>
  );
}
