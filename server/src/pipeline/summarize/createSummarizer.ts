import type { Summarizer } from './summarizer';

export function createSummarizer(): Summarizer {
  return {
    async summarize(_title, abstract, lang) {
      if (lang !== 'en') return null;
      const sentences = abstract.flatMap(({ text }) => text.split(/(?<=[.?]) (?=[A-Z])/));
      const [objective = '', methods = '', ...rest] = sentences;
      return { objective, methods, conclusion: rest.pop() ?? '', results: rest.join(' ') };
    },
  };
}
