import type { Catalog } from '../../../../src/types/api/catalog';
import { toWords } from '../toWords';
import type { Tag } from './query';
import { otherForms } from './wordForms';

/** The tags that go by these words, in any language. */
export type FindTags = (words: string[]) => Tag[];

function tagsByName({ options, journals }: Catalog): Map<string, Tag[]> {
  const byName = new Map<string, Tag[]>();
  const add = (tag: Tag, names: string[]): void => {
    for (const name of new Set(names.map((one) => toWords(one).join(' '))))
      byName.set(name, [...(byName.get(name) ?? []), tag]);
  };
  for (const { id, groupId: group, labels, shortLabels, synonyms, general } of options) {
    if (general) continue;
    const names = [labels, shortLabels, synonyms].flatMap((set) => Object.values(set).flat());
    add({ kind: 'tag', group, id, labels: shortLabels }, names);
  }
  for (const { id, title, abbreviation, shortNames } of journals) {
    const labels = { nl: abbreviation, en: abbreviation, es: abbreviation };
    const names = [title, title.replace(/^the /i, ''), abbreviation, ...shortNames];
    add({ kind: 'tag', group: 'journal', id, labels }, names);
  }
  return byName;
}

const known = new WeakMap<Catalog, Map<string, Tag[]>>();

export function tagFinder(catalog: Catalog): FindTags {
  const byName = known.get(catalog) ?? tagsByName(catalog);
  known.set(catalog, byName);
  const named = (words: string[]): Tag[] => byName.get(words.join(' ')) ?? [];
  return (words) => {
    const inflected = otherForms(words.at(-1) ?? '')
      .flatMap((form) => named([...words.slice(0, -1), form]))
      // "Neurons" does not ask for the journal Neuron.
      .filter((tag) => tag.group !== 'journal');
    return [...new Set([...named(words), ...inflected])];
  };
}
