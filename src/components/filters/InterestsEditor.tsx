import { useIsFocused } from '@react-navigation/native';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useDraftEditor, type DraftEditor } from '../../hooks/useChooser';
import { useHardwareBack } from '../../hooks/useDevice';
import { useStrings } from '../../hooks/useLanguage';
import type { Filters } from '../../types/api/catalog';
import type { FeedFilter } from '../../types/api/selection';
import type { Layout } from '../../utils/filters/buildChooserRows';
import {
  hasOthers,
  homeOf,
  interestInFocus,
  type Draft,
  type Focus,
} from '../../utils/filters/editDraft';
import { canMute, isBlank } from '../../utils/filters/editInterests';
import type { Translate } from '../../utils/i18n/translator';
import { groupsOf, idsIn, TERM_GROUP } from '../../utils/matching/selection';
import { Chooser } from './Chooser';
import { HiddenArticles } from './HiddenArticles';

/** The title of a view, and where its Back leads. The view that the chooser opens on has neither. */
function placeOf(draft: Draft, t: Translate<'interests'>): { title: string; up: Focus } | null {
  const { filter, focus } = draft;
  if (focus.view === 'hidden') return { title: t('hidden'), up: { view: 'mutes' } };
  if (focus.view === 'mutes') return { title: t('mutes'), up: homeOf(filter) };
  if (focus.view !== 'interest' || !hasOthers(draft)) return null;
  const place = filter.interests.findIndex(({ id }) => id === focus.id) + 1;
  const title = place > 0 ? t('position', { place, most: filter.interests.length }) : t('fresh');
  return { title, up: homeOf(filter) };
}

interface Ending {
  /** The footer's one button. */
  label: string;
  onDone: (filter: FeedFilter) => void;
}

/** Its parts are settled when it opens, so that none comes or goes under the finger. */
function OpenView({ editor, ...ending }: Ending & { editor: DraftEditor }): ReactElement {
  const { catalog, draft } = editor;
  const [opened] = useState(draft);
  const muting = draft.focus.view === 'mutes';
  const layout = useMemo((): Layout => {
    const groups = [...groupsOf(catalog), TERM_GROUP];
    const open = interestInFocus(opened);
    const isOffered = (id: string): boolean =>
      canMute(id) || idsIn(opened.filter.muted, id).length > 0;
    return muting
      ? { of: 'mutes', groups: groups.filter(isOffered), startingPoints: false }
      : { of: 'interest', groups, startingPoints: !!open && (isBlank(open) || !hasOthers(opened)) };
  }, [catalog, opened, muting]);
  return <Chooser editor={editor} layout={layout} {...ending} />;
}

interface Props extends Ending {
  catalog: Filters;
  value: FeedFilter;
  onChange: (filter: FeedFilter) => void;
  opensOn?: Focus;
  /** Back from the view that it opened on. */
  onLeave: () => void;
  /** Draws the screen around it. Without a `title`, the screen keeps its own. */
  frame: (parts: { title?: string; onBack: () => void; children: ReactNode }) => ReactElement;
}

/** Edits all of a reader's interests and mutes. With one interest, it is the plain chooser. */
export function InterestsEditor(props: Props): ReactElement {
  const { catalog, value, onChange, opensOn, onLeave, frame, ...ending } = props;
  const t = useStrings('interests');
  const editor = useDraftEditor(catalog, value, onChange, opensOn);
  const { draft, moves, perform } = editor;
  const place = placeOf(draft, t);
  const staysInside = place && !(opensOn && moves === 0);
  const onBack = staysInside ? () => void perform({ type: 'open', focus: place.up }) : onLeave;
  // An article can lie on top, and Back is then its own.
  useHardwareBack(useIsFocused() ? onBack : undefined);

  return frame({
    title: place?.title,
    onBack,
    children:
      draft.focus.view === 'hidden' ? (
        <HiddenArticles
          catalog={catalog}
          filter={value}
          onEdit={() => perform({ type: 'open', focus: { view: 'mutes' } })}
        />
      ) : (
        <OpenView key={moves} editor={editor} {...ending} />
      ),
  });
}
