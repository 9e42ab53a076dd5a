import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Intake, PipelineRun } from '../../../../src/types/api/runs';
import { chunksOf } from '../../db/bulk';
import type { Context } from '../../db/store';
import { describeError } from '../../runtime/errors';
import type { RecordBatch } from '../../sources/source';
import type { IntakeRules } from '../store/decide';
import type { Occasion } from '../store/planWrites';
import { storeRecords } from '../store/storeRecords';

/** Bounds the time for which a reader's write waits on ours. */
const RECORDS_PER_TRANSACTION = 500;
const MOST_WARNINGS = 10;

/** What the fetching stage of any kind of run works with. */
export interface Fetching {
  context: Context;
  run: PipelineRun;
  /** Asked for each batch, so that a curator's change counts at once. */
  rules: () => Promise<IntakeRules>;
  signal: AbortSignal;
  onProgress?: (text: string) => void;
}

export function emptyIntake(): Intake {
  return { fetched: 0, outcomes: {}, errors: 0, failure: null, warnings: [] };
}

export function noteWarning({ context }: Fetching, intake: Intake, message: string): void {
  if (intake.warnings.length < MOST_WARNINGS) intake.warnings.push(message);
  context.log.warn(message);
}

export function noteBadRecord(fetching: Fetching, intake: Intake, message: string): void {
  intake.errors += 1;
  noteWarning(fetching, intake, message);
}

/** Ends quietly when `input` fails, and notes why. A failure of the loop's own body is not caught. */
export async function* untilFailure<T>(
  { signal }: Fetching,
  intake: Intake,
  input: AsyncIterable<T>,
): AsyncIterable<T> {
  try {
    yield* input;
  } catch (error) {
    signal.throwIfAborted();
    intake.errors += 1;
    intake.failure = describeError(error);
  }
}

/** Stores a batch, and counts what became of it. */
export async function takeIn(
  fetching: Fetching,
  intake: Intake,
  { records, deleted, problems, revised }: RecordBatch & { revised?: boolean },
  occasion: Occasion,
): Promise<void> {
  const { context, rules, signal } = fetching;
  for (const { message } of problems) noteBadRecord(fetching, intake, message);
  const parts = [
    ...chunksOf(records, RECORDS_PER_TRANSACTION).map((some) => ({ records: some, revised })),
    ...chunksOf(deleted, RECORDS_PER_TRANSACTION).map((some) => ({ records: [], deleted: some })),
  ];
  for (const part of parts) {
    // The embedded store never yields by itself, and signals are only heard between turns.
    await nextTurn();
    signal.throwIfAborted();
    const outcomes = await storeRecords(context.store, part, await rules(), occasion);
    intake.fetched += part.records.length;
    for (const outcome of outcomes) intake.outcomes[outcome] = (intake.outcomes[outcome] ?? 0) + 1;
  }
}
