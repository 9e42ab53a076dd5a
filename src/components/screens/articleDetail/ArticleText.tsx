import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import type { ArticleDetail } from '../../../types/api/articles';
import type { Language } from '../../../types/api/common';
import { PARTS, type Summary } from '../../../types/api/summaries';
import { chooseSummary } from '../../../utils/articles/chooseSummary';
import { translator } from '../../../utils/i18n/translator';
import { LANGUAGE_OPTIONS } from '../../../utils/languages/packs';
import { Banner } from '../../ui/Banner';
import { Divider } from '../../ui/Rows';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { Fold } from './Fold';
import { TextBlock } from './TextBlock';

/** The summary with the abstract a tap away, or the abstract where there is no summary. */
export function ArticleText({ article }: { article: ArticleDetail }): ReactElement {
  const t = useStrings('summary');
  // Chosen for this article only.
  const [language, setLanguage] = useState<Language>(useLanguage());
  const summary = chooseSummary(article, language);
  return (
    <>
      <View style={styles.text}>
        <Divider />
        {summary ? (
          <SummaryBlocks summary={summary} language={language} onLanguage={setLanguage} />
        ) : (
          <>
            <Banner inset message={t('noSummary')} />
            <Abstract article={article} />
          </>
        )}
        {!!article.copyright && (
          <Text variant="meta" color="muted" selectable lang="en">
            {article.copyright}
          </Text>
        )}
      </View>
      {summary && (
        <Fold
          title={t('abstract')}
          // A summary that a device kept from release 1.0 does not say, and left findings out.
          gist={summary.abridged === false ? undefined : t('abridged')}
          startsOpen={!summary.results && !summary.conclusion && summary.abridged !== false}
        >
          <Abstract article={article} />
        </Fold>
      )}
    </>
  );
}

interface SummaryProps {
  summary: Summary;
  language: Language;
  onLanguage: (language: Language) => void;
}

function SummaryBlocks({ summary, language, onLanguage }: SummaryProps): ReactElement {
  const t = useStrings('summary');
  const headings = translator(summary.lang, 'summary');
  const { abbreviations = [], untranslated = [] } = summary;
  return (
    <View style={styles.summary}>
      <View style={styles.switcher}>
        <Segmented
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={onLanguage}
        />
        {summary.lang !== language && <Banner inset message={t('notTranslated')} />}
        {summary.machineTranslated && (
          <Text variant="meta" color="muted">
            {t('machineTranslated')}
          </Text>
        )}
        {untranslated.length > 0 && (
          <Text variant="meta" color="muted">
            {t('partlyEnglish')}
          </Text>
        )}
      </View>
      {PARTS.map((part) => (
        <TextBlock
          key={part}
          heading={headings(`parts.${part}`)}
          text={summary[part]}
          lang={summary.lang}
          untranslated={untranslated}
          tinted={part === 'conclusion'}
        />
      ))}
      {abbreviations.length > 0 && (
        <Text variant="secondary" color="muted" selectable>
          <Text strong>{headings('abbreviations')}: </Text>
          <Text lang="en">
            {abbreviations.map(({ short, long }) => `${short}, ${long}`).join('; ')}
          </Text>
        </Text>
      )}
    </View>
  );
}

/** The abstract as published, under its own headings. */
function Abstract({ article }: { article: ArticleDetail }): ReactElement {
  const t = useStrings('summary');
  const sections = article.abstractSections.filter(({ text }) => text !== '');
  if (sections.length === 0) return <Text color="muted">{t('noAbstract')}</Text>;
  return (
    <View style={styles.sections}>
      {sections.map(({ label, text }, place) => (
        <TextBlock key={place} heading={label} text={text} lang="en" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { gap: 16, marginBottom: 24 },
  summary: { gap: 24 },
  switcher: { gap: 8 },
  sections: { gap: 16 },
});
