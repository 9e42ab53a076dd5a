import type { RecordOutcome } from '../../../../src/types/api/runs';
import { journalFinder } from '../../catalog/journals/journalIndex';
import { insertRows } from '../../db/bulk';
import type { Store } from '../../db/store';
import type { RecordTables } from '../../db/tables/pipeline';
import { recentJournals } from '../../sources/references';
import type { SourceRecord } from '../../sources/sourceRecord';
import { titleKey } from '../merge/lookAlikes';
import type { KeptRecord } from '../merge/mergeRecords';
import { recordKey, type Publication } from '../merge/publications';
import { changeArticles } from './changeArticles';
import { decideAll, type Decision, type IntakeRules } from './decide';
import { loadSnapshot, type Snapshot } from './loadSnapshot';
import { mayBeCongressAbstract } from './nonArticles';
import type { Occasion, Writes } from './planWrites';

export interface Batch {
  records: readonly SourceRecord[];
  /** These were found for being revised, and may be decades old: they only update what is stored. */
  revised?: boolean;
  /** PMIDs that PubMed has deleted. */
  deleted?: readonly string[];
}

/** Adds the batch's notices to the snapshot, and returns those that it lacked. */
function noteNotices(records: Batch['records'], snapshot: Snapshot): RecordTables['notices'][] {
  const fresh: RecordTables['notices'][] = [];
  for (const { kind, pmids } of records.flatMap((record) => record.notice ?? [])) {
    for (const pmid of pmids) {
      const known = snapshot.notices.get(pmid) ?? [];
      if (known.includes(kind)) continue;
      snapshot.notices.set(pmid, [...known, kind]);
      fresh.push({ pmid, kind });
    }
  }
  return fresh;
}

function toKept({ references = [], ...record }: SourceRecord, journalId: string): KeptRecord {
  return { ...record, journalId, cites: recentJournals(references, parseInt(record.pubDate)) };
}

/** Adds the batch's records to the snapshot, and returns why it left some out. */
function admit(
  batch: Batch,
  snapshot: Snapshot,
  rules: IntakeRules,
): Map<SourceRecord, RecordOutcome> {
  const journalOf = journalFinder(rules.journals.values());
  const leftOut = new Map<SourceRecord, RecordOutcome>();
  for (const record of batch.records) {
    const journal = journalOf(record.journal);
    const known = snapshot.publications.find(record)?.records[0];
    const welcome = known ?? (journal?.active && !batch.revised);
    if (welcome) snapshot.publications.add(toKept(record, journal?.id ?? known!.journalId));
    else if (record.notice) leftOut.set(record, 'notice');
    else if (batch.revised) leftOut.set(record, 'unchanged');
    else leftOut.set(record, journal ? 'inactive' : 'unlisted');
  }
  return leftOut;
}

/** A deleted citation stays, as its DOI still leads to the paper, but gives way to a look-alike. */
function noteDeletions(pmids: readonly string[], { publications }: Snapshot): void {
  for (const pmid of pmids) {
    const records = publications.withPmid(pmid)?.records.filter((one) => one.pmid === pmid);
    for (const record of records ?? []) publications.add({ ...record, deleted: true });
  }
}

/** The first abstracts of a congress session can look like articles until the others arrive. */
function namesakesOfTouched({ publications }: Snapshot): Publication[] {
  const suspects = publications
    .touched()
    .flatMap(({ records }) => records.filter(mayBeCongressAbstract));
  return [...new Set(suspects.map(titleKey))].flatMap((key) => publications.withTitle(key));
}

/** Of an article's records in one batch, the first takes the credit for what happened to it. */
function outcomeReader(
  decisions: Decision[],
  writes: Writes,
): (record: SourceRecord) => RecordOutcome {
  const byKey = new Map(
    decisions.flatMap((decision) => decision.records.map((one) => [recordKey(one), decision])),
  );
  const updated = new Set(writes.updates.map(({ id }) => id));
  const credited = new Set<Decision>();
  return (record) => {
    const decision = byKey.get(recordKey(record))!;
    if (decision.kind !== 'article') return decision.kind;
    if (credited.has(decision)) return 'unchanged';
    credited.add(decision);
    if (!decision.stored[0]) return 'added';
    return updated.has(decision.stored[0].row.id) ? 'updated' : 'unchanged';
  };
}

/** Stores a batch whole or not at all, and says what became of each record. Safe to repeat. */
export async function storeRecords(
  store: Store,
  batch: Batch,
  rules: IntakeRules,
  occasion: Occasion,
): Promise<RecordOutcome[]> {
  const { records, deleted = [] } = batch;
  const pmids = [...deleted, ...records.flatMap((record) => record.notice?.pmids ?? [])];
  const { decisions, writes, leftOut } = await changeArticles(store, occasion, async () => {
    const snapshot = await loadSnapshot(store.db, { records, pmids, alikeTo: records });
    const { publications } = snapshot;
    const notices = noteNotices(records, snapshot);
    const leftOut = admit(batch, snapshot, rules);
    noteDeletions(deleted, snapshot);
    const affected = new Set<Publication>([
      ...publications.touched(),
      ...namesakesOfTouched(snapshot),
      ...notices.flatMap(({ pmid }) => publications.withPmid(pmid) ?? []),
    ]);
    return {
      snapshot,
      leftOut,
      decisions: await decideAll(store.db, [...affected], snapshot, rules),
      async alongside(tx, { newArticles }) {
        await insertRows(tx, 'notices', notices);
        await tx
          .updateTable('runs')
          .set((eb) => ({ added: eb('added', '+', newArticles.length) }))
          .where('id', '=', occasion.runId)
          .execute();
      },
    };
  });
  const outcomeOf = outcomeReader(decisions, writes);
  return records.map((record) => leftOut.get(record) ?? outcomeOf(record));
}
