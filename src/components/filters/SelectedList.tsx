import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import type { GroupId } from '../../types/api/selection';
import { aboutGroup, describeChosen, listChosen } from '../../utils/filters/describeSelection';
import { isFlat } from '../../utils/filters/offerChoices';
import { formats } from '../../utils/i18n/formats';
import { idsIn, TERM_GROUP } from '../../utils/matching/selection';
import { GUTTER } from '../../utils/theme/theme';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { GroupHeading, HiddenNote, TextAction } from './GroupRows';
import { rowLayout } from './RowList';

/** A group's choices, each removed with a tap. A mute shows how many recent articles it hid. */
export function ChosenChips({ group }: { group: GroupId }): ReactElement {
  const [t, language] = [useStrings('filters'), useLanguage()];
  const { catalog, lists, layout, counts, perform } = useChooser();
  const muting = layout.of === 'mutes';
  return (
    <View style={rowLayout.chips}>
      {listChosen(lists, catalog, group).map((chosen) => {
        const name = describeChosen(chosen, catalog, language);
        const count = muting ? counts?.muted.each[group]?.[chosen.id] : undefined;
        const spoken = count === undefined ? name : t('withCount', { name, count });
        return (
          <Chip
            key={chosen.id}
            removable
            label={name}
            aria-label={t('remove', { name: spoken })}
            selected={!chosen.retired}
            muting={muting}
            count={count === undefined ? undefined : formats(language).number(count)}
            onPress={() => perform({ type: 'remove', subject: chosen })}
          />
        );
      })}
    </View>
  );
}

export function SelectedList(): ReactElement {
  const [t, interests, language] = [useStrings('filters'), useStrings('interests'), useLanguage()];
  const { catalog, offer, lists, layout, perform } = useChooser();
  const muting = layout.of === 'mutes';
  const isTicked = (group: GroupId): boolean => idsIn(lists, group).length > 0;

  const drawGroup = (group: GroupId): ReactElement | null => {
    const narrows = !muting && group !== TERM_GROUP;
    if (!narrows && !isTicked(group)) return null;
    return (
      <View key={group}>
        <GroupHeading group={group} />
        <ChosenChips group={group} />
        {!isTicked(group) && (
          <Text color="muted" style={rowLayout.padded}>
            {t('allOf', aboutGroup(catalog, group, language))}
          </Text>
        )}
        {narrows && isTicked(group) && isFlat(offer, group) && <HiddenNote group={group} />}
      </View>
    );
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={rowLayout.list}>
      {layout.groups.some(isTicked) ? (
        <>
          {layout.groups.map(drawGroup)}
          <View style={styles.clear}>
            <TextAction
              label={t('clearAll')}
              onPress={() => perform({ type: 'clear', groups: layout.groups })}
            />
          </View>
        </>
      ) : (
        <EmptyState
          title={muting ? interests('nothingMuted') : t('nothingSelected')}
          message={muting ? interests('aboutMutes') : t('nothingSelectedHint')}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'flex-start', paddingHorizontal: GUTTER - 4, paddingTop: 12 },
});
