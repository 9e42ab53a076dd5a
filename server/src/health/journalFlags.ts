import type { JournalFlag } from '../../../src/types/api/admin/health';
import type { SourceId } from '../../../src/types/api/articles';
import { nameOf } from '../catalog/journals/journalIndex';
import { SOURCE_NAMES } from '../catalog/sourceNames';
import { loadHistory } from '../catalog/storedEntries';
import type { Context } from '../db/context';
import { deliveries, firstFetch, lastReads } from './deliveries';
import { allowedSilence, daysBetween, findSurge, longestPause, type Delivery } from './rhythm';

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
