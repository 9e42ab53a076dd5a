import {
  allMarks,
  copyPart,
  hasPart,
  lostAbstract,
  PART_NAMES,
  type KeptRecord,
} from './combineCopies';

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
