import type { SummaryText } from '../../../../src/types/api/articles';
import { extractSummary } from './english/extractSummary';
import { loadWeights, type Weights } from './english/roleModel';
import type { Summarizer } from './summarizer';

let weights: Weights | undefined;

export function createSummarizer(): Summarizer {
  return {
    async summarize(title, abstract, lang, attempt): Promise<SummaryText | null> {
      weights ??= loadWeights();
      const s = extractSummary(weights, title, abstract, attempt);
      if (!s || lang !== 'en') return null;
      return {
        objective: s.objective.join(' '),
        methods: s.methods.join(' '),
        results: s.results.join(' '),
        conclusion: s.conclusion.join(' '),
      };
    },
  };
}
