import { toWords } from '../toWords';
import type { Tag } from './query';
import type { FindTags } from './tagNames';

/** Words that must follow one another, such as those of "COVID-19". */
export type Run = string[];

export interface Term {
  runs: Run[];
  /** What the runs together are the name of. */
  tags: Tag[];
}

const LONGEST_NAME = 16;
const PARTICLES = new Set('van von de der den del della di da dos du la le el ter'.split(' '));

/** One letter, or several as in "J.H.", "J-P" or "J H". */
export function isLetters(run: Run): boolean {
  return run.every((word) => /^\p{L}$/u.test(word));
}

function splitRuns(text: string): Run[] {
  const runs: Run[] = [];
  for (const run of text.split(/[\s;]|,(?!\d)/).map(toWords)) {
    const last = runs.at(-1);
    if (last && isLetters(last) && isLetters(run)) last.push(...run);
    else if (run.length > 0) runs.push(run);
  }
  return runs;
}

function takeName(runs: Run[], findTags: FindTags): Term | undefined {
  for (let length = Math.min(runs.length, LONGEST_NAME); length > 0; length -= 1) {
    const tags = findTags(runs.slice(0, length).flat());
    if (tags.length > 0) return { runs: runs.splice(0, length), tags };
  }
}

/** A surname's particles stay with it: "van der Berg" is one author, not parts of three. */
function takeRun(runs: Run[]): Term {
  const particles = runs.findIndex((run) => !run.every((word) => PARTICLES.has(word)));
  const joins = particles > 0 && !isLetters(runs[particles]!);
  return { runs: [runs.splice(0, joins ? particles + 1 : 1).flat()], tags: [] };
}

/** The query's parts from left to right, each the longest name of a tag that fits or else a run. */
export function splitTerms(text: string, findTags: FindTags): Term[] {
  const runs = splitRuns(text);
  const terms = [];
  while (runs.length > 0) terms.push(takeName(runs, findTags) ?? takeRun(runs));
  return terms;
}
