import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCatalog } from '../../../hooks/useCatalog';
import { useLanguage, useStrings } from '../../../hooks/useLanguage';
import type { Article } from '../../../types/api/articles';
import { findOption, optionLabel } from '../../../utils/filters/optionLabels';
import { TERM_GROUP } from '../../../utils/matching/selection';
import { tagsInGroup } from '../../../utils/matching/tags';
import { authorTerm } from '../../../utils/text/parseQuery';
import { FollowActions } from '../../filters/Follow';
import { TextAction } from '../../filters/GroupRows';
import { Divider } from '../../ui/Rows';
import { Text } from '../../ui/Text';

/** A consortium's paper can have a thousand authors. */
const AUTHORS_AT_ONCE = 20;

type Part = 'journal' | 'topic' | 'design';

/** A row for each of an article's values in these groups. "General" is no subject to follow. */
export function TagRows({
  article,
  groups,
}: {
  article: Article;
  groups: Part[];
}): ReactElement | null {
  const [t, catalog, language] = [useStrings('following'), useCatalog(), useLanguage()];
  if (!catalog) return null;
  const subjects = groups
    .flatMap((group) => tagsInGroup(article, group).map((id) => ({ group, id })))
    .filter(({ group, id }) => !findOption(catalog, group, id)?.general);
  return (
    <>
      {subjects.map(({ group, id }) => (
        <FollowActions
          key={`${group}/${id}`}
          subject={{ group, id }}
          name={optionLabel(catalog, group, id, language)}
          detail={t(`kinds.${group}`)}
        />
      ))}
    </>
  );
}

function AuthorRow({ name, detail }: { name: string; detail?: string }): ReactElement {
  return (
    <FollowActions
      subject={{ group: TERM_GROUP, id: authorTerm(name) }}
      name={name}
      detail={detail}
    />
  );
}

export function AuthorRows({ names }: { names: string[] }): ReactElement {
  const t = useStrings('following');
  const [shown, setShown] = useState(AUTHORS_AT_ONCE);
  return (
    <>
      {names.slice(0, shown).map((name, place) => (
        <AuthorRow key={place} name={name} />
      ))}
      {names.length > shown && (
        <TextAction
          label={t('moreAuthors', { count: names.length - shown })}
          onPress={() => setShown(shown + 5 * AUTHORS_AT_ONCE)}
        />
      )}
    </>
  );
}

/** Where a reader has just finished an article: its journal, subjects, and first and last author. */
export function FollowSection({ article }: { article: Article }): ReactElement {
  const t = useStrings('following');
  const [first, ...others] = article.authors;
  const last = others.at(-1);
  return (
    <>
      <Divider />
      <View style={styles.section}>
        <Text variant="overline" color="muted" heading={2} style={styles.heading}>
          {t('title')}
        </Text>
        <TagRows article={article} groups={['journal', 'topic', 'design']} />
        {!!first && (
          <AuthorRow name={first} detail={t(last ? 'kinds.firstAuthor' : 'kinds.author')} />
        )}
        {!!last && <AuthorRow name={last} detail={t('kinds.lastAuthor')} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 16 },
  heading: { paddingBottom: 4 },
});
