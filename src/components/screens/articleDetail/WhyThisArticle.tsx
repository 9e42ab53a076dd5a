import type { ReactElement } from 'react';
import { usePreferences } from '../../../hooks/usePreferences';
import { useReading } from '../../../hooks/useReading';
import { useStrings } from '../../../hooks/useStrings';
import type { ArticleDetail } from '../../../types/api/articles';
import { explainMatch } from '../../../utils/articles/explainMatch';
import { Fold } from './Fold';
import { GroupVerdict } from './GroupVerdict';

/** Judged by the saved preferences, whichever way the reader came to the article. */
export function WhyThisArticle({ article }: { article: ArticleDetail }): ReactElement | null {
  const t = useStrings('article');
  const { catalog, language } = useReading();
  const { selection } = usePreferences();
  if (!catalog || !selection) return null;

  const groups = explainMatch(article, selection, catalog, language);
  const excluding = groups.filter(({ verdict }) => verdict === 'excluded');
  const choices = groups.flatMap((group) => group.choices);
  const gist =
    excluding.length > 0
      ? t('why.keptOut', { groups: excluding.map(({ label }) => label).join(', ') })
      : choices.length > 0
        ? t('why.inFeed', { choices: choices.join(' · ') })
        : t('why.everything');

  return (
    <Fold title={t('why.title')} gist={gist}>
      {groups.map((group) => (
        <GroupVerdict key={group.kind} group={group} />
      ))}
    </Fold>
  );
}
