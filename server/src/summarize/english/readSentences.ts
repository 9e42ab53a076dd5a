import { PARTS, type Part } from '../../../../src/types/api/summaries';
import { splitSentences } from '../../../../src/utils/text/sentences';
import { headedTexts, type HeadedText } from '../headings';
import type { AbstractSection } from '../../sources/sourceRecord';
import { SAMPLE, STATISTIC, STOPPED } from './cues';

export interface Sentence {
  text: string;
  /** Those that it may belong to. The sentences under one heading share the array. */
  parts: readonly Part[];
  under: 'nothing' | 'unknownHeading' | 'aimHeading' | 'heading';
}

const REGISTRY =
  'Clinical ?Trials?\\.? ?gov|NCT ?\\d{6}|ISRCTN|PROSPERO|CRD ?42|EudraCT|ChiCTR|ACTRN|UMIN|DRKS|NTR ?\\d|CTRI/|IRCT ?\\d|jRCT|INPLASY';

/** Sentences that are about the paper and not the study, wherever they stand. */
const OPENING = new RegExp(
  '^[([]?(?:©|\\(c\\) ?\\d|Copyright\\b|All rights reserved|Published (?:by|\\d{4})|This article is (?:protected|part of|categorized|a U)|' +
    '(?:Funded|Supported|Sponsored) (?:in part )?by (?:the )?[A-Z]|Funding\\b.{0,12}:|(?:Trial|Study|Clinical [Tt]rials?) [Rr]egist(?:ration|ry|ered)|' +
    'Unique identifier|(?:Registration )?URL|https?:|www\\.|Registered (?:on|at|in)? ?\\d|(?:Re|Pro)t?r?o?spectively registered|' +
    '(?:This|The) (?:work|study|trial|research) (?:was|is) (?:funded|supported|sponsored)|ABSTRACT TRUNCATED|PsycI(?:NFO|nfo) Database|' +
    'Key ?words?\\b|Video [Aa]bstract|Level of [Ee]vidence|Expected final online|Please see http|Communicated by|' +
    'DOI:|Database URL|Supplement\\w+ (?:data|material)s? (?:for|is|are)|For (?:commercial re-use|permission)|To view the other|Clinical trial registered|' +
    'No abstract|Abstract not available|Not (?:available|applicable)\\.?$|N/?A\\.?$|None\\.?$|' +
    '(?:ANN NEUROL|Ann Neurol|Muscle Nerve|Mov Disord|Hum Brain Mapp|Laryngoscope|GLIA),? (?:\\d|[A-Z]\\W)|' +
    'JAMA\\.$|(?:[A-Z][a-z]*\\.? ){1,6}(?:\\d{4};|\\d+\\(\\d+\\):)|' +
    `${REGISTRY})`,
);
const ABOUT_THE_PAPER =
  /^(?:Th(?:is|e|ese)|Our|A|Both) (?:[\w-]+ ){0,6}(?:is|was|are|were|been) (?:\w+ly |pre-?)?registered\b|^.{0,30}\bregistration (?:number|no|ID)|^.{0,60}published by .* on behalf of|^.{0,12}Wiley Periodicals/i;

/** Names without a verb. At the very end, they are the funders of an abstract that lost its headings. */
const LIST_OF_NAMES = /^(?:(?:[^\sa-z]\S*|of|and|for|the|on|in|de|des|du|la|van)(?: |$))+$/;

/** "This trial is registered as NCT01234567, and was stopped early" is no boilerplate. */
const isVital = (text: string): boolean =>
  [STOPPED, SAMPLE, STATISTIC].some((cue) => cue.test(text));

const isBoilerplate = (text: string): boolean => OPENING.test(text) || ABOUT_THE_PAPER.test(text);

/** The parts that a text may belong to, by its heading and those around it. */
function partsOf(texts: HeadedText[], at: number): readonly Part[] {
  const named = (some: HeadedText[]): Part[] => some.flatMap((one) => one.heading?.parts ?? []);
  const { heading, text } = texts[at]!;
  const [before, after] = [named(texts.slice(0, at)), named(texts.slice(at + 1))];
  if (!heading?.parts.length) {
    const first = PARTS.indexOf(before.at(-1) ?? 'objective');
    return PARTS.slice(first, Math.max(first, PARTS.indexOf(after[0] ?? 'conclusion')) + 1);
  }
  // Some journals print the results under the heading before or after. A protocol has none.
  const hasResults = [...before, ...heading.parts, ...after].includes('results');
  const unknownFollows = texts[at + 1]?.heading === null;
  if (hasResults || unknownFollows || text.includes(' will ')) return heading.parts;
  const part = heading.parts[0]!;
  if (part === 'conclusion') return after.length > 0 ? ['results', part] : heading.parts;
  if (after.some((later) => later !== 'conclusion')) return heading.parts;
  return PARTS.slice(PARTS.indexOf(part), after.length > 0 ? -1 : undefined);
}

/** The sentences that say something about the study, each with what its heading says of it. */
export function readSentences(abstract: AbstractSection[]): Sentence[] {
  const texts = headedTexts(abstract);
  const sentences = texts.flatMap(({ label, heading, text: whole }, at) => {
    const parts = partsOf(texts, at);
    // A plain-language summary may be all that a record has.
    const isAside = heading?.parts.length === 0 && texts.length > 1;
    const isUnknown = !heading && label !== null && !/^(?:unlabelled|abstract)$/i.test(label);
    const known = heading?.aim ? 'aimHeading' : 'heading';
    const under = heading ? known : isUnknown ? 'unknownHeading' : 'nothing';
    return splitSentences(whole)
      .filter((text) => /\p{L}/u.test(text))
      .filter((text) => (isAside ? STOPPED.test(text) : !isBoilerplate(text) || isVital(text)))
      .map((text): Sentence => ({ text, parts, under }));
  });
  const last = sentences.at(-1);
  if (sentences.length > 3 && last?.under === 'nothing' && LIST_OF_NAMES.test(last.text))
    sentences.pop();
  return sentences;
}
