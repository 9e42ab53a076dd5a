import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useDevice';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import { describeUnreadable } from '../../utils/filters/describeProblem';
import { subjectName } from '../../utils/filters/describeSelection';
import { holds, relationTo } from '../../utils/filters/editInterests';
import { TERM_GROUP, tickedGroups } from '../../utils/matching/selection';
import { GUTTER } from '../../utils/theme/theme';
import { IconButton } from '../ui/Button';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { TextField } from '../ui/TextField';
import { useChooser } from './ChooserContext';
import { FollowActions, FollowRow } from './Follow';
import { ChosenChips } from './SelectedList';

/** The terms of the open interest or of the mutes, under a field for one more. */
export function Terms(): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { draft, layout, perform } = useChooser();
  // The draft trails, which a text field cannot.
  const [typed, setTyped] = useState(draft.typed);
  const add = (): void => setTyped(perform({ type: 'addTyped' }).typed);
  const refused = draft.remark?.type === 'refused' && draft.typed.trim() !== '';
  return (
    <>
      <View style={styles.field}>
        <TextField
          label={t('termField')}
          hideLabel
          placeholder={t('termField')}
          hint={t(layout.of === 'mutes' ? 'mutedTermHint' : 'termHint')}
          error={refused ? describeUnreadable(draft.typed, language) : undefined}
          value={typed}
          onChangeText={(text) => setTyped(perform({ type: 'type', text }).typed)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
          onSubmitEditing={add}
          trailing={
            <IconButton icon="add-circle" color="accent" label={t('addTerm')} onPress={add} />
          }
        />
      </View>
      <ChosenChips group={TERM_GROUP} />
    </>
  );
}

interface SoughtProps {
  term: string;
  /** The search found no option. */
  alone: boolean;
}

function TermWishes({ term }: Pick<SoughtProps, 'term'>): ReactElement {
  const [t, language] = [useStrings('interests'), useLanguage()];
  const { catalog, draft, lists, layout, perform } = useChooser();
  const subject = { group: TERM_GROUP, id: term };
  // A lone selection has no terms, so there the wish goes to the reader's saved choices.
  if (layout.of === 'selection') return <FollowActions subject={subject} detail={t('sought')} />;
  const within = holds(lists, subject, catalog);
  return (
    <>
      <FollowRow
        name={subjectName(subject, catalog, language)}
        detail={t('sought')}
        relation={relationTo(draft.filter, subject, catalog)}
        onWish={(wish) => perform({ type: 'wish', wish, subject })}
      />
      {layout.of === 'interest' && tickedGroups(lists).length > 0 && (
        <View style={styles.within}>
          <Chip
            quiet
            label={t('within')}
            selected={within}
            onPress={() => perform({ type: within ? 'remove' : 'add', subject })}
          />
        </View>
      )}
    </>
  );
}

/** What was typed into the search, to be followed or muted as it stands. */
export function SoughtTerm({ term, alone }: SoughtProps): ReactElement | null {
  const [t, language] = [useStrings('filters'), useLanguage()];
  const unreadable = describeUnreadable(term, language);
  useAnnouncement(alone ? t('noOption') : undefined);
  if (unreadable && !alone) return null;
  return (
    <View style={styles.sought}>
      {alone && (
        <Text role="status" variant="secondary" color="muted">
          {t('noOption')}
        </Text>
      )}
      {unreadable ? (
        <Text variant="secondary" color="notice">
          {unreadable}
        </Text>
      ) : (
        <TermWishes term={term} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: GUTTER, paddingBottom: 4 },
  sought: { gap: 4, paddingHorizontal: GUTTER, paddingVertical: 16 },
  within: { alignItems: 'flex-start', marginLeft: -9 },
});
