import { join } from 'node:path';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { backup, restore } from '../../src/backup/backup';
import { runPipeline } from '../../src/pipeline/run';
import { listRuns } from '../../src/pipeline/runs/runHistory';
import { isRunDue } from '../../src/pipeline/schedule';
import { readConfig } from '../../src/runtime/config';
import { addDays, isoDay } from '../../src/runtime/time';
import { LANCET } from '../support/inventedRecords';
import {
  EPILEPSY,
  NOT_NEUROLOGICAL,
  pipelineRig,
  RCT,
  rowsOf,
  unpaced,
} from '../support/pipelineRig';
import { temporaryFolder, testContext, testSettings } from '../support/testContext';
import { testServer } from '../support/testServer';

const NIGHTS = 60;
/** When the schedule looks whether a run is due, in minutes after 02:00. */
const CHECKS = [0, 35, 70];
const HISTORIES = Number(process.env.SIMULATIONS ?? 2);
const nightOf = (number) => addDays(new Date('2026-03-01T02:00:00Z'), number);

const either = (...values) => fc.constantFrom(...values);
const sometimes = (arbitrary) => fc.option(arbitrary, { freq: 2, nil: undefined });
const COMMON_FAULTS = ['400', '502', 'error200', 'truncate', 'empty'];

const day = fc.record({
  arrivals: fc.array(
    fc.record({
      sources: either(['pubmed', 'europepmc'], ['pubmed'], ['europepmc']),
      heldBack: either(false, false, true),
    }),
    { maxLength: 4 },
  ),
  revision: sometimes(fc.record({ which: fc.nat(), kind: either('indexed', 'retracted') })),
});
const spell = fc.record({
  from: fc.integer({ min: 1, max: NIGHTS - 1 }),
  /** In checks of the schedule, so some spells end before the retry and some last for days. */
  length: fc.integer({ min: 1, max: 6 * CHECKS.length }),
  trouble: fc.oneof(
    fc.record({ pubmed: either(...COMMON_FAULTS, 'unknownField') }),
    fc.record({ europepmc: either(...COMMON_FAULTS, 'short') }),
    fc.record({ pubmed: either(...COMMON_FAULTS), europepmc: either(...COMMON_FAULTS) }),
    fc.record({ efetch: either('omitted', 'damaged'), every: either(1, 3, 5) }),
    fc.record({ killAtWrite: fc.nat(14) }),
    fc.record({ daysAhead: either(30, 30, 3, -10) }),
  ),
});
const history = fc.noBias(
  fc.record({
    days: fc.array(day, { minLength: NIGHTS, maxLength: NIGHTS }),
    spells: fc.array(spell, { minLength: 18, maxLength: 18 }),
    backupAfter: fc.integer({ min: 5, max: 45 }),
    nightsLost: fc.integer({ min: 1, max: 8 }),
  }),
);

/** What both sources gain on the day before a night. */
function publish(records, number, { arrivals, revision }) {
  const today = isoDay(nightOf(number - 1));
  const revised = revision && records[revision.which % records.length];
  if (revised) {
    const retracted = [...RCT, ['D016441', 'Retracted Publication']];
    const types = revision.kind === 'retracted' ? retracted : (revised.types ?? RCT);
    Object.assign(revised, { revised: today, mesh: EPILEPSY, types });
  }
  for (const { sources, heldBack } of arrivals) {
    const pmid = String(90000001 + records.length);
    const subject = heldBack && {
      journal: LANCET,
      ...NOT_NEUROLOGICAL,
      title: `${NOT_NEUROLOGICAL.title} ${pmid}`,
    };
    records.push({ pmid, created: today, sources, ...subject });
  }
}

/** The same store, in a process that dies at one of its writes. */
function doomed(context, killAtWrite) {
  let writes = 0;
  const write = (work) =>
    writes++ < killAtWrite ? context.store.write(work) : Promise.reject(new Error('Killed'));
  return { ...context, store: { ...context.store, write } };
}

async function articlesOf(context) {
  const first = new Map(
    (await rowsOf(context, 'articleVersions', 'seq')).reverse().map((row) => [row.articleId, row]),
  );
  return (await rowsOf(context, 'articles', 'pmid')).map(({ id, revision, indexedAt, ...row }) => ({
    ...row,
    isNews: !first.get(id).quiet,
  }));
}

/** A server with one reader, whose phone asks for its message after every run. */
async function startInstallation(records) {
  const rig = await pipelineRig(records, { DIGEST_SOURCE_RETRY_SECONDS: '0' });
  await rig.night(isoDay(nightOf(0)));
  let server = await testServer({}, rig.context);
  const { token } = await server.signUp();
  await server.as(token).put('/preferences', { notifyEnabled: true });
  const register = () => server.as(token).post('/devices', { token: 'a-phone', platform: 'ios' });
  await register();
  const [pmidsById, told] = [new Map(), new Set()];
  const file = join(temporaryFolder(), 'backup');

  async function watch() {
    const articles = await rowsOf(server.context, 'articles');
    for (const { id, pmid } of articles) {
      expect(pmidsById.get(id) ?? pmid, `the meaning of id ${id}`).toBe(pmid);
      pmidsById.set(id, pmid);
    }
    const { message } = (await server.as(token).post('/devices/collect')).body;
    if (!message) return 0;
    const untold = articles.filter(({ pmid }) => !told.has(pmid));
    expect(message.count, 'articles announced').toBeLessThanOrEqual(untold.length);
    for (const { pmid } of untold) told.add(pmid);
    return message.count;
  }

  return {
    context: () => server.context,
    feed: async () => (await server.as(token).get('/feed')).body,
    /** One check of the schedule. Gives the count of the message that followed. */
    async check(moment, { pubmed, europepmc, efetch, every, killAtWrite, daysAhead = 0 } = {}) {
      const { context } = server;
      const hit = records.filter((_, index) => index % every === 0).map(({ pmid }) => pmid);
      const faults = { pubmed, europepmc };
      Object.assign(rig.sources, { faults, omitted: [], damaged: [] }, efetch && { [efetch]: hit });
      context.setNow(addDays(moment, daysAhead));
      if (!isRunDue((await listRuns(context, 1, 'fetch'))[0], context.clock())) return 0;
      const process = killAtWrite === undefined ? context : doomed(context, killAtWrite);
      await runPipeline(process).catch((error) => expect(error.message).toBe('Killed'));
      return watch();
    },
    backUp: () => backup(server.context.config, file),
    async restore(now) {
      const settings = await testSettings({
        ...rig.sources.settings,
        DIGEST_SOURCE_RETRY_SECONDS: '0',
      });
      await restore(readConfig(settings), file, { now });
      const context = await testContext(settings);
      server = await testServer({}, { ...context, config: unpaced(context.config) });
    },
  };
}

async function simulate({ days, spells, backupAfter, nightsLost }) {
  const records = [{ pmid: '90000000', created: isoDay(nightOf(-1)) }];
  const [calm, troubled] = [await startInstallation(records), await startInstallation(records)];
  const backedUp = new Set();
  const announced = { calm: 0, troubled: 0 };
  for (let number = 1; number <= NIGHTS + 1; number += 1) {
    if (number <= NIGHTS) publish(records, number, days[number - 1]);
    announced.calm += await calm.check(nightOf(number));
    for (const [index, minutes] of CHECKS.entries()) {
      const since = ({ from }) => (number - from) * CHECKS.length + index;
      const active = spells.filter((one) => since(one) >= 0 && since(one) < one.length);
      const trouble = number > NIGHTS ? {} : Object.assign({}, ...active.map((one) => one.trouble));
      announced.troubled += await troubled.check(addDays(nightOf(number), minutes / 1440), trouble);
    }
    if (number === backupAfter) {
      await troubled.backUp();
      for (const { pmid } of await rowsOf(troubled.context(), 'articles')) backedUp.add(pmid);
    }
    if (number === backupAfter + nightsLost) await troubled.restore(addDays(nightOf(number), 0.5));
  }

  const expected = await articlesOf(calm.context());
  const comparable = ({ isNews, ...article }) => article;
  const found = await articlesOf(troubled.context());
  expect(found.map(comparable)).toEqual(expected.map(comparable));
  // A record that a source withholds just after the restore may have been announced before it.
  const restoredOn = isoDay(nightOf(backupAfter + nightsLost));
  const backIssues = (all) =>
    all.filter(
      ({ isNews, pmid, pubDate }) => !isNews && (backedUp.has(pmid) || pubDate >= restoredOn),
    );
  expect(backIssues(found)).toEqual(backIssues(expected));
  expect(announced.calm).toBe(expected.filter(({ isNews }) => isNews).length);
  expect(announced.troubled).toBeGreaterThan(announced.calm / 2);

  const { items, status } = await troubled.feed();
  expect(status.state).toBe('current');
  expect(items[0].listedAt <= troubled.context().clock().toISOString()).toBe(true);
}

it(
  'ends 60 nights of faults, kills, clock jumps and a restore as an undisturbed store does',
  () => fc.assert(fc.asyncProperty(history, simulate), { numRuns: HISTORIES, endOnFailure: true }),
  180_000 * HISTORIES,
);
