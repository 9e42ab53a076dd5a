import type { ReactElement } from 'react';
import { useAnnouncement } from '../../hooks/useDevice';
import { useLanguage } from '../../hooks/useLanguage';
import { usePreferenceNotice } from '../../hooks/usePreferences';
import type { Language } from '../../types/api/common';
import { suggestWidening } from '../../utils/filters/describeEffect';
import { describeProblem } from '../../utils/filters/describeProblem';
import {
  aboutGroup,
  describeChosen,
  hasChanged,
  interestName,
  listChosen,
  listExceptions,
  subjectName,
} from '../../utils/filters/describeSelection';
import type { Remark } from '../../utils/filters/editDraft';
import { canMute } from '../../utils/filters/editInterests';
import { translator } from '../../utils/i18n/translator';
import { Banner } from '../ui/Banner';
import type { Action } from '../ui/Button';
import { useChooser, type ChooserState } from './ChooserContext';
import { PreferenceNotice } from './PreferenceNotice';

interface Note {
  message: string;
  tone?: 'info';
  action?: Action;
}

function wordRemark(remark: Remark, { catalog }: ChooserState, language: Language): string {
  const [t, interests] = [translator(language, 'filters'), translator(language, 'interests')];
  switch (remark.type) {
    case 'backToAll':
      return t('backToAll', aboutGroup(catalog, remark.group, language));
    case 'replaced':
      return t('replaced');
    case 'added':
      return interests('added');
    case 'deleted':
      return interests('deleted', { name: interestName(remark.interest, catalog, language) });
    case 'wish': {
      const name = remark.subjects.map((each) => subjectName(each, catalog, language)).join(', ');
      return interests(`onSaving.${remark.wish}`, { name });
    }
    case 'refused':
      return describeProblem(remark.problem, language);
  }
}

/** What the last gesture did, with its undo, or why it did nothing. */
function onGesture(chooser: ChooserState, language: Language): Note | undefined {
  const { remark } = chooser.draft;
  if (!remark) return undefined;
  const message = wordRemark(remark, chooser, language);
  if (remark.type === 'refused') return { message };
  const label = translator(language, 'common')('undo');
  return {
    message,
    tone: 'info',
    action: { label, onPress: () => chooser.perform({ type: 'undo' }) },
  };
}

/** The choices that a curator has retired, merged or stopped reading. */
function onChanges(
  chooser: ChooserState,
  language: Language,
  onPress: () => void,
): Note | undefined {
  const { catalog, lists, layout } = chooser;
  const t = translator(language, 'filters');
  const changed = layout.groups.flatMap((id) => listChosen(lists, catalog, id)).filter(hasChanged);
  if (changed.length === 0) return undefined;
  const names = changed.map((entry) => describeChosen(entry, catalog, language)).join(', ');
  return { message: t('changedChoices', { names }), action: { label: t('review'), onPress } };
}

/** "All except" also hides what is unclassified, where the reader most likely means a mute. */
function onLeavingOut(chooser: ChooserState, language: Language): Note | undefined {
  const { catalog, lists, layout, counts, perform } = chooser;
  const t = translator(language, 'interests');
  for (const group of layout.of === 'interest' ? layout.groups.filter(canMute) : []) {
    const [ids, count] = [listExceptions(lists, catalog, group), counts?.hiddenUntagged[group]];
    if (ids.length === 0 || !count) continue;
    const names = ids.map((id) => subjectName({ group, id }, catalog, language)).join(', ');
    const onPress = (): unknown => perform({ type: 'muteInstead', group, ids });
    return {
      message: t('leavingOutHides', { count }),
      action: { label: t('muteInstead', { names }), onPress },
    };
  }
  return undefined;
}

/** The one tap out of a selection that brings little or nothing. */
function onTooFew(chooser: ChooserState, language: Language): Note | undefined {
  const { catalog, lists, layout, counts, draft, perform } = chooser;
  const t = translator(language, 'filters');
  const widening =
    draft.focus.view === 'interest' && counts && suggestWidening(counts, lists, catalog);
  if (!widening) return undefined;
  if (widening === 'several') {
    const onPress = (): unknown => perform({ type: 'clear', groups: layout.groups });
    return { message: t('widenSeveral'), action: { label: t('clearAll'), onPress } };
  }
  const { group, gain } = widening;
  const label = t('allowAll', { ...aboutGroup(catalog, group, language), gain });
  return {
    message: t('tooNarrow'),
    action: { label, onPress: () => perform({ type: 'selectAll', group }) },
  };
}

/** One note at a time, the most pressing, so that notes never crowd out the list. */
export function ChooserRemarks({ onReview }: { onReview?: () => void }): ReactElement | null {
  const [chooser, language] = [useChooser(), useLanguage()];
  const { notice } = usePreferenceNotice();
  const said = onGesture(chooser, language);
  useAnnouncement(said?.message);
  if (!said && notice && chooser.layout.of !== 'selection') return <PreferenceNotice />;
  const note =
    said ??
    (onReview && onChanges(chooser, language, onReview)) ??
    onLeavingOut(chooser, language) ??
    onTooFew(chooser, language);
  return note ? <Banner {...note} /> : null;
}
