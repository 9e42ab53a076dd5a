import { useNavigationState } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useHiddenArticles } from '../../hooks/useCounts';
import { useLanguage, useStrings } from '../../hooks/useLanguage';
import type { Catalog } from '../../types/api/catalog';
import type { FeedItem } from '../../types/api/feed';
import type { FeedFilter } from '../../types/api/selection';
import { describeMutes, subjectName } from '../../utils/filters/describeSelection';
import { createRule } from '../../utils/matching/rule';
import { GUTTER } from '../../utils/theme/theme';
import { ArticleRow } from '../article/ArticleRow';
import { Banner } from '../ui/Banner';
import { Spinner } from '../ui/EmptyState';
import { Divider, LinkRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { rowLayout } from './RowList';

interface Props {
  catalog: Catalog;
  filter: FeedFilter;
  onEdit: () => void;
}

/** The articles that a filter's mutes keep out of the feed, each with the mutes that hid it. */
export function HiddenArticles({ catalog, filter, onEdit }: Props): ReactElement {
  const [t, common, failures] = [
    useStrings('interests'),
    useStrings('common'),
    useStrings('failures'),
  ];
  const language = useLanguage();
  const { total, items, failure, more } = useHiddenArticles(filter);
  const judge = useMemo(() => createRule(filter, catalog), [filter, catalog]);
  // Onboarding has no article screen yet.
  const canOpen = useNavigationState((state) => state.routeNames.includes('Article'));

  function drawArticle(item: FeedItem): ReactElement {
    const names = judge(item, (term) => item.matchedTerms.includes(term))
      .mutedBy.map(({ group, value }) => subjectName({ group, id: value }, catalog, language))
      .join(', ');
    const why = (
      <Text variant="meta" strong color="notice" style={styles.why}>
        {t('mutedNames', { names })}
      </Text>
    );
    if (canOpen) return <ArticleRow article={item} compact footer={why} />;
    return (
      <View style={styles.plain}>
        <Text lang="en" style={rowLayout.padded}>
          {item.title}
        </Text>
        {why}
      </View>
    );
  }

  const summary = total === 0 ? t('noneHidden') : t('hiddenCount', { count: total ?? 0 });
  return (
    <FlatList
      data={items}
      renderItem={({ item }) => drawArticle(item)}
      onEndReached={failure ? undefined : more}
      contentContainerStyle={rowLayout.list}
      ListHeaderComponent={
        <>
          <View style={rowLayout.padded}>
            <LinkRow
              label={total === null ? t('mutes') : summary}
              value={describeMutes(filter.muted, catalog, language) ?? t('nothingMuted')}
              onPress={onEdit}
            />
          </View>
          <Divider />
        </>
      }
      ListFooterComponent={
        failure ? (
          <Banner message={failures(failure)} action={{ label: common('retry'), onPress: more }} />
        ) : total === null ? (
          <Spinner />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  why: { paddingHorizontal: GUTTER, paddingBottom: 12 },
  plain: { paddingTop: 12 },
});
