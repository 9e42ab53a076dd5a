import type { CorrectionKind, SourceRecord } from './sourceRecord';

export interface CorrectionLink {
  /** PubMed's "RetractionIn" or Europe PMC's "Retraction in". */
  type: string;
  pmid: string | null;
}

interface Signs {
  kind: CorrectionKind;
  /** The link on the article that is affected, and the link on the notice. */
  linkIn: string;
  linkFor: string;
  /** Publication types of the notice, by id and by each name that they have had. */
  types: string[];
  /** Until NLM has indexed a notice, its title may be the only sign. */
  title: RegExp;
}

// Gravest first, as one notice can be of two kinds.
const SIGNS: Signs[] = [
  {
    kind: 'retraction',
    linkIn: 'retractionin',
    linkFor: 'retractionof',
    types: ['d016440', 'retraction of publication', 'retraction notice', 'retraction'],
    title:
      /^\[?(?:(?:retraction|withdrawal|removal) (?:note|notice|statement)\b|(?:notice|statement) of (?:retraction|withdrawal|removal)\b|(?:editorial )?retraction(?: to| for| of)?(?: ?[:.]| [-–—"“'‘]|\]|$)|retraction for \S+ et al\b|withdrawal ?:)/i,
  },
  {
    kind: 'concern',
    linkIn: 'expressionofconcernin',
    linkFor: 'expressionofconcernfor',
    types: ['d000075742', 'expression of concern', 'expression-of-concern'],
    title: /^(?:editorial )?expression of concern(?::|\.?$)/i,
  },
  {
    kind: 'erratum',
    linkIn: 'erratumin',
    linkFor: 'erratumfor',
    types: ['d016425', 'published erratum', 'correction'],
    title: /^(?:(?:author |publisher )?correction(?: to)?(?::|\.?$)|erratum\b|corrigendum\b)/i,
  },
];

const RETRACTED_TYPES = ['d016441', 'retracted publication'];

// Each publisher has its own wording. The word must stand apart, as in "Withdrawn behaviour in
// children" and "Retracted papers in neurology" it is the subject.
const GONE = '(?:retracted|withdrawn|removed|temporary removal|temporarily removed)';
const MARK = `(?:(?:this )?(?:article|paper|manuscript) (?:has been )?)?${GONE}(?: article| paper| manuscript)?(?: (?:by|at) [^:.]{1,60})?`;
const WITHDRAWN_TITLES = [
  new RegExp(`^[[(*]*${MARK}(?: ?[:.\\])*—]| [-–] |$)`, 'i'),
  new RegExp(`(?:[[(]${MARK}(?:[.:;,][^()[\\]]{0,80})?[\\])]|(?:[:.] | [-–] |—)${MARK})\\.?$`, 'i'),
  /^(?:RETRACTED|WITHDRAWN|REMOVED)(?: ARTICLE)? .*[a-z]/,
];
const WITHDRAWN_ABSTRACT =
  /^(?:ahead of print article withdrawn|(?:the publisher regrets that )?th(?:is|e) (?:article|paper|review|manuscript) (?:has been|was) (?:retracted|withdrawn|(?:temporarily )?removed))/i;

/** The publisher has written over the record that it no longer stands. */
export function saysWithdrawn({
  title,
  abstract,
}: Pick<SourceRecord, 'title' | 'abstract'>): boolean {
  return (
    WITHDRAWN_TITLES.some((wording) => wording.test(title)) ||
    WITHDRAWN_ABSTRACT.test(abstract[0]?.text ?? '')
  );
}

// A whole article, though its title may begin with "Erratum" (PMID 10612833).
const REPUBLISHED_TYPES = ['d016439', 'corrected and republished article'];

/** What has been published about a record, and whether it is itself such a notice. */
export function readCorrections(
  title: string,
  publicationTypes: SourceRecord['publicationTypes'],
  givenLinks: CorrectionLink[],
): Pick<SourceRecord, 'corrections' | 'notice'> {
  const types = publicationTypes.map(({ ui, name }) => (ui ?? name).toLowerCase());
  const hasType = (wanted: string[]): boolean => types.some((type) => wanted.includes(type));
  const links = (wanted: string): CorrectionLink[] =>
    givenLinks.filter(({ type }) => type.replaceAll(' ', '').toLowerCase() === wanted);

  const retracted = hasType(RETRACTED_TYPES);
  const corrections = SIGNS.filter(
    ({ kind, linkIn }) => links(linkIn).length > 0 || (kind === 'retraction' && retracted),
  ).map(({ kind }) => kind);
  const signs =
    SIGNS.find(({ linkFor }) => links(linkFor).length > 0) ??
    SIGNS.find((candidate) => hasType(candidate.types) || candidate.title.test(title));
  if (!signs || hasType(REPUBLISHED_TYPES)) return { corrections, notice: null };
  const pmids = links(signs.linkFor).flatMap(({ pmid }) => pmid ?? []);
  return { corrections, notice: { kind: signs.kind, pmids } };
}
