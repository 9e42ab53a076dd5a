import type { Catalog } from '../../types/api/catalog';
import type { Filed } from './query';
import { otherForms } from './wordForms';
import { toWords } from './words';

/** The topics, designs, phases and journals that go by these words, in any language. */
type FindFiled = (words: string[]) => Filed[];

interface CatalogNames {
  byName: FindFiled;
  /** A synonym may be a mere example of its topic, as lecanemab is. */
  bySynonym: FindFiled;
}

function finder(entries: [Filed, string[]][]): FindFiled {
  const byName = new Map<string, Filed[]>();
  for (const [filed, names] of entries)
    for (const name of new Set(names.map((one) => toWords(one).join(' '))))
      byName.set(name, [...(byName.get(name) ?? []), filed]);
  const named = (words: string[]): Filed[] => byName.get(words.join(' ')) ?? [];
  return (words) => {
    const inflected = otherForms(words.at(-1) ?? '')
      .flatMap((form) => named([...words.slice(0, -1), form]))
      // "Neurons" does not ask for the journal Neuron.
      .filter(({ group }) => group !== 'journal');
    return [...new Set([...named(words), ...inflected])];
  };
}

function readNames({ options, journals }: Catalog): CatalogNames {
  const names: [Filed, string[]][] = [];
  const synonyms: [Filed, string[]][] = [];
  for (const option of options.filter(({ general }) => !general)) {
    const filed: Filed = { kind: 'filed', group: option.groupId, id: option.id };
    names.push([filed, [...Object.values(option.labels), ...Object.values(option.shortLabels)]]);
    if (option.active) synonyms.push([filed, Object.values(option.synonyms).flat()]);
  }
  for (const { id, title, abbreviation, shortNames } of journals) {
    const all = [title, title.replace(/^the /i, ''), abbreviation, ...shortNames];
    names.push([{ kind: 'filed', group: 'journal', id }, all]);
  }
  return { byName: finder(names), bySynonym: finder(synonyms) };
}

const known = new WeakMap<Catalog, CatalogNames>();

export function catalogNames(catalog: Catalog): CatalogNames {
  const names = known.get(catalog) ?? readNames(catalog);
  known.set(catalog, names);
  return names;
}
