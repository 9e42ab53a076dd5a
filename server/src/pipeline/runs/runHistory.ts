import { runDetailsSchema, type PipelineRun } from '../../../../src/types/api/runs';
import type { Context } from '../../db/store';
import type { RunRow } from '../../db/tables/pipeline';

function toPipelineRun(row: RunRow): PipelineRun {
  const { id, state, fetched, added, errors, kind, startedAt, finishedAt } = row;
  const details = runDetailsSchema.parse(JSON.parse(row.details));
  const date = startedAt.slice(0, 10);
  return { id, date, state, fetched, added, errors, kind, startedAt, finishedAt, details };
}

/** Newest first, by their ids, which no wrong clock can put out of order. */
export async function listRuns(
  { store }: Pick<Context, 'store'>,
  limit: number,
  kind?: PipelineRun['kind'],
): Promise<PipelineRun[]> {
  const rows = await store.db
    .selectFrom('runs')
    .selectAll()
    .$if(kind !== undefined, (query) => query.where('kind', '=', kind!))
    .orderBy('id', 'desc')
    .limit(limit)
    .execute();
  return rows.map(toPipelineRun);
}

/** Killed, or stopped by a fault of the machine: its articles may not have been announced. */
function wasCutShort(run: PipelineRun): boolean {
  return run.finishedAt === null || run.details.failure !== null;
}

async function closeAbandonedRuns({ store, clock }: Context, exceptId: string): Promise<void> {
  const rows = await store.db
    .selectFrom('runs')
    .selectAll()
    .where('finishedAt', 'is', null)
    .where('kind', '!=', 'fetch')
    .where('id', '!=', exceptId)
    .execute();
  for (const run of rows.map(toPipelineRun)) {
    await saveRun({ store, clock }, failRun(run, `Stopped while ${run.state}`), 'failed');
  }
}

/**
 * Enters a run in the history; the caller holds the run lock. A fetch takes over the id of one that
 * was cut short, so that the articles of both are announced together, once.
 */
export async function openRun(context: Context, kind: PipelineRun['kind']): Promise<PipelineRun> {
  const [last] = kind === 'fetch' ? await listRuns(context, 1, kind) : [];
  const adopted = last && wasCutShort(last) ? last : undefined;
  const interruptions = adopted && [
    ...adopted.details.interruptions.slice(-9),
    {
      startedAt: adopted.startedAt,
      cause: adopted.details.failure ?? `Stopped while ${adopted.state}`,
    },
  ];
  const row = await context.store.write(async (tx) => {
    const { count } = await tx
      .selectFrom('runs')
      .select((eb) => eb.fn.countAll<number>().as('count'))
      .executeTakeFirstOrThrow();
    const fresh = {
      state: 'fetching' as const,
      startedAt: context.clock().toISOString(),
      finishedAt: null,
      fetched: 0,
      errors: 0,
      sourcesDown: 0,
      details: JSON.stringify(runDetailsSchema.parse({ interruptions })),
    };
    const id = adopted?.id ?? `run-${String(count + 1).padStart(6, '0')}`;
    return tx
      .insertInto('runs')
      .values({ id, kind, added: 0, ...fresh })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(fresh))
      .returningAll()
      .executeTakeFirstOrThrow();
  });
  await closeAbandonedRuns(context, row.id);
  return toPipelineRun(row);
}

export function failRun(run: PipelineRun, failure: string): PipelineRun {
  return { ...run, errors: run.errors + 1, details: { ...run.details, failure } };
}

/** Moves the run to `state`. `added` is not written here, as each batch counts its own. */
export async function saveRun(
  { store, clock }: Pick<Context, 'store' | 'clock'>,
  { id, fetched, errors, details }: PipelineRun,
  state: PipelineRun['state'],
): Promise<PipelineRun> {
  const row = await store.write((tx) =>
    tx
      .updateTable('runs')
      .set({
        state,
        fetched,
        errors,
        finishedAt: state === 'done' || state === 'failed' ? clock().toISOString() : null,
        sourcesDown: details.sources.filter((one) => one.failure ?? one.silentSince).length,
        details: JSON.stringify(details),
      })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  return toPipelineRun(row);
}

/** Adds to the report of a run that has ended. */
export async function addDetails(
  { store }: Context,
  run: PipelineRun,
  more: Partial<PipelineRun['details']>,
): Promise<PipelineRun> {
  const details = { ...run.details, ...more };
  await store.write((tx) =>
    tx
      .updateTable('runs')
      .set({ details: JSON.stringify(details) })
      .where('id', '=', run.id)
      .execute(),
  );
  return { ...run, details };
}
