import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { CATALOG } from '../../../test/support/classifying';
import { temporaryFolder } from '../../../test/support/testContext';
import { packageFile } from '../../runtime/packageFile';
import { compileRules, seedRules } from './compileRules';
import { readRuleFiles } from './readRuleFiles';

const idsOf = (group) =>
  CATALOG.options
    .filter(({ groupId, general }) => groupId === group && !general)
    .map(({ id }) => id);

describe('the seed', () => {
  const rules = seedRules();

  it('has rules for every option of the vocabulary, under the same parent, and for no other', () => {
    const topics = CATALOG.options.filter(({ id }) => idsOf('topic').includes(id));
    const broad = Object.keys(rules.broadTopics).map((id) => [id, id]);
    expect(new Map([...rules.ownerOf, ...broad])).toEqual(
      new Map(topics.map(({ id, parentId }) => [id, parentId ?? id])),
    );
    expect(rules.designs.map(({ id }) => id).toSorted()).toEqual(idsOf('design').toSorted());
    expect(['preclinical', ...rules.phases.map(({ id }) => id).toReversed()]).toEqual(
      idsOf('phase'),
    );
  });

  it('names only fields that journals have', () => {
    const fields = CATALOG.journals.map(({ field }) => field);
    expect(fields).toEqual(
      expect.arrayContaining(Object.values(rules.topics).flatMap((rule) => rule.journalFields)),
    );
  });
});

describe('a mistake in a rule file is refused by name', () => {
  it.each([
    ['topics-new.yaml', 'pain:\n  phrase: ache', /topics-new\.yaml.*pain.*"phrase"/],
    ['topics-new.yaml', 'pain: [', /topics-new\.yaml/],
    ['topics-zz.yaml', 'stroke:\n  phrases: ictus', /stroke has rules in another file/],
    ['topics-new.yaml', 'pain:\n  phrases: post-herpetic pain', /"post-herpetic" is not one word/],
    ['topics-new.yaml', 'pain:\n  phrases: $aches', /no word list \$aches/],
    ['topics-new.yaml', 'pain:\n  phrases: ache?', /"ache\?" under pain: it needs a word/],
    ['topics-new.yaml', 'pain:\n  notWith: strokes', /pain names strokes, which has no rules/],
    ['headings.tsv', 'Pain\tpian\n', /headings\.tsv: pian has no rules/],
  ])('%s: %s', (file, text, message) => {
    const folder = temporaryFolder();
    cpSync(packageFile('server/seed/rules'), folder, { recursive: true });
    appendFileSync(join(folder, file), text);
    expect(() => compileRules(readRuleFiles(folder))).toThrow(message);
  });
});
