import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useStrings } from '../../../hooks/useLanguage';
import type { Found, Search } from '../../../hooks/useSearch';
import { TERM_GROUP, withIds } from '../../../utils/matching/selection';
import { catalogNames } from '../../../utils/text/catalogNames';
import { scopedTerm } from '../../../utils/text/parseQuery';
import { toWords } from '../../../utils/text/words';
import { GUTTER } from '../../../utils/theme/theme';
import { FollowActions } from '../../filters/Follow';
import { Banner } from '../../ui/Banner';
import { LinkRow } from '../../ui/Rows';

const MOST_RELATED = 2;

/** Above the hits: what was wrong with the query, following it, and the topics that it hints at. */
export function AboutSearch({ search, found }: { search: Search; found: Found }): ReactElement {
  const [t, problems, catalog] = [useStrings('search'), useStrings('preferences'), useCatalog()];
  const { q, scope } = found.request;
  // A term is only words, so the name of a topic or journal is followed as that.
  const plain = scope === 'all' && !/["“”]/.test(q);
  const [named] = catalog && plain ? catalogNames(catalog).byName(toWords(q)) : [];
  const wordsOnly = search.hasFilters || found.filedUnder.length > 0;

  return (
    <View style={styles.about}>
      {found.problem && <Banner inset message={problems(`unreadable.${found.problem}`)} />}
      {!!q && found.foundBy === 'words' && (
        <FollowActions
          subject={named ?? { group: TERM_GROUP, id: scopedTerm(q, scope) }}
          name={named ? undefined : q}
          detail={!named && wordsOnly ? t('followsWordsOnly') : undefined}
        />
      )}
      {found.related.slice(0, MOST_RELATED).map(({ group, id, label }) => (
        <LinkRow
          key={`${group} ${id}`}
          label={t('related', { name: label })}
          onPress={() => {
            search.keep();
            search.type('');
            search.setFilters(withIds(search.filters, group, [id]));
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ about: { paddingHorizontal: GUTTER } });
