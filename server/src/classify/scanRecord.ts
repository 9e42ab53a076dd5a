import { headedTexts, readHeading, type HeadedText } from '../summarize/headings';
import type { ClassifierInput } from './classification';
import { resolveAbbreviations } from './resolveAbbreviations';
import type { Rule } from './rules/compileRules';
import { inTitle, isSign, type Hit, type Scan } from './scan';
import { addTo, findPhrases, type PhraseIndex } from './text/phraseIndex';
import { splitWords, type Word, type Zone } from './text/splitWords';

function zoneOf({ heading }: HeadedText): Zone {
  const part = heading?.parts.length === 1 && heading.parts[0];
  if (part === 'objective' && !heading?.aim) return 'background';
  return part === 'conclusion' ? 'conclusion' : 'body';
}

/** Looking for headings inside the text is slow, so it is done only where some were left there. */
function sectionsOf(abstract: ClassifierInput['abstract']): HeadedText[] {
  if (abstract.some(({ label, text }) => !label && /Method|METHOD/.test(text)))
    return headedTexts(abstract);
  // `category` is left out: NLM's indexing adds it, so a new record lacks it.
  return abstract.map(({ label, text }) => ({
    label,
    text,
    heading: label ? readHeading(label) : null,
  }));
}

/** The words of the title, the abstract and the authors' keywords, in that order. */
function recordWords({ title, abstract, keywords }: ClassifierInput): Word[] {
  const words = splitWords(title, 'title');
  for (const section of sectionsOf(abstract)) {
    if (section.label) splitWords(section.label, 'label', words);
    splitWords(section.text, zoneOf(section), words);
  }
  for (const keyword of keywords) splitWords(keyword, 'keywords', words);
  return words;
}

/** How many words after "without" or "no history of" are taken as absent. */
const REACH_OF_ABSENCE = 3;

const NAMING: Rule['kind'][] = ['phrases', 'hints', 'abbreviations'];

/** Whether a plain word of the rules is here an acronym, as in "plaque-induced gene (PIG)" or "TAU". */
function isAcronym(words: Word[], { rule, from, to }: Hit): boolean {
  const { capitals, zone, start, end } = words[from] as Word;
  if (!capitals || !rule.small || from !== to || end - start > 5 || zone === 'label') return false;
  // Some titles are in capitals throughout.
  return !words[from - 1]?.capitals && !words[from + 1]?.capitals;
}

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
    const rulesOut = rule.group === 'design' && rule.kind === 'unlessTitle';
    return !places || rulesOut || !(places.has(from) || places.has(to));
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

export function scanRecord(
  input: ClassifierInput,
  index: PhraseIndex<Rule>,
  inNeurologyJournal = false,
): Scan {
  const words = recordWords(input);
  const found = findPhrases(index, words);
  const hits = withoutExceptions(found).filter((hit) => !isAcronym(words, hit));
  const cues: Hit[] = [];
  const broad = new Map<string, Hit[]>();
  for (const hit of hits) {
    const { group, kind, id } = hit.rule;
    if (group === 'broadTopic' || kind === 'suggests') addTo(broad, id, hit);
    else if (group !== 'topic') cues.push(hit);
  }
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
  return { words, hasAbstract, mentions, cues, broad, falseFriends };
}
