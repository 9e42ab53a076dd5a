import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useFeedActions } from '../../../hooks/useFeedActions';
import { usePreferences } from '../../../hooks/usePreferences';
import { useSelectionSummary } from '../../../hooks/useSelectionSummary';
import { useStrings } from '../../../hooks/useStrings';
import type { Selection } from '../../../types/api/selection';
import { GUTTER, TARGET } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';
import { useToast } from '../../ui/ToastProvider';
import { Touchable } from '../../ui/Touchable';

interface Props {
  selection: Selection;
  onEdit: () => void;
}

/** Stays in view for as long as the feed is not the reader's own. */
export function TemporaryBar({ selection, onEdit }: Props): ReactElement {
  const styles = useStyles();
  const [t, common, toast] = [useStrings('feed'), useStrings('common'), useToast()];
  const { filterForNow } = useFeedActions();
  const { selection: saved, save } = usePreferences();
  const summary = useSelectionSummary(selection);

  function keep(): void {
    save(selection);
    filterForNow(null);
    const undo = saved ? { label: common('undo'), onPress: () => save(saved) } : undefined;
    toast.show({ message: t('kept'), action: undo });
  }

  const action = (label: string, onPress: () => void): ReactElement => (
    <Touchable onPress={onPress} style={styles.action}>
      <Text variant="secondary" strong color="accent">
        {label}
      </Text>
    </Touchable>
  );

  return (
    <View style={styles.bar}>
      <Touchable onPress={onEdit} style={styles.words}>
        <Text variant="overline" color="accent">
          {t('temporary')}
        </Text>
        <Text variant="secondary" numberOfLines={3}>
          {summary}
        </Text>
      </Touchable>
      <View style={styles.actions}>
        {action(t('keep'), keep)}
        {action(t('reset'), () => filterForNow(null))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    paddingHorizontal: GUTTER - 8,
    backgroundColor: colors.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 160, padding: 8 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: '100%' },
  action: { minHeight: TARGET, minWidth: TARGET, justifyContent: 'center', paddingHorizontal: 8 },
}));
