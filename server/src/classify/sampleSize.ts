import { peopleCounts, type Count } from './peopleCounts';
import type { Scan } from './scan';

const WITHOUT_PARTICIPANTS = [
  'preclinical',
  'narrative-review',
  'guideline',
  'editorial',
  'protocol',
  'modelling',
];

/** The rest of a count's own clause: up to its verb, and not into that of another count. */
const SUBJECT = String.raw`^(?:(?!(?:,|and) (?:only )?\d| of wh| were | was | underwent )[^;]){0,220}?`;
const role = (before: string, after: string): ((count: Count) => boolean) => {
  const [leads, follows] = [
    new RegExp(`\\b(?:${before}) $`, 'i'),
    new RegExp(`${SUBJECT} (?:${after})`),
  ];
  return (count) => leads.test(count.before) || follows.test(count.after);
};
/** People who were not, or not yet, in the study, and those who left it. */
const isOutside = role(
  String.raw`(?:screened|approached|invited|contacted|excluded|excluding|planned|planned for|target\w*|required?|approximately|around|estimated?|per|\d out of|about|nearly|over|than|least|up to|every)(?: a total of| of| to \w+)?`,
  String.raw`screened|(?:were |(?<=^ \w+ ))(?:approached|invited|contacted|excluded|assessed for|lost|needed|required|died|withdrew|dropped|discontinued)|(?<=^ \w+ )(?:(?:per|in each) (?:group|arm)|each)|(?<=^ )planned`,
);
const isRandomised = role(
  String.raw`(?:randomi[sz]ed|randomly (?:assigned|allocated)|we assigned)(?: a total of)?`,
  String.raw`(?:were|was|underwent) (?:\w+(?: and)? )?random|(?<=^(?: \w+)? )random`,
);
const isIncluded = role(
  String.raw`(?:includ(?:ed|es)|(?:trial|study) (?:in|of|with|on)|conducted (?:in|on|among)|enroll(?:ed|ing)|recruited|analy[sz]ed|studied|involv(?:ed|ing)|compris(?:ed|ing)|consisted of)(?: a total of)?`,
  String.raw`(?:were (?:\w+ly )?|(?<=^(?: \w+)? ))(?:included|enrolled|recruited|analy[sz]ed|studied)|participated|took part|met (?:the )?(?:inclusion|eligibility)`,
);

/** Whether numbers that follow one another in its sentence add up to it, as a trial's arms do. */
function isSumOfParts({ value, after }: Count): boolean {
  const numbers =
    after.match(/(?<![\w.·-])\d+(?:,\d{3})*(?![.·]?\d|%|-| ?(?:mg|year|month|week|day))/g) ?? [];
  const parts = numbers.map((text) => Number(text.replaceAll(',', '')));
  return parts.some((_, from) => {
    let sum = 0;
    return parts.slice(from).some((part, more) => (sum += part) === value && more > 0);
  });
}

const NO_VERB = String.raw`(?:(?! were | was | had |includ|compris| of wh)[^;:()\d]|\B\d|\([^()]*\))`;
/** The ways in which a count shows itself to be one group among others. */
const ONE_GROUP = {
  after: [
    // "30 patients with migraine and 25 with cluster headache"
    new RegExp(
      String.raw`^${NO_VERB}{0,90}?(?: and|,| versus| vs\.?) \d[\d,]* (?!mg|(?:\w+ )?(?:were|of wh|years|months|studies|trials|scans|wom[ae]n|men|(?:fe)?males?)\b)[a-zA-Z]`,
    ),
    // "112 were assigned to the drug and 56 to placebo"
    /^(?: \([^)]*\))?[^;:\d]*?\b(?:to|in the) [^;:]*?(?:,| and) \d+ (?:\([^)]*\) )?(?:[a-z]+ )?(?:were (?:\w+ ){1,2})?(?:to (?!\d)|in the)/,
    // "patients (n = 30) and controls (n = 25)", and "51 patients (34%)"
    /^\)(?:(?! were | was )[^;]){0,80}\bn ?= ?\d/i,
    /^(?: \w+)? [([][\d.·]+%[)\]]/,
  ],
  before: [
    new RegExp(
      String.raw`\b(?!(?:19|20)\d\d\b)\d+\)? (?!studies|trials|RCTs)${NO_VERB}{0,90}(?:\band|versus|vs\.?) $`,
    ),
    /\d[^;]* (?:assigned|allocated|randomi[sz]ed) to [^;]*(?:,| and) $/,
    /(?:n ?= ?\d+\)|% of)(?:(?! were | was )[^;]){0,80}\bn ?= ?$/i,
  ],
};
const CONTROLS = /^(?: [^\d\s]+){0,6}? (?:controls|HCs?|control (?:subjects|participants))\b/;

function isOneGroup(count: Count): boolean {
  const { before, after } = count;
  if (CONTROLS.test(after)) return true;
  if (isSumOfParts(count)) return false;
  // "Of the 299 patients, 127 took the drug and 128 placebo"
  if (
    /(?:^|\.)(?:\w+:? )?(?:Of|Among)(?: the)?(?: \w+ed)? $/.test(before) &&
    !/^[^,]* and \d/.test(after)
  )
    return false;
  return (
    ONE_GROUP.after.some((form) => form.test(after)) ||
    ONE_GROUP.before.some((form) => form.test(before))
  );
}

/**
 * How many people were studied: those randomised, or else those included, or else the largest group
 * named. Null where the abstract gives only the parts, or several totals that could each be meant.
 */
export function sampleSize({ words }: Scan, design = ''): number | null {
  if (WITHOUT_PARTICIPANTS.includes(design)) return null;
  const studied = peopleCounts(words).filter((count) => !isOutside(count));
  const totals = studied.filter((count) => !isOneGroup(count));
  const stated = totals.find(isRandomised) ?? totals.find(isIncluded);
  const total = stated ?? totals[0];
  if (!total) return null;
  const place = studied.indexOf(total);
  // A larger number before a stated total is the pool from which that was drawn.
  if (studied.slice(stated ? place : 0).some(({ value }) => value > total.value)) return null;
  if (studied.some(isRandomised)) return total.value;
  if (!stated && place > 0 && !isSumOfParts(total)) return null;
  const controls = studied.find(({ after }) => CONTROLS.test(after))?.value;
  const holdsControls =
    !controls ||
    studied.some(({ value }) => value + controls === total.value) ||
    (controls < total.value && isSumOfParts(total));
  return holdsControls ? total.value : null;
}
