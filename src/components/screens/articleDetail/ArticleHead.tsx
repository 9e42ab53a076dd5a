import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReading } from '../../../hooks/useReading';
import { useStrings } from '../../../hooks/useStrings';
import type { KnownArticle } from '../../../utils/articles/knownArticle';
import { toCardData } from '../../../utils/articles/toCardData';
import { Badges } from '../../article/Badges';
import { Banner } from '../../ui/Banner';
import { Text } from '../../ui/Text';
import { Authors } from './Authors';

export function ArticleHead({ article }: { article: KnownArticle }): ReactElement {
  const t = useStrings('article');
  const data = toCardData(article, useReading(), 'full');
  return (
    <View style={styles.head}>
      {data.warning && (
        <Banner
          inset
          icon="warning-outline"
          tone={data.warning === 'retracted' ? 'danger' : 'notice'}
          message={t(`warningNotices.${data.warning}`)}
        />
      )}
      <View style={styles.source}>
        <Text variant="secondary" strong color="accent">
          {data.journal}
        </Text>
        <Text variant="secondary" color="muted">
          {data.freeFullText ? `${data.date} · ${t('freeFullText')}` : data.date}
        </Text>
      </View>
      <Text variant="articleTitle" heading={1} selectable lang="en">
        {data.title}
      </Text>
      <Authors names={article.authors} />
      <Badges data={data} />
      {article.hasErratum && <Banner inset icon="create-outline" message={t('erratum')} />}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: 8, marginBottom: 20 },
  source: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12 },
});
