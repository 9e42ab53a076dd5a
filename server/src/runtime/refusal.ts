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
