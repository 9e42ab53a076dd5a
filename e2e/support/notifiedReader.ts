import { onTestFinished } from 'vitest';
import { pipelineRig } from '../../server/test/support/pipelineRig';
import { testServer } from '../../server/test/support/testServer';
import { createSend } from '../../src/utils/api/send';
import { toFilter } from '../../src/utils/matching/selection';
import { deliverMessage } from '../../src/utils/notifications/deliverMessage';
import { createAppStore } from '../../src/utils/store/createAppStore';
import { askPermission } from '../../src/utils/store/notifications/notificationsSlice';
import { savePreferences } from '../../src/utils/store/preferences/syncPreferences';
import { authenticate } from '../../src/utils/store/session/startSession';
import { fakeDevice } from '../../test/fakeDevice';
import { PASSWORD } from './signIn';

/**
 * A reader of epilepsy with notifications on: the app's own store, client and background task on a
 * recording push channel, against a real server that is past its first fill.
 */
export async function notifiedReader() {
  const rig = await pipelineRig([{ created: '2026-03-08' }]);
  await rig.night('2026-03-09');
  const { app } = await testServer({}, rig.context);
  const server = await app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => app.server.closeAllConnections());

  const { platform, push } = fakeDevice();
  const [send, now] = [createSend(), () => new Date(2026, 2, 10, 12)];
  platform.server = { address: server, fixed: true };
  const { store, services, start, stop } = createAppStore({ send, platform, now });
  await start();
  const form = { mode: 'signUp', server, email: 'reader@example.org', password: PASSWORD };
  await store.dispatch(authenticate(form));
  store.dispatch(savePreferences({ ...toFilter({ topicIds: ['epilepsy'] }), notifyEnabled: true }));
  await store.dispatch(askPermission());
  await services.sync('foreground');
  stop();

  return {
    push,
    call: services.call,
    /** Runs the next night with these new records, and then wakes the phone's task. */
    async night(records) {
      rig.sources.records.push(...records.map((record) => ({ ...record, created: '2026-03-09' })));
      const run = await rig.night('2026-03-10');
      return { run, asked: await deliverMessage({ platform, send, now }) };
    },
  };
}

const about = (title, heading) => (pmid) => ({
  pmid,
  title: `${title}, report ${pmid}`,
  abstract: [[null, `We describe ${title.toLowerCase()} in 240 adults.`]],
  mesh: [[...heading, true]],
});

export const onEpilepsy = about('Seizure outcomes in focal epilepsy', ['D004827', 'Epilepsy']);
export const onStroke = about('Recovery after ischemic stroke', ['D020521', 'Stroke']);
