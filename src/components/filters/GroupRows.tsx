import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import type { GroupId } from '../../types/api/selection';
import { explainKey } from '../../utils/filters/buildChooserRows';
import { steadyCount } from '../../utils/filters/describeEffect';
import { aboutGroup, describeGroup } from '../../utils/filters/describeSelection';
import { isFlat } from '../../utils/filters/offerChoices';
import { groupLabel } from '../../utils/filters/optionLabels';
import { idsIn, TERM_GROUP } from '../../utils/matching/selection';
import { GUTTER, TARGET } from '../../utils/theme/theme';
import type { Action } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { useChooser } from './ChooserContext';
import { rowLayout } from './RowList';

interface TextActionProps extends Action {
  icon?: IconName;
  'aria-expanded'?: boolean;
}

/** A quiet button that sits in a line of chips. */
export function TextAction({ label, icon, ...props }: TextActionProps): ReactElement {
  return (
    <Touchable style={styles.action} {...props}>
      {icon && <Icon name={icon} size={18} color="accent" />}
      <Text variant="secondary" strong color="accent" style={styles.shrinking}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Foldable {
  group: GroupId;
  onFold: (key: string) => void;
}

interface FaceProps extends Foldable {
  label: string;
  value: string;
  color: 'accent' | 'notice' | 'muted';
  open: boolean;
}

const GroupFace = memo(function GroupFace({ label, value, color, open, ...props }: FaceProps) {
  return (
    <Touchable
      aria-label={`${label}: ${value}`}
      aria-expanded={open}
      onPress={() => props.onFold(props.group)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="cardTitle">{label}</Text>
        {/* One line while open, since a second would push the chips from under the finger. */}
        <Text variant="secondary" color={color} numberOfLines={open ? 1 : undefined}>
          {value}
        </Text>
      </View>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="ink" />
    </Touchable>
  );
});

/** One of the rows that the chooser opens on, stating its value. */
export function GroupRow(props: Foldable & { open: boolean }): ReactElement {
  const [t, interests, language] = [useStrings('filters'), useStrings('interests'), useLanguage()];
  const { catalog, lists, layout } = useChooser();
  const value = describeGroup(lists, catalog, props.group, language);
  const muting = layout.of === 'mutes';
  const empty = props.group === TERM_GROUP ? interests('anyTerm') : t('all');
  return (
    <GroupFace
      {...props}
      label={groupLabel(catalog, props.group, language)}
      value={value ?? (muting ? interests('none') : empty)}
      color={value ? (muting ? 'notice' : 'accent') : 'muted'}
    />
  );
}

export function GroupHeading({ group }: { group: GroupId }): ReactElement {
  const language = useLanguage();
  return (
    <Text variant="overline" color="muted" heading={2} style={rowLayout.heading}>
      {groupLabel(useChooser().catalog, group, language)}
    </Text>
  );
}

export function GroupActions(props: Foldable & { explained: boolean }): ReactElement {
  const { group, explained, onFold } = props;
  const [t, language] = [useStrings('filters'), useLanguage()];
  const { catalog, offer, lists, layout, showCounts, perform } = useChooser();
  return (
    <View style={rowLayout.chips}>
      {layout.of !== 'mutes' && (
        <>
          <Chip
            label={t('selectAll')}
            aria-label={`${t('selectAll')}: ${t('allOf', aboutGroup(catalog, group, language))}`}
            selected={idsIn(lists, group).length === 0}
            onPress={() => perform({ type: 'selectAll', group })}
          />
          <TextAction
            label={t('leaveSomeOut')}
            onPress={() => perform({ type: 'leaveSomeOut', group })}
          />
        </>
      )}
      {isFlat(offer, group) && (
        <TextAction
          label={t('explain')}
          icon={explained ? 'information-circle' : 'information-circle-outline'}
          aria-expanded={explained}
          onPress={() => onFold(explainKey(group))}
        />
      )}
      {showCounts && (
        <Text variant="meta" color="muted" style={styles.legend}>
          {t('countsLegend')}
        </Text>
      )}
    </View>
  );
}

/**
 * Warns that narrowing a group hides the articles without a value in it. The words never change
 * and the count has its own room, so that nothing beneath it moves.
 */
export function HiddenNote({ group }: { group: GroupId }): ReactElement {
  const [t, language] = [useStrings('filters'), useLanguage()];
  const { catalog, lists, counts, showCounts } = useChooser();
  const narrowed = idsIn(lists, group).length > 0;
  const count = narrowed ? counts?.hiddenUntagged[group] : undefined;
  const color = narrowed ? 'notice' : 'muted';
  return (
    <View accessible aria-live="polite" style={styles.note}>
      <Icon name="eye-off-outline" size={16} color={color} />
      <Text variant="meta" color={color} style={styles.words}>
        {t('hides', aboutGroup(catalog, group, language))}
      </Text>
      {showCounts && (
        <Text variant="meta" strong color={color} style={styles.count}>
          {steadyCount(count, 4, language)}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  shrinking: { flexShrink: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  words: { flex: 1 },
  legend: { width: '100%', paddingVertical: 4 },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 6,
  },
  count: { flexShrink: 0, paddingRight: 11, fontVariant: ['tabular-nums'] },
});
