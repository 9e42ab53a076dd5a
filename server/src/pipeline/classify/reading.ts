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
