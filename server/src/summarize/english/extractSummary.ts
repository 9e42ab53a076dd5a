import type { SummaryText } from '../../../../src/types/api/summaries';
import type { AbstractSection } from '../../sources/sourceRecord';
import type { Attempt, Part } from '../summarizer';
import { arrangeSentences, type Role } from './arrangeSentences';
import { LEANING, QUALIFYING } from './cues';
import { ESSENTIAL, findOutcome, rankAims, rankMethods, rankResults } from './rankSentences';
import { readSentences, type Sentence } from './readSentences';
import { assignRoles, type Weights } from './roleModel';

/** Each part's room in characters: a share of the abstract, within bounds. */
const ROOM = {
  objective: { share: 0.15, least: 250, most: 350 },
  methods: { share: 0.15, least: 220, most: 450 },
  results: { share: 0.25, least: 380, most: 750 },
};
const TRIAL = /[Rr]andomi[sz]|[Rr]andomly (?!s)|placebo|[Pp]hase [1-4I]/;

const lengthOf = (sentences: Sentence[]): number =>
  sentences.reduce((sum, { text }) => sum + text.length, 0);

/** A sentence with those that it cannot do without: what it refers to, and what takes it back. */
function withContext(sentences: Sentence[], roles: Role[], index: number): number[] {
  const fits = (i: number): boolean =>
    roles[i] === roles[index] ||
    (roles[i] === 'background' && roles[index] === 'objective' && i < index);
  const group = [index];
  for (let i = index; index - i < 2 && fits(i - 1) && LEANING.test(sentences[i]!.text); i--)
    group.push(i - 1);
  if (fits(index + 1) && QUALIFYING.test(sentences[index + 1]!.text)) group.push(index + 1);
  return group;
}

/** The best sentences until the room is used. Filling the last gap would favour short, idle ones. */
function choose(
  sentences: Sentence[],
  roles: Role[],
  ranked: [number, number][],
  room: number,
): number[] {
  const chosen = new Set<number>();
  let left = room;
  for (const [index, rank] of ranked.sort(([, a], [, b]) => b - a)) {
    if (chosen.has(index)) continue;
    const needed = rank > ESSENTIAL / 2 || chosen.size === 0;
    if (!needed && left <= 0) break;
    const added = withContext(sentences, roles, index).filter((i) => !chosen.has(i));
    const length = lengthOf(added.map((i) => sentences[i]!));
    if (!needed && length * 0.75 > left) break;
    for (const i of added) chosen.add(i);
    left -= length;
  }
  return [...chosen].sort((a, b) => a - b);
}

/** A heading's text often has no full stop, and would run into the next sentence. */
const closed = ({ text }: Sentence): string =>
  /[.?!:;]["'”’)\]]?$/.test(text.slice(-2)) ? text : `${text}.`;

/**
 * The abstract's own whole sentences, in their order, under the four parts; null when it has none
 * about the study. The second attempt keeps only what is essential.
 */
export function extractSummary(
  weights: Weights,
  title: string,
  abstract: AbstractSection[],
  attempt: Attempt,
): SummaryText | null {
  const sentences = readSentences(abstract);
  if (sentences.length === 0) return null;
  const roles = arrangeSentences(sentences, assignRoles(weights, sentences));
  const total = lengthOf(sentences);
  const under = (part: Part): Sentence[] => sentences.filter((_, i) => roles[i] === part);

  const pick = (part: keyof typeof ROOM, rank: (own: Sentence[]) => number[]): string => {
    const { share, least, most } = ROOM[part];
    const room = attempt === 1 ? Math.min(most, Math.max(least, share * total)) : 0;
    const own = under(part);
    const ranks = own.length > 1 && lengthOf(own) > room ? rank(own) : own.map(() => ESSENTIAL);
    const indexes = [...roles.keys()].filter((i) => roles[i] === part);
    const ranked = indexes.map((index, i): [number, number] => [index, ranks[i]!]);
    return choose(sentences, roles, ranked, room)
      .map((i) => closed(sentences[i]!))
      .join(' ');
  };

  const methods = under('methods');
  const isTrial = TRIAL.test(title) || methods.some(({ text }) => TRIAL.test(text));
  const outcome = findOutcome(methods);
  const objective = pick('objective', rankAims);
  const conclusion = under('conclusion').map(closed).join(' ');
  const subject = [title, objective, methods[outcome]?.text ?? '', conclusion];
  return {
    objective,
    methods: pick('methods', (own) => rankMethods(own, outcome, isTrial)),
    results: pick('results', (own) => rankResults(own, subject, isTrial)),
    conclusion,
  };
}
