const REGISTRY =
  'Clinical ?Trials?\\.? ?gov|NCT ?\\d{6}|ISRCTN|PROSPERO|CRD ?42|EudraCT|ChiCTR|ACTRN|UMIN|DRKS|NTR ?\\d|CTRI/|IRCT ?\\d|jRCT|INPLASY';

/** Sentences that are about the paper and not the study, wherever they stand. */
const OPENING = new RegExp(
  '^[([]?(?:©|\\(c\\) ?\\d|Copyright\\b|All rights reserved|Published (?:by|\\d{4})|This article is (?:protected|part of|categorized|a U)|' +
    '(?:Funded|Supported|Sponsored) (?:in part )?by (?:the )?[A-Z]|Funding\\b.{0,12}:|(?:Trial|Study|Clinical [Tt]rials?) [Rr]egist(?:ration|ry)|' +
    'Unique identifier|(?:Registration )?URL|https?:|www\\.|Registered (?:on|at|in)? ?\\d|(?:Re|Pro)t?r?o?spectively registered|' +
    '(?:This|The) (?:work|study|trial|research) (?:was|is) (?:funded|supported|sponsored)|ABSTRACT TRUNCATED|PsycI(?:NFO|nfo) Database|' +
    'Key ?words?\\b|Video [Aa]bstract|Level of [Ee]vidence|Expected final online|Please see http|Communicated by|' +
    'DOI:|Database URL|Supplement\\w+ (?:data|material)s? (?:for|is|are)|For (?:commercial re-use|permission)|To view the other|Clinical trial registered|' +
    'No abstract|Abstract not available|Not (?:available|applicable)\\.?$|N/?A\\.?$|None\\.?$|' +
    '(?:ANN NEUROL|Ann Neurol|Muscle Nerve|Mov Disord|Hum Brain Mapp|Laryngoscope|GLIA),? (?:\\d|[A-Z]\\W)|' +
    `${REGISTRY})`,
);
const MENTION = /[Rr]egist|Periodic|behalf/;
const ABOUT_THE_PAPER =
  /^(?:Th(?:is|e|ese)|Our|A|Both) (?:[\w-]+ ){0,6}(?:is|was|are|were|been) (?:\w+ly |pre-?)?registered\b|^.{0,30}\bregistration (?:number|no|ID)|^.{0,60}published by .* on behalf of|^.{0,12}Wiley Periodicals/i;

/** A finding that merely cites its trial's number is no boilerplate. */
export function isBoilerplate(sentence: string): boolean {
  return OPENING.test(sentence) || (MENTION.test(sentence) && ABOUT_THE_PAPER.test(sentence));
}

/** Names without a verb. At the very end, they are the funders of an abstract that lost its headings. */
export function isListOfNames(sentence: string): boolean {
  return /^(?:(?:[^\sa-z]\S*|of|and|for|the|on|in|de|des|du|la|van)(?: |$))+$/.test(sentence);
}
