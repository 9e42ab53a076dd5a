import type { Logger } from 'pino';
import type { TargetLanguage } from '../../db/tables/translations';
import { findNumberFault } from '../checkedSummary';
import { createSummarizer } from '../createSummarizer';
import { splitSentences } from '../../../../src/utils/text/sentences';
import { PARTS, type Summarizer } from '../summarizer';
import { translateSentences, type Engine } from './translateSentences';

/** The English summary, put into a language sentence by sentence. */
export function translatingSummarizer(
  engines: Partial<Record<TargetLanguage, Engine>>,
  log: Logger,
): Summarizer {
  const english = createSummarizer();
  return {
    async summarize(title, abstract, lang, attempt) {
      const summary = await english.summarize(title, abstract, 'en', 1);
      if (!summary || lang === 'en') return summary;
      const engine = engines[lang];
      if (!engine) throw new Error(`No model for ${lang} is loaded`);

      const parts = PARTS.map((part) => splitSentences(summary[part]));
      const translated = await translateSentences(engine, parts.flat(), lang, attempt);
      if ('damage' in translated) {
        log.debug({ title, lang, ...translated }, 'Left in English');
        return null;
      }
      PARTS.forEach((part, i) => {
        summary[part] = translated.sentences.splice(0, parts[i]!.length).join(' ');
      });
      // Text that is known to fail again is not offered: that would block the English as well.
      return attempt === 2 && findNumberFault(title, abstract, summary, lang) ? null : summary;
    },
  };
}
