import type { Catalog } from '../../../../src/types/api/catalog';
import { hashOf } from '../../learning/features';
import { describeError, Refusal } from '../../runtime/errors';
import { packageFile } from '../../runtime/packageFile';
import { literalPhrase, parsePhrase } from '../text/parsePhrase';
import { addPhrase, findPhrases, phraseIndex, type PhraseIndex } from '../text/phraseIndex';
import { splitWords } from '../text/splitWords';
import { readRuleFiles, type RuleFiles } from './readRuleFiles';

const KINDS = [
  'phrases',
  'hints',
  'abbreviations',
  'within',
  'title',
  'abstract',
  'firm',
  'certain',
  'suggests',
  'unless',
  'unlessTitle',
] as const;
type Kind = (typeof KINDS)[number];

/** One phrase of a rule file. */
export interface Rule {
  group: 'topic' | 'broadTopic' | 'design' | 'phase' | 'sign';
  /** The entry that the phrase stands under; for a subspecialty's phrase, its topic. */
  owner: string;
  id: string;
  kind: Kind;
  /** Written without a capital, so not an abbreviation. */
  small: boolean;
  /** Names this phrase to the models. */
  key: number;
  /** Names all its owner's phrases of this kind, so a new phrase weighs like the others. */
  kindKey: number;
}

type InOrder<T> = (T[keyof T] & { id: string })[];

export interface ClassifierRules {
  topics: RuleFiles['topics'];
  broadTopics: RuleFiles['broadTopics'];
  designs: InOrder<RuleFiles['designs']>;
  phases: InOrder<RuleFiles['phases']>;
  index: PhraseIndex<Rule>;
  /** The topic under which each topic or subspecialty has its rules. */
  ownerOf: Map<string, string>;
  /** Topic and subspecialty ids by the name of a MeSH heading. */
  headings: Map<string, string[]>;
}

function ruleOf(group: Rule['group'], owner: string, id: string, kind: Kind, text: string): Rule {
  const kindKey = hashOf(`${group} ${owner} ${kind}`);
  return {
    group,
    owner,
    id,
    kind,
    small: text === text.toLowerCase(),
    key: hashOf(text) ^ kindKey,
    kindKey,
  };
}

/** A heading's name is a phrase too, unless its topic's own rules already speak of those words. */
function addHeadingNames({ index, ownerOf, headings }: ClassifierRules): void {
  for (const [heading, ids] of headings) {
    const name = heading.split(', ').reverse().join(' ');
    const known = findPhrases(index, splitWords(name, 'body')).map(({ rule }) => rule);
    for (const id of ids) {
      const owner = ownerOf.get(id);
      if (!owner) throw new Refusal('invalid', `Bad rule file headings.tsv: ${id} has no rules`);
      if (known.some((rule) => rule.owner === owner && rule.kind !== 'within')) continue;
      addPhrase(index, literalPhrase(name), ruleOf('topic', owner, id, 'phrases', name));
    }
  }
}

function checkReferences({ topics, designs }: Pick<RuleFiles, 'topics' | 'designs'>): void {
  const check = (id: string, named: string[], known: object): void => {
    const unknown = named.find((other) => !(other in known));
    if (unknown)
      throw new Refusal('invalid', `Bad rule: ${id} names ${unknown}, which has no rules`);
  };
  for (const [id, { notWith }] of Object.entries(topics)) check(id, notWith, topics);
  for (const [id, { yieldsTo }] of Object.entries(designs)) check(id, yieldsTo, designs);
}

export function compileRules({ words, signs, headings, ...files }: RuleFiles): ClassifierRules {
  const rules: ClassifierRules = {
    topics: files.topics,
    broadTopics: files.broadTopics,
    designs: Object.entries(files.designs).map(([id, rule]) => ({ id, ...rule })),
    phases: Object.entries(files.phases).map(([id, rule]) => ({ id, ...rule })),
    index: phraseIndex(),
    ownerOf: new Map(),
    headings: new Map(headings.map(({ heading, topics }) => [heading, topics])),
  };
  function add(
    group: Rule['group'],
    owner: string,
    id: string,
    lists: Partial<Record<Kind, string[]>>,
  ): void {
    if (group === 'topic') rules.ownerOf.set(id, owner);
    for (const kind of KINDS) {
      for (const text of lists[kind] ?? []) {
        try {
          addPhrase(rules.index, parsePhrase(text, words), ruleOf(group, owner, id, kind, text));
        } catch (error) {
          throw new Refusal('invalid', `Bad phrase "${text}" under ${id}: ${describeError(error)}`);
        }
      }
    }
  }
  for (const [topic, lists] of Object.entries(files.topics)) {
    add('topic', topic, topic, lists);
    for (const [id, own] of Object.entries(lists.subspecialties)) add('topic', topic, id, own);
  }
  for (const [id, lists] of Object.entries(files.broadTopics)) add('broadTopic', id, id, lists);
  for (const lists of rules.designs) add('design', lists.id, lists.id, lists);
  for (const lists of rules.phases) add('phase', lists.id, lists.id, lists);
  for (const [id, lists] of Object.entries(signs)) add('sign', id, id, lists);
  checkReferences(files);
  addHeadingNames(rules);
  return rules;
}

let rules: ClassifierRules | undefined;

/** The rules in `server/seed/rules`, read once per process. */
export function seedRules(): ClassifierRules {
  return (rules ??= compileRules(readRuleFiles(packageFile('server/seed/rules'))));
}

/** The phrases of the rules, plus the English label and synonyms of each topic that has no rule. */
export function withCuratorTopics(rules: ClassifierRules, catalog: Catalog): PhraseIndex<Rule> {
  const index = phraseIndex(rules.index);
  for (const { id, groupId, general, labels, synonyms } of catalog.options) {
    if (groupId !== 'topic' || general || rules.ownerOf.has(id) || id in rules.broadTopics)
      continue;
    for (const text of [labels.en, ...synonyms.en]) {
      const words = splitWords(text, 'body');
      const kind = words.length === 1 && words[0]?.capitals ? 'abbreviations' : 'phrases';
      addPhrase(index, literalPhrase(text), ruleOf('topic', id, id, kind, text));
    }
  }
  return index;
}
