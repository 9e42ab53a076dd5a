import type { Context } from '../db/context';

export async function applySeed(_context: Context): Promise<void> {}
