import type { Choices, Edit, Outcome, Problem } from '../../types/api/preferences';
import { agreesWith, applyEdit, editKey } from './choices';
import { listMutes } from './rule';

export interface EditTime {
  /** When the reader made the edit, in milliseconds by the server's clock. */
  at: number;
  /** The device that made it, and the moment by that device's clock. */
  device?: { id: string; at: number };
}

export interface TimedChoices {
  choices: Choices;
  /** By `editKey`. A removed interest or mute keeps its time, so no older edit brings it back. */
  times: Record<string, EditTime>;
}

interface MergeOptions {
  now: number;
  findProblem?: (edit: Edit, after: Choices) => Problem | null;
}

const MOST_REMOVALS_KEPT = 200;
/** Holds the time of the last removal that is no longer kept by its own key. */
const FORGOTTEN = 'forgotten';

function isLater(edit: EditTime, stored: EditTime | undefined, now: number): boolean {
  // A time that lies ahead was written under a wrong server clock, and must not lock anything.
  if (!stored || edit.at >= stored.at || stored.at > now) return true;
  // `at` includes a request's delay, which can outlast the gap between two edits on one device.
  const [own, other] = [edit.device, stored.device];
  return !!own && own.id === other?.id && own.at >= other.at;
}

function keysInUse({ interests, muted }: Choices): Set<string> {
  return new Set([
    'locale',
    'notify',
    ...interests.map((interest) => editKey({ kind: 'interest', interest })),
    ...listMutes(muted).map((mute) => editKey({ kind: 'mute', ...mute, muted: true })),
  ]);
}

function forgetOldRemovals(times: TimedChoices['times'], choices: Choices): void {
  const used = keysInUse(choices).add(FORGOTTEN);
  const removals = Object.entries(times).filter(([key]) => !used.has(key));
  removals.sort(([, a], [, b]) => b.at - a.at);
  for (const [key, { at }] of removals.slice(MOST_REMOVALS_KEPT)) {
    times[FORGOTTEN] = { at: Math.max(at, times[FORGOTTEN]?.at ?? 0) };
    delete times[key];
  }
}

/**
 * Last write wins, for each interest, each mute, the language and the notification switch apart.
 * The result does not depend on the order in which devices report, save for the interests' order.
 */
export function mergeEdits(
  stored: TimedChoices,
  edits: (EditTime & { edit: Edit })[],
  { now, findProblem }: MergeOptions,
): TimedChoices & { outcomes: Outcome[] } {
  let { choices } = stored;
  const times = { ...stored.times };
  const used = keysInUse(choices);
  const outcomes = edits.map(({ edit, ...time }): Outcome => {
    const key = editKey(edit);
    const last = times[key] ?? (used.has(key) ? undefined : times[FORGOTTEN]);
    if (!isLater(time, last, now)) {
      return { result: agreesWith(choices, edit) ? 'applied' : 'overruled' };
    }
    const changed = applyEdit(choices, edit);
    const problem = findProblem?.(edit, changed);
    if (problem) return { result: 'refused', problem };
    choices = changed;
    times[key] = last && last.at <= now ? { ...time, at: Math.max(time.at, last.at) } : time;
    return { result: 'applied' };
  });
  forgetOldRemovals(times, choices);
  return { choices, times, outcomes };
}
