import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ThemeContext, themes } from '../../hooks/useTheme';
import type { AppStore } from '../../utils/store/createAppStore';
import { OverlayProvider } from '../ui/Overlay';

interface Props {
  store: AppStore['store'];
  children: ReactNode;
}

export function AppProviders({ store, children }: Props): ReactElement {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  return (
    <Provider store={store}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <OverlayProvider>{children}</OverlayProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </ThemeContext>
    </Provider>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
