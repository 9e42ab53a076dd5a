import { Refusal } from '../../runtime/errors';
import { NUMBER_STEMS, splitWords, type Word } from './splitWords';

export interface Step {
  stems: Set<number>;
  /** A bit for each stem's last five bits, which turns most words away without a look-up. */
  sieve: number;
  optional: boolean;
  /** How many other words may come before this one. */
  gap: number;
  /** Singular only. */
  singular: boolean;
}

export interface Phrase {
  steps: Step[];
  opensClause: boolean;
  closesClause: boolean;
}

export type WordLists = Record<string, string>;

const LONGEST_GAP = 7;

function stepOf(stems: number[], mark = '', gap = 0): Step {
  const sieve = stems.reduce((bits, stem) => bits | (1 << stem), 0);
  return { stems: new Set(stems), sieve, optional: mark === '?', gap, singular: mark === '!' };
}

/** Words that stand for themselves, such as a label or the name of a heading. */
export function literalPhrase(text: string): Phrase {
  const steps = splitWords(text, 'body').map((word) => stepOf([word.stem]));
  return { steps, opensClause: false, closesClause: false };
}

function stemsOf(choices: string, lists: WordLists): number[] {
  return choices.split('|').flatMap((choice) => {
    if (choice === '#') return NUMBER_STEMS;
    if (choice.startsWith('$')) {
      const { [choice.slice(1)]: list, ...others } = lists;
      if (!list) throw new Refusal('invalid', `there is no word list ${choice}`);
      return stemsOf(list, others);
    }
    const [word] = splitWords(choice, 'body') as (Word | undefined)[];
    if (word?.start === 0 && word.end === choice.length) return [word.stem];
    throw new Refusal('invalid', `"${choice}" is not one word; write hyphens as spaces`);
  });
}

/** Reads a phrase of a rule file. docs/classification.md gives the syntax. */
export function parsePhrase(text: string, lists: WordLists): Phrase {
  const parts = text.split(/\s+/);
  const opensClause = parts[0] === '^';
  const closesClause = parts.at(-1) === '.';
  const inner = parts.slice(Number(opensClause), parts.length - Number(closesClause));
  const steps = inner.flatMap((part, at) => {
    if (part === '...') return [];
    const gap = inner[at - 1] === '...' ? LONGEST_GAP : 0;
    return stepOf(stemsOf(part.replace(/[?!]$/, ''), lists), part.at(-1), gap);
  });
  if (steps.every((step) => step.optional)) throw new Refusal('invalid', 'it needs a word');
  return { steps, opensClause, closesClause };
}
