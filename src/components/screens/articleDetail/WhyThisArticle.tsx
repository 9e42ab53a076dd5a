import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useTemporaryFilter } from '../../../hooks/useFeed';
import { useSavedFilter } from '../../../hooks/useInterests';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import type { ArticleDetail } from '../../../types/api/articles';
import { explainMatch, type ExplainedGroup } from '../../../utils/articles/explainMatch';
import { TERM_GROUP, toFilter } from '../../../utils/matching/selection';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { Fold } from './Fold';

const LOOKS = {
  matched: { icon: 'checkmark-circle', color: 'accent' },
  notNarrowed: { icon: 'checkmark-circle-outline', color: 'muted' },
  excluded: { icon: 'close-circle', color: 'notice' },
} as const;

function GroupVerdict({ group }: { group: ExplainedGroup }): ReactElement {
  const t = useStrings('following');
  const { icon, color } = LOOKS[group.verdict];
  const untagged = group.tags.length === 0 && group.group !== TERM_GROUP;
  return (
    <View style={styles.group}>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.words}>
        <View>
          <Text variant="secondary" strong heading={2}>
            {group.label}
          </Text>
          <Text variant="meta" color={color}>
            {t(`why.${group.verdict}`, { choices: group.choices.join(', ') })}
          </Text>
        </View>
        {untagged && <Text variant="secondary">{t('why.untagged')}</Text>}
        {group.tags.map(({ label, grounds }, place) => (
          <View key={place}>
            <Text variant="secondary">{label}</Text>
            {grounds.map(({ basis, details }) => (
              <Text key={basis} variant="meta" color="muted">
                {t(`why.bases.${basis}`)}
                {details.length > 0 && `: “${details.join('”, “')}”`}
              </Text>
            ))}
          </View>
        ))}
      </View>
    </View>
  );
}

/** Judged by the saved preferences, whichever way the reader came to the article. */
export function WhyThisArticle({ article }: { article: ArticleDetail }): ReactElement | null {
  const t = useStrings('following');
  const [catalog, language] = [useCatalog(), useLanguage()];
  const [saved, selection] = [useSavedFilter(), useTemporaryFilter()];
  const why = useMemo(() => {
    if (!catalog || !saved) return null;
    const temporary = selection && toFilter(selection, saved.muted);
    return explainMatch(article, { saved, temporary }, { catalog, language });
  }, [article, saved, selection, catalog, language]);
  if (!why) return null;

  return (
    <Fold title={t('why.title')} gist={why.gist}>
      {!!why.heading && (
        <Text variant="secondary" strong color="accent">
          {why.heading}
        </Text>
      )}
      {why.groups.map((group) => (
        <GroupVerdict key={group.group} group={group} />
      ))}
    </Fold>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', gap: 8 },
  words: { flex: 1, gap: 8 },
});
