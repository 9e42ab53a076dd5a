import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../hooks/makeStyles';
import { useLanguage } from '../../hooks/useLanguage';
import { useStrings } from '../../hooks/useStrings';
import type { Language } from '../../types/api/common';
import { GUTTER, RADIUS } from '../../utils/theme/metrics';
import { Text } from '../ui/Text';

/** Never clipped, since half of a conclusion can say the opposite. */
export function CardConclusion({ text, lang }: { text: string; lang: Language }): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  const translationDue = useLanguage() !== lang;
  return (
    <View style={styles.block}>
      <Text selectable lang={lang}>
        {text}
      </Text>
      {(translationDue || lang !== 'en') && (
        <Text variant="meta" color="muted">
          {t(lang === 'en' ? 'notTranslated' : 'machineTranslated')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: {
    gap: 4,
    marginHorizontal: GUTTER,
    marginBottom: 16,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
