import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useKeyboardShown } from '../../hooks/useKeyboardShown';
import { useStrings } from '../../hooks/useStrings';
import type { TabParams } from '../../types/navigation';
import { COLUMN } from '../../utils/theme/metrics';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ICONS = { Feed: 'newspaper', Search: 'search', Saved: 'star', Settings: 'settings' } as const;

/** Our own bar, since the stock one has a fixed height that clips large text. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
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
