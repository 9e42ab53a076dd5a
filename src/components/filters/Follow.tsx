import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../hooks/useCatalog';
import { useSavedFilter, useSaveFilter } from '../../hooks/useInterests';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import type { FeedFilter, Selection } from '../../types/api/selection';
import { describeProblem, describeUnreadable } from '../../utils/filters/describeProblem';
import { subjectName } from '../../utils/filters/describeSelection';
import {
  isBlank,
  keepSelection,
  relationTo,
  WISHES,
  type Subject,
  type Wish,
} from '../../utils/filters/editInterests';
import { TERM_GROUP } from '../../utils/matching/selection';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';
import { useToast } from '../ui/ToastProvider';

const DONE = {
  follow: 'followed',
  unfollow: 'unfollowed',
  mute: 'nowMuted',
  unmute: 'unmuted',
} as const;

const takesAll = ({ interests }: FeedFilter): boolean => interests.some(isBlank);

interface Following {
  grant: (wish: Wish, subject: Subject, name: string) => void;
  /** Makes a temporary filter the reader's only interest, or one more. */
  keep: (selection: Selection) => void;
}

/** Changes the saved choices at once, with a toast that can undo it or says why it cannot be. */
export function useFollowing(): Following {
  const t = useStrings('following');
  const [catalog, language, toast] = [useCatalog(), useLanguage(), useToast()];
  const [filter, save] = [useSavedFilter(), useSaveFilter()];

  const tell = (saved: ReturnType<typeof save>, message: string): void =>
    toast.show(
      'problem' in saved
        ? { message: describeProblem(saved.problem, language) }
        : { message, undo: saved.undo },
    );

  return {
    grant(wish, subject, name) {
      if (!filter || !catalog) return;
      const after = WISHES[wish](filter, subject, catalog);
      const widened = wish === 'unfollow' && !takesAll(filter) && takesAll(after);
      const idle = wish === 'follow' && takesAll(filter);
      const words = widened ? 'unfollowedLast' : idle ? 'followedAmongAll' : DONE[wish];
      tell(save(filter, after), t(words, { name }));
    },
    keep(selection) {
      if (!filter) return;
      const after = keepSelection(filter, selection);
      tell(save(filter, after, true), t(after.interests.length > 1 ? 'keptBeside' : 'kept'));
    },
  };
}

interface RowProps {
  name: string;
  /** What kind of thing it is, beneath its name. */
  detail?: string;
  relation: ReturnType<typeof relationTo>;
  onWish: (wish: Wish) => void;
}

/** A name with its two switches, each lit while it holds. */
export function FollowRow({ name, detail, relation, onWish }: RowProps): ReactElement {
  const t = useStrings('following');
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Text variant="secondary">{name}</Text>
        {!!detail && (
          <Text variant="meta" color="muted">
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.switches}>
        <Chip
          quiet
          label={t(relation === 'followed' ? 'following' : 'follow')}
          aria-label={t('followName', { name })}
          selected={relation === 'followed'}
          onPress={() => onWish(relation === 'followed' ? 'unfollow' : 'follow')}
        />
        <Chip
          muting
          quiet
          label={t(relation === 'muted' ? 'muted' : 'mute')}
          aria-label={t('muteName', { name })}
          selected={relation === 'muted'}
          onPress={() => onWish(relation === 'muted' ? 'unmute' : 'mute')}
        />
      </View>
    </View>
  );
}

interface Props extends Partial<Pick<RowProps, 'name' | 'detail'>> {
  subject: Subject;
}

/** Follows or mutes in the saved choices with one tap. A term that cannot be read gets no row. */
export function FollowActions({ subject, ...words }: Props): ReactElement | null {
  const [catalog, language, filter] = [useCatalog(), useLanguage(), useSavedFilter()];
  const { grant } = useFollowing();
  if (!catalog || !filter) return null;
  if (subject.group === TERM_GROUP && describeUnreadable(subject.id, language)) return null;
  const name = words.name ?? subjectName(subject, catalog, language);
  return (
    <FollowRow
      name={name}
      detail={words.detail}
      relation={relationTo(filter, subject, catalog)}
      onWish={(wish) => grant(wish, subject, name)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96, paddingVertical: 6 },
  switches: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 4, maxWidth: '100%' },
});
