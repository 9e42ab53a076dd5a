import { getFilters } from '../src/types/api/catalog';
import { getPreferences, postEdits } from '../src/types/api/preferences';
import { toChoices, toPreferenceFields } from '../src/utils/matching/choices';
import { findEditProblem } from '../src/utils/matching/findProblem';
import { mergeEdits } from '../src/utils/matching/mergeEdits';
import type { FakeServer } from './fakeServer';
import { testCatalog } from './testCatalog';

/** One reader's preferences under the server's own merge, for any number of fake devices to share. */
export function preferenceServer(saved = {}, catalog = testCatalog()) {
  let times = {};
  const state = {
    standing: {
      ...{ userId: 'reader-1', updatedAt: '2026-03-01T09:00:00.000Z', version: 1 },
      ...saved,
      ...toPreferenceFields(toChoices(saved)),
    },
    /** The server's clock. By default it agrees with the device that calls. */
    now: null,
    post({ body: { edits, sentAt } }) {
      const now = state.now ?? Date.parse(sentAt);
      const merged = mergeEdits(
        { choices: toChoices(state.standing), times },
        edits.map(({ edit, at }) => ({ edit, at: now - (Date.parse(sentAt) - Date.parse(at)) })),
        { now, findProblem: (edit, after) => findEditProblem(edit, after, catalog) },
      );
      times = merged.times;
      const version = state.standing.version + 1;
      state.standing = { ...state.standing, ...toPreferenceFields(merged.choices), version };
      return { preferences: state.standing, outcomes: merged.outcomes };
    },
    replies(server: FakeServer) {
      server.on(getFilters, () => structuredClone(catalog));
      server.on(getPreferences, () => structuredClone(state.standing));
      server.on(postEdits, state.post);
    },
  };
  return state;
}

/** An answer of the counts route, for a reader with one interest. */
export function testCounts({ total = 92, perWeek = 23, ...changes } = {}) {
  return {
    ...{ from: '2026-02-10T00:00:00.000Z', days: 28, total, perWeek, widening: null, latest: [] },
    ...{ options: { topic: { stroke: 40 }, design: { rct: 7 } }, hiddenUntagged: {} },
    ...{ interests: {}, feed: { total, perWeek }, muted: { total: 0, perWeek: 0, each: {} } },
    ...changes,
  };
}
