import type { Tag } from './classification';
import type { Rule } from './rules/compileRules';
import type { Match } from './text/phraseIndex';
import type { Word } from './text/splitWords';

export type Hit = Match<Rule>;

/** A record's words and the rules that they meet. Every decision works from this one reading. */
export interface Reading {
  words: Word[];
  hasAbstract: boolean;
  /** Each topic's mentions in the order of the text, abbreviations resolved. */
  mentions: Map<string, Hit[]>;
  /** Wording of designs and phases, and signs. */
  cues: Hit[];
  /** Positions of words that look like a topic's and are not, such as "stroke" in "heat stroke". */
  falseFriends: Set<number>;
}

export const wordOf = ({ words }: Pick<Reading, 'words'>, hit: Hit): Word =>
  words[hit.from] as Word;

export const inTitle = (reading: Pick<Reading, 'words'>, hit: Hit): boolean =>
  wordOf(reading, hit).zone === 'title';

/** The matched words as the authors wrote them. */
export function quote(reading: Pick<Reading, 'words'>, hit: Hit): string {
  const { source, start } = wordOf(reading, hit);
  return source.slice(start, reading.words[hit.to]?.end);
}

export const isSign = (hit: Hit, name: string): boolean =>
  hit.rule.group === 'sign' && hit.rule.id === name;

export function phraseTag(reading: Reading, id: string, hit: Hit): Tag {
  return { id, basis: 'phrase', detail: quote(reading, hit) };
}

/** How many sentences the hits, which are in the order of the text, are spread over. */
export function sentencesOf(reading: Reading, hits: Hit[]): number {
  let count = 0;
  let last = -1;
  for (const hit of hits) {
    const { sentence } = wordOf(reading, hit);
    if (sentence !== last) count += 1;
    last = sentence;
  }
  return count;
}

/** The first of the hits, if the title has it or the rest of the record keeps coming back to it. */
export function prominent(reading: Reading, hits: Hit[], leastSentences: number): Hit | undefined {
  const [first] = hits;
  return first && (inTitle(reading, first) || sentencesOf(reading, hits) >= leastSentences)
    ? first
    : undefined;
}

/** The mentions that can tag a topic by themselves, one for each place in the text. */
export function ownMentions(hits: Hit[]): Hit[] {
  const own: Hit[] = [];
  let last: Hit | undefined;
  for (const hit of hits) {
    if (hit.rule.kind === 'within') continue;
    if (!last || hit.from > last.to) own.push((last = hit));
    else if (last.rule.kind === 'hints' && hit.rule.kind !== 'hints')
      own[own.length - 1] = last = hit;
  }
  return own;
}
