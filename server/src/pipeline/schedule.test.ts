import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { pipelineRig, RCT } from '../../test/support/pipelineRig';
import { deleteMeta } from '../db/meta';
import { listRuns } from './runs/runHistory';
import { runPipeline } from './run';
import { isRunDue, spawnCommand, startSchedule } from './schedule';
import { needsUpgrade } from './upgrade';

const at = (moment) => `2026-03-${moment}:00.000Z`;
const soon = (check) => vi.waitFor(check, { timeout: 120_000 });

function started(context, runCommand) {
  const config = { ...context.config, schedule: true };
  const schedule = startSchedule({ ...context, config }, runCommand);
  onTestFinished(() => schedule.stop());
  return schedule;
}

describe('when a run is due', () => {
  const [down, short] = [{ failure: 'HTTP 502' }, { undelivered: 5 }];
  it.each([
    ['done', {}, '09T02:00', '09T02:05', '10T01:59', false],
    ['done', {}, '09T02:00', '09T02:05', '10T02:00', true],
    ['done', {}, '10T01:58', '10T02:03', '10T02:05', true],
    ['done', {}, '09T02:00', '09T02:05', '12T15:00', true],
    ['done', {}, '30T02:00', '30T02:05', '10T15:00', true],
    ['done', down, '10T02:00', '10T02:05', '10T02:30', false],
    ['done', down, '10T02:00', '10T02:05', '10T02:35', true],
    ['done', down, '10T22:00', '10T22:05', '10T22:35', true],
    ['done', short, '10T02:00', '10T02:05', '10T02:35', true],
    ['done', short, '10T04:30', '10T04:35', '10T05:05', false],
    ['failed', down, '10T02:00', '10T02:05', '10T02:30', false],
    ['failed', down, '10T02:00', '10T02:05', '10T02:35', true],
    ['failed', down, '10T20:00', '10T20:05', '10T03:00', true],
    ['fetching', {}, '10T02:00', null, '10T02:05', true],
  ])('%s with %j from %s to %s, seen at %s: %s', (state, source, start, end, now, due) => {
    const details = { sources: [{}, source] };
    const last = { state, details, startedAt: at(start), finishedAt: end && at(end) };
    expect(isRunDue(last, new Date(at(now)))).toBe(due);
  });
});

describe('the schedule', () => {
  it('lets one of several servers run a first night at once, and then translate', async () => {
    const { context } = await pipelineRig([{}], { DIGEST_TRANSLATE: 'on' });
    const commands = [];
    const runCommand = async (command) => {
      commands.push(command);
      if (command === 'run') await runPipeline(context);
    };
    started(context, runCommand);
    started(context, runCommand);
    await soon(() => expect(commands).toEqual(['run', 'translate']));
    started(context, runCommand);
    await soon(() => expect(commands).toEqual(['run', 'translate', 'translate']));
  });

  it("brings an earlier release's store up to date once, also with the schedule off", async () => {
    const rig = await pipelineRig();
    const { context } = rig;
    expect(await needsUpgrade(context)).toBe(false);
    await rig.import([{ types: RCT }]);
    expect(await needsUpgrade(context)).toBe(false);
    await context.store.write(async (tx) => {
      await tx.updateTable('articles').set({ designId: 'editorial', searchIndexed: 0 }).execute();
      await deleteMeta(tx, 'taggedBy');
    });
    const schedule = startSchedule(context, (command, signal) =>
      spawnCommand(command, signal, context.settings),
    );
    onTestFinished(() => schedule.stop());
    await soon(async () => expect(await needsUpgrade(context)).toBe(false));
    expect(await rig.articles()).toMatchObject([{ designId: 'rct', searchIndexed: 1 }]);
    expect(rig.sources.requests).toEqual([]);
  });

  it('starts the next night at 02:00 UTC', async () => {
    const { context, night } = await pipelineRig();
    await night('2026-03-09');
    vi.useFakeTimers({
      now: new Date(at('10T01:59')),
      toFake: ['Date', 'setTimeout', 'clearTimeout'],
    });
    onTestFinished(() => void vi.useRealTimers());
    const [checked, ran] = [0, 1].map(() => {
      let resolve;
      return Object.assign(new Promise((done) => (resolve = done)), { resolve });
    });
    const store = {
      ...context.store,
      async tryLock(name) {
        const lock = await context.store.tryLock(name);
        return { ...lock, release: () => lock.release().then(checked.resolve) };
      },
    };
    started({ ...context, store, clock: () => new Date() }, async () => ran.resolve(new Date()));
    await checked;
    await vi.advanceTimersByTimeAsync(60_000);
    expect(await ran).toEqual(new Date(at('10T02:00')));
  });

  it('ends its child when it is stopped, and completes that run at the next start', async () => {
    const { context, sources, articles } = await pipelineRig([{}], {
      DIGEST_SOURCE_TIMEOUT_SECONDS: '3600',
    });
    const runCommand = (command, signal) => spawnCommand(command, signal, context.settings);
    sources.faults.europepmc = 'hang';
    const schedule = started(context, runCommand);
    await soon(() => expect(sources.requests.at(-1)?.source).toBe('europepmc'));
    await schedule.stop();

    sources.faults = {};
    started(context, runCommand);
    await soon(async () =>
      expect(await listRuns(context, 9)).toMatchObject([{ state: 'done', added: 1 }]),
    );
    expect(await articles()).toMatchObject([{ summaryStatus: 'ready' }]);
  });
});
