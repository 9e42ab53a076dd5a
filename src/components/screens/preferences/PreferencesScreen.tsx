import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useOffline } from '../../../hooks/useOffline';
import { usePreferences } from '../../../hooks/usePreferences';
import { useStrings } from '../../../hooks/useStrings';
import type { Selection } from '../../../types/api/selection';
import { changedGroups, settleMerges } from '../../../utils/filters/editSelection';
import { AwaitingChoices } from '../../filters/AwaitingChoices';
import { Chooser } from '../../filters/Chooser';
import { DiscardDialog } from '../../filters/DiscardDialog';
import { PreferenceNotice } from '../../filters/PreferenceNotice';
import { Screen } from '../../ui/Screen';
import { useToast } from '../../ui/ToastProvider';

export function PreferencesScreen(): ReactElement {
  const t = useStrings('preferences');
  const common = useStrings('common');
  const navigation = useNavigation();
  const toast = useToast();
  const offline = useOffline();
  const catalog = useCatalog();
  const { selection, save } = usePreferences();
  // Only the edited groups, so that the others follow what another device saves meanwhile.
  const [edits, setEdits] = useState<Partial<Selection>>({});
  const draft = useMemo(() => selection && { ...selection, ...edits }, [selection, edits]);
  const guard = useLeaveGuard(
    !!selection && !!draft && Object.keys(changedGroups(selection, draft)).length > 0,
  );

  const editor = (): ReactElement => {
    if (!catalog || !selection || !draft) return <AwaitingChoices />;
    const saveAndLeave = (): void => {
      const changes = changedGroups(selection, settleMerges(draft, catalog));
      if (Object.keys(changes).length > 0) {
        save(changes);
        toast.show({ message: t(offline ? 'savedOffline' : 'saved') });
      }
      guard.leave();
    };
    return (
      <Chooser
        catalog={catalog}
        value={draft}
        onChange={(next) => setEdits(changedGroups(selection, next))}
        action={{ label: common('save'), onPress: saveAndLeave }}
      />
    );
  };

  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()} header={<PreferenceNotice />}>
      {editor()}
      {guard.asking && <DiscardDialog onDiscard={guard.leave} onKeep={guard.stay} />}
    </Screen>
  );
}
