import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import type { ExplainedGroup } from '../../../utils/articles/explainMatch';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

const LOOKS = {
  matched: { icon: 'checkmark-circle', color: 'accent' },
  notNarrowed: { icon: 'checkmark-circle-outline', color: 'muted' },
  excluded: { icon: 'close-circle', color: 'notice' },
} as const;

export function GroupVerdict({ group }: { group: ExplainedGroup }): ReactElement {
  const t = useStrings('article');
  const { icon, color } = LOOKS[group.verdict];
  return (
    <View style={styles.group}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.words}>
        <View>
          <Text variant="secondary" strong heading={2}>
            {group.label}
          </Text>
          <Text variant="meta" color={color}>
            {t(`why.${group.verdict}`, { choices: group.choices.join(', ') })}
          </Text>
        </View>
        {group.tags.length === 0 && <Text variant="secondary">{t('why.untagged')}</Text>}
        {group.tags.map(({ label, grounds }, place) => (
          <View key={place}>
            <Text variant="secondary">{label}</Text>
            {grounds.map(({ basis, details }) => (
              <Text key={basis} variant="meta" color="muted">
                {t(`why.bases.${basis}`)}
                {details.length > 0 && `: “${details.join('”, “')}”`}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  words: { flex: 1, gap: 8 },
});
