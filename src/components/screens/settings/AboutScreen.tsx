import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../../hooks/useAppStore';
import { useStrings } from '../../../hooks/useLanguage';
import { LinkRow } from '../../ui/Rows';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Section } from './Section';

/** NLM's terms prescribe these words, so they are not translated. */
const NLM_CREDIT = 'Courtesy of the U.S. National Library of Medicine';

const LINKS = {
  ncbiNotice: 'https://www.ncbi.nlm.nih.gov/About/disclaimer.html',
  ebiTerms: 'https://www.ebi.ac.uk/about/terms-of-use',
};

function Paragraphs({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.paragraphs}>{children}</View>;
}

export function AboutScreen(): ReactElement {
  const [t, common] = [useStrings('about'), useStrings('common')];
  const navigation = useNavigation();
  const { openInBrowser } = useServices().platform;
  const link = (name: keyof typeof LINKS): ReactElement => (
    <LinkRow
      role="link"
      icon="open-outline"
      label={t(name)}
      onPress={() => void openInBrowser(LINKS[name])}
    />
  );
  return (
    <Screen title={t('title')} onBack={() => navigation.goBack()} scroll>
      <Section title={t('disclaimer')}>
        <Paragraphs>
          <Text>{common('disclaimer')}</Text>
          <Text>{t('summaries')}</Text>
        </Paragraphs>
      </Section>
      <Section title={t('sources')}>
        <Paragraphs>
          <Text strong lang="en">
            {NLM_CREDIT}
          </Text>
          <Text>{t('nlm')}</Text>
          <Text>{t('europePmc')}</Text>
          <Text>{t('copyright')}</Text>
        </Paragraphs>
        {link('ncbiNotice')}
        {link('ebiTerms')}
      </Section>
      <Section title={t('yourData')}>
        <Paragraphs>
          <Text>{t('stored')}</Text>
        </Paragraphs>
      </Section>
      <Section title={t('credits')}>
        <Paragraphs>
          {(['translation', 'typeface', 'icons'] as const).map((credit) => (
            <Text key={credit} variant="secondary" color="muted">
              {t(credit)}
            </Text>
          ))}
        </Paragraphs>
      </Section>
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraphs: { gap: 12, paddingVertical: 12 } });
