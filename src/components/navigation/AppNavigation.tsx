import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useLanguage } from '../../hooks/useLanguage';
import { useNotificationTap } from '../../hooks/useNotifications';
import { useStrings } from '../../hooks/useStrings';
import { useTheme } from '../../hooks/useTheme';
import type { StackParams } from '../../types/navigation';
import { ToastProvider } from '../ui/ToastProvider';
import { AppFrame } from './AppFrame';
import { linking, RootStack } from './RootStack';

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
