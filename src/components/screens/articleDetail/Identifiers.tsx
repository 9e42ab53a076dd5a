import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import type { Article } from '../../../types/api/articles';
import { articleLinks } from '../../../utils/text/articleLinks';
import { IconButton } from '../../ui/Button';
import { Text } from '../../ui/Text';
import { useOpenLink } from './useOpenLink';

/** Each can be selected, and opened. */
export function Identifiers({ article }: { article: Article }): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  const open = useOpenLink();
  return (
    <View>
      {articleLinks(article).map((link) => (
        <View key={link.kind} style={styles.row}>
          <Text variant="meta" strong color="muted" style={styles.kind}>
            {link.kind}
          </Text>
          <Text variant="secondary" selectable style={styles.value}>
            {link.value}
          </Text>
          <View style={styles.open}>
            <IconButton
              icon="open-outline"
              color="outline"
              label={t('openLink', { kind: link.kind })}
              onPress={() => open(link.url)}
            />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
  },
  kind: { minWidth: 48 },
  value: { flex: 1, paddingVertical: 8 },
  open: { marginRight: -12 },
}));
