import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import type { FeedSection } from '../../../utils/articles/buildFeedRows';
import { GUTTER } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';

interface Props {
  section: FeedSection;
  /** The list draws a heading a second time to make it stick. */
  copy: boolean;
}

export function SectionHeading({ section, copy }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('feed');
  return (
    <View aria-hidden={copy} style={styles.ground}>
      <View style={styles.ruled}>
        <Text variant="overline" heading={2}>
          {t(`sections.${section}`)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  ground: { paddingHorizontal: GUTTER, backgroundColor: colors.page },
  ruled: { paddingTop: 12, paddingBottom: 8, borderBottomWidth: 1, borderBottomColor: colors.ink },
}));
