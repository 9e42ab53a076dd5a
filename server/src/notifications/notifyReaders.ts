import type { Context } from '../db/context';

export async function notifyReaders(_context: Context): Promise<void> {}
