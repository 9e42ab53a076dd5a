import { CLAIM, DOUBT, HARM, NULL_RESULT, QUALIFYING, RECOMMENDING, SCOPE } from './cues';

const WITHDRAWN_TITLE =
  /^\W*(?:withdrawn|retracted|retraction|removed|temporary removal)\b[^a-z]*(?:$|[:.]|note|notice|article)/i;
const WITHDRAWN_TEXT =
  /\b(?:article|manuscript|paper|preprint|review) (?:\w+ ){0,4}(?:been|was|is) (?:withdrawn|retracted)|\bwithdrawn (?:their|this|the) (?:manuscript|article|paper|preprint)/i;

export const isWithdrawn = (title: string, sentences: string[]): boolean =>
  WITHDRAWN_TITLE.test(title) || sentences.some((text) => WITHDRAWN_TEXT.test(text));

/** Says what a disease is, what the paper is, or that more work is due. */
const IDLE = new RegExp(
  [
    String.raw`^(?:(?!that|study|result|finding)[^,.]){3,70} (?:is|are|remains?|represents?) (?:an? |the |one of the )(?:[\w-]+,? ){0,2}(?:rare|uncommon|common|leading|major|complex|chronic|devastating|debilitating|heterogeneous|progressive|neurodegenerative)\b[^.]{0,50}\b(?:disease|disorder|condition|syndrome|problem|entity|tumou?r)\b(?<!cause.*)|\bleading cause of|^[^,]{3,60} ha(?:s|ve) (?:long )?been (?:proposed|suggested|used|reported)|\bbeen un(?:clear|known)`,
    String.raw`^(?:To (?:the best of )?our knowledge, )?(?:[Tt]his|[Oo]urs?)(?: \w+)? (?:is|was|represents) (?:one of )?the (?:first|largest) (?!.*\b(?:show|demonstrat|that|find|reveal|identif))`,
    String.raw`^(?:Further|Future|More|Additional|Larger|(?:Considerable|Much) (?:work|research))\b.{0,60}\b(?:needed|required|warranted|necessary|should)`,
    String.raw`^(?:The )?(?:[Mm]ain |[Ss]tudy )?[Ll]imitations?\b|^(?:Finally|Lastly|Thereafter|We also)\b|\b(?:th[ei]s?|our) (?:review|article) (?:\w+ly )?(?:deliberat|consider|aim)|\b(?:study|trial|results|findings|review) will\b`,
    String.raw`\b[Tt]his (?:\w+ ){0,2}guidelines? (?:represents|is intended|is to|aims)|^The (?:recommendations|levels? of evidence|grades?)\b.{0,40} (?:are|were) (?:based on|graded)`,
    SCOPE.source,
  ].join('|'),
);

/** "These findings suggest" can stand alone; "This effect" cannot. */
const DEPENDENT =
  /^(?:However|But|Yet|Nevertheless|Nonetheless|Conversely|Instead|Similarly|(?:In|By) contrast|They|Their|Its|Such|The (?:latter|former)|It (?!is|was|may be|remains|appears|seems)|Th(?:is|ese) (?:is|was|are|were|may|might|could|can|suggests?|indicates?|supports?|represents?|effects?|associations?|features?|differences?|changes?|benefits?|factors?)\b(?! (?:an?|the first) ))/;

/** Neurology's grade of the evidence only repeats the conclusion. */
const GRADE = /Class I+V? evidence/;

/** A longer one is a whole list and would fill the screen, and half of it could mislead. */
const LONGEST_FINDING = 1000;

/**
 * What a card shows: the conclusion's first sentence of substance, with what it refers to and what
 * takes it back. A paper without a conclusion may have "Here we show". Else the empty string.
 */
export function findFinding(
  results: string[],
  conclusion: string[],
  isUnheadedGuidance: boolean,
): string {
  const sentences = [...results, ...conclusion];
  const concluding = conclusion.findIndex((text) => !IDLE.test(text));
  // Where a list of recommendations has no headings, the last few are no conclusion.
  const advising = isUnheadedGuidance ? sentences.findIndex((text) => RECOMMENDING.test(text)) : -1;
  const claiming = results.findIndex((text) => CLAIM.test(text));
  const first = advising >= 0 ? advising : concluding >= 0 ? results.length + concluding : claiming;
  if (first < 0) return '';

  const chosen = new Set<number>();
  const add = (i: number): void => {
    chosen.add(i);
    if (i > 0 && DEPENDENT.test(sentences[i]!)) chosen.add(i - 1);
  };
  add(first);
  for (let i = first + 1; i < sentences.length; i++) {
    const text = sentences[i]!;
    const takesBack = QUALIFYING.test(text) && chosen.has(i - 1);
    const weighs =
      first >= results.length &&
      !GRADE.test(text) &&
      [HARM, NULL_RESULT, DOUBT].some((cue) => cue.test(text));
    if (takesBack || weighs) add(i);
  }
  const finding = sentences.filter((_, i) => chosen.has(i)).join(' ');
  return finding.length > LONGEST_FINDING ? '' : finding;
}
