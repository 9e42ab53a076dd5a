import { peopleCounts, type Count } from './peopleCounts';
import type { Scan } from './scan';

const WITHOUT_PARTICIPANTS = [
  'preclinical',
  'narrative-review',
  'guideline',
  'editorial',
  'modelling',
];

const FEW = 8;

/** The rest of a count's own clause: up to its verb, and not into that of another count. */
const SUBJECT = String.raw`^(?:\([^()]*\)|(?!(?:,|and) (?:only )?\d| of wh| were | was | underwent )[^;(]){0,220}?`;
const role = (before: string, after: string): ((count: Count) => boolean) => {
  const [leads, follows] = [
    new RegExp(`\\b(?:${before}) $`, 'i'),
    new RegExp(`${SUBJECT} (?:${after})`),
  ];
  return (count) => leads.test(count.before) || follows.test(count.after);
};
/** People who were not, or not yet, in the study, and those who left it. */
const isOutside = role(
  String.raw`(?:screened|approached|invited|contacted|excluded|excluding|planned|planned for|target\w*|required?|approximately|around|estimated?|per|\d+ out of|(?:1|one) in|\d+/\d+ of|about|nearly|over|than|least|up to|every)(?: a total of| of| to \w+)?`,
  String.raw`screened|(?:were |(?<=^ \w+ ))(?:screened|approached|invited|contacted|excluded|assessed for|lost|needed|required|died|withdrew|dropped|discontinued)|(?<=^ \w+ )(?:(?:per|in each) (?:group|arm)|each)|(?<=^ )planned`,
);
const isRandomised = role(
  String.raw`(?:randomi[sz]ed|randomly (?:assigned|allocated)|we assigned)(?: a total of)?`,
  String.raw`(?:(?<=^ )of whom )?(?:were|was|underwent|will be) (?:\w+(?: and)? )?random|(?<=^(?: \w+)? )random`,
);
const isIncluded = role(
  String.raw`(?:includ(?:ed|es)|(?:trial|study) (?:in|of|with|on)|conducted (?:in|on|among)|enroll(?:ed|ing)?|recruit(?:ed)?|analy[sz]ed|studied|involv(?:ed|ing)|compris(?:ed|ing)|consisted of)(?: a total of)?`,
  String.raw`(?:(?:were|will be) (?:\w+ly )?|(?<=^(?: \w+)? ))(?:included|enrolled|recruited|analy[sz]ed|studied)|participated|entered|took part|met (?:the )?(?:inclusion|eligibility)`,
);

const WHOLE_NUMBER = /(?<![\w.·-])\d+(?:,\d{3})*(?![.·]?\d|%|-| ?(?:mg|year|month|week|day))/g;

/** The numbers that follow one another in its sentence and add up to it, as a trial's arms do. */
function partsOf({ value, after }: Count): number[] | undefined {
  const numbers = (after.match(WHOLE_NUMBER) ?? []).map((text) => Number(text.replaceAll(',', '')));
  for (let from = 0; from < numbers.length; from += 1) {
    let sum = numbers[from]!;
    for (let to = from + 1; to < numbers.length && sum < value; to += 1) {
      if ((sum += numbers[to]!) === value) return numbers.slice(from, to + 1);
    }
  }
  return undefined;
}

const NO_VERB = String.raw`(?:(?! were | was | had |includ|compris|enrol|enter|screen| of wh)[^;:()\d]|\B\d|\([^()]*\))`;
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
/** "Of 511 patients randomised to the drug", with no other arm in the clause. */
const ONE_ARM =
  /^ \w+ (?:randomi[sz]ed|(?:randomly )?assigned) to (?:(?! or | and |either| v)[^,(])+, \w+ \(/;

function isOneGroup(count: Count): boolean {
  const { before, after } = count;
  if (CONTROLS.test(after) || ONE_ARM.test(after)) return true;
  if (partsOf(count)) return false;
  // "Of the 299 patients, 127 took the drug and 128 placebo"
  if (
    /(?:^|[.,] ?)(?:\w+:? )?(?:Of|[Aa]mong)(?: the)?(?: \w+ed)? $/.test(before) &&
    !/^[^,]* and \d/.test(after)
  )
    return false;
  return (
    ONE_GROUP.after.some((form) => form.test(after)) ||
    ONE_GROUP.before.some((form) => form.test(before))
  );
}

const DESCRIBED =
  /\b(?:report|describe|present|series of|analy[sz]ed)(?:ed|d|s)?(?: here| on| the)? $/i;
const OF_STUDIES = /^ (?:\S+ )?(?:were|was|met|underwent|enrolled)\b/;

/** A case report also counts controls and cases from the literature, and a review counts studies. */
function fitsDesign({ before, after }: Count, design: string): boolean {
  if (design === 'case-report') return DESCRIBED.test(before);
  const isReview = design === 'meta-analysis' || design === 'systematic-review';
  return !isReview || !OF_STUDIES.test(after) || /^ (?:patients|participants|people)/.test(after);
}

/**
 * How many people were studied, or for a protocol will be: those randomised, or else those included, or else the largest group
 * named. Null where the abstract gives only the parts, or several totals that could each be meant.
 */
export function sampleSize({ words }: Scan, design = ''): number | null {
  if (WITHOUT_PARTICIPANTS.includes(design)) return null;
  const inBody = peopleCounts(words, 'body');
  // Some abstracts tell the whole design under "Background".
  const counts =
    inBody.length === 0 && design === 'rct' ? peopleCounts(words, 'background') : inBody;
  const studied = counts.filter((count) => !isOutside(count) && fitsDesign(count, design));
  const totals = studied.filter((count) => !isOneGroup(count));
  const stated = totals.find(isRandomised) ?? totals.find(isIncluded);
  const total = stated ?? totals[0];
  if (!total) return null;
  const place = studied.indexOf(total);
  if (isRandomised(total) && partsOf(total)) return total.value;
  // A larger number before a stated total is the pool from which that was drawn.
  if (studied.slice(stated ? place : 0).some(({ value }) => value > total.value)) return null;
  // With nothing said of their role, a handful are more likely those who had some event.
  if (!stated && total.value < FEW && design !== 'case-report') return null;
  if (studied.some(isRandomised)) return total.value;
  if (!stated && place > 0 && !partsOf(total)) return null;
  const controls = studied.find(({ after }) => CONTROLS.test(after))?.value;
  const holdsControls =
    !controls ||
    studied.some(({ value }) => value + controls === total.value) ||
    partsOf(total)?.includes(controls);
  return holdsControls ? total.value : null;
}
