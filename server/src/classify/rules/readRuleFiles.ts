import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { FAILSAFE_SCHEMA, load } from 'js-yaml';
import { z } from 'zod';
import { describeError, Refusal } from '../../runtime/errors';

const list = z
  .string()
  .transform((text) => text.split(';').flatMap((item) => item.trim().replace(/\s+/g, ' ') || []))
  .default([]);
const byId = <T extends z.ZodType>(entry: T): z.ZodRecord<z.ZodString, T> =>
  z.record(z.string(), entry);

const subspecialty = z.strictObject({
  phrases: list,
  hints: list,
  abbreviations: list,
  within: list,
});
const topics = byId(
  subspecialty.extend({
    unless: list,
    unlessTitle: list,
    journalFields: list,
    notWith: list,
    subspecialties: byId(subspecialty).default({}),
  }),
);
const broadTopics = byId(
  z.strictObject({ phrases: list, hints: list, unless: list, journalFields: list }),
);
const designs = byId(
  z.strictObject({
    types: list,
    yieldsTo: list,
    headings: list,
    weakHeadings: list,
    title: list,
    abstract: list,
    firm: list,
    hints: list,
    certain: list,
    suggests: list,
    unlessTitle: list,
    journalFields: list,
    unless: list,
  }),
);
const phases = byId(z.strictObject({ types: list, phrases: list, hints: list }));
const signs = byId(z.strictObject({ phrases: list, unless: list }));
const headings = z.array(z.strictObject({ heading: z.string().min(1), topics: list }));

export interface RuleFiles {
  words: Record<string, string>;
  topics: z.infer<typeof topics>;
  broadTopics: z.infer<typeof broadTopics>;
  designs: z.infer<typeof designs>;
  phases: z.infer<typeof phases>;
  signs: z.infer<typeof signs>;
  headings: z.infer<typeof headings>;
}

/** Reads and validates the rule files of a folder. A fault is a `Refusal` that names the file. */
export function readRuleFiles(folder: string): RuleFiles {
  function read<T>(name: string, schema: z.ZodType<T>): T {
    try {
      const text = readFileSync(join(folder, name), 'utf8');
      const content = name.endsWith('.tsv')
        ? parse(text, { delimiter: '\t', columns: true, bom: true, skipEmptyLines: true })
        : load(text, { schema: FAILSAFE_SCHEMA });
      const { data, error } = schema.safeParse(content);
      if (!error) return data;
      throw new Error(
        error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '),
      );
    } catch (error) {
      throw new Refusal('invalid', `Bad rule file ${name}: ${describeError(error).split('\n')[0]}`);
    }
  }
  const topicFiles = readdirSync(folder).filter((name) => /^topics-.*\.yaml$/.test(name));
  const topicRules: RuleFiles['topics'] = {};
  for (const name of topicFiles.sort()) {
    for (const [id, rule] of Object.entries(read(name, topics))) {
      if (id in topicRules)
        throw new Refusal('invalid', `Bad rule file ${name}: ${id} has rules in another file`);
      topicRules[id] = rule;
    }
  }
  return {
    words: read('words.yaml', byId(z.string())),
    topics: topicRules,
    broadTopics: read('broad-topics.yaml', broadTopics),
    designs: read('designs.yaml', designs),
    phases: read('phases.yaml', phases),
    signs: read('signs.yaml', signs),
    headings: read('headings.tsv', headings),
  };
}
