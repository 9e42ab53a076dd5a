import { extractSummary } from './english/extractSummary';
import { loadWeights, type Weights } from './english/roleModel';
import type { Summarizer } from './summarizer';

let weights: Weights | undefined;

/** English only, which needs no translation model. */
export function createSummarizer(): Summarizer {
  return {
    summarize: async (title, abstract, lang, attempt) =>
      lang === 'en' ? extractSummary((weights ??= loadWeights()), title, abstract, attempt) : null,
  };
}
