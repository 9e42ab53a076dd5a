import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { useAccount } from '../../../hooks/useAccount';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import { makeStyles } from '../../../hooks/useTheme';
import { LANGUAGES, type Language } from '../../../types/api/common';
import { PARTS } from '../../../types/api/summaries';
import { LANGUAGE_NAMES } from '../../../utils/languages/packs';
import { RADIUS } from '../../../utils/theme/theme';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { StepScreen } from './StepScreen';

const LINE_WIDTHS = {
  objective: '72%',
  methods: '94%',
  results: '86%',
  conclusion: '60%',
} as const;

/** A sketch of a summary, whose headings follow the language as the reader picks one. */
function SummaryOutline(): ReactElement {
  const styles = useOutlineStyles();
  const t = useStrings('summary');
  return (
    <View style={styles.outline}>
      {PARTS.map((part) => (
        <View key={part} style={styles.part}>
          <Text variant="overline" color="accent">
            {t(`parts.${part}`)}
          </Text>
          <View style={[styles.line, { width: LINE_WIDTHS[part] }]} />
        </View>
      ))}
    </View>
  );
}

const useOutlineStyles = makeStyles((colors) => ({
  outline: {
    gap: 12,
    marginVertical: 20,
    padding: 16,
    borderRadius: RADIUS,
    backgroundColor: colors.tint,
  },
  part: { gap: 4 },
  line: { height: 6, borderRadius: 3, backgroundColor: colors.accent, opacity: 0.2 },
}));

interface Props {
  onChange: (language: Language) => void;
  onContinue: () => void;
}

export function LanguageStep({ onChange, onContinue }: Props): ReactElement {
  const styles = useStyles();
  const [t, settings] = [useStrings('onboarding'), useStrings('settings')];
  const current = useLanguage();
  const { owner, signOut } = useAccount();
  const [leaving, setLeaving] = useState(false);
  return (
    <StepScreen
      step="language"
      scroll
      footer={<Button label={t('continue')} onPress={onContinue} />}
    >
      <View role="radiogroup" aria-label={t('titles.language')} style={styles.languages}>
        {LANGUAGES.map((language) => (
          <Touchable
            key={language}
            role="radio"
            aria-checked={language === current}
            onPress={() => onChange(language)}
            style={styles.language}
          >
            <View style={[styles.ring, language === current && styles.chosen]} />
            <Text lang={language} strong={language === current} style={styles.fill}>
              {LANGUAGE_NAMES[language]}
            </Text>
          </Touchable>
        ))}
      </View>
      <Text variant="secondary" color="muted">
        {t('languageIntro')} {t('changeLater')}
      </Text>
      <SummaryOutline />
      <View style={styles.fill} />
      <View style={styles.account}>
        <Text variant="secondary" color="muted" style={styles.email}>
          {owner?.email}
        </Text>
        <Button variant="text" label={t('signOut')} onPress={() => setLeaving(true)} />
      </View>
      {leaving && (
        <Dialog
          destructive
          title={t('signOutTitle')}
          message={t('signOutMessage')}
          cancelLabel={settings('stay')}
          confirmLabel={settings('signOutAnyway')}
          onConfirm={() => void signOut()}
          onCancel={() => setLeaving(false)}
        />
      )}
    </StepScreen>
  );
}

const useStyles = makeStyles((colors) => ({
  languages: { marginBottom: 16, borderTopWidth: 1, borderTopColor: colors.hairline },
  language: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
  ring: { width: 22, height: 22, borderRadius: 11, borderWidth: 1, borderColor: colors.outline },
  chosen: { borderWidth: 7, borderColor: colors.accent },
  fill: { flexGrow: 1 },
  account: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  email: { flexShrink: 1 },
}));
