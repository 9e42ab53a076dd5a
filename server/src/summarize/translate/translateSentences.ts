import type { TargetLanguage } from '../../db/tables/translations';
import type { Attempt } from '../summarizer';
import { countWords, joinClauses, splitClauses } from './clauses';
import { findDamage, type Damage } from './findDamage';
import { lostNames } from './guardNames';
import { lostTerms, mendTerms } from './guardTerms';
import { applyMasks, type Mask } from './masks';
import { numberMasks } from './numberMasks';

/** A model for one language: a translation for each text, or null for one that it cut off. */
export type Engine = (texts: string[]) => Promise<(string | null)[]>;

export type Translated = { sentences: string[] } | { sentence: string; damage: Damage[] };

/** OPUS-MT loses the end of sentences from about 60 words. */
const MOST_WORDS = 50;
/** No sentence, but a list or a fault in the record; it would not fit the model's input. */
const LONGEST_SENTENCE = 2000;
/** Far more than a summary has. Such a list would keep the model busy for minutes. */
const MOST_SENTENCES = 60;
/** The first shows the model the most, which reads best. The last also works clause by clause. */
const ROUNDS = 3;

interface Draft {
  source: string;
  masks: Mask[];
  damage: Damage[];
  result?: string;
}

const capitalized = (source: string, output: string): string =>
  /^\p{Lu}\p{Ll}/u.test(source)
    ? output.replace(/^\p{Ll}(?=\p{Ll}+\b|\s)/u, (first) => first.toUpperCase())
    : output;

/** Accepts `output`, or hides from the next round whatever it damaged. */
function judge(draft: Draft, output: string | null, lang: TargetLanguage): void {
  const { source } = draft;
  const mended = output === null ? '' : capitalized(source, mendTerms(source, output, lang));
  draft.damage = output === null ? ['garbled'] : findDamage(source, mended, lang);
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
  engine: Engine,
  sentences: string[],
  lang: TargetLanguage,
  attempt: Attempt,
): Promise<Translated> {
  const overlong = sentences.find(
    (sentence, i) => sentence.length > LONGEST_SENTENCE || i >= MOST_SENTENCES,
  );
  if (overlong) return { sentence: overlong.slice(0, 200), damage: ['garbled'] };
  const drafts = sentences.map((source): Draft => ({
    source,
    masks: numberMasks(source, lang, attempt === 2),
    damage: [],
  }));

  for (let round = 0; round < ROUNDS; round++) {
    const open = drafts
      .filter((draft) => draft.result === undefined)
      .map((draft) => {
        const masked = applyMasks(draft.source, draft.masks, round + ROUNDS * (attempt - 1));
        const inParts = round === ROUNDS - 1 || countWords(masked.text) > MOST_WORDS;
        return { draft, masked, clauses: inParts ? splitClauses(masked.text) : [masked.text] };
      });
    if (open.length === 0) break;
    const outputs = await engine(open.flatMap(({ clauses }) => clauses));
    for (const { draft, masked, clauses } of open) {
      const parts = outputs.splice(0, clauses.length);
      const whole = parts.every((part) => part !== null) ? joinClauses(clauses, parts) : null;
      judge(draft, whole && masked.restore(whole), lang);
    }
  }
  const failed = drafts.find((draft) => draft.result === undefined);
  if (failed) return { sentence: failed.source, damage: failed.damage };
  return { sentences: drafts.map((draft) => draft.result!) };
}
