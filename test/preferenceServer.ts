import { getFilters } from '../src/types/api/catalog';
import { getPreferences, putPreferences } from '../src/types/api/preferences';
import type { FakeServer } from './fakeServer';
import { testCatalog } from './testCatalog';

/** One reader's preferences under last write wins, for any number of fake devices to share. */
export function preferenceServer(saved = {}, catalog = testCatalog()) {
  const state = {
    standing: {
      ...{ userId: 'reader-1', topicIds: [], designIds: [], phaseIds: [], journalIds: [] },
      ...{ notifyEnabled: false, locale: 'en', updatedAt: '2026-03-01T09:00:00.000Z', version: 1 },
      ...saved,
    },
    put({ body: { sentAt: _, ...edit } }) {
      const accepted = edit.updatedAt >= state.standing.updatedAt;
      const version = state.standing.version + 1;
      if (accepted) state.standing = { ...state.standing, ...edit, version };
      return { ...state.standing, accepted };
    },
    replies(server: FakeServer) {
      server.on(getFilters, () => structuredClone(catalog));
      server.on(getPreferences, () => structuredClone(state.standing));
      server.on(putPreferences, state.put);
    },
  };
  return state;
}
