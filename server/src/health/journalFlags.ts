import type { JournalFlag } from '../../../src/types/api/admin/health';
import { SOURCE_NAMES, type SourceId } from '../../../src/types/api/articles';
import { nameOf } from '../catalog/journals/journalIndex';
import { loadHistory } from '../catalog/storedEntries';
import type { Context } from '../db/store';
import { DAY_MS } from '../runtime/time';
import { deliveries, firstFetch, lastReads, type Delivery } from './deliveries';

const SHORTEST_SILENCE = 14;
/** Longer than the gap between a quarterly's issues. */
const SILENCE_WITHOUT_RHYTHM = 120;
const LONGEST_OVERDUE = 90;
/** Fewer records than this can be one thick issue. */
const SMALLEST_SURGE = 150;
const SURGE_FACTOR = 4;
const SURGE_SHOWN_DAYS = 7;

function daysBetween(from: string, to: string): number {
  return Math.floor((Date.parse(to.slice(0, 10)) - Date.parse(from.slice(0, 10))) / DAY_MS);
}

/**
 * The longest pause between the days on which a journal delivered, oldest first. Null while there
 * is too little to go by: one issue that arrives over a few days looks like a daily journal.
 */
function longestPause(days: string[]): number | null {
  const pauses = days.slice(1).map((day, place) => daysBetween(days[place] ?? day, day));
  const span = pauses.reduce((total, pause) => total + pause, 0);
  return pauses.length >= 4 && span >= SHORTEST_SILENCE ? Math.max(...pauses) : null;
}

/** The days of silence that are still in keeping with that pause. */
function allowedSilence(pause: number | null): number {
  if (pause === null) return SILENCE_WITHOUT_RHYTHM;
  return Math.max(SHORTEST_SILENCE, Math.min(3 * pause, pause + LONGEST_OVERDUE));
}

/** The fullest day of the last week, if it brought several times as much as any day before. */
function findSurge(deliveries: Delivery[], today: string): (Delivery & { usual: number }) | null {
  const isRecent = ({ day }: Delivery): boolean => daysBetween(day, today) <= SURGE_SHOWN_DAYS;
  const usual = Math.max(0, ...deliveries.flatMap((one) => (isRecent(one) ? [] : one.records)));
  const [fullest] = deliveries.filter(isRecent).sort((a, b) => b.records - a.records);
  // With no earlier day to go by, the bar is that of a journal which delivers thick issues.
  const bar = Math.max(SMALLEST_SURGE, SURGE_FACTOR * (usual || SMALLEST_SURGE));
  return fullest && fullest.records >= bar ? { ...fullest, usual } : null;
}

const DAYS_TO_JUDGE = 30;

export type Unrecognised = { journalId: string; source: SourceId }[];
type Finding = Omit<JournalFlag, 'journalId'>;

/** Silence runs up to the last good read, so that an outage is not blamed on the journals. */
function judgeSilence(days: string[], watchedSince: string, lastRead: string): Finding[] {
  const watched = daysBetween(watchedSince, lastRead);
  const last = days.at(-1);
  if (!last) {
    const message = `has delivered nothing in ${watched} days of reading`;
    return watched >= DAYS_TO_JUDGE ? [{ kind: 'neverDelivered', message }] : [];
  }
  const silence = daysBetween(last, lastRead);
  const pause = longestPause(days);
  // Old records from an imported file, or from before a reactivation, raise no alarm at once.
  const stale = silence > watched + DAYS_TO_JUDGE && watched < DAYS_TO_JUDGE;
  if (stale || silence <= allowedSilence(pause)) return [];
  const rhythm =
    pause === null ? '' : `; its longest pause before was ${pause} day${pause === 1 ? '' : 's'}`;
  return [
    { kind: 'silent', message: `has been silent for ${silence} days, since ${last}${rhythm}` },
  ];
}

function judgeSurge(delivered: Delivery[], now: Date): Finding[] {
  const surge = findSurge(delivered, now.toISOString());
  if (!surge) return [];
  const before = surge.usual > 0 ? `, against at most ${surge.usual} on a day before` : '';
  const message = `delivered ${surge.records} records on ${surge.day}${before}; check that they are articles`;
  return [{ kind: 'surge', message }];
}

/** The active journals that may be a hole in the digest, or a flood. */
export async function journalFlags(
  { store: { db }, catalog, clock }: Context,
  unrecognised: Unrecognised,
): Promise<JournalFlag[]> {
  const [reads, historyOf, started] = [
    await lastReads(db),
    await loadHistory(db),
    await firstFetch(db),
  ];
  const flags: JournalFlag[] = [];
  for (const journal of (await catalog()).journals.filter(({ active }) => active)) {
    const findings = unrecognised
      .filter(({ journalId }) => journalId === journal.id)
      .map(({ source }): Finding => ({
        kind: 'unrecognised',
        message: `is not recognised by ${SOURCE_NAMES[source]}; check NLM id ${journal.nlmId}`,
      }));
    const delivered = await deliveries(db, journal.id);
    findings.push(...judgeSurge(delivered, clock()));
    const lastRead = reads.get(journal.id);
    if (lastRead && started) {
      const activeSince = historyOf('journal', journal.id)?.activeSince ?? started;
      const watchedSince = activeSince > started ? activeSince : started;
      findings.push(
        ...judgeSilence(
          delivered.map(({ day }) => day),
          watchedSince,
          lastRead,
        ),
      );
    }
    for (const { kind, message } of findings) {
      flags.push({ journalId: journal.id, kind, message: `${nameOf(journal)} ${message}` });
    }
  }
  return flags;
}
