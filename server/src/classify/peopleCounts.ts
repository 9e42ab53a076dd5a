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
  'youths?|twins|pw[a-z]+|hcs?|pts)\\b';
/** Words that show that a number counts something else than the people who follow. */
const NO_MODIFIER =
  '(?:of|in|for|to|with|from|per|among|by|on|at|as|the|than|vs|versus|were|was|had|after|involving|including|comprising|' +
  'years?|months?|weeks?|days?|hours?|h|mg|million|percent|times|groups?|arms?|studies|trials|rcts|articles|cohorts?|' +
  'cent(?:er|re)s|sites|hospitals|countries|families|pairs|types?)(?![\\w-])';
const MODIFIERS = String.raw`(?! (?:and|or) )(?: (?!${NO_MODIFIER})[a-z(][^\s;:]*)`;
const COUNTS_PEOPLE = new RegExp(
  String.raw`^(?:${MODIFIERS}{0,7}? ${PEOPLE}| randomly assigned ${PEOPLE}|${MODIFIERS}{0,2} (?:were|was|underwent) (?:\w+ly )?random| (?:\(\S+%\) )?were (?:enrolled|included|analy[sz]ed|evaluable)| enrolled)`,
  'i',
);
const IS_N = /\bn ?= ?$/i;
const N_OF_PEOPLE = new RegExp(
  String.raw`(?:${PEOPLE}|sample|population)[^;()=]{0,70}[([](?:total )?n ?= ?$`,
  'i',
);
/** A label, the end of a range, or the rest of a number in words. */
const NOT_A_COUNT = new RegExp(
  String.raw`\b(?:type|disease|phase|stage|grade|class|week|day|month|age(?:d| of)?|\d+ to|${IN_WORDS}|hundred and) $`,
  'i',
);
const BEFORE_YEAR =
  /\b(?:[Ii]n|to|and|since|through|until|(?!Among)[JFMASND][a-z]{2,8}(?: \d+,)?|Oct\w*) $/;

const ODD_SPACE = /[\u00a0\u2000-\u200a\u202f]/g;

function countAt(word: Word): Count | undefined {
  const { source, start } = word;
  NUMBER_AT.lastIndex = start;
  const [number, digits] = NUMBER_AT.exec(source) ?? [];
  if (!number) return undefined;
  const before = source.slice(Math.max(0, start - 100), start).replace(ODD_SPACE, ' ');
  const after = source.slice(start + number.length, start + 300).replace(ODD_SPACE, ' ');
  const isN = IS_N.test(before.slice(-6));
  const counts = isN
    ? N_OF_PEOPLE.test(before)
    : COUNTS_PEOPLE.test(after) || before.endsWith(' randomly assigned ');
  if (!counts) return undefined;
  if (NOT_A_COUNT.test(before) || (/^(19|20)\d\d$/.test(number) && BEFORE_YEAR.test(before)))
    return undefined;
  const value = Number(digits?.replace(/\D/g, '') ?? readQuantities(number, 'en')[0]?.key);
  if (!(value > 1)) return undefined;
  return { value, before: before.split('. ').at(-1)!, after: after.split(/\. [A-Z]/)[0]! };
}

/** The numbers of people outside the background and the conclusion, in the order of the text. */
export function peopleCounts(words: Word[]): Count[] {
  const counts: Count[] = [];
  for (const word of words) {
    const count = word.zone === 'body' && STARTS_NUMBER.has(word.stem) && countAt(word);
    if (count) counts.push(count);
  }
  return counts;
}
