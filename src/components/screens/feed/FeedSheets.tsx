import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useFeedActions, type Feed } from '../../../hooks/useFeed';
import { useInterests } from '../../../hooks/useInterests';
import { useStrings } from '../../../hooks/useLanguage';
import { countUnread } from '../../../utils/articles/feedReads';
import { Icon } from '../../ui/Icon';
import { Divider, LinkRow, RowLabel, rowStyles, SwitchRow } from '../../ui/Rows';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { Touchable } from '../../ui/Touchable';
import { useUpdatedText } from './FeedNotices';

/** The tools for working through the list. Each does its job and closes the sheet. */
export function ListSheet({ feed, onClose }: { feed: Feed; onClose: () => void }): ReactElement {
  const [t, toast, navigation] = [useStrings('feed'), useToast(), useNavigation()];
  const { setUnreadOnly, setCompact, markAllRead } = useFeedActions();
  const { shown, visit, canMarkAll } = feed;
  const updated = useUpdatedText(feed);
  const counted = shown && !shown.incomplete ? shown : null;
  const unread = counted && canMarkAll ? countUnread(counted, visit.checkedAt).total : 0;

  function markAll(): void {
    const undo = markAllRead();
    onClose();
    if (undo) toast.show({ message: t('markedAllRead'), undo });
  }

  return (
    <Sheet fit title={t('list')} onClose={onClose}>
      <SwitchRow
        label={t('unreadOnly')}
        value={feed.unreadOnly}
        onChange={(on) => (setUnreadOnly(on), onClose())}
      />
      <SwitchRow
        label={t('compact')}
        value={feed.compact}
        onChange={(on) => (setCompact(on), onClose())}
      />
      <Divider />
      <LinkRow
        icon="checkmark-done"
        label={t('markAllRead')}
        value={unread > 0 ? t('unreadCount', { count: unread }) : undefined}
        disabled={!canMarkAll}
        onPress={markAll}
      />
      {!!counted?.muted.total && (
        <LinkRow
          label={t('muted')}
          value={t('mutedCounts', counted.muted)}
          onPress={() => (onClose(), navigation.navigate('Preferences', { view: 'hidden' }))}
        />
      )}
      {!!updated && (
        <Text variant="meta" color="muted" style={styles.updated}>
          {updated}
        </Text>
      )}
    </Sheet>
  );
}

interface InterestProps extends Pick<Feed, 'scope'> {
  onClose: () => void;
}

export function InterestSheet({ scope, onClose }: InterestProps): ReactElement {
  const [t, navigation, { narrowTo }] = [useStrings('feed'), useNavigation(), useFeedActions()];
  const interests = useInterests()?.interests ?? [];
  const chosen = scope.kind === 'interest' ? scope.id : null;
  const all = { id: null, label: t('allInterests', { count: interests.length }) };
  return (
    <Sheet fit title={t('narrowTitle')} onClose={onClose}>
      {[all, ...interests].map(({ id, label }) => (
        <Touchable
          key={id ?? ''}
          role="radio"
          aria-checked={id === chosen}
          onPress={() => (narrowTo(id), onClose())}
          style={rowStyles.row}
        >
          <RowLabel label={label} color={id === chosen ? 'accent' : 'ink'} />
          {id === chosen && <Icon name="checkmark" size={20} color="accent" />}
        </Touchable>
      ))}
      <Divider />
      <LinkRow
        label={t('editInterests')}
        onPress={() => (onClose(), navigation.navigate('Preferences'))}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ updated: { marginTop: 8 } });
