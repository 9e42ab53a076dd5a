import type { Catalog } from '../../../../src/types/api/catalog';
import { literalPhrase } from '../text/parsePhrase';
import { addPhrase, phraseIndex, type PhraseIndex } from '../text/phraseIndex';
import { splitWords } from '../text/splitWords';
import { ruleOf, type Rule, type Rules } from './compileRules';

/** The phrases of the rules, plus the English label and synonyms of each topic that has no rule. */
export function withCuratorTopics(rules: Rules, catalog: Catalog): PhraseIndex<Rule> {
  const index = phraseIndex(rules.index);
  for (const { id, groupId, general, labels, synonyms } of catalog.options) {
    if (groupId !== 'topic' || general || rules.ownerOf.has(id)) continue;
    for (const text of [labels.en, ...synonyms.en]) {
      const words = splitWords(text, 'body');
      const kind = words.length === 1 && words[0]?.capitals ? 'abbreviations' : 'phrases';
      addPhrase(index, literalPhrase(text), ruleOf('topic', id, id, kind, text));
    }
  }
  return index;
}
