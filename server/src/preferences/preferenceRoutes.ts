import type { Catalog } from '../../../src/types/api/catalog';
import {
  getPreferences,
  postEdits,
  putPreferences,
  type DatedEdit,
  type Edit,
  type Outcome,
  type PreferenceSet,
} from '../../../src/types/api/preferences';
import type { RouteInput } from '../../../src/types/api/route';
import { editsBetween, toChoices, toPreferenceFields } from '../../../src/utils/matching/choices';
import { narrowingNodes } from '../../../src/utils/matching/criteria';
import { findEditProblem } from '../../../src/utils/matching/findProblem';
import { mergeEdits } from '../../../src/utils/matching/mergeEdits';
import { tickedGroups, withIds } from '../../../src/utils/matching/selection';
import { lastSeq } from '../db/history';
import type { Context, Db } from '../db/store';
import type { Api, Reader } from '../http/api';
import { serverTime } from '../runtime/time';
import { checkedFilter, refuse } from './checkedFilter';
import {
  loadEditTimes,
  loadPreferences,
  storePreferences,
  toPreferenceSet,
  type StoredPreferences,
} from './preferenceStore';

type NamedFields = Omit<RouteInput<typeof putPreferences>['body'], 'updatedAt' | 'sentAt'>;

/** Enough of a session's id to tell one reader's devices apart. */
const DEVICE_ID_LENGTH = 8;

/** A group with everything ticked is saved as "all", so that it covers what is added later. */
function withAllAsEmpty(edit: Edit, catalog: Catalog): Edit {
  if (edit.kind !== 'interest' || findEditProblem(edit, toChoices(), catalog)) return edit;
  const interest = tickedGroups(edit.interest)
    .filter(([group, ids]) => !narrowingNodes(ids, catalog, group))
    .reduce((lists, [group]) => withIds(lists, group, []), edit.interest);
  return { ...edit, interest };
}

/**
 * What a PUT changes. `interests` and `muted` name many things at once, so only their differences
 * count. The first interest, the language and the switch are edited by being named.
 */
function editsOf(named: NamedFields, stored: StoredPreferences, catalog: Catalog): Edit[] {
  const saved = toPreferenceSet(stored);
  const namesFirst = Object.keys(named).some((field) => /Ids$|^terms$|^name$/.test(field));
  // A caller who lists the first interest among the others has not seen it move up.
  const movedUp = named.interests?.some(({ id }) => id === saved.interestId);
  const sent = movedUp
    ? toChoices({
        ...toPreferenceFields({ ...stored, interests: [] }),
        ...named,
        interestId: undefined,
      })
    : toChoices({ ...saved, ...named, interestId: saved.interestId });
  if (movedUp && !namesFirst) sent.interests.shift();
  const wanted = { ...sent, ...checkedFilter(sent, catalog) };
  const edits = editsBetween(toChoices(saved), wanted);
  const { locale, notifyEnabled } = named;
  if (namesFirst) edits.push({ kind: 'interest', interest: wanted.interests[0]! });
  if (locale !== undefined) edits.push({ kind: 'locale', locale });
  if (notifyEnabled !== undefined) edits.push({ kind: 'notify', notifyEnabled });
  return edits;
}

async function saveEdits(
  tx: Db,
  stored: StoredPreferences,
  edits: DatedEdit[],
  call: { caller: Reader; sentAt?: string; now: Date; catalog: Catalog },
): Promise<{ preferences: PreferenceSet; outcomes: Outcome[] }> {
  const { caller, sentAt, now, catalog } = call;
  const timed = edits.map(({ edit, at }) => ({
    edit: withAllAsEmpty(edit, catalog),
    at: Date.parse(serverTime(at, sentAt, now)),
    ...(sentAt && {
      device: { id: caller.sessionId.slice(0, DEVICE_ID_LENGTH), at: Date.parse(at) },
    }),
  }));
  const { choices, times, outcomes } = mergeEdits(
    { choices: stored, times: await loadEditTimes(tx, caller.id) },
    timed,
    { now: now.getTime(), findProblem: (edit, after) => findEditProblem(edit, after, catalog) },
  );
  const applied = timed.filter((_, place) => outcomes[place]!.result === 'applied');
  if (applied.length === 0 && edits.length > 0) {
    return { preferences: toPreferenceSet(stored), outcomes };
  }
  const last = Math.max(Date.parse(stored.updatedAt), ...applied.map(({ at }) => at));
  const updatedAt = new Date(Math.min(last, now.getTime())).toISOString();
  const saved = { ...stored, ...choices, updatedAt, version: stored.version + 1 };
  await storePreferences(tx, saved, times);
  if (saved.notifyEnabled && !stored.notifyEnabled) {
    // Switching on is no wish to be told of what came before.
    const toldSeq = await lastSeq(tx);
    await tx.updateTable('devices').set({ toldSeq }).where('userId', '=', caller.id).execute();
  }
  return { preferences: toPreferenceSet(saved), outcomes };
}

export function addPreferenceRoutes(api: Api, context: Context): void {
  const { store, clock } = context;

  api.on(getPreferences, async ({ caller }) =>
    toPreferenceSet(await loadPreferences(store.db, caller.id)),
  );

  api.on(postEdits, async ({ body: { edits, sentAt }, caller }) => {
    const catalog = await context.catalog();
    return store.write(async (tx) =>
      saveEdits(tx, await loadPreferences(tx, caller.id), edits, {
        caller,
        sentAt,
        now: clock(),
        catalog,
      }),
    );
  });

  api.on(putPreferences, async ({ body: { updatedAt, sentAt, ...named }, caller }) => {
    const catalog = await context.catalog();
    return store.write(async (tx) => {
      const [stored, now] = [await loadPreferences(tx, caller.id), clock()];
      const at = updatedAt ?? sentAt ?? now.toISOString();
      const edits = editsOf(named, stored, catalog).map((edit) => ({ edit, at }));
      const call = { caller, sentAt, now, catalog };
      const { preferences, outcomes } = await saveEdits(tx, stored, edits, call);
      // An interest that a later edit added can leave no room. Throwing undoes the whole save.
      for (const { problem = null } of outcomes) refuse(problem);
      return { ...preferences, accepted: outcomes.every(({ result }) => result === 'applied') };
    });
  });
}
