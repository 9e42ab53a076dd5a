import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../hooks/useLanguage';
import { useStrings } from '../../../hooks/useStrings';
import type { ArticleDetail } from '../../../types/api/articles';
import type { Language } from '../../../types/api/common';
import { chooseSummary } from '../../../utils/articles/chooseSummary';
import { LANGUAGE_OPTIONS } from '../../../utils/i18n/languageNames';
import { translator } from '../../../utils/i18n/translator';
import { Banner } from '../../ui/Banner';
import { Segmented } from '../../ui/Segmented';
import { Text } from '../../ui/Text';
import { TextBlock } from './TextBlock';

const PARTS = ['objective', 'methods', 'results', 'conclusion'] as const;

/** The four parts, in a language that is chosen for this article only. */
export function SummaryBlocks({ article }: { article: ArticleDetail }): ReactElement | null {
  const t = useStrings('article');
  const [language, setLanguage] = useState<Language>(useLanguage());
  const summary = chooseSummary(article, language);
  if (!summary) return null;
  const headings = translator(summary.lang, 'article');
  return (
    <View style={styles.summary}>
      <View style={styles.switcher}>
        <Segmented
          label={t('language')}
          options={LANGUAGE_OPTIONS}
          value={language}
          onChange={setLanguage}
        />
        {summary.lang !== language && <Banner inset message={t('notTranslated')} />}
        {summary.machineTranslated && (
          <Text variant="meta" color="muted">
            {t('machineTranslated')}
          </Text>
        )}
      </View>
      {PARTS.map((part) => (
        <TextBlock
          key={part}
          heading={headings(`parts.${part}`)}
          text={summary[part]}
          lang={summary.lang}
          tinted={part === 'conclusion'}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 24 }, switcher: { gap: 8 } });
