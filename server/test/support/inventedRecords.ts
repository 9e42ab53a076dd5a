export const NEUROLOGY = {
  nlmId: '0401060',
  title: 'Neurology',
  abbreviation: 'Neurology',
  issn: '0028-3878',
  essn: '1526-632X',
};

export const LANCET = {
  nlmId: '2985213R',
  title: 'Lancet (London, England)',
  abbreviation: 'Lancet',
  issn: '0140-6736',
  essn: '1474-547X',
};

/**
 * One invented publication, from which `pubmedXml` and `europepmcJson` build each source's form.
 * `title` and the abstract's texts are markup; all else is plain text.
 */
export function inventedRecord(changes = {}) {
  const pmid = changes.pmid === undefined ? '90000001' : changes.pmid;
  const created = changes.created ?? new Date().toISOString().slice(0, 10);
  return {
    pmid,
    pmcid: null,
    doi: `10.5555/invented.${pmid ?? changes.pmcid}`,
    title: `Seizure outcomes in focal epilepsy, report ${pmid ?? changes.pmcid}`,
    /** "Surname Initials", or a group's name. */
    authors: ['Müller A', 'Invented Study Group'],
    journal: NEUROLOGY,
    /** The day on which it entered the sources, of its last change, and of its issue. */
    created,
    revised: created,
    published: created,
    volume: null,
    issue: null,
    pages: null,
    /** `[label, text]` pairs; the label may be null. */
    abstract: [
      ['OBJECTIVE', 'To describe seizure outcomes in focal epilepsy.'],
      ['METHODS', 'We followed a cohort of 240 adults for 2 years.'],
      ['RESULTS', 'Seizures fell in 61% of patients (HR 0.72).'],
      ['CONCLUSIONS', 'Most patients improved.'],
    ],
    /** `[ui, name]` pairs. */
    types: [['D016428', 'Journal Article']],
    /** `[ui, name, major]`. */
    mesh: [],
    keywords: [],
    /** `[type, pmid]` pairs, such as `['RetractionOf', '90000001']`. */
    links: [],
    /** DOIs that it cites. */
    references: [],
    /** The text of each further reference. */
    citations: [],
    sources: ['pubmed', 'europepmc'],
    ...changes,
  };
}

/** That many records, with PMIDs from `first` up. */
export const inventedRecords = (count, changes = {}, first = 90000001) =>
  Array.from({ length: count }, (_, index) =>
    inventedRecord({ pmid: String(first + index), ...changes }),
  );

export const splitName = (name) => /^(.+?) ([A-Z]{1,4})(?: (Jr|3rd))?$/.exec(name)?.slice(1);
