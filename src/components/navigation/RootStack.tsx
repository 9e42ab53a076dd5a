import { useIsFocused, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useReducedMotion } from '../../hooks/useDevice';
import type { StackParams } from '../../types/navigation';
import { ArticleDetailScreen } from '../screens/articleDetail/ArticleDetailScreen';
import { JournalsScreen } from '../screens/journals/JournalsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PicksScreen } from '../screens/picks/PicksScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { PasswordScreen } from '../screens/settings/PasswordScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

export const linking: LinkingOptions<StackParams> = {
  prefixes: ['neurodigest://'],
  config: {
    // Puts the tabs under a deep link, so that Back leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Welcome: 'welcome',
      Onboarding: 'onboarding',
      Tabs: { screens: { Feed: 'feed', Search: 'search', Saved: 'saved', Settings: 'settings' } },
      Article: 'article/:id',
      Picks: 'picks',
      Preferences: 'settings/preferences',
      Journals: 'settings/journals',
      Password: 'settings/password',
      About: 'settings/about',
    },
  },
};

const ON_WEB = Platform.OS === 'web';

/**
 * On the web the stack takes a covered screen out of the layout, unless the one above is
 * transparent. A list there would measure every row as empty, lose its place and page without end.
 */
const PRESENTATION = ON_WEB ? 'transparentModal' : 'card';

/** Hides a covered screen on the web, from the keyboard too, while it keeps its layout. */
function StackScene({ children }: { children: ReactNode }): ReactElement {
  const covered = !useIsFocused() && ON_WEB;
  return <View style={[styles.scene, covered && styles.covered]}>{children}</View>;
}

/** The gate: a screen exists only in the stage of the app that it belongs to. */
export function RootStack(): ReactElement {
  const { stage } = useAppStatus();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        presentation: PRESENTATION,
        animation: useReducedMotion() ? 'none' : 'default',
      }}
      screenLayout={({ children }) => (
        <StackScene>
          <ScreenBoundary>{children}</ScreenBoundary>
        </StackScene>
      )}
    >
      {stage === 'welcome' && <Stack.Screen name="Welcome" component={WelcomeScreen} />}
      {stage === 'onboarding' && <Stack.Screen name="Onboarding" component={OnboardingScreen} />}
      {stage === 'reading' && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Article"
            component={ArticleDetailScreen}
            getId={({ params }) => params.id}
          />
          <Stack.Screen name="Picks" component={PicksScreen} />
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="Journals" component={JournalsScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  scene: { flex: 1 },
  covered: { visibility: 'hidden' } as ViewStyle,
});
