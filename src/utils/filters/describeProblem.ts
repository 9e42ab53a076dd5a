import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import type { Edit, Problem } from '../../types/api/preferences';
import { LONGEST_QUERY } from '../../types/api/search';
import { MOST_INTERESTS, MOST_TERMS } from '../../types/api/selection';
import { translator } from '../i18n/translator';
import { parseTerm } from '../text/parseQuery';
import { interestName, subjectName } from './describeSelection';

/** What is wrong with a term, or undefined. */
export function describeUnreadable(term: string, language: Language): string | undefined {
  const parsed = parseTerm(term);
  if (!('problem' in parsed)) return undefined;
  return translator(language, 'preferences')(`unreadable.${parsed.problem}`, {
    most: LONGEST_QUERY,
  });
}

/** Why a change was not saved. */
export function describeProblem(problem: Problem | undefined, language: Language): string {
  const t = translator(language, 'preferences');
  const [term = ''] = problem?.values ?? [];
  switch (problem?.code) {
    case 'tooManyInterests':
      return t('tooManyInterests', { most: MOST_INTERESTS });
    case 'tooManyTerms':
      return t('tooManyTerms', { most: MOST_TERMS });
    case 'unreadableTerm':
      return t('unreadableTerm', { term, cause: describeUnreadable(term, language) ?? '' }).trim();
    case 'unknownIds':
      return t('unknownIds', { names: problem.values.join(', ') });
    default:
      return t('refused');
  }
}

/** Which change lost to a later one from another device. */
export function describeOverruled(
  edit: Edit | undefined,
  catalog: Catalog | null,
  language: Language,
): string {
  const t = translator(language, 'preferences');
  if (!catalog || (edit?.kind !== 'interest' && edit?.kind !== 'mute')) return t('overruled');
  const name =
    edit.kind === 'interest'
      ? interestName(edit.interest, catalog, language)
      : subjectName({ group: edit.group, id: edit.value }, catalog, language);
  return t('overruledNamed', { name });
}
