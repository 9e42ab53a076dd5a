import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useLanguage';
import type { ArticleCard } from '../../../types/api/articles';
import type { FailureKind } from '../../../types/client';
import { Banner } from '../../ui/Banner';
import { Spinner } from '../../ui/EmptyState';
import { Text } from '../../ui/Text';
import { TextBlock } from './TextBlock';

interface Props {
  teaser: ArticleCard['teaser'];
  failure: FailureKind | null;
  onRetry: () => void;
}

/** In place of the summary while it loads. If it cannot, the two parts that the card had. */
export function CardOnly({ teaser, failure, onRetry }: Props): ReactElement {
  const [t, common] = [useStrings('article'), useStrings('common')];
  const [summary, failures] = [useStrings('summary'), useStrings('failures')];
  if (!failure) return <Spinner />;
  return (
    <View style={styles.parts}>
      <Banner
        inset
        message={failure === 'offline' ? t('restOffline') : failures(failure)}
        action={{ label: common('retry'), onPress: onRetry }}
      />
      {teaser && teaser.lang !== 'en' && (
        <Text variant="meta" color="muted">
          {summary('machineTranslated')}
        </Text>
      )}
      {teaser &&
        (['objective', 'conclusion'] as const)
          .filter((part) => teaser[part])
          .map((part) => (
            <TextBlock
              key={part}
              heading={summary(`parts.${part}`)}
              text={teaser[part]}
              lang={teaser.lang}
              tinted={part === 'conclusion'}
            />
          ))}
    </View>
  );
}

const styles = StyleSheet.create({ parts: { gap: 24, marginBottom: 24 } });
