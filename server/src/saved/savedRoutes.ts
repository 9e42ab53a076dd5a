import { getSaved, putSaved } from '../../../src/types/api/saved';
import type { Context } from '../db/context';
import type { Api } from '../http/api';
import { applySavedChanges } from './applySavedChanges';
import { listSaved } from './listSaved';

export function addSavedRoutes(api: Api, { store, clock }: Context): void {
  api.on(getSaved, async ({ caller }) => ({ items: await listSaved(store.db, caller.id) }));

  api.on(putSaved, async ({ caller, body }) => {
    const now = clock();
    const refusedIds = await store.write((tx) => applySavedChanges(tx, caller, body, now));
    return { items: await listSaved(store.db, caller.id), refusedIds };
  });
}
