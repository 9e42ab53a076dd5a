import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useSavedFilter, useSaveFilter } from '../../../hooks/useInterests';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useSaveOutcome } from '../../../hooks/usePreferences';
import type { Edit } from '../../../types/api/preferences';
import type { FeedFilter } from '../../../types/api/selection';
import type { StackProps } from '../../../types/navigation';
import { describeProblem } from '../../../utils/filters/describeProblem';
import { filterEdits, withEdits } from '../../../utils/filters/editInterests';
import { settleMerges } from '../../../utils/filters/editSelection';
import { InterestsEditor } from '../../filters/InterestsEditor';
import { AwaitingChoices, DiscardDialog } from '../../filters/PreferenceNotice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/ToastProvider';

export function PreferencesScreen(): ReactElement {
  const [t, common, language] = [useStrings('preferences'), useStrings('common'), useLanguage()];
  const [navigation, toast] = [useNavigation(), useToast()];
  const { params } = useRoute<StackProps<'Preferences'>['route']>();
  const catalog = useCatalog();
  const saved = useSavedFilter();
  const [save, awaitOutcome] = [useSaveFilter(), useSaveOutcome()];
  // Only the edits, so that the rest follows what another device saves meanwhile.
  const [edits, setEdits] = useState<Edit[]>([]);
  const draft = useMemo(() => saved && withEdits(saved, edits), [saved, edits]);
  const guard = useLeaveGuard(edits.length > 0);
  const leave = (): void => navigation.goBack();

  if (!catalog || !saved || !draft) {
    return (
      <Screen title={t('title')} onBack={leave}>
        <AwaitingChoices />
      </Screen>
    );
  }

  const saveAndLeave = async ({ interests, muted }: FeedFilter): Promise<void> => {
    const settled = {
      interests: interests.map((interest) => settleMerges(interest, catalog)),
      muted: settleMerges(muted, catalog),
    };
    const result = save(saved, settled, true);
    if ('problem' in result)
      return toast.show({ message: describeProblem(result.problem, language) });
    guard.leave();
    if (filterEdits(saved, settled).length === 0) return;
    // An edit that did not stand has a notice of its own.
    const outcome = await awaitOutcome();
    if (outcome) toast.show({ message: t(outcome) });
  };

  return (
    <InterestsEditor
      catalog={catalog}
      value={draft}
      onChange={(next) => setEdits(filterEdits(saved, next))}
      opensOn={params?.view === 'hidden' ? { view: 'hidden' } : undefined}
      label={common('save')}
      onDone={(filter) => void saveAndLeave(filter)}
      onLeave={leave}
      frame={({ title = t('title'), onBack, children }) => (
        <Screen title={title} onBack={onBack}>
          {children}
          {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
        </Screen>
      )}
    />
  );
}
