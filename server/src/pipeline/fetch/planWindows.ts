import type { SourceId } from '../../../../src/types/api/articles';
import { insertRows } from '../../db/bulk';
import { readMeta, writeMeta } from '../../db/meta';
import type { Db } from '../../db/store';
import { addDays, isoDay } from '../../runtime/time';
import type { DayWindow, SourceJournal } from '../../sources/source';

export const FIRST_FILL_DAYS = 30;
/** The sources index late, and date their records in other time zones. */
const OVERLAP_DAYS = 2;

export interface JournalWindow extends DayWindow {
  journals: SourceJournal[];
}

export interface WindowPlan {
  /** The source has never been read to the end. */
  firstFill: boolean;
  /** The first day of the ordinary window. What a wider one finds before it is a back issue. */
  newsFrom: string;
  /** The source has never been read for these, so all that it has of them are back issues. */
  newJournalIds: Set<string>;
  /** Shortest first. */
  windows: JournalWindow[];
}

const successKey = (source: SourceId): string => `lastSuccess:${source}`;

function identifiers({ nlmId, formerNlmIds, issns }: SourceJournal): string {
  return [nlmId, ...formerNlmIds, ...issns].sort().join(' ');
}

/**
 * Which days to search for which journals. One that missed nights on its own, by being new,
 * inactive, unrecognised or wrongly identified, gets a longer window, so that it is left no hole.
 */
export async function planWindows(
  db: Db,
  source: SourceId,
  journals: readonly SourceJournal[],
  now: Date,
  days = 0,
): Promise<WindowPlan> {
  const earliest = (...moments: Date[]): string => moments.map(isoDay).sort()[0]!;
  const startAfter = (success: string | undefined): Date =>
    success
      ? addDays(new Date(Math.min(Date.parse(success), now.getTime())), -OVERLAP_DAYS)
      : addDays(now, -FIRST_FILL_DAYS);
  const lastSuccess = await readMeta(db, successKey(source));
  const rows = await db.selectFrom('coverage').selectAll().where('source', '=', source).execute();
  const coverage = new Map(rows.map((row) => [row.journalId, row]));

  const windows = new Map<string, JournalWindow>();
  for (const journal of journals) {
    const covered = coverage.get(journal.id);
    const from = earliest(
      addDays(now, -days),
      startAfter(lastSuccess),
      startAfter(covered?.coveredAt),
      covered?.identifiers === identifiers(journal) ? now : startAfter(undefined),
    );
    if (!windows.has(from)) windows.set(from, { from, to: isoDay(now), journals: [] });
    windows.get(from)!.journals.push(journal);
  }
  return {
    firstFill: lastSuccess === undefined,
    newsFrom: isoDay(startAfter(lastSuccess)),
    newJournalIds: new Set(journals.map(({ id }) => id).filter((id) => !coverage.has(id))),
    windows: [...windows.values()].sort((a, b) => b.from.localeCompare(a.from)),
  };
}

/** Records that a window was read to its end. An unrecognised journal's days stay uncovered. */
export async function markCovered(
  tx: Db,
  source: SourceId,
  { journals }: JournalWindow,
  unrecognisedIds: readonly string[],
  coveredAt: string,
): Promise<void> {
  const unknown = journals.filter(({ id }) => unrecognisedIds.includes(id));
  const known = journals.filter(({ id }) => !unrecognisedIds.includes(id));
  const clear = async (table: 'coverage' | 'unrecognisedJournals', some: SourceJournal[]) => {
    const ids = some.map(({ id }) => id);
    if (ids.length === 0) return;
    await tx.deleteFrom(table).where('source', '=', source).where('journalId', 'in', ids).execute();
  };
  await clear('unrecognisedJournals', journals);
  await insertRows(
    tx,
    'unrecognisedJournals',
    unknown.map(({ id }) => ({ source, journalId: id })),
  );
  await clear('coverage', known);
  await insertRows(
    tx,
    'coverage',
    known.map((one) => ({ source, journalId: one.id, identifiers: identifiers(one), coveredAt })),
  );
}

export function markSuccess(tx: Db, source: SourceId, at: string): Promise<void> {
  return writeMeta(tx, successKey(source), at);
}
