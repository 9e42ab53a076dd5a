import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { packageFile } from '../../runtime/packageFile';
import { Refusal } from '../../runtime/refusal';

const words = z.array(z.string().min(1));
const perTarget = <T extends z.ZodType>(schema: T) => z.object({ nl: schema, es: schema });

const rendering = z.object({
  /** What to write for each of the English forms. */
  say: words,
  /** Other renderings that are right, or parts of them. */
  also: words.default([]),
  /** Known wrong renderings, each with a replacement of the same gender and number. */
  mend: z.record(z.string(), z.string()).default({}),
});

const termSchema = perTarget(rendering)
  .extend({ en: words.min(1) })
  .refine(
    ({ en, nl, es }) => nl.say.length === en.length && es.say.length === en.length,
    '"say" needs an entry for each English form',
  );
export type Term = z.infer<typeof termSchema>;

function read<T>(name: string, schema: z.ZodType<T>): T {
  const file = `server/seed/translation/${name}.json`;
  const { data, error } = schema.safeParse(JSON.parse(readFileSync(packageFile(file), 'utf8')));
  if (error) throw new Refusal('invalid', `${file}: ${z.prettifyError(error)}`);
  return data;
}

export const TERMS = read('terms', z.array(termSchema));

/** The words of a bracket of statistics, which is put into the language without the model. */
export const STATISTICS = new Map(
  Object.entries(read('statistics', z.record(z.string(), perTarget(z.string())))),
);

/** What an abbreviation may become. Any other must stay as it is. */
export const ABBREVIATIONS = new Map(
  Object.entries(read('abbreviations', z.record(z.string(), perTarget(words)))),
);

export const DRUGS = read('drugs', z.object({ endings: words, names: words }));

/** Finds any of the phrases as whole words, the longest first. */
export function phrasePattern(phrases: Iterable<string>): RegExp {
  const choices = [...phrases]
    .sort((a, b) => b.length - a.length)
    .map((phrase) => phrase.replace(/[^\p{L}\d -]/gu, '[$&]'));
  return new RegExp(`(?<![\\p{L}\\d])(?:${choices.join('|')})(?![\\p{L}\\d])`, 'giu');
}
