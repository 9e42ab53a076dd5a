import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { useUnsentChanges } from '../../hooks/useAppStatus';
import { useKeyboardShown } from '../../hooks/useDevice';
import { useStrings } from '../../hooks/useLanguage';
import { makeStyles } from '../../hooks/useTheme';
import type { TabParams } from '../../types/navigation';
import { COLUMN } from '../../utils/theme/theme';
import { FeedScreen } from '../screens/feed/FeedScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { Banner } from '../ui/Banner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ScreenBoundary } from './ScreenBoundary';

const ICONS = { Feed: 'newspaper', Search: 'search', Saved: 'star', Settings: 'settings' } as const;

/** Stands above the tabs, where it moves no row under a finger as it comes and goes. */
function UnsentChanges(): ReactElement | null {
  const t = useStrings('common');
  const { count, heldUpBy } = useUnsentChanges();
  if (!heldUpBy) return null;
  const message = t('unsent', { count, reason: t(`problems.${heldUpBy}`) });
  return <Banner icon="cloud-upload-outline" message={message} />;
}

/** Our own bar, since the stock one has a fixed height that clips large text. */
function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  const styles = useStyles();
  const t = useStrings('common');
  if (useKeyboardShown()) return null;
  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParams;
          const selected = index === state.index;
          const color = selected ? 'accent' : 'muted';
          const open = (): void => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            if (!selected) navigation.navigate(name);
          };
          return (
            <Touchable
              key={route.key}
              // VoiceOver announces nothing for the role of a tab.
              role={Platform.OS === 'ios' ? 'button' : 'tab'}
              aria-selected={selected}
              onPress={open}
              style={styles.tab}
            >
              <Icon name={selected ? ICONS[name] : `${ICONS[name]}-outline`} color={color} />
              <Text
                variant="meta"
                strong={selected}
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.3}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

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

const useStyles = makeStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.page,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
}));
