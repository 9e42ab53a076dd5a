import type { JournalFlag } from '../../../src/types/api/admin/health';
import type { Context } from '../db/context';

export async function journalFlags(
  _context: Context,
  _unrecognised: { journalId: string; source: string }[] = [],
): Promise<JournalFlag[]> {
  return [];
}
