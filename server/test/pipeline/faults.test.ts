import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { sql } from 'kysely';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openContext } from '../../src/openContext';
import { listRuns } from '../../src/pipeline/runs/runHistory';
import { runPipeline } from '../../src/pipeline/run';
import { inventedRecords } from '../support/inventedRecords';
import { IMPATIENT, pipelineRig } from '../support/pipelineRig';
import { startCli } from '../support/runCli';
import { testServer } from '../support/testServer';
import { storeContents } from './storeContents';

const ON_POSTGRES = Boolean(process.env.TEST_DATABASE_URL);

/** A store that has had its first fill, with a night's records waiting in both sources. */
async function beforeANight(settings = {}) {
  const rig = await pipelineRig([], settings);
  await runPipeline(rig.context);
  rig.sources.records = inventedRecords(220);
  return rig;
}

async function expectCompletedByNextRun({ context }) {
  const undisturbed = await beforeANight();
  await runPipeline(undisturbed.context);
  const run = await runPipeline(context);
  expect(run).toMatchObject({ id: 'run-000002', state: 'done', added: 220, errors: 0 });
  expect(run.details.interruptions).toHaveLength(1);
  expect(await storeContents(context)).toEqual(await storeContents(undisturbed.context));
}

/** Calls `act` when Europe PMC is first asked, by which time PubMed's records are stored. */
function halfway({ sources }, act) {
  sources.intercept = async ({ source }) => {
    if (source !== 'europepmc') return;
    sources.intercept = async () => undefined;
    await act();
  };
}

describe('a run that is cut short', () => {
  it.each(['SIGTERM', 'SIGINT'])(
    'ends at %s without waiting for a hanging source',
    async (signal) => {
      const rig = await beforeANight();
      const child = startCli({ ...rig.context.settings, DIGEST_SOURCE_TIMEOUT_SECONDS: '3600' }, [
        'run',
      ]);
      halfway(rig, () => new Promise(() => child.kill(signal)));
      const [stderr, [code]] = await Promise.all([text(child.stderr), once(child, 'exit')]);
      expect(code).toBe(1);
      expect(stderr).toContain(`neurodigest: Stopped by ${signal}`);
      await expectCompletedByNextRun(rig);
    },
  );

  it.skipIf(ON_POSTGRES)('names a full disk, and is completed once there is room', async () => {
    const rig = await beforeANight();
    const { store } = rig.context;
    const limitPages = (most) =>
      store.write((tx) => sql.raw(`pragma max_page_count = ${most}`).execute(tx));
    const { rows } = await sql`select page_count as pages from pragma_page_count()`.execute(
      store.db,
    );
    await limitPages(rows[0].pages + 20);
    await expect(runPipeline(rig.context)).rejects.toThrow('disk is full');
    expect(await listRuns(rig.context, 1)).toMatchObject([
      { state: 'failed', errors: 1, details: { failure: 'database or disk is full' } },
    ]);
    await limitPages(1e9);
    await expectCompletedByNextRun(rig);
  });

  it.runIf(ON_POSTGRES)('stops when it loses its database connections', async () => {
    const rig = await beforeANight();
    const { config, store } = rig.context;
    const name = `run-${randomUUID()}`;
    const doomed = await openContext({
      ...config,
      databaseUrl: `${config.databaseUrl}&application_name=${name}`,
    });
    onTestFinished(() => doomed.store.close());
    halfway(rig, () =>
      sql`select pg_terminate_backend(pid, 60000) from pg_stat_activity where application_name = ${name}`.execute(
        store.db,
      ),
    );
    await expect(runPipeline(doomed)).rejects.toThrow(/connection/i);
    await expectCompletedByNextRun(rig);
  });

  it.each([
    ['is stopped', { signal: true }],
    ['fails', { signal: false }],
  ])("keeps the day's message for the retry when it %s half way", async (_, { signal }) => {
    const rig = await pipelineRig();
    await rig.night('2026-03-09');
    const reader = await (await testServer({}, rig.context)).signUp();
    await reader.put('/preferences', { notifyEnabled: true });
    await reader.post('/devices', { token: 'a-phone', platform: 'ios' });
    const collect = async () => (await reader.post('/devices/collect')).body.message?.count;
    rig.sources.records = inventedRecords(215, { created: '2026-03-09' });
    const stopping = new AbortController();
    rig.sources.intercept = ({ source, form }) => {
      if (source === 'pubmed' && !form.get('id')?.includes('90000215')) return;
      if (signal) stopping.abort();
      return { status: 502 };
    };
    await rig.night('2026-03-10', { signal: stopping.signal }).catch(() => undefined);
    expect([(await rig.articles()).length, await collect()]).toEqual([200, undefined]);

    rig.sources.intercept = () => undefined;
    await rig.night('2026-03-10');
    expect([await collect(), await collect()]).toEqual([215, undefined]);
  });

  it('closes an import that was stopped', async () => {
    const rig = await pipelineRig();
    const stopping = new AbortController();
    const options = {
      signal: stopping.signal,
      onProgress: () => stopping.abort(new Error('Enough')),
    };
    await expect(rig.import([{}], 'pubmed', options)).rejects.toThrow('Enough');
    await runPipeline(rig.context);
    expect(await listRuns(rig.context, 2)).toMatchObject([
      { state: 'done' },
      { kind: 'import', state: 'failed' },
    ]);
    expect(await rig.articles()).toMatchObject([{ summaryStatus: 'ready', searchIndexed: 1 }]);
  });
});

describe('a source that does not finish its answer', () => {
  it.each(['hang', 'stall'])('is given up on at a %s, and the other is read', async (fault) => {
    const rig = await pipelineRig([{}], IMPATIENT);
    rig.sources.faults.pubmed = fault;
    const run = await runPipeline(rig.context);
    expect(run).toMatchObject({ state: 'done', errors: 1, added: 1 });
    expect(run.details.sources[0].failure).toContain('no whole reply');
  });
});
