import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import type { TabParams } from '../../types/navigation';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ScreenBoundary } from './ScreenBoundary';
import { TabBar } from './TabBar';
import { UnsentChanges } from './UnsentChanges';

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenBoundary>{children}</ScreenBoundary>}
      tabBar={(props) => (
        <>
          <UnsentChanges />
          <TabBar {...props} />
        </>
      )}
    >
      <Tab.Screen name="Feed" component={FeedScreen} />
      <Tab.Screen name="Search" component={SearchScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
