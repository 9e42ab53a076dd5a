import type { Catalog } from '../../types/api/catalog';
import type { Language } from '../../types/api/common';
import {
  GROUP_KINDS,
  type FeedFilter,
  type GroupKind,
  type Interest,
  type Selection,
} from '../../types/api/selection';
import { translator } from '../i18n/translator';
import { optionTree } from '../matching/optionTree';
import { hasChanged, listChosen, listLeftOut, type Chosen } from './listChosen';
import { findOption, findSection, optionLabel, shortLabel } from './optionLabels';

const MOST_NAMED = 2;

/** A short name that is clear away from its headings, where "General" or "Stroke" would not be. */
function standaloneName(catalog: Catalog, kind: GroupKind, id: string, language: Language): string {
  const t = translator(language, 'filters');
  const name = shortLabel(catalog, kind, id, language);
  const node = optionTree(catalog, kind).byId.get(id);
  if (kind === 'journal') return findSection(catalog, id) ? t('sectionName', { name }) : name;
  if (!node?.parent) return name;
  const parent = shortLabel(catalog, kind, node.parent.id, language);
  if (node.general) return t('generalName', { name: parent });
  return name === parent ? optionLabel(catalog, kind, id, language) : name;
}

/** A choice's name, with what became of it if a curator retired or merged it. */
export function describeChosen(chosen: Chosen, catalog: Catalog, language: Language): string {
  const t = translator(language, 'filters');
  const { kind, id, retired, formerIds } = chosen;
  const name = standaloneName(catalog, kind, id, language);
  const former = formerIds.map((old) => findOption(catalog, kind, old)?.labels[language]);
  const named = former.length > 0 ? t('mergedName', { former: former.join(', '), name }) : name;
  return retired ? t(kind === 'journal' ? 'inactiveName' : 'retiredName', { name: named }) : named;
}

/** "Epilepsy, Stroke +3", or null for a group that is not narrowed. */
export function describeGroup(
  selection: Selection,
  catalog: Catalog,
  kind: GroupKind,
  language: Language,
): string | null {
  const chosen = listChosen(selection, catalog, kind);
  if (chosen.length === 0) return null;
  const changed = chosen.filter(hasChanged).length;
  const leftOut = listLeftOut(chosen, catalog, kind);
  const isShorter = leftOut.length <= MOST_NAMED && chosen.length > MOST_NAMED + 1;
  if (changed === 0 && leftOut.length > 0 && isShorter) {
    const names = leftOut.map((id) => standaloneName(catalog, kind, id, language)).join(', ');
    return translator(language, 'filters')(`allExcept.${kind}`, { names });
  }
  const named = chosen.slice(0, Math.max(MOST_NAMED, changed));
  const names = named.map((entry) => describeChosen(entry, catalog, language)).join(', ');
  return named.length < chosen.length ? `${names} +${chosen.length - named.length}` : names;
}

/** "Epilepsy, Stroke · RCT · All journals". Designs and phases are named only when narrowed. */
export function describeSelection(
  selection: Selection,
  catalog: Catalog,
  language: Language,
): string {
  const t = translator(language, 'filters');
  return GROUP_KINDS.flatMap(
    (kind) =>
      describeGroup(selection, catalog, kind, language) ??
      (kind === 'topic' || kind === 'journal' ? t(`allOf.${kind}`) : []),
  ).join(' · ');
}

export function interestName(interest: Interest, catalog: Catalog, language: Language): string {
  const parts = GROUP_KINDS.flatMap(
    (kind) => describeGroup(interest, catalog, kind, language) ?? [],
  );
  return (
    interest.name ??
    ([...interest.terms, ...parts].join(' · ') || describeSelection(interest, catalog, language))
  );
}

export function describeFilter(filter: FeedFilter, catalog: Catalog, language: Language): string {
  const [first, second] = filter.interests;
  if (first && !second) return describeSelection(first, catalog, language);
  return filter.interests.map((interest) => interestName(interest, catalog, language)).join(' + ');
}

export function subjectName(
  { group, id }: { group: string; id: string },
  catalog: Catalog,
  language: Language,
): string {
  return group === 'term' ? id : standaloneName(catalog, group as GroupKind, id, language);
}
