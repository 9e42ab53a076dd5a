import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import type { Language } from '../../../types/api/common';
import { RADIUS } from '../../../utils/theme/theme';
import { Text } from '../../ui/Text';

interface Props {
  heading: string | null;
  /** Empty for a part of which the summary has nothing. */
  text: string;
  lang: Language;
  /** Sentences that stand in English within a translation. */
  untranslated?: string[];
  tinted?: boolean;
}

/** The text with each of the English sentences set apart. */
function marked(text: string, untranslated: string[]): ReactNode[] {
  const [first] = untranslated
    .filter((sentence) => text.includes(sentence))
    .sort((a, b) => text.indexOf(a) - text.indexOf(b) || b.length - a.length);
  if (!first) return [text];
  const at = text.indexOf(first);
  const rest = text.slice(at + first.length);
  return [
    text.slice(0, at),
    <Text key={rest.length} color="notice" lang="en">
      <Text strong>[EN]{'\u00a0'}</Text>
      {first}
    </Text>,
    ...marked(rest, untranslated),
  ];
}

/** A part of a summary, or a section of an abstract. */
export function TextBlock({ heading, text, lang, untranslated = [], tinted }: Props): ReactElement {
  const styles = useStyles();
  const t = useStrings('summary');
  return (
    <View style={[styles.block, tinted && text !== '' && styles.tinted]}>
      {!!heading && (
        <Text variant="overline" color="accent" heading={2}>
          {heading}
        </Text>
      )}
      {text ? (
        <Text selectable lang={lang}>
          {marked(text, untranslated)}
        </Text>
      ) : (
        <Text variant="secondary" color="muted">
          {t('seeAbstract')}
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
