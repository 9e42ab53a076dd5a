import type { Logger } from 'pino';
import type { Language } from '../../../../src/types/api/common';
import { PARTS } from '../../../../src/types/api/summaries';
import { splitSentences } from '../../../../src/utils/text/sentences';
import type { TargetLanguage } from '../../db/tables/articles';
import { findNumberFault, type Attempt, type Summarizer } from '../summarizer';
import type { Translate } from './loadModel';
import { translateSentences } from './translateSentences';

/** Puts the stored English into a language, leaving in English each sentence that the guards reject. */
export function translatingSummarizer(
  models: Partial<Record<TargetLanguage, Translate>>,
  log: Logger,
): Summarizer {
  /** The translation of each sentence of the texts; undefined for one that was rejected. */
  async function translateTexts(texts: string[], lang: Language, attempt: Attempt) {
    if (lang === 'en' || !models[lang]) throw new Error(`No model for ${lang} is loaded`);
    const sentences = [...new Set(texts.flatMap(splitSentences))];
    const renderings = await translateSentences(models[lang], sentences, lang, attempt);
    for (const { source, result, damage } of renderings)
      if (!result) log.debug({ lang, source, damage }, 'Left in English');
    return new Map(renderings.map(({ source, result }) => [source, result]));
  }

  /** A card has no room to mark a sentence, so its finding is translated whole or not at all. */
  function whole(finding: string, results: Map<string, string | undefined>): string {
    const sentences = splitSentences(finding).map((sentence) => results.get(sentence));
    return sentences.every(Boolean) ? sentences.join(' ') : '';
  }

  return {
    async summarize(title, abstract, lang, attempt, english) {
      if (!english) return null;
      const { finding = '' } = english;
      const texts = [finding, ...PARTS.map((part) => english[part])];
      const results = await translateTexts(texts, lang, attempt);
      const untranslated = [...results.keys()].filter((sentence) => !results.get(sentence));
      const summary = { ...english, finding: whole(finding, results), untranslated };
      for (const part of PARTS)
        summary[part] = splitSentences(english[part])
          .map((one) => results.get(one) ?? one)
          .join(' ');
      // Text that is known to fail again is not offered: that would block the English as well.
      const failsAgain = attempt === 2 && findNumberFault(title, abstract, summary, lang);
      return untranslated.length === results.size || failsAgain ? null : summary;
    },
    translateFinding: async (finding, lang) =>
      whole(finding, await translateTexts([finding], lang, 1)),
  };
}
