import { readFileSync } from 'node:fs';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod';
import { LANGUAGES, type Language } from '../../../src/types/api/common';
import type { TargetLanguage } from '../db/tables/articles';
import { Refusal } from '../runtime/errors';
import { packageFile } from '../runtime/packageFile';

export const TARGET_LANGUAGES = LANGUAGES.filter((lang) => lang !== 'en');

const words = z.array(z.string().min(1));
const mapOf = <T extends z.ZodType>(value: T) =>
  z.record(z.string(), value).transform((record) => new Map(Object.entries(record)));

/** A regular expression, or a list of alternatives. */
const source = z.union([z.string(), words.transform((list) => list.join('|'))]);
const pattern = source.transform((text) => new RegExp(text, 'giu'));
const wholeWords = source.transform(
  (text) => new RegExp(`(?<!\\p{L})(?:${text})(?!\\p{L})`, 'giu'),
);

/** Entries are apart by spaces and spellings by slashes. */
const counting = (entries: string, first: number, step = 1): [string, number][] =>
  entries
    .split(' ')
    .flatMap((entry, i) =>
      entry.split('/').map((word): [string, number] => [word, first + i * step]),
    );
const counted = mapOf(z.string()).transform(
  (runs) => new Map([...runs].flatMap(([first, entries]) => counting(entries, Number(first)))),
);

const numbers = z
  .object({
    /** The mark that a reader takes to group thousands. */
    groupedBy: z.enum([',', '.']),
    compound: z.enum(['tens units', 'tens and units', 'units and tens']),
    and: source,
    values: counted,
    tens: z.string(),
    /** Words that multiply what stands before them, with their power of ten. */
    scales: mapOf(z.coerce.number()),
    /** Words that imply a number without being one. */
    implying: counted,
    /** Endings that make such a word of any number, as in "threefold". */
    endings: source.default('(?!)'),
    percent: source,
    phase: source,
    either: source,
    /** In "day-90" or "type-2", the number is a number and no part of a name. */
    counted: source,
  })
  .transform(({ tens, values, ...rest }) => ({
    ...rest,
    values: new Map([...values, ...counting(tens, 20, 10)]),
  }));

const wording = z.object({
  /** Says "not" outright. */
  denies: wholeWords,
  /** May stand for "not" in the other language, as "unknown" for "not known". */
  implies: wholeWords,
  up: pattern,
  down: pattern,
});

const term = z.object({
  say: words.min(1),
  also: words.default([]),
  mend: z.record(z.string(), z.string()).default({}),
});

const byForm = ([forms, one]: [string, z.infer<typeof term>]) =>
  forms
    .split(' / ')
    .map((form, i) => [form.toLowerCase(), { ...one, write: one.say[i] ?? one.say[0]! }] as const);

const englishPack = z.object({
  numbers,
  wording,
  drugs: z.object({ endings: words, names: words }),
});

const targetPack = z.object({
  numbers,
  wording,
  model: z.string(),
  thousandsMark: z.string(),
  /** Words on which no sentence ends. */
  dangling: source.transform((text) => new RegExp(` (?:${text})\\.$`)),
  proof: mapOf(z.array(pattern)),
  /** By English form in small letters, with what to `write` for that form. */
  terms: mapOf(term).transform((terms) => new Map([...terms].flatMap(byForm))),
  abbreviations: mapOf(words),
  statistics: mapOf(z.string()),
});

function readPack<T>(lang: Language, schema: z.ZodType<T>): T {
  const file = `server/seed/languages/${lang}.yaml`;
  const text = readFileSync(packageFile(file), 'utf8');
  const { data, error } = schema.safeParse(load(text, { schema: FAILSAFE_SCHEMA, filename: file }));
  if (error) throw new Refusal('invalid', `${file}: ${z.prettifyError(error)}`);
  return data;
}

/** Makes a language's value when it is first asked for, and keeps it. */
export function perLanguage<Lang extends Language, T>(make: (lang: Lang) => T): (lang: Lang) => T {
  const made: Partial<Record<Lang, T>> = {};
  return (lang) => (made[lang] ??= make(lang));
}

export const ENGLISH = readPack('en', englishPack);
export const targetPackOf = perLanguage((lang: TargetLanguage) => readPack(lang, targetPack));
export const packOf = (lang: Language): Pick<typeof ENGLISH, 'numbers' | 'wording'> =>
  lang === 'en' ? ENGLISH : targetPackOf(lang);

/** A pattern's source for any of the phrases, the longest first. */
export function anyOf(phrases: Iterable<string>): string {
  return [...phrases]
    .sort((a, b) => b.length - a.length)
    .map((phrase) => phrase.replace(/[^\p{L}\d -]/gu, '[$&]'))
    .join('|');
}

/** Finds any of the phrases as whole words. */
export const phrasePattern = (phrases: Iterable<string>): RegExp =>
  new RegExp(`(?<![\\p{L}\\d])(?:${anyOf(phrases)})(?![\\p{L}\\d])`, 'giu');
