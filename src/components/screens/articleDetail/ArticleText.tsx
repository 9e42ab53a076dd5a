import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import type { ArticleDetail } from '../../../types/api/articles';
import { chooseSummary } from '../../../utils/articles/chooseSummary';
import { Banner } from '../../ui/Banner';
import { Divider } from '../../ui/Divider';
import { Text } from '../../ui/Text';
import { AbstractText } from './AbstractText';
import { Fold } from './Fold';
import { SummaryBlocks } from './SummaryBlocks';

/** The summary with the abstract a tap away, or the abstract where there is no summary. */
export function ArticleText({ article }: { article: ArticleDetail }): ReactElement {
  const t = useStrings('article');
  const summarized = chooseSummary(article, 'en') !== undefined;
  const abstract = article.abstract ? (
    <AbstractText article={article} />
  ) : (
    <Text color="muted">{t('noAbstract')}</Text>
  );
  return (
    <>
      <View style={styles.text}>
        <Divider />
        {summarized ? (
          <SummaryBlocks article={article} />
        ) : (
          <Banner inset message={t('noSummary')} />
        )}
        {!summarized && abstract}
        {!!article.copyright && (
          <Text variant="meta" color="muted" selectable lang="en">
            {article.copyright}
          </Text>
        )}
      </View>
      {summarized && <Fold title={t('abstract')}>{abstract}</Fold>}
    </>
  );
}

const styles = StyleSheet.create({ text: { gap: 16, marginBottom: 24 } });
