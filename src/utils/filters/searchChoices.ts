import type { Catalog } from '../../types/api/catalog';
import { fold } from '../text/fold';
import { withDescendants, type Choice } from './offerChoices';
import { findJournal, findOption, findSection } from './optionLabels';

export const LONGEST_CHOICE_QUERY = 80;

// Dutch writes "hersenbloeding" as one word, so a longer word may also match inside one.
const SHORTEST_INNER_MATCH = 4;

const WHOLE_NAME = 3;
const START_OF_NAME = 2;
const WORDS_OF_NAME = 1;

/** Folded words, each after a space. */
function searchable(text: string): string {
  const words = fold(text)
    .replace(/['’]/g, '')
    .match(/[\p{L}\p{N}]+/gu);
  return ` ${words?.join(' ') ?? ''}`;
}

function namesOf({ kind, id }: Choice, catalog: Catalog): string[] {
  if (kind === 'journal') {
    const journal = findJournal(catalog, id);
    if (!journal) return Object.values(findSection(catalog, id)?.labels ?? {});
    return [journal.title, journal.abbreviation, ...journal.shortNames, ...journal.issns];
  }
  const option = findOption(catalog, kind, id);
  if (!option) return [];
  // Its short label is its topic's, which the topic itself answers to.
  if (option.general) return Object.values(option.labels);
  return [option.labels, option.shortLabels, option.synonyms].flatMap((names) =>
    Object.values<string | string[]>(names).flat(),
  );
}

export type ChoiceIndex = { choice: Choice; names: string[] }[];

/** Every name of these choices in all three languages, with and without its hyphens. */
export function indexChoices(roots: Choice[], catalog: Catalog): ChoiceIndex {
  return withDescendants(roots).map((choice) => {
    const spellings = namesOf(choice, catalog).flatMap((name) => [name, name.replace(/-/g, '')]);
    return { choice, names: [...new Set(spellings)].map(searchable) };
  });
}

/** How well each found choice fits; higher is better. */
export type Hits = ReadonlyMap<Choice, number>;

/** The choices with a name that holds every word of the query; null while there is no query. */
export function searchChoices(index: ChoiceIndex, query: string): Hits | null {
  if (query.trim() === '') return null;
  const phrase = searchable(query);
  const hits = new Map<Choice, number>();
  if (phrase === ' ') return hits;
  const needles = phrase
    .slice(1)
    .split(' ')
    .map((word) => (word.length >= SHORTEST_INNER_MATCH ? word : ` ${word}`));
  const fit = (name: string): number => {
    if (name === phrase) return WHOLE_NAME;
    if (name.startsWith(phrase)) return START_OF_NAME;
    return needles.every((needle) => name.includes(needle)) ? WORDS_OF_NAME : 0;
  };
  for (const { choice, names } of index) {
    const best = Math.max(0, ...names.map(fit));
    if (best > 0) hits.set(choice, best);
  }
  return hits;
}

/** Those of `siblings` that are a hit or hold one, the best first. */
export function rankByHits(siblings: Choice[], hits: Hits): Choice[] {
  const best = (choice: Choice): number =>
    Math.max(hits.get(choice) ?? 0, ...choice.children.map(best));
  return siblings
    .map((choice) => ({ choice, fit: best(choice) }))
    .filter(({ fit }) => fit > 0)
    .sort((a, b) => b.fit - a.fit)
    .map(({ choice }) => choice);
}
