import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useDevice';
import { makeStyles } from '../../hooks/useTheme';
import { GUTTER, RADIUS, TARGET } from '../../utils/theme/theme';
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
  /** Small and centred, for a label that stays on every screen. */
  slim?: boolean;
}

export function Banner(props: Props): ReactElement {
  const { message, tone = 'notice', icon, action, inset, slim } = props;
  const styles = useStyles();
  const color = COLORS[tone];
  useAnnouncement(tone === 'danger' ? message : undefined);
  return (
    <View style={[styles.banner, styles[tone], inset && styles.inset]}>
      <View style={[styles.words, slim && styles.slimWords]}>
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          role={tone === 'danger' ? 'alert' : 'status'}
          aria-live="polite"
          variant={slim ? 'meta' : 'secondary'}
          strong={slim}
          color={color}
          maxFontSizeMultiplier={slim ? 1.3 : undefined}
          style={[styles.message, slim && styles.centred]}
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
  slimWords: { paddingVertical: 4 },
  message: { flex: 1 },
  centred: { textAlign: 'center' },
  action: { minHeight: TARGET, minWidth: TARGET, maxWidth: '100%', justifyContent: 'center' },
  actionLabel: { paddingVertical: 8, textDecorationLine: 'underline' },
}));
