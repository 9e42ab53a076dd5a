import type { ErrorCode } from '../../../src/types/api/common';

/** A failure that the caller can mend. Its message is shown as it is, over HTTP or in a terminal. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly ids?: string[],
  ) {
    super(message);
  }
}

/** One line that names the cause. */
export function describeError(error: unknown): string {
  if (error instanceof AggregateError) return describeError(error.errors[0]);
  return (error instanceof Error ? error.message : String(error)).replace(/\s*\n\s*/g, '; ');
}
