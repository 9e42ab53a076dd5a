import { setImmediate } from 'node:timers/promises';
import type { JournalHealth } from '../../../src/types/api/admin/health';
import { recentSince, weeklyRates } from '../catalog/weeklyRates';
import type { Context, Db } from '../db/store';
import { toJson } from '../db/tables/columns';
import { lastReads } from './deliveries';
import { journalFlags, type Unrecognised } from './journalFlags';

type Figures = Pick<JournalHealth, 'lastArticleAt' | 'heldBack' | 'unclassified'>;

async function figuresOf(db: Db, journalId: string, now: Date): Promise<Figures> {
  const articles = db.selectFrom('articles').where('journalId', '=', journalId);
  const { lastArticleAt } = await articles
    .select(({ fn }) => fn.max<string | null>('indexedAt').as('lastArticleAt'))
    .executeTakeFirstOrThrow();
  const recent = await articles
    .where('indexedAt', '>=', recentSince(now))
    .where('mergedInto', 'is', null)
    .select(({ fn }) => [
      fn.countAll().as('all'),
      fn.countAll().filterWhere('topicIds', '=', toJson<string[]>([])).as('noTopic'),
      fn.countAll().filterWhere('designId', 'is', null).as('noDesign'),
    ])
    .executeTakeFirstOrThrow();
  const { heldBack } = await db
    .selectFrom('sourceRecords')
    .select(({ fn }) => fn.countAll().as('heldBack'))
    .where('heldBack', '=', 1)
    .where('journalId', '=', journalId)
    .executeTakeFirstOrThrow();
  const all = Number(recent.all);
  const share = (count: unknown): number | null =>
    all === 0 ? null : Math.round((Number(count) / all) * 1000) / 1000;
  const unclassified = { topic: share(recent.noTopic), design: share(recent.noDesign) };
  return { lastArticleAt, heldBack: Number(heldBack), unclassified };
}

/** The journals that a source did not know when it was last asked for them. */
export function unrecognisedJournals({ store }: Context): Promise<Unrecognised> {
  return store.db.selectFrom('unrecognisedJournals').selectAll().orderBy('journalId').execute();
}

/** Every journal, flagged ones first. */
export async function healthReport(context: Context): Promise<JournalHealth[]> {
  const { db } = context.store;
  const now = context.clock();
  const flags = await journalFlags(context, await unrecognisedJournals(context));
  const [rates, reads] = [await weeklyRates(db, now), await lastReads(db)];
  const report: JournalHealth[] = [];
  for (const { id, title, active } of (await context.catalog()).journals) {
    report.push({
      journalId: id,
      title,
      active,
      lastReadAt: reads.get(id) ?? null,
      articlesPerWeek: rates.get(id) ?? 0,
      ...(await figuresOf(db, id, now)),
      flags: flags.filter(({ journalId }) => journalId === id),
    });
    // SQLite answers without yielding, and readers' requests must get their turn.
    await setImmediate();
  }
  return report.sort((a, b) => b.flags.length - a.flags.length);
}
