import { LRUCache } from 'lru-cache';
import { anyOf, packOf } from '../summarize/languages';
import { readQuantities } from '../summarize/numbers/readQuantities';
import { NUMBER_STEMS, splitWords, type Word } from './text/splitWords';

/** A number of people in an abstract. */
export interface Count {
  value: number;
  /** The text on either side, within its sentence. */
  before: string;
  after: string;
}

const NUMBER_WORDS = [...packOf('en').numbers.values.keys(), 'hundred', 'thousand'];
const STARTS_NUMBER = new Set([
  ...NUMBER_STEMS,
  ...splitWords(NUMBER_WORDS.join(' '), 'body').map(({ stem }) => stem),
]);
const IN_WORDS = String.raw`(?:${anyOf(NUMBER_WORDS)})\b`;
const IN_DIGITS = String.raw`[1-9]\d{0,2}(?:[,\s]\d{3})+|[1-9]\d*`;
/** A whole number that is no part of a decimal, a range, a fraction or a name such as COVID-19. */
const NUMBER_AT = new RegExp(
  String.raw`(?<!\d[.,·]|\w[-–/]|[<>≥≤±~$+] ?)(?:(${IN_DIGITS})(?![.,·]?\d)|${IN_WORDS}(?:(?:[ -]| and )${IN_WORDS})*)(?=[\s),;\]])`,
  'iy',
);

const PEOPLE =
  '(?:(?:in|out)?patients|participants|subjects|individuals|people|persons|women|men|adults|children|adolescents|infants|neonates|' +
  'newborns|volunteers|controls|cases|survivors|carriers|respondents|veterans|residents|students|athletes|players|caregivers|' +
  'neurologists|physicians|clinicians|nurses|workers|beneficiaries|donors|probands|females|males|boys|girls|mothers|parents|' +
  'youths?|twins|smokers|users|clients|cyclists|runners|employees|relatives|recipients|pw[a-z]+|hcs?|pts)\\b';
const UNITS =
  '(?:stud(?:y|ies)|trials?|rcts|articles|cohorts?|groups?|arms?|cent(?:er|re)s|sites|hospitals|practices|clinics|clusters|' +
  'schools|homes|units|countries|families|pairs|eyes)(?![\\w-])';
/** Words that show that a number counts something else than the people who follow. */
const NO_MODIFIER =
  `${UNITS}|(?:of|in|for|to|with|from|per|among|by|on|at|as|the|than|vs|versus|were|was|had|after|involving|including|` +
  'comprising|years?|months?|weeks?|days?|hours?|h|[mk]?g|[cm]m|ml|iu|million|percent|times|types?)(?![\\w-])';
const MODIFIERS = String.raw`(?! (?:and|or) )(?: (?:type [12]|mild to|\([^()]*\)|(?!${NO_MODIFIER})\(?[a-z][^\s;:]*(?<!\w\w\.)))`;
const at = (pattern: string): RegExp => new RegExp(pattern.replaceAll(' ', String.raw`\s`), 'iy');
const COUNTS_PEOPLE = at(
  String.raw`${MODIFIERS}{0,7}? ${PEOPLE}| randomly assigned ${PEOPLE}|(?: of whom| met(?: [a-z]+){1,4} and|${MODIFIERS}{0,5}) (?:were|was|underwent) (?:\w+ly )?random|` +
    String.raw` (?:\(\S+%\) )?were (?:enrolled|included|analy[sz]ed|evaluable)| enrolled| of (?:the |a )?(?:planned [\d,]+|[\d,]+ planned)`,
);
/** "We randomly assigned 1260 to the drug or placebo", unless what was assigned is clinics. */
const ASSIGNED = at(
  String.raw`(?<=(?:randomly assigned|randomly allocated|[Ww]e randomi[sz]ed|enrolled|recruited|trial (?:in|among)) )[\d,]+(?: to |(?!(?: \S+){0,2} ${UNITS})${MODIFIERS})`,
);
const IS_N = at(String.raw`(?<=\bn ?= ?)`);
const N_OF_PEOPLE = at(
  String.raw`(?<=(?:${PEOPLE}|sample|population|trial)[^;()=]{0,70}[([](?:total )?n ?= ?)[\d,\s]+(?:[^\w\s]|${PEOPLE})|[\d,\s]+\)[^;()=.]{0,40} were random|(?<=randomi[sz]ed \(n ?= ?)`,
);
/** A label, the end of a range, or the rest of a number in words. */
const NOT_A_COUNT = new RegExp(
  String.raw`\b(?:type|disease|phase|stage|grade|class|week|day|month|age(?:d| of)?|\d+ to|${IN_WORDS}|hundred and) $`,
  'i',
);
const BEFORE_YEAR =
  /\b(?:[Ii]n|to|and|since|through|until|(?!Among)[JFMASND][a-z]{2,8}(?: \d+,)?|Oct\w*) $/;

const ODD_SPACE = /[\u00a0\u2000-\u200a\u202f]/g;

const inWords = new LRUCache<string, number>({
  max: 1000,
  memoMethod: (words) => Number(readQuantities(words, 'en')[0]?.key),
});

function countAt({ source, start }: Word): Count | undefined {
  NUMBER_AT.lastIndex = start;
  const match = NUMBER_AT.exec(source);
  if (!match) return undefined;
  const [number, digits] = [match[0], match[1]];
  const end = (COUNTS_PEOPLE.lastIndex = start + number.length);
  N_OF_PEOPLE.lastIndex = ASSIGNED.lastIndex = IS_N.lastIndex = start;
  const isCount = IS_N.test(source)
    ? N_OF_PEOPLE.test(source)
    : COUNTS_PEOPLE.test(source) || ASSIGNED.test(source);
  if (!isCount) return undefined;
  const before = source.slice(Math.max(0, start - 100), start).replace(ODD_SPACE, ' ');
  const after = source.slice(end, start + 300).replace(ODD_SPACE, ' ');
  if (NOT_A_COUNT.test(before) || (/^(19|20)\d\d$/.test(number) && BEFORE_YEAR.test(before)))
    return undefined;
  const value = Number(digits?.replace(/\D/g, '') ?? inWords.memo(number.toLowerCase()));
  if (!(value > 1)) return undefined;
  return { value, before: before.split('. ').at(-1)!, after: after.split(/\. [A-Z]/)[0]! };
}

/** The numbers of people in one zone of an abstract, in the order of the text. */
export function peopleCounts(words: Word[], zone: Word['zone']): Count[] {
  const counts: Count[] = [];
  for (const word of words) {
    const count = word.zone === zone && STARTS_NUMBER.has(word.stem) && countAt(word);
    if (count) counts.push(count);
  }
  return counts;
}
