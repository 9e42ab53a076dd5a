import { PARTS } from '../../../src/types/api/summaries';
import { extractSummary } from '../../src/summarize/english/extractSummary';

/** Every part that the stand-in "translates" starts with these words. */
export const STAND_IN_LEAD = { nl: 'In het Nederlands:', es: 'En español:' };

const mapParts = (summary, change) =>
  [...PARTS, 'finding'].reduce(
    (changed, part) => ({ ...changed, [part]: summary[part] && change(summary[part]) }),
    summary,
  );

// Dutch and Spanish readers take a point for a thousands mark and a comma for a decimal one.
const swapMarks = (text) =>
  text.replace(/(?<=\d)[.,](?=\d)/g, (mark) => (mark === '.' ? ',' : '.'));

/**
 * A summarizer without models: the real English summary, and for Dutch and Spanish that same text
 * after `STAND_IN_LEAD`. Translation needs DIGEST_TRANSLATE=on, also with a stand-in.
 *
 * - `missing: ['nl']` gives no Dutch.
 * - `alter: (text, call) => text.replace('HR 0.72', 'HR 0.62')` damages each part.
 * - `calls` lists every `{title, lang, attempt}` asked for.
 */
export function summarizerStandIn({ missing = [], alter = (text, _call) => text } = {}) {
  const calls = [];
  return {
    calls,
    async summarize(title, abstract, lang, attempt, english?) {
      const call = { title, lang, attempt };
      calls.push(call);
      const summary = english ?? extractSummary(title, abstract, attempt);
      if (!summary || missing.includes(lang)) return null;
      return mapParts(summary, (part) => {
        const text = alter(part, call);
        return lang === 'en' ? text : `${STAND_IN_LEAD[lang]} ${swapMarks(text)}`;
      });
    },
  };
}
