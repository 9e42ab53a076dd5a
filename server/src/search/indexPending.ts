import type { Context } from '../db/context';

export async function indexPending(_context: Context, _signal?: AbortSignal): Promise<void> {}
