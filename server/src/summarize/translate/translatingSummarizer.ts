import type { Logger } from 'pino';
import type { Language } from '../../../../src/types/api/common';
import { PARTS } from '../../../../src/types/api/summaries';
import { splitSentences } from '../../../../src/utils/text/sentences';
import type { TargetLanguage } from '../../db/tables/translations';
import { findNumberFault, type Attempt, type Summarizer } from '../summarizer';
import type { Translate } from './loadModel';
import { translateSentences } from './translateSentences';

/** Puts the stored English into a language, leaving in English each sentence that the guards reject. */
export function translatingSummarizer(
  models: Partial<Record<TargetLanguage, Translate>>,
  log: Logger,
): Summarizer {
  /** Returns what rewrites any of the texts, and the sentences that it leaves as they are. */
  async function translateTexts(texts: string[], lang: Language, attempt: Attempt) {
    if (lang === 'en' || !models[lang]) throw new Error(`No model for ${lang} is loaded`);
    const sentences = [...new Set(texts.flatMap(splitSentences))];
    const results = new Map<string, string>();
    for (const { source, result, damage } of await translateSentences(
      models[lang],
      sentences,
      lang,
      attempt,
    )) {
      if (result) results.set(source, result);
      else log.debug({ lang, source, damage }, 'Left in English');
    }
    const rewrite = (text: string): string =>
      splitSentences(text)
        .map((sentence) => results.get(sentence) ?? sentence)
        .join(' ');
    return {
      rewrite,
      /** A card has no room to mark a sentence, so its finding is translated whole or not at all. */
      whole: (text: string) =>
        splitSentences(text).every((one) => results.has(one)) ? rewrite(text) : '',
      untranslated: sentences.filter((sentence) => !results.has(sentence)),
      isEmpty: results.size === 0,
    };
  }

  return {
    async summarize(title, abstract, lang, attempt, english) {
      if (!english) return null;
      const { finding = '' } = english;
      const texts = [finding, ...PARTS.map((part) => english[part])];
      const { rewrite, whole, untranslated, isEmpty } = await translateTexts(texts, lang, attempt);
      const summary = { ...english, finding: whole(finding), untranslated };
      for (const part of PARTS) summary[part] = rewrite(english[part]);
      // Text that is known to fail again is not offered: that would block the English as well.
      const failsAgain = attempt === 2 && findNumberFault(title, abstract, summary, lang);
      return isEmpty || failsAgain ? null : summary;
    },
    translateFinding: async (finding, lang) =>
      (await translateTexts([finding], lang, 1)).whole(finding) || null,
  };
}
