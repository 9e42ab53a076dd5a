import type { Part } from '../../../../src/types/api/summaries';
import type { AbstractSection } from '../../sources/sourceRecord';
import type { Attempt, Draft, Summarizer } from '../summarizer';
import { lostAbbreviations } from './abbreviations';
import { arrangeSentences, type Role } from './arrangeSentences';
import * as cue from './cues';
import { findFinding, isWithdrawn } from './finding';
import { readSentences, type Sentence } from './readSentences';
import { assignParts, type Guess } from './roleModel';

/** Raise it when the choice of sentences changes, and stored summaries are made again. */
export const SUMMARY_VERSION = 2;

/** Shows a result or a sample in what was taken for background, where no heading vouches for that. */
const VITAL = [cue.SAMPLE, cue.STOPPED, cue.STATISTIC, cue.ALLOCATION];
const GUIDANCE =
  /guideline|guidance|consensus|recommendation|statement|practice (?:advisory|parameter)/i;

/** Where no heading says so, a sentence is background only if the model has little doubt of it. */
const SURELY_BACKGROUND = 0.8;

/** Only background and the routine of the methods are ever left out. */
function isKept(
  { text, parts, under }: Sentence,
  role: Role,
  { chances }: Guess,
  title: string,
): boolean {
  if (under === 'unknownHeading') return true;
  if (role === 'methods')
    return parts.length > 1 || !cue.ROUTINE.test(text) || cue.ESSENTIAL.test(text);
  if (role !== 'background' || chances[0]! < SURELY_BACKGROUND) return true;
  if (GUIDANCE.test(title) && (under === 'nothing' || cue.RECOMMENDING.test(text))) return true;
  return parts.length > 1 && VITAL.some((one) => one.test(text));
}

/** Also keeps what a kept sentence points back to, and a definition that cannot be lifted out. */
function keepContext(texts: string[], kept: boolean[]): void {
  const lostIn = lostAbbreviations(texts.filter((_, i) => kept[i]).join(' '));
  texts.forEach((text, i) => (kept[i] ||= lostIn(text).some(({ long }) => long === null)));
  for (let i = texts.length - 1; i > 0; i--) {
    if (kept[i]) kept[i - 1] ||= cue.LEANING.test(texts[i]!) || cue.POINTING.test(texts[i]!);
  }
}

/** A heading's text often has no full stop, and would run into the next sentence. */
const closed = (text: string): string => (/[.?!:;]["'”’)\]]?$/.test(text) ? text : `${text}.`);

/**
 * The abstract's own whole sentences, in their order, under the four parts; null when it has none
 * about the study. The second attempt leaves nothing out.
 */
export function extractSummary(
  title: string,
  abstract: AbstractSection[],
  attempt: Attempt = 1,
): Draft | null {
  const sentences = readSentences(abstract);
  if (sentences.length === 0) return null;
  const guesses = assignParts(sentences);
  const roles = arrangeSentences(sentences, guesses);
  const texts = sentences.map(({ text }) => closed(text));
  const keepsAll = attempt === 2 || roles.every((role) => role === 'background');
  const kept = sentences.map((one, i) => keepsAll || isKept(one, roles[i]!, guesses[i]!, title));
  keepContext(texts, kept);

  const under = (part: Part): string[] =>
    texts.filter(
      (_, i) => kept[i] && part === (roles[i] === 'background' ? 'objective' : roles[i]),
    );
  const [results, conclusion] = [under('results'), under('conclusion')];
  const aims = roles.includes('objective') ? [] : [closed(title)];
  const text = {
    objective: [...aims, ...under('objective')].join(' '),
    methods: under('methods').join(' '),
    results: results.join(' '),
    conclusion: conclusion.join(' '),
  };
  const isUnheadedGuidance =
    GUIDANCE.test(title) && !sentences.some(({ parts }) => parts[0] === 'conclusion');
  const leftOut = texts.filter((_, i) => !kept[i]);
  return {
    ...text,
    finding: isWithdrawn(title, texts) ? '' : findFinding(results, conclusion, isUnheadedGuidance),
    abridged: leftOut.length > 0,
    abbreviations: leftOut
      .flatMap(lostAbbreviations(Object.values(text).join(' ')))
      .flatMap(({ short, long }) => (long ? { short, long } : [])),
  };
}

export const englishSummarizer: Summarizer = {
  summarize: async (title, abstract, lang, attempt) =>
    lang === 'en' ? extractSummary(title, abstract, attempt) : null,
};
