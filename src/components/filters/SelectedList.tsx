import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { GroupKind } from '../../types/api/selection';
import { isFlatGroup } from '../../utils/filters/buildChooserRows';
import { describeChosen } from '../../utils/filters/describeSelection';
import { widen } from '../../utils/filters/editSelection';
import { GUTTER } from '../../utils/theme/metrics';
import { Chip } from '../ui/Chip';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { useChooser } from './ChooserContext';
import { GroupHeading } from './GroupHeading';
import { HiddenNote } from './HiddenNote';
import { rowLayout } from './rowLayout';
import { TextAction } from './TextAction';

/** The reader's choices by group, each removed with a tap. */
export function SelectedList({ groups }: { groups: readonly GroupKind[] }): ReactElement {
  const t = useStrings('filters');
  const language = useLanguage();
  const { offer, selection, chosen, perform } = useChooser();
  const clear = (): void =>
    perform({ type: 'fill', selection: groups.reduce(widen, selection), undoable: true });

  const group = (kind: GroupKind): ReactElement => {
    const own = chosen.filter((entry) => entry.kind === kind);
    return (
      <View key={kind}>
        <GroupHeading kind={kind} />
        <View style={rowLayout.chips}>
          {own.length === 0 && <Text color="muted">{t(`allOf.${kind}`)}</Text>}
          {own.map((entry) => {
            const name = describeChosen(entry, offer.catalog, language);
            return (
              <Chip
                key={entry.id}
                label={name}
                aria-label={t('remove', { name })}
                selected={!entry.retired}
                removable
                onPress={() => perform({ type: 'remove', kind, id: entry.id })}
              />
            );
          })}
        </View>
        {own.length > 0 && isFlatGroup(kind) && <HiddenNote kind={kind} />}
      </View>
    );
  };

  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={rowLayout.list}>
      {chosen.length === 0 ? (
        <EmptyState title={t('nothingSelected')} message={t('nothingSelectedHint')} />
      ) : (
        <>
          {groups.map(group)}
          <View style={styles.clear}>
            <TextAction label={t('clearAll')} onPress={clear} />
          </View>
        </>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  clear: { alignItems: 'flex-start', paddingHorizontal: GUTTER - 4, paddingTop: 12 },
});
