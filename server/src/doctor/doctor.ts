import { existsSync, statfsSync, statSync } from 'node:fs';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import { countContents } from '../backup/backup';
import { seedCatalog } from '../catalog/seed/parseSeed';
import { probeReading, probeWriting } from '../db/probe';
import type { Context } from '../db/store';
import { feedStatus } from '../feed/feedStatus';
import { isClockBehind } from '../pipeline/runs/repairClock';
import type { Controls } from '../pipeline/runs/withLock';
import { describeLocation, type Config } from '../runtime/config';
import { describeError } from '../runtime/errors';
import { checkModels } from '../summarize/translate/openModels';
import { failed, ok, warning, type Check } from './check';
import { checkSources } from './checkSources';

const MEGABYTE = 2 ** 20;
const LEAST_FREE_MB = 200;
const MOST_MINUTES_OFF = 5;
const SET_CLOCK = 'Set the clock, and keep it right with NTP';

/** `offsets` are how far the sources' clocks were ahead of ours, by their `Date` headers. */
async function checkClock(now: Date, offsets: number[], context?: Context): Promise<Check> {
  // A cache on the way can send an old date, so the nearest one counts.
  const [nearest] = offsets.toSorted((a, b) => Math.abs(a) - Math.abs(b));
  const minutes = Math.round(Math.abs(nearest ?? 0) / 60_000);
  const time = now.toISOString();
  if (minutes > MOST_MINUTES_OFF) {
    const way = nearest! > 0 ? 'behind' : 'ahead of';
    return failed('Clock', `${time} is ${minutes} minutes ${way} the sources`, SET_CLOCK);
  }
  if (nearest !== undefined) return ok('Clock', `${time} agrees with the sources`);
  if (context && (await isClockBehind(context.store.db, now)))
    return failed('Clock', `${time} is before the dates of stored records`, SET_CLOCK);
  return warning('Clock', `no source answered to compare ${time} with`, 'Compare it by hand');
}

function checkDisk({ dataDir, storeFile, databaseUrl }: Config): Check {
  let folder = dataDir;
  while (!existsSync(folder)) folder = dirname(folder);
  const { bavail, bsize } = statfsSync(folder);
  const free = Math.floor((bavail * bsize) / MEGABYTE);
  const size = databaseUrl ? 0 : (statSync(storeFile, { throwIfNoEntry: false })?.size ?? 0);
  const detail = `${free.toLocaleString('en')} MB free for ${dataDir}`;
  if (free < LEAST_FREE_MB) return failed('Disk', detail, 'Make room, or runs and sign-ins fail');
  if (free < size / MEGABYTE) return warning('Disk', detail, 'Make room for a copy of the store');
  return ok('Disk', detail);
}

async function checkStore({ store, config }: Context): Promise<Check> {
  const place = describeLocation(config);
  await probeReading(store);
  await probeWriting(store);
  if (store.engine === 'sqlite') {
    const { rows } = await sql<{ quick_check: string }>`pragma quick_check(1)`.execute(store.db);
    if (rows[0]?.quick_check !== 'ok') throw new Error(rows[0]?.quick_check);
    if (statSync(place).mode & 0o007)
      return failed('Store', `every user can read ${place}`, 'Run `chmod 600` on it as its owner');
  }
  const { articles, readers } = await countContents(store);
  return ok('Store', `${articles} articles and ${readers} readers in ${place}`);
}

async function checkNights(context: Context): Promise<Check> {
  const { state, lastUpdatedAt } = await feedStatus(context);
  if (state === 'awaitingFirstRun') return ok('Nights', 'no run yet');
  const detail = `the last update was ${lastUpdatedAt ? `at ${lastUpdatedAt}` : 'never'}`;
  if (state === 'current') return ok('Nights', detail);
  const remedy = 'Read `neurodigest runs`, and start `neurodigest run`';
  return warning('Nights', `the feed's status is "${state}"; ${detail}`, remedy);
}

async function checkTranslation(context: Context, signal?: AbortSignal): Promise<Check[]> {
  return (await checkModels(context, signal)).map(({ lang, name, state, reason }) => {
    const title = `Translation to ${lang}`;
    if (state === 'ready') return ok(title, `${name} passes its known sentences`);
    if (state === 'off') return ok(title, 'off, so summaries are in English only');
    return failed(
      title,
      `${name ?? 'its model'} is ${state}`,
      reason ?? 'Set DIGEST_TRANSLATE=off to do without',
    );
  });
}

/** Checks an installation against its sources and models. It changes no article. */
export async function doctor(
  config: Config,
  open: () => Promise<Context>,
  { signal, onProgress }: Controls = {},
): Promise<Check[]> {
  const storeFault = (error: unknown): Check =>
    failed(
      'Store',
      `${describeLocation(config)}: ${describeError(error)}`,
      'Check DIGEST_DATA_DIR or DATABASE_URL and the disk; restore a backup if it is damaged',
    );
  let context: Context | undefined;
  const store = await open()
    .then((opened) => checkStore((context = opened)))
    .catch(storeFault);
  const sound = store.state === 'failed' ? undefined : context;
  const clock = context?.clock ?? (() => new Date());
  try {
    onProgress?.('Asking both sources for the last days');
    const offsets: number[] = [];
    const onDate = (date: Date): void => void offsets.push(+date - +clock());
    const { journals } = sound ? await sound.catalog() : seedCatalog();
    const active = journals.filter((journal) => journal.active);
    const sources = await checkSources(config, active, clock(), { signal, onDate });
    signal?.throwIfAborted();
    onProgress?.('Trying the translation models');
    return [
      await checkClock(clock(), offsets, sound),
      checkDisk(config),
      store,
      ...(sound ? [await checkNights(sound)] : []),
      ...sources,
      ...(sound ? await checkTranslation(sound, signal) : []),
    ];
  } finally {
    await context?.store.close();
  }
}
