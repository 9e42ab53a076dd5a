import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import { GUTTER } from '../../../utils/theme/metrics';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';

/** The divider after the last new article. It does not repeat what the top of the feed says. */
export function EndOfNew({ caughtUpAbove }: { caughtUpAbove: boolean }): ReactElement {
  const styles = useStyles();
  const t = useStrings('feed');
  return (
    <View style={styles.band}>
      <Icon name="checkmark-circle-outline" size={20} color="accent" />
      <Text variant="secondary" strong color="accent" style={styles.words}>
        {t(caughtUpAbove ? 'endOfNew' : 'caughtUp')}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  band: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    marginTop: -1,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    backgroundColor: colors.tint,
  },
  words: { flexShrink: 1 },
}));
