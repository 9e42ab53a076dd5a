import type { Language } from '../../../../src/types/api/common';

export interface NumberWords {
  values: Map<string, number>;
  /** Words that multiply what stands before them, with their power of ten. */
  scales: Map<string, number>;
  /** Joins two parts of one number. */
  and: string;
  /** Words that imply a number without being one. */
  implying: Map<string, number>;
  /** Endings that make such a word of any number, as in "threefold". */
  endings: string;
}

/** Entries are apart by spaces and spellings by slashes. */
function counting(entries: string, first: number, step = 1): [string, number][] {
  return entries
    .split(' ')
    .flatMap((entry, i) =>
      entry.split('/').map((word): [string, number] => [word, first + i * step]),
    );
}

const en: NumberWords = {
  values: new Map([
    ...counting('zero one two three four five six seven eight nine ten eleven twelve', 0),
    ...counting('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13),
    ...counting('twenty thirty forty/fourty fifty sixty seventy eighty ninety', 20, 10),
  ]),
  scales: new Map([['hundred', 2], ...counting('thousand million billion trillion', 3, 3)]),
  and: 'and',
  implying: new Map([
    ...counting('single/once both/twice/double/doubled/pair/couple/dual triple/tripled/thrice', 1),
    ['decade', 10],
    ['dozen', 12],
  ]),
  endings: 'fold',
};

const nl: NumberWords = {
  values: new Map([
    ...counting('nul een/één twee drie vier vijf zes zeven acht negen tien elf twaalf', 0),
    ...counting('dertien veertien vijftien zestien zeventien achttien negentien', 13),
    ...counting('twintig dertig veertig vijftig zestig zeventig tachtig negentig', 20, 10),
  ]),
  scales: new Map([['honderd', 2], ...counting('duizend miljoen miljard biljoen', 3, 3)]),
  and: '[eë]n',
  implying: new Map(counting('beide/beiden/dubbel/dubbele', 2)),
  endings:
    'maal|tal|voud(?:ige?)?|jarige?|jaars|daagse?|weekse?|(?:weke|maande|jaar)lijkse?|armige?',
};

const es: NumberWords = {
  values: new Map([
    ...counting('cero un/uno/una dos tres cuatro cinco seis siete ocho nueve diez once doce', 0),
    ...counting('trece catorce quince dieciséis diecisiete dieciocho diecinueve veinte', 13),
    ...counting('veintiún/veintiuno/veintiuna veintidós veintitrés veinticuatro veinticinco', 21),
    ...counting('veintiséis veintisiete veintiocho veintinueve', 26),
    ...counting('treinta cuarenta cincuenta sesenta setenta ochenta noventa cien/ciento', 30, 10),
    ...['os', 'as'].flatMap((ending) =>
      counting(
        'doscient trescient cuatrocient quinient seiscient setecient ochocient novecient',
        200,
        100,
      ).map(([stem, value]): [string, number] => [stem + ending, value]),
    ),
  ]),
  scales: new Map([['mil', 3], ...counting('millón/millones billón/billones', 6, 6)]),
  and: 'y',
  implying: new Map(counting('ambos/ambas/doble triple', 2)),
  endings: '(?!)',
};

export const NUMBER_WORDS: Record<Language, NumberWords> = { en, nl, es };

/** A pattern for any of the words, the longest first. */
export function anyOf(...lists: Map<string, number>[]): string {
  return lists
    .flatMap((list) => [...list.keys()])
    .sort((a, b) => b.length - a.length)
    .join('|');
}

/** One value for each language. */
export function perLanguage<T>(make: (lang: Language) => T): Record<Language, T> {
  return { en: make('en'), nl: make('nl'), es: make('es') };
}
