import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/useTheme';
import { RADIUS, TARGET } from '../../utils/theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; lang?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** One choice out of a few. The segments wrap when large text leaves them no room. */
export function Segmented<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              <Text
                variant="secondary"
                strong
                color={chosen ? 'accent' : 'muted'}
                lang={option.lang}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.hairline,
    backgroundColor: colors.raised,
  },
  target: { flexGrow: 1, maxWidth: '100%', minHeight: TARGET, padding: 4 },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderWidth: 1,
    borderRadius: RADIUS - 3,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tint },
}));
