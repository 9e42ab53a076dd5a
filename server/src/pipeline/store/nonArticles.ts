import { inChunks } from '../../db/bulk';
import type { Db } from '../../db/store';
import type { SourceRecord } from '../../sources/sourceRecord';
import { titleKey } from '../merge/lookAlikes';
import type { KeptRecord } from '../merge/mergeRecords';

const SUPPLEMENT = /sup|^s ?\d+$/i;
const SESSION_NAME =
  /^(?:biomarkers|public health|clinical manifestations|basic science and pathogenesis|drug development|dementia care(?: [a-z ]+)?|developing topics|alzheimer.s imaging consortium|[a-z ]+ preconference|(?:late.breaking |oral |e?-?poster |platform )+(?:abstracts|sessions?|presentations|communications)|e?-?posters)\.?$/i;
// "Abstract WP12:", "EPCO-12.", "P1-123:" or a closing "(P5.123)", but not "TDP-43 in ALS".
const POSTER_NUMBER =
  /^(?:Abstract [A-Z]*\d+ ?[:.]|[A-Z]{2,5}-\d{2,3}\. |(?:P|O|OC|PO|EP|LB)\d*[-.]\d[-.\d]*[A-Z]?:? )|\([PS]\d+[-.][-.\d]+\)\.?$/;
const FRONT_MATTER =
  /^(?:issue information|(?:table of )?contents|editorial board|masthead|(?:front |back )?cover(?: image| picture)?|(?:author|subject) index|in this issue|abstracts|(?:acknowledge?ment (?:of|to)|thank you to(?: our)?) reviewers|reviewer acknowledge?ments?)(?:\.?$| ?: (?:vol|issue)|, vol)|^abstracts (?:of|from|for) the /i;
// PubMed Central files these, and PubMed leaves them out.
const PMC_ONLY_TYPES = ['abstract', 'other', 'introduction', 'announcement', 'calendar'];
const NAMESAKES_OF_A_SESSION = 3;

/** How many papers of a record's journal have its title, itself included. */
export type CountNamesakes = (record: KeptRecord) => number;

const inSupplement = ({ volume, issue }: SourceRecord): boolean =>
  SUPPLEMENT.test(volume ?? '') || SUPPLEMENT.test(issue ?? '');

/** It takes a second sign, as a supplement has real papers too and a review can be "Biomarkers." */
export function mayBeCongressAbstract(record: SourceRecord): boolean {
  return inSupplement(record) || SESSION_NAME.test(record.title);
}

/** Counts among the stored records and these, for those of these that `mayBeCongressAbstract`. */
export async function namesakeCounter(db: Db, records: KeptRecord[]): Promise<CountNamesakes> {
  const suspects = records.filter((record) => mayBeCongressAbstract(record) && titleKey(record));
  const stored = await inChunks([...new Set(suspects.map(titleKey))], (keys) =>
    db
      .selectFrom('sourceRecords')
      .select(['journalId', 'titleKey', 'pmid'])
      .where('titleKey', 'in', keys)
      .execute(),
  );
  const pmids = new Map<string, Set<string>>();
  for (const row of [...stored, ...suspects.map((one) => ({ ...one, titleKey: titleKey(one) }))]) {
    const key = `${row.journalId} ${row.titleKey}`;
    if (row.pmid) pmids.set(key, (pmids.get(key) ?? new Set<string>()).add(row.pmid));
  }
  return (record) => pmids.get(`${record.journalId} ${titleKey(record)}`)?.size ?? 1;
}

/** Congress abstracts and a journal's front matter, which no reader wants a card for. */
export function isNonArticle(record: KeptRecord, namesakes: CountNamesakes): boolean {
  const { title, pmid, abstract } = record;
  const types = record.publicationTypes.map(({ name }) => name.toLowerCase());
  if (types.includes('meeting abstract')) return true;
  if (!pmid && types.some((type) => PMC_ONLY_TYPES.includes(type))) return true;
  if (abstract.length === 0 && FRONT_MATTER.test(title)) return true;
  if (!mayBeCongressAbstract(record)) return false;
  const named = SESSION_NAME.test(title) || POSTER_NUMBER.test(title);
  return (named && inSupplement(record)) || namesakes(record) >= NAMESAKES_OF_A_SESSION;
}
