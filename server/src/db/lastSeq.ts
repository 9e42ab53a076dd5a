import type { Db } from './store';

/** The latest point in the feed's history; 0 while there are no articles. */
export async function lastSeq(db: Db): Promise<number> {
  const { seq } = await db
    .selectFrom('articleVersions')
    .select(({ fn }) => fn.max<number | null>('seq').as('seq'))
    .executeTakeFirstOrThrow();
  return seq ?? 0;
}
