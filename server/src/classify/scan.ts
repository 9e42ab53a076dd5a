import type { Badge } from './classification';
import type { Rule } from './rules/compileRules';
import type { Match } from './text/phraseIndex';
import type { Word } from './text/splitWords';

export type Hit = Match<Rule>;

/** A record's words and the rules that they meet. Every decision works from this. */
export interface Scan {
  words: Word[];
  hasAbstract: boolean;
  /** Each topic's mentions in the order of the text, abbreviations resolved. */
  mentions: Map<string, Hit[]>;
  /** Wording of designs and phases, and signs. */
  cues: Hit[];
  /** The words of each broad topic, and those that suggest each broad design. No model sees them. */
  broad: Map<string, Hit[]>;
  /** Positions of words that look like a topic's and are not, such as "stroke" in "heat stroke". */
  falseFriends: Set<number>;
}

export const wordOf = ({ words }: Pick<Scan, 'words'>, hit: Hit): Word => words[hit.from] as Word;

export const inTitle = (scan: Pick<Scan, 'words'>, hit: Hit): boolean =>
  wordOf(scan, hit).zone === 'title';

/** The matched words as the authors wrote them. */
export function quote(scan: Pick<Scan, 'words'>, hit: Hit): string {
  const { source, start } = wordOf(scan, hit);
  return source.slice(start, scan.words[hit.to]?.end);
}

export const isSign = (hit: Hit, name: string): boolean =>
  hit.rule.group === 'sign' && hit.rule.id === name;

export const hasSign = (scan: Scan, name: string): boolean =>
  scan.cues.some((cue) => isSign(cue, name));

export const titleSign = (scan: Scan, name: string): Hit | undefined =>
  scan.cues.find((cue) => isSign(cue, name) && inTitle(scan, cue));

export function phraseBadge(scan: Scan, id: string, hit: Hit): Badge {
  return { id, basis: 'phrase', detail: quote(scan, hit) };
}

/** How many sentences the hits, which are in the order of the text, are spread over. */
export function sentencesOf(scan: Scan, hits: Hit[]): number {
  let count = 0;
  let last = -1;
  for (const hit of hits) {
    const { sentence } = wordOf(scan, hit);
    if (sentence !== last) count += 1;
    last = sentence;
  }
  return count;
}

/** The first of the hits, if the title has it or the rest of the record keeps coming back to it. */
export function prominent(scan: Scan, hits: Hit[], leastSentences: number): Hit | undefined {
  const [first] = hits;
  return first && (inTitle(scan, first) || sentencesOf(scan, hits) >= leastSentences)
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

/**
 * Of the broad topics or designs with these ids, the one whose words fill the most sentences, if
 * that is `least` or more. The title counts as three, and of equal claims the first wins.
 */
export function strongestClaim(scan: Scan, ids: string[], least: number): Badge | undefined {
  let best: Badge | undefined;
  let most = least - 1;
  for (const id of ids) {
    const hits = scan.broad.get(id) ?? [];
    const [first] = hits;
    const claim = first ? sentencesOf(scan, hits) + (inTitle(scan, first) ? 2 : 0) : 0;
    if (first && claim > most) [best, most] = [phraseBadge(scan, id, first), claim];
  }
  return best;
}
