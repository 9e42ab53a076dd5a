import { createHash } from 'node:crypto';
import { fold } from '../../../../src/utils/text/fold';
import type { SourceRecord } from '../../sources/sourceRecord';
import type { KeptRecord } from './mergeRecords';

const TELLING_TITLE_WORDS = 4;

const letters = (text: string): string => fold(text).replace(/[^\p{L}\p{N}]/gu, '');

const keys = new WeakMap<SourceRecord, string>();

/**
 * The same for titles that differ only in case, accents and punctuation. Empty for a notice, and
 * for "Reply." and its like, which tell no paper from another.
 */
export function titleKey(record: SourceRecord): string {
  if (!keys.has(record)) {
    const { title, abstract, notice } = record;
    const telling = abstract.length > 0 || title.split(' ').length >= TELLING_TITLE_WORDS;
    const hash = createHash('sha1').update(letters(title)).digest('base64url').slice(0, 16);
    keys.set(record, telling && !notice ? hash : '');
  }
  return keys.get(record)!;
}

function sameFirstAuthor(
  { authors: [one] }: KeptRecord,
  { authors: [other] }: KeptRecord,
): boolean {
  // Sources differ in how many initials they keep.
  const name = (author: string): string =>
    letters(author.replace(/( \p{Lu})\p{Lu}*(?: \w+)?$/u, '$1'));
  return one !== undefined && other !== undefined && name(one) === name(other);
}

/** Whether two records are of one paper, although no id says so or their PMIDs differ. */
export function lookAlike(one: KeptRecord, other: KeptRecord): boolean {
  if (one.journalId !== other.journalId || !titleKey(one) || titleKey(one) !== titleKey(other)) {
    return false;
  }
  const deleted = one.deleted ?? other.deleted ?? false;
  // The letters about one paper share a title and a DOI, and only their authors differ.
  if (one.doi && other.doi)
    return one.doi === other.doi && (deleted || sameFirstAuthor(one, other));
  const conflict = (id: 'pmid' | 'pmcid'): boolean =>
    Boolean(one[id] && other[id] && one[id] !== other[id]);
  const yearsApart = Math.abs(parseInt(one.pubDate) - parseInt(other.pubDate));
  const apart = !deleted && (conflict('pmid') || conflict('pmcid'));
  return !apart && yearsApart <= 1 && sameFirstAuthor(one, other);
}
