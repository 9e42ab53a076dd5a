import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { AppNavigation } from '../src/components/navigation/AppNavigation';
import { AppProviders } from '../src/components/navigation/AppProviders';
import { ToastProvider } from '../src/components/ui/ToastProvider';
import { settle, signedInStore, testStore, type StoreOptions } from './testStore';

const Stack = createNativeStackNavigator();
const Elsewhere = () => null;

async function mount(element: ReactElement, options: StoreOptions & { signedIn?: boolean }) {
  const app = await (options.signedIn === false ? testStore(options) : signedInStore(options));
  render(<AppProviders store={app.store}>{element}</AppProviders>);
  await act(settle);
  return app;
}

/** One screen or part, signed in. `navigation.getCurrentRoute()` tells where it led. */
export async function renderScreen(
  element: ReactElement,
  options: StoreOptions & { params?: object } = {},
) {
  const navigation = createNavigationContainerRef();
  const app = await mount(
    <NavigationContainer ref={navigation}>
      <ToastProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tested" initialParams={options.params}>
            {() => element}
          </Stack.Screen>
          {['Tabs', 'Article', 'Picks', 'Preferences', 'Journals', 'Password', 'About'].map(
            (name) => (
              <Stack.Screen key={name} name={name} component={Elsewhere} />
            ),
          )}
        </Stack.Navigator>
      </ToastProvider>
    </NavigationContainer>,
    options,
  );
  return { ...app, navigation };
}

/** The whole app, signed in unless `signedIn` is false. */
export function renderApp(options: StoreOptions & { signedIn?: boolean } = {}) {
  return mount(<AppNavigation />, options);
}
