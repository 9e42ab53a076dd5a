import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../../hooks/makeStyles';
import { useStrings } from '../../../hooks/useStrings';
import type { Language } from '../../../types/api/common';
import { RADIUS } from '../../../utils/theme/metrics';
import { Text } from '../../ui/Text';

interface Props {
  heading: string | null;
  /** Empty for a part that the abstract lacks. */
  text: string;
  lang: Language;
  tinted?: boolean;
}

/** A part of a summary, or a section of an abstract. */
export function TextBlock({ heading, text, lang, tinted }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('article');
  return (
    <View style={[styles.block, tinted && text !== '' && styles.tinted]}>
      {!!heading && (
        <Text variant="overline" color="accent" heading={2}>
          {heading}
        </Text>
      )}
      {text ? (
        <Text selectable lang={lang}>
          {text}
        </Text>
      ) : (
        <Text variant="secondary" color="muted">
          {t('partLacking')}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  block: { gap: 4 },
  // The tint reaches into the gutters, so that its text stays in line with the other parts.
  tinted: {
    marginHorizontal: -12,
    padding: 12,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
}));
