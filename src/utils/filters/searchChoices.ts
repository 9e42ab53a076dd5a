import type { Catalog } from '../../types/api/catalog';
import { otherForms } from '../text/wordForms';
import { spellingsIn, toWords } from '../text/words';
import { withDescendants, type Choice } from './offerChoices';
import { findJournal, findOption, findSection } from './optionLabels';

// Dutch writes "hersenbloeding" as one word, so a longer word may also match inside one.
const SHORTEST_INNER_MATCH = 4;

const WHOLE_NAME = 3;
const START_OF_NAME = 2;
const WORDS_OF_NAME = 1;

// "Muscle and Nerve" is "Muscle & Nerve", and "Lancet" is "The Lancet".
const SMALL_WORDS = new Set('and the of for en de het van y el la los las del'.split(' '));

// The query language knows English plurals only: richtlijnen, aanvallen, ensayos, revisiones.
const PLURAL_ENDINGS = [/(?<=...)s$/, /(?<=....)e[ns]$/, /(?<=...(.))\1en$/];

function tellingWords(text: string): string[] {
  const words = toWords(text);
  const telling = words.filter((word) => !SMALL_WORDS.has(word));
  return telling.length > 0 ? telling : words;
}

interface SoughtWord {
  typed: string;
  forms: string[];
  /** What a name's line must hold one of. Only what was typed may be unfinished while short. */
  needles: string[];
}

function soughtWord(typed: string): SoughtWord {
  const singulars = PLURAL_ENDINGS.map((ending) => typed.replace(ending, ''));
  const forms = [...new Set([typed, ...otherForms(typed), ...singulars])];
  const needles = forms.map((form) => {
    if (form.length >= SHORTEST_INNER_MATCH) return form;
    return form === typed ? ` ${form}` : ` ${form} `;
  });
  return { typed, forms, needles };
}

interface Name {
  words: string[];
  /** Every word that it answers to, each between spaces. */
  line: string;
}

function fit(sought: SoughtWord[], { words, line }: Name): number {
  if (!sought.every(({ needles }) => needles.some((needle) => line.includes(needle)))) return 0;
  const same = sought.map(({ forms }, at) => forms.includes(words[at] ?? ''));
  if (words.length === sought.length && same.every(Boolean)) return WHOLE_NAME;
  const starts = sought.every(({ typed }, at) => same[at] || words[at]?.startsWith(typed));
  return starts ? START_OF_NAME : WORDS_OF_NAME;
}

const toName = (name: string): Name => ({
  words: tellingWords(name),
  line: ` ${spellingsIn(name).join(' ')} `,
});

function ownNames({ group, id }: Choice, catalog: Catalog): string[] {
  if (group === 'journal') {
    const journal = findJournal(catalog, id);
    if (!journal) return Object.values(findSection(catalog, id)?.labels ?? {});
    return [journal.title, journal.abbreviation, ...journal.shortNames, ...journal.issns];
  }
  const option = findOption(catalog, group, id);
  if (!option) return [];
  // Its short label is its topic's, which the topic itself answers to.
  if (option.general) return Object.values(option.labels);
  return [...Object.values(option.labels), ...Object.values(option.shortLabels)];
}

function synonyms({ group, id, general }: Choice, catalog: Catalog): string[] {
  return general ? [] : Object.values(findOption(catalog, group, id)?.synonyms ?? {}).flat();
}

const withAndWithoutHyphens = (texts: string[]): string[] => [
  ...new Set(texts.flatMap((text) => [text, text.replace(/-/g, '')])),
];

export type ChoiceIndex = { choice: Choice; names: Name[] }[];

/** Every name of these choices in all three languages. */
export function indexChoices(roots: Choice[], catalog: Catalog): ChoiceIndex {
  return withDescendants(roots).map((choice) => {
    const names = [...ownNames(choice, catalog), ...synonyms(choice, catalog)];
    return { choice, names: withAndWithoutHyphens(names).map(toName) };
  });
}

/** How well each found choice fits; higher is better. */
export type Hits = ReadonlyMap<Choice, number>;

/** The choices with a name that holds every word of the query; null while there is no query. */
export function searchChoices(index: ChoiceIndex, query: string): Hits | null {
  if (query.trim() === '') return null;
  const readings = withAndWithoutHyphens([query])
    .map((spelling) => tellingWords(spelling).map(soughtWord))
    .filter((sought) => sought.length > 0);
  const hits = new Map<Choice, number>();
  for (const { choice, names } of index) {
    const best = Math.max(
      0,
      ...readings.flatMap((sought) => names.map((name) => fit(sought, name))),
    );
    if (best > 0) hits.set(choice, best);
  }
  return hits;
}

/** Whether the query is what an option is called. A drug that only leads to a topic is not. */
export function isOptionName(query: string, hits: Hits, catalog: Catalog): boolean {
  const sought = tellingWords(query).map(soughtWord);
  return [...hits]
    .flatMap(([choice, best]) => (best === WHOLE_NAME ? ownNames(choice, catalog) : []))
    .some((name) => fit(sought, toName(name)) === WHOLE_NAME);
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
