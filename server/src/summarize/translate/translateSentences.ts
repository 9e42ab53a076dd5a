import type { TargetLanguage } from '../../db/tables/articles';
import type { Attempt } from '../summarizer';
import { findDamage, mend, type Damage } from './findDamage';
import { lostNames, lostTerms } from './guardWords';
import type { Translate } from './loadModel';
import { applyMasks, type Mask } from './masks';
import { numberMasks } from './numberMasks';

/** OPUS-MT loses the end of sentences from about 60 words. */
const MOST_WORDS = 50;
/** No sentence, but a list or a fault in the record; it would not fit the model's input. */
const LONGEST_SENTENCE = 2000;
/** Far more than a summary has. Such a list would keep the model busy for minutes. */
const MOST_SENTENCES = 80;
/** The first shows the model the most, which reads best. The last also works clause by clause. */
const ROUNDS = 3;

/** A sentence with its translation, or else the damage for which it has none. */
export interface Rendering {
  source: string;
  masks: Mask[];
  damage: Damage[];
  result?: string;
}

const BREAK =
  /(?<=[;:]) |(?<=,) (?=(?:and|but|whereas|while|although|which|with|including|suggesting|indicating) )| (?=\([^()]*\p{L}[^()]*\)\.$)/gu;
const FEWEST_WORDS = 4;

const countWords = (text: string): number => text.split(' ').length;

/** Cuts a sentence where its parts can be translated on their own, never inside brackets. */
function splitClauses(sentence: string): string[] {
  const clauses: string[] = [];
  let from = 0;
  for (const { index } of sentence.matchAll(BREAK)) {
    const clause = sentence.slice(from, index);
    const isOpen = clause.split(/[([]/).length > clause.split(/[)\]]/).length;
    const rest = sentence.slice(index + 1);
    if (
      isOpen ||
      countWords(clause) < FEWEST_WORDS ||
      (countWords(rest) < FEWEST_WORDS && rest[0] !== '(')
    )
      continue;
    clauses.push(clause);
    from = index + 1;
  }
  return [...clauses, sentence.slice(from)];
}

/** Undoes the capital and the full stop with which a model makes a sentence of each clause. */
function joinClauses(clauses: string[], translations: string[]): string {
  return translations
    .map((translation, i) => {
      const clause = clauses[i]!;
      const opened =
        i > 0 && /^\p{Ll}/u.test(clause)
          ? translation.replace(/^\p{Lu}(?=\p{Ll}| )/u, (first) => first.toLowerCase())
          : translation;
      const mark = /[.,;:]?$/;
      return /[?!"')\]]$/.test(clause) && !opened.endsWith('.')
        ? opened
        : opened.replace(mark, mark.exec(clause)![0]);
    })
    .join(' ');
}

const capitalized = (source: string, output: string): string =>
  /^\p{Lu}\p{Ll}/u.test(source)
    ? output.replace(/^\p{Ll}(?=\p{Ll}+\b|\s)/u, (first) => first.toUpperCase())
    : output;

/** Accepts `output`, or hides from the next round whatever it damaged. */
function judge(draft: Rendering, output: string | null, lang: TargetLanguage): void {
  const { source } = draft;
  const mended = output === null ? '' : capitalized(source, mend(source, output, lang));
  draft.damage = output === null ? ['garbled'] : findDamage(source, output, lang);
  if (draft.damage.length === 0) draft.result = mended;
  if (output === null) return;
  if (draft.damage.includes('numbers')) draft.masks.push(...numberMasks(source, lang, true));
  draft.masks.push(...lostNames(source, mended, lang), ...lostTerms(source, mended, lang));
}

/**
 * Translates each sentence on its own, as OPUS-MT drops one of several. A sentence that the guards
 * reject is tried again in another form. The second `attempt` hides every number from the start.
 */
export async function translateSentences(
  translate: Translate,
  sentences: string[],
  lang: TargetLanguage,
  attempt: Attempt,
): Promise<Rendering[]> {
  const drafts = sentences.map((source): Rendering => ({ source, masks: [], damage: ['garbled'] }));
  const tried = drafts.filter(
    ({ source }, i) => source.length <= LONGEST_SENTENCE && i < MOST_SENTENCES,
  );
  for (const draft of tried) draft.masks = numberMasks(draft.source, lang, attempt === 2);

  for (let round = 0; round < ROUNDS; round++) {
    const open = tried
      .filter((draft) => draft.result === undefined)
      .map((draft) => {
        const masked = applyMasks(draft.source, draft.masks, round + ROUNDS * (attempt - 1));
        const inParts = round === ROUNDS - 1 || countWords(masked.text) > MOST_WORDS;
        return { draft, masked, clauses: inParts ? splitClauses(masked.text) : [masked.text] };
      });
    if (open.length === 0) break;
    const outputs = await translate(open.flatMap(({ clauses }) => clauses));
    for (const { draft, masked, clauses } of open) {
      const parts = outputs.splice(0, clauses.length);
      const whole = parts.every((part) => part !== null) ? joinClauses(clauses, parts) : null;
      judge(draft, whole && masked.restore(whole), lang);
    }
  }
  return drafts;
}
