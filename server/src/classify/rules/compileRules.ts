import { describeError } from '../../runtime/describeError';
import { Refusal } from '../../runtime/refusal';
import { literalPhrase, parsePhrase } from '../text/parsePhrase';
import { addPhrase, findPhrases, phraseIndex, type PhraseIndex } from '../text/phraseIndex';
import { hashOf } from '../text/hash';
import { splitWords } from '../text/splitWords';
import type { RuleFiles } from './readRuleFiles';

const KINDS = [
  'phrases',
  'hints',
  'abbreviations',
  'within',
  'title',
  'abstract',
  'firm',
  'unless',
  'unlessTitle',
] as const;
type Kind = (typeof KINDS)[number];

/** One phrase of a rule file. */
export interface Rule {
  group: 'topic' | 'design' | 'phase' | 'sign';
  /** The entry that the phrase stands under; for a subspecialty's phrase, its topic. */
  owner: string;
  id: string;
  kind: Kind;
  /** Names this phrase to the models. */
  key: number;
  /** Names all its owner's phrases of this kind, so a new phrase weighs like the others. */
  kindKey: number;
}

type InOrder<T> = (T[keyof T] & { id: string })[];

export interface Rules {
  topics: RuleFiles['topics'];
  designs: InOrder<RuleFiles['designs']>;
  phases: InOrder<RuleFiles['phases']>;
  index: PhraseIndex<Rule>;
  /** The topic under which each topic or subspecialty has its rules. */
  ownerOf: Map<string, string>;
  /** Topic and subspecialty ids by the name of a MeSH heading. */
  headings: Map<string, string[]>;
}

export function ruleOf(
  group: Rule['group'],
  owner: string,
  id: string,
  kind: Kind,
  text: string,
): Rule {
  const kindKey = hashOf(`${group} ${owner} ${kind}`);
  return { group, owner, id, kind, key: hashOf(text) ^ kindKey, kindKey };
}

/** A heading's name is a phrase too, unless its topic's own rules already speak of those words. */
function addHeadingNames({ index, ownerOf, headings }: Rules): void {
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

export function compileRules({ words, signs, headings, ...files }: RuleFiles): Rules {
  const rules: Rules = {
    topics: files.topics,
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
  for (const lists of rules.designs) add('design', lists.id, lists.id, lists);
  for (const lists of rules.phases) add('phase', lists.id, lists.id, lists);
  for (const [id, lists] of Object.entries(signs)) add('sign', id, id, lists);
  checkReferences(files);
  addHeadingNames(rules);
  return rules;
}
