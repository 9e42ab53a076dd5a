import { sourceIdSchema, type SourceId } from '../../../../src/types/api/articles';
import { insertRows } from '../../db/bulk';
import { lastSeq } from '../../db/history';
import { deleteMeta, readMeta, writeMeta } from '../../db/meta';
import type { Db } from '../../db/store';
import { addDays, isoDay, nightStart, shiftDay } from '../../runtime/time';
import type { DayWindow, SourceJournal } from '../../sources/source';

export const FIRST_FILL_DAYS = 30;
/** The sources index late, and date their records in other time zones. */
const OVERLAP_DAYS = 2;

/** As a `newsFrom`: no record entered its source this late. */
export const NEVER_NEWS = '9999';

interface JournalWindow extends DayWindow {
  journals: SourceJournal[];
}

export interface WindowPlan {
  source: SourceId;
  now: Date;
  /** Up to when the store has all of the source's records; undefined before its first fill. */
  completeUpTo: string | undefined;
  /** The first day whose records are news. What a window finds before it is a back issue. */
  newsFrom: string;
  /** A later such day, by id, for journals that are new or have missed nights on their own. */
  journalNewsFrom: Map<string, string>;
  /** Until the source has caught up after a restore: readers may know its records before this day. */
  restoredOn: string | undefined;
  /** Shortest first. */
  windows: JournalWindow[];
}

/** What came of reading all the windows of a plan. */
export interface WindowResult {
  /** The latest day on which one of its new records entered the source. */
  newestDay: string;
  /** Some records did not come, and cannot be asked for by name. */
  short: boolean;
  unrecognisedIds: string[];
}

const KEYS = {
  completeUpTo: (source: SourceId) => `lastSuccess:${source}`,
  earliestNews: (source: SourceId) => `earliestNews:${source}`,
  restoredOn: (source: SourceId) => `restoredOn:${source}`,
};

export const latest = (...texts: string[]): string => texts.sort().at(-1)!;
const earliest = (...texts: string[]): string => texts.sort()[0]!;
/** A window that starts from this moment is as long as a first fill's. */
const aFillAgo = (now: Date): string => addDays(now, OVERLAP_DAYS - FIRST_FILL_DAYS).toISOString();

function identifiers({ nlmId, formerNlmIds, issns }: SourceJournal): string {
  return [nlmId, ...formerNlmIds, ...issns].sort().join(' ');
}

export function completeUpTo(db: Db, source: SourceId): Promise<string | undefined> {
  return readMeta(db, KEYS.completeUpTo(source));
}

/**
 * Which days to search for which journals. One that missed nights on its own, by being new,
 * inactive, unrecognised or listed under other identifiers, gets a longer window.
 */
export async function planWindows(
  db: Db,
  source: SourceId,
  journals: readonly SourceJournal[],
  now: Date,
  days = 0,
): Promise<WindowPlan> {
  // A moment in the future says nothing about what has been read.
  const startAfter = (moment?: string): string => {
    const trusted = moment && moment <= now.toISOString() ? moment : aFillAgo(now);
    return shiftDay(trusted.slice(0, 10), -OVERLAP_DAYS);
  };
  const complete = await completeUpTo(db, source);
  const rows = await db.selectFrom('coverage').selectAll().where('source', '=', source).execute();
  const coverage = new Map(rows.map((row) => [row.journalId, row]));
  const reads = journals.flatMap(({ id }) => coverage.get(id)?.coveredAt ?? []).sort();
  const usualRead = reads[Math.floor(reads.length / 2)] ?? '';

  const windows = new Map<string, JournalWindow>();
  const journalNewsFrom = new Map<string, string>();
  for (const journal of journals) {
    const covered = coverage.get(journal.id);
    const same = covered?.identifiers === identifiers(journal);
    if (!covered) journalNewsFrom.set(journal.id, NEVER_NEWS);
    else if (!same || covered.coveredAt < usualRead)
      journalNewsFrom.set(journal.id, startAfter(usualRead));
    const from = earliest(
      isoDay(addDays(now, -days)),
      startAfter(complete),
      startAfter(covered?.coveredAt),
      same ? isoDay(now) : startAfter(),
    );
    if (!windows.has(from)) windows.set(from, { from, to: isoDay(now), journals: [] });
    windows.get(from)!.journals.push(journal);
  }
  return {
    source,
    now,
    completeUpTo: complete,
    newsFrom: latest(startAfter(complete), (await readMeta(db, KEYS.earliestNews(source))) ?? ''),
    journalNewsFrom,
    restoredOn: await readMeta(db, KEYS.restoredOn(source)),
    windows: [...windows.values()].sort((a, b) => b.from.localeCompare(a.from)),
  };
}

/** Records that the plan's journals were read. An unrecognised journal's days stay uncovered. */
export async function markCovered(tx: Db, plan: WindowPlan, result: WindowResult): Promise<void> {
  const { source, now } = plan;
  const journals = plan.windows.flatMap((window) => window.journals);
  const unknown = journals.filter(({ id }) => result.unrecognisedIds.includes(id));
  const known = journals.filter((journal) => !unknown.includes(journal));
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
  const rows = plan.windows.flatMap(({ from, journals: some }) => {
    const coveredAt = result.short
      ? latest(new Date(shiftDay(from, OVERLAP_DAYS)).toISOString(), aFillAgo(now))
      : latest(now.toISOString(), plan.completeUpTo ?? '');
    return some
      .filter((journal) => known.includes(journal))
      .map((one) => ({ source, journalId: one.id, identifiers: identifiers(one), coveredAt }));
  });
  await insertRows(tx, 'coverage', rows);
}

/**
 * Moves the source's window on, but never past the newest record that it gave. So neither a clock
 * that runs ahead nor a source that answers "no hits" can skip a day. After a shortfall the window
 * stays for as long as a first fill's, as the count can also be wrong for good.
 * Gives the day from which the source has had nothing new.
 */
export async function moveWindow(tx: Db, plan: WindowPlan, result: WindowResult): Promise<string> {
  const { source, now, completeUpTo: before, restoredOn } = plan;
  const dayAfter = result.newestDay && new Date(shiftDay(result.newestDay, 1)).toISOString();
  const reached = result.short ? aFillAgo(now) : now.toISOString();
  const upTo = before
    ? latest(before, earliest(dayAfter, reached))
    : dayAfter
      ? reached
      : aFillAgo(now);
  await writeMeta(tx, KEYS.completeUpTo(source), upTo);

  const key = KEYS.earliestNews(source);
  if (!before) await writeMeta(tx, key, shiftDay(isoDay(now), -OVERLAP_DAYS));
  else if (restoredOn && result.short) await writeMeta(tx, key, restoredOn);
  if (restoredOn && (result.short || upTo >= restoredOn))
    await deleteMeta(tx, KEYS.restoredOn(source));
  const earliestNews = await readMeta(tx, key);
  const filledOn = earliestNews ? shiftDay(earliestNews, OVERLAP_DAYS) : '';
  return latest(dayAfter, upTo, filledOn).slice(0, 10);
}

/** The feed shows the articles so far as new where they are, but no message counts them. */
export async function announceNothingSoFar(tx: Db): Promise<void> {
  await writeMeta(tx, 'announceAfterSeq', String(await lastSeq(tx)));
}

/** For a restored store. If a night has begun since its last run, that night may have been run. */
export async function noteRestore(tx: Db, now: Date): Promise<void> {
  const night = nightStart(now).toISOString();
  const day = night.slice(0, 10);
  const upTo = await Promise.all(
    sourceIdSchema.options.map(async (id) => (await completeUpTo(tx, id)) ?? ''),
  );
  const lastRun = await tx
    .selectFrom('runs')
    .select('startedAt')
    .where('kind', '=', 'fetch')
    .where('state', '=', 'done')
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!lastRun) return;
  const ranTonight = lastRun.startedAt >= night && lastRun.startedAt <= now.toISOString();
  // The records must bear the run's date out, as its clock may have been ahead.
  if (ranTonight && latest(...upTo) >= shiftDay(day, -1)) return;
  for (const source of sourceIdSchema.options) await writeMeta(tx, KEYS.restoredOn(source), day);
  await announceNothingSoFar(tx);
}

/** Takes back what a run under a clock that was ahead claims to have read. */
export async function forgetFutureWindows(tx: Db, now: Date, future: string): Promise<void> {
  for (const source of sourceIdSchema.options) {
    if (((await completeUpTo(tx, source)) ?? '') > future)
      await writeMeta(tx, KEYS.completeUpTo(source), aFillAgo(now));
    if (((await readMeta(tx, KEYS.earliestNews(source))) ?? '') > future)
      await writeMeta(tx, KEYS.earliestNews(source), shiftDay(isoDay(now), -OVERLAP_DAYS));
  }
  const coveredAt = aFillAgo(now);
  await tx.updateTable('coverage').set({ coveredAt }).where('coveredAt', '>', future).execute();
}
