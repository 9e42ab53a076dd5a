import { saysWithdrawn } from '../../sources/corrections';
import type { SourceRecord } from '../../sources/sourceRecord';

/** Fields that travel together. A part is present when its first field is. */
const PARTS = {
  pmid: ['pmid'],
  pmcid: ['pmcid'],
  doi: ['doi'],
  title: ['title'],
  authors: ['authors'],
  volume: ['volume', 'issue', 'issueYear'],
  pages: ['pages'],
  enteredOn: ['enteredOn'],
  abstract: ['abstract', 'copyright'],
  // NLM's indexing brings the design types with the headings.
  mesh: ['mesh', 'publicationTypes'],
  keywords: ['keywords'],
} as const satisfies Record<string, readonly (keyof SourceRecord)[]>;

type Part = keyof typeof PARTS;
const PART_NAMES = Object.keys(PARTS) as Part[];

/** All that one source has said about one publication. */
export interface KeptRecord extends Omit<SourceRecord, 'references'> {
  journalId: string;
  /** All that is kept of its references: see `recentJournals`. */
  cites?: string[];
  /** PubMed has deleted its PMID, most often for being a duplicate. */
  deleted?: true;
  /** For each part that the newest copy lacks, the `revisedOn` of the copy that gave it. */
  carried?: Partial<Record<Part, string>>;
}

function hasPart(record: SourceRecord, part: Part): boolean {
  return Boolean(record[part]?.length);
}

function copyPart(part: Part, from: SourceRecord, to: SourceRecord): void {
  for (const field of PARTS[part]) Object.assign(to, { [field]: from[field] });
}

/** A withdrawn paper's abstract is gone on purpose, so no earlier copy may stand in for it. */
function lostAbstract(record: KeptRecord): boolean {
  const own = record.abstract.length > 0 && record.carried?.abstract === undefined;
  return !own && saysWithdrawn(record);
}

/** The marks of all the records: one that any of them carries is never taken away. */
function allMarks(
  records: readonly SourceRecord[],
): Pick<SourceRecord, 'corrections' | 'freeFullText'> {
  return {
    corrections: [...new Set(records.flatMap((record) => record.corrections))].sort(),
    freeFullText: records.some((record) => record.freeFullText),
  };
}

/**
 * Two copies of one source's record as one: each part comes from the most recently revised copy
 * that has it. Sources date revisions by the day, so on the same day the arriving copy wins.
 */
export function combineCopies(kept: KeptRecord, arriving: KeptRecord): KeptRecord {
  const dayOf = (copy: KeptRecord, part?: Part): string =>
    (part && copy.carried?.[part]) ?? copy.revisedOn ?? '';
  const later = (part?: Part): KeptRecord =>
    dayOf(kept, part) > dayOf(arriving, part) ? kept : arriving;

  const { carried: _, ...newest } = later();
  const combined: KeptRecord = { ...newest, ...allMarks([kept, arriving]) };
  if (kept.deleted) combined.deleted = true;
  for (const part of PART_NAMES) {
    const giver = [later(part), kept, arriving].find((copy) => hasPart(copy, part));
    if (!giver || (part === 'abstract' && lostAbstract(later()))) continue;
    copyPart(part, giver, combined);
    if (dayOf(giver, part) < dayOf(combined)) {
      combined.carried = { ...combined.carried, [part]: dayOf(giver, part) };
    }
  }
  return combined;
}

function byPrecedence(a: KeptRecord, b: KeptRecord): number {
  const rank = (record: KeptRecord): number =>
    record.deleted ? 3 : record.source === 'pubmed' ? 0 : record.pmid ? 1 : 2;
  return rank(a) - rank(b) || (a.key < b.key ? -1 : 1);
}

/**
 * The records of one publication as one. PubMed's leads, and each part that it lacks comes from
 * the next record that has it. `records` is not empty.
 */
export function mergeRecords(records: readonly KeptRecord[]): KeptRecord {
  const ranked = records.toSorted(byPrecedence);
  const merged = { ...ranked[0]!, ...allMarks(ranked) };
  for (const part of PART_NAMES) {
    const giver = ranked.find((record) => hasPart(record, part));
    if (giver) copyPart(part, giver, merged);
  }
  return records.some(lostAbstract) ? { ...merged, abstract: [] } : merged;
}
