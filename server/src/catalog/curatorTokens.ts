import type { Context } from '../db/context';

export async function findCurator(
  _context: Context,
  _token: string,
): Promise<{ name: string } | undefined> {
  return undefined;
}
