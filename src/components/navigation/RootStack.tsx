import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useAppStatus } from '../../hooks/useAppStatus';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import type { StackParams } from '../../types/navigation';
import { ArticleDetailScreen } from '../screens/articleDetail/ArticleDetailScreen';
import { JournalsScreen } from '../screens/journals/JournalsScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { PreferencesScreen } from '../screens/preferences/PreferencesScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { PRESENTATION, StackScene } from './StackScene';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackParams>();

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
          <Stack.Screen name="Preferences" component={PreferencesScreen} />
          <Stack.Screen name="Journals" component={JournalsScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
