import { getSaved, putSaved, type SavedList } from '../../../src/types/api/saved';
import { historyId } from '../db/history';
import type { Context } from '../db/store';
import type { Api } from '../http/api';
import { takeTurn } from '../http/callerLimits';
import { applySavedChanges } from './applySavedChanges';
import { listSaved } from './listSaved';

export function addSavedRoutes(api: Api, { store, clock }: Context): void {
  const listOf = async (userId: string): Promise<SavedList> => ({
    items: await listSaved(store.db, userId),
    historyId: await historyId(store.db),
  });

  api.on(getSaved, ({ caller }) => listOf(caller.id));

  api.on(putSaved, async ({ caller, body, request }) => {
    const arrived = clock();
    const outcome = await store.write((tx) => applySavedChanges(tx, caller, body, arrived));
    await takeTurn(request);
    return { ...(await listOf(caller.id)), ...outcome };
  });
}
