import type { Part } from '../../../src/types/api/summaries';
import type { AbstractSection } from '../sources/sourceRecord';

/** What a section's label says of its sentences. */
interface Heading {
  /** The parts that they may belong to, in order; none for funding, registration and the like. */
  parts: readonly Part[];
  /** The section states the aim, and not only the background. */
  aim: boolean;
}

/** A stretch of an abstract under one heading. */
export interface HeadedText {
  label: string | null;
  /** Null without a label, or for one that says nothing of its sentences, such as "STRUCTURE". */
  heading: Heading | null;
  text: string;
}

const words = (pattern: string): RegExp => new RegExp(`\\b(?:${pattern})`, 'i');

const ASIDE = words(
  'fund(?!am|us)|financ|sponsor|regist(?:ration|ered)|registry n|identifier|prospero|irrid|clinical ?trials?(?:\\.?gov| n|$)|' +
    'disclos|disclaim|conflicts? of|competing|acknowledg|ethics|dissemination|trial status|full protocol|' +
    'citation$|linked articles?|gov registry|key ?words|abbreviations|supplement(?:ary|al)|copyright|availability|(?:patient|public) (?:contribution|involvement)|' +
    'level of evidence|evidence level|lay (?:summary|abstract)|plain.language|patient summary|' +
    'video(?: abstract|$)|graphical|tweetable|^translations?$|what is (?:already )?known$|' +
    'objetivo|m[eé]todos?$|resultados|conclusi[oó]nes|conclusión|conclusão|antecedentes|introducci',
);
const AIM = words('aims?\\b|obje[ct]|purpose|goals?\\b|hypothes|question');

/** Whole labels whose words would mislead. */
const PHRASES: [RegExp, Part[]][] = [
  [
    /^(?:summary (?:of )?background|(?:topic )?importance$|ethnopharm|what is known (?:already|and)|background and clinical s)/i,
    ['objective'],
  ],
  [
    /^(?:summary answer|what is new|lessons?$|meaning$|classification of evidence|expert (?:opinion|commentary))/i,
    ['conclusion'],
  ],
  [
    /^(?:main |key |principal )?results and (?:limitations|the role)|^summary of (?:findings|results)|^(?:data|evidence) synthesis/i,
    ['results'],
  ],
  [
    /^(?:(?:clinical )?cases?\b(?!.control)|observations?$|outcomes?$|main outcomes?$)/i,
    ['methods', 'results'],
  ],
  [
    /^(?:areas covered|content$|development$|recent (?:advances|developments))/i,
    ['methods', 'results'],
  ],
  [/^(?:wider )?implications|^relevance/i, ['conclusion']],
  [/^(?:clinical |good practice )?(?:recommendations?|statement)\b(?! of)/i, ['results']],
];

const WORDS: [Part, RegExp][] = [
  ['objective', words(`${AIM.source}|backgrou|introdu|context|rationale|motivation|problem`)],
  [
    'methods',
    words(
      'method|design|setting|participant|patient|subjects|population|sample|material|intervention|exposure|' +
        'measure|procedure|approach|sources?\\b|search|selection|criteria|extraction|collection|acquisition|' +
        'analys[ie]s|statistic|randomi|blinding|study type|type of study|evidence review|diagnos[ie]s|sequence',
    ),
  ],
  ['results', words('result|finding')],
  [
    'conclusion',
    words(
      'conclu|interpretation|dis+cussion|significance|implication|relevance|limitation|summary$|bottom line|message|perspective|outlook|future',
    ),
  ],
];

/** Null for a label that says nothing of its sentences. */
export function readHeading(label: string): Heading | null {
  // "TYPE OF STUDY/LEVEL OF EVIDENCE" is an aside; "METHODS AND REGISTRATION" is not.
  if (ASIDE.test(label) && !/^method|results?\b|findings|^conclusions?\b/i.test(label))
    return { parts: [], aim: false };
  const named =
    PHRASES.find(([pattern]) => pattern.test(label))?.[1] ??
    WORDS.filter(([, pattern]) => pattern.test(label)).map(([part]) => part);
  const aim = AIM.test(label) && !/backgr|introd|context|rationale|known/i.test(label);
  return named.length > 0 ? { parts: named, aim } : null;
}

/** A heading that a publisher left in the text is made of these words alone. */
const LABEL_WORD =
  'abstract|background|introduction|importance|context|rationale|objective|object|aim|purpose|goal|question|hypothesis|' +
  'method|methodology|material|design|setting|participant|patient|subject|population|intervention|exposure|' +
  'outcome|measure|measurement|search|strategy|selection|criteria|data|source|collection|extraction|analysis|' +
  'synthesis|statistical|approach|result|finding|observation|case|presentation|report|description|area|covered|' +
  'recommendation|conclusion|interpretation|discussion|summary|significance|statement|relevance|implication|' +
  "limitation|lesson|meaning|expert|opinion|commentary|authors['’]?|reviewer['’]?s['’]?|key|message|point|highlight|" +
  'main|principal|recent|study|review|clinical|trial|systematic|registration|information|number|funding|citation|' +
  'structure|abbreviation|word|plain|language|level|classification|evidence|ethics|dissemination|what is (?:already )?(?:known|new)';
const LABEL = String.raw`(?:${LABEL_WORD})(?:s|\(s\))?(?:(?:,? and |,? | ?[&/] ?| of (?:the )?| for )(?:${LABEL_WORD})(?:s|\(s\))?){0,5}`;
/** Where a sentence may start, and words in capitals, which may follow a lost full stop. */
const PLACE =
  /(?:^|[.?!)\]]\s?|\n)(?=(\(\d\) ?)?\**[A-Z])|\s(?=\*\*[A-Z]|[A-Z]{4,}[A-Z ,]{0,40}:)/g;
const LABEL_AT = new RegExp(String.raw`\**(${LABEL})`, 'iy');
const UNKNOWN_AT = /(?<=^|[.?!]\s)[A-Z]{4}[A-Z ,]{3,40}(?=: [A-Z])/y;
/** "Methods: We", "**Methods** We" and "Methods - We". */
const MARKED = /^(?: ?:\**|\*\*:?|\.?(?: ?[—–]| -) ?(?=[A-Z]))\s*/;
/** "MethodsWe" and "Methods24 adults". */
const FUSED = /^(?:[A-Z\d]|https?:)/;
/** "METHODS We" and "Methods. We". Only a bare word is safe, as "Patients" may open a sentence. */
const SPACED = /^\.?(?:\n| (?=[A-Z][a-z ]))/;
const BARE =
  /^(?:Background|Introduction|Objectives?|Purpose|Aims?|(?:Materials and )?Methods?|Results|Conclusions?|Discussion)$/;

function labelAt(text: string, at: number): { label: string; end: number } | null {
  LABEL_AT.lastIndex = UNKNOWN_AT.lastIndex = at;
  let label = LABEL_AT.exec(text)?.[1];
  let end = LABEL_AT.lastIndex;
  // In "ObjectiveSome", the pattern has taken the capital for a plural.
  if (label && /[a-z]S$/.test(label)) [label, end] = [label.slice(0, -1), end - 1];
  if (label) {
    const after = text.slice(end, end + 8);
    const inCapitals = label === label.toUpperCase();
    const gap = MARKED.exec(after) ?? (inCapitals || BARE.test(label) ? SPACED.exec(after) : null);
    if (gap) return { label, end: end + gap[0].length };
    // "ClinicalTrials.gov" has no heading in it.
    if (!inCapitals && FUSED.test(after) && readHeading(label)) return { label, end };
  }
  // It may be a trial's name and no heading, so these words stay in the text.
  const unknown = UNKNOWN_AT.exec(text)?.[0];
  return unknown ? { label: unknown, end: at } : null;
}

/** What is left in the text when "CONCLUSIONS AND RELEVANCE" was cut after its first word. */
const LABEL_REST = /^AND [A-Z]{4,20}:? /;

/** The abstract cut at every heading, also those in the text: inline, in bold or fused with it. */
export function headedTexts(abstract: AbstractSection[]): HeadedText[] {
  return abstract.flatMap((section) => {
    const text = section.text.replace(LABEL_REST, '');
    const own = section.label ? readHeading(section.label.trim()) : null;
    const texts: HeadedText[] = [{ label: section.label, heading: own, text }];
    let from = 0;
    for (const { 0: lead, 1: numbering = '', index: at } of text.matchAll(PLACE)) {
      const index = at + lead.length;
      const found = index >= from && labelAt(text, index + numbering.length);
      if (!found) continue;
      const { label, end } = found;
      const heading = readHeading(label);
      // Under "Results", "Patients: 12 of 20" is content, unless it is set as a heading.
      const isUnderResults = texts.at(-1)!.heading?.parts[0] === 'results';
      const mayBeContent = (heading?.parts[0] ?? 'methods') === 'methods' && /[a-z]/.test(label);
      if (isUnderResults && mayBeContent) continue;
      texts.at(-1)!.text = text.slice(from, index);
      texts.push({ label, heading, text: text.slice((from = end)) });
    }
    return texts.filter((one) => one.text.trim() !== '');
  });
}
