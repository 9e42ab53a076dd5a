import type { ClassifierInput } from './classification';
import { inTitle, isSign, type Hit, type Reading } from './reading';
import { resolveAbbreviations } from './resolveAbbreviations';
import type { Rule } from './rules/compileRules';
import { addTo } from './text/addTo';
import { findPhrases, type PhraseIndex } from './text/phraseIndex';
import { recordWords } from './text/recordWords';
import type { Word } from './text/splitWords';

/** How many words after "without" or "no history of" are taken as absent. */
const REACH_OF_ABSENCE = 3;

const NAMING: Rule['kind'][] = ['phrases', 'hints', 'abbreviations'];

/** Drops each hit that begins or ends inside one of its owner's `unless` phrases. */
function withoutExceptions(hits: Hit[]): Hit[] {
  const masked = new Map<string, Set<number>>();
  for (const { rule, from, to } of hits) {
    if (rule.kind !== 'unless') continue;
    const places = masked.get(rule.owner) ?? new Set();
    for (let at = from; at <= to; at += 1) places.add(at);
    masked.set(rule.owner, places);
  }
  if (masked.size === 0) return hits;
  return hits.filter(({ rule, from, to }) => {
    const places = masked.get(rule.owner);
    return !places || !(places.has(from) || places.has(to));
  });
}

/** The topics' hits, but none of a topic whose `unlessTitle` is in a title that does not name it. */
function withoutBystanders(words: Word[], hits: Hit[]): Hit[] {
  const titled = (hit: Hit, kind: Rule['kind']): boolean =>
    hit.rule.kind === kind && inTitle({ words }, hit);
  const bystanders = new Set<string>();
  for (const hit of hits) if (titled(hit, 'unlessTitle')) bystanders.add(hit.rule.owner);
  for (const hit of hits) if (titled(hit, 'phrases')) bystanders.delete(hit.rule.owner);
  return hits.filter(
    ({ rule }) =>
      rule.group === 'topic' && rule.kind !== 'unlessTitle' && !bystanders.has(rule.owner),
  );
}

/** Whether a mention names what the participants did not have. */
function exclusionTest(words: Word[], cues: Hit[]): (mention: Hit) => boolean {
  const places = new Set<number>();
  function markSentence(from: number, direction: 1 | -1): void {
    const { sentence } = words[from] as Word;
    for (
      let at = from + direction;
      words[at]?.sentence === sentence && !places.has(at);
      at += direction
    )
      places.add(at);
  }
  for (const cue of cues) {
    if (isSign(cue, 'exclusion')) markSentence(cue.to, 1);
    if (isSign(cue, 'excluded')) markSentence(cue.from, -1);
    if (!isSign(cue, 'absence')) continue;
    for (
      let at = cue.to + 1;
      at <= cue.to + REACH_OF_ABSENCE && words[at]?.opens === false;
      at += 1
    )
      places.add(at);
  }
  return (mention) => places.has(mention.from) && !inTitle({ words }, mention);
}

export function readRecord(
  input: ClassifierInput,
  index: PhraseIndex<Rule>,
  inNeurologyJournal = false,
): Reading {
  const words = recordWords(input);
  const found = findPhrases(index, words);
  const hits = withoutExceptions(found);
  const cues = hits.filter(({ rule }) => rule.group !== 'topic');
  const topicHits = withoutBystanders(words, hits);
  const hasAbstract = input.abstract.some(({ text }) => text !== '');
  const vouched =
    inNeurologyJournal ||
    cues.some((cue) => isSign(cue, 'nervousSystem')) ||
    topicHits.some(({ rule }) => rule.kind === 'phrases');
  const isExcluded = exclusionTest(words, cues);
  const falseFriends = new Set<number>();
  for (const { rule, from } of found) {
    if (rule.group === 'topic' && NAMING.includes(rule.kind)) falseFriends.add(from);
  }
  const mentions = new Map<string, Hit[]>();
  for (const hit of resolveAbbreviations(words, topicHits, vouched)) {
    if (isExcluded(hit)) continue;
    addTo(mentions, hit.rule.owner, hit);
    if (hit.rule.kind !== 'within') falseFriends.delete(hit.from);
  }
  return { words, hasAbstract, mentions, cues, falseFriends };
}
