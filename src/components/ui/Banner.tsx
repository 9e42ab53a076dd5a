import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { GUTTER, RADIUS, TARGET } from '../../utils/theme/metrics';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const COLORS = { notice: 'notice', info: 'accent', danger: 'danger' } as const;

interface Props {
  message: string;
  tone?: keyof typeof COLORS;
  icon?: IconName;
  action?: Action | Action[];
  /** Rounded, for use inside a padded column; otherwise it runs from edge to edge. */
  inset?: boolean;
}

export function Banner({ message, tone = 'notice', icon, action, inset }: Props): ReactElement {
  const styles = useStyles();
  const color = COLORS[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, styles[tone], inset && styles.inset]}>
      <View style={styles.words}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          variant="secondary"
          color={color}
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {[action ?? []].flat().map(({ label, onPress }) => (
        <Touchable key={label} onPress={onPress} style={styles.action}>
          <Text variant="secondary" strong color={color} style={styles.actionLabel}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: GUTTER,
  },
  notice: { backgroundColor: colors.noticeGround },
  info: { backgroundColor: colors.tint },
  danger: { borderWidth: 1, borderColor: colors.danger, backgroundColor: colors.raised },
  inset: { paddingHorizontal: 12, borderRadius: RADIUS },
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingVertical: 8,
  },
  message: { flex: 1 },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { paddingVertical: 8, textDecorationLine: 'underline' },
}));
