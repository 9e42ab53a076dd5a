import { openRunCounter } from '../articles/matchIndex/runCounter';
import type { Context } from '../db/context';
import { fromJson } from '../db/tables/columns';

const READERS_PER_PAGE = 1000;

export interface ReaderCount {
  userId: string;
  count: number;
}

/** A run's new articles for each reader who wants a message and has a device, a page at a time. */
export async function* countForReaders(
  context: Context,
  runId: string,
): AsyncGenerator<ReaderCount[]> {
  const countFor = await openRunCounter(context, runId);
  const readers = context.store.db
    .selectFrom('preferences')
    .innerJoin('users', 'users.id', 'preferences.userId')
    .select(['userId', 'feedFilter', 'joinedAtSeq', 'seenSeq'])
    .where('notifyEnabled', '=', 1)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('devices')
          .select('devices.userId')
          .whereRef('devices.userId', '=', 'preferences.userId'),
      ),
    )
    .orderBy('userId')
    .limit(READERS_PER_PAGE);

  for (let after = ''; ;) {
    const page = await readers.where('userId', '>', after).execute();
    if (page.length === 0) return;
    yield page.map((row) => ({
      userId: row.userId,
      count: countFor(fromJson(row.feedFilter).interests[0]!, row),
    }));
    after = page.at(-1)!.userId;
  }
}
