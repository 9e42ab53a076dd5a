import type { Part } from '../summarizer';

/** What a section's label says of its sentences. */
export interface Heading {
  /** The parts that they may belong to, in order; none for funding, registration and the like. */
  parts: readonly Part[];
  /** The section states the aim, and not only the background. */
  aim: boolean;
}

export const NO_HEADING: Heading = {
  parts: ['objective', 'methods', 'results', 'conclusion'],
  aim: false,
};

const words = (pattern: string): RegExp => new RegExp(`\\b(?:${pattern})`, 'i');

const ASIDE = words(
  'fund(?!am|us)|financ|sponsor|regist(?:ration|ered)|registry n|identifier|prospero|irrid|clinical ?trials?(?:\\.?gov| n|$)|' +
    'disclos|disclaim|conflicts? of|competing|acknowledg|ethics|dissemination|trial status|full protocol|' +
    'citation$|linked articles?|gov registry|key ?words|abbreviations|supplement|copyright|availability|(?:patient|public) (?:contribution|involvement)|' +
    '(?:level|classification) of evidence|evidence level|lay (?:summary|abstract)|plain.language|patient summary|' +
    'video|graphical|tweetable|translations?$|what is (?:already )?known$|what is new$|' +
    'objetivo|m[eé]todos?$|resultados|conclusi[oó]nes|conclusión|conclusão|antecedentes|introducci',
);
const AIM = words('aims?\\b|obje[ct]|purpose|goals?\\b|hypothes|question');

/** Whole labels whose words would mislead. */
const PHRASES: [RegExp, Part[]][] = [
  [
    /^(?:summary (?:of )?background|(?:topic )?importance$|ethnopharm|what is known (?:already|and)|background and clinical s)/i,
    ['objective'],
  ],
  [/^(?:summary answer|what is new and|lessons?$|expert (?:opinion|commentary))/i, ['conclusion']],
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
      'conclu|interpretation|dis+cussion|significance|implication|relevance|limitation|recommendation|summary$|bottom line|message|perspective|outlook|future',
    ),
  ],
];

/** NLM's categories, for a label that none of the words above explains. */
const CATEGORIES: Partial<Record<string, Part>> = {
  OBJECTIVE: 'objective',
  METHODS: 'methods',
  RESULTS: 'results',
  CONCLUSIONS: 'conclusion',
};

/** Null for a label that says nothing of its sentences, such as "UNLABELLED". */
export function readHeading(label: string, category: string | null): Heading | null {
  const named =
    PHRASES.find(([pattern]) => pattern.test(label))?.[1] ??
    WORDS.filter(([, pattern]) => pattern.test(label)).map(([part]) => part);
  // "TYPE OF STUDY/LEVEL OF EVIDENCE" is an aside; "METHODS AND REGISTRATION" is not.
  if (ASIDE.test(label) && !/^(?:method|result|conclusions?\b)/i.test(label))
    return { parts: [], aim: false };
  if (named.length > 0)
    return {
      parts: named,
      aim: AIM.test(label) && !/backgr|introd|context|rationale|known/i.test(label),
    };
  const part = CATEGORIES[category ?? ''];
  return part ? { parts: [part], aim: false } : null;
}
