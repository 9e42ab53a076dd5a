import type { Catalog } from '../../../src/types/api/catalog';
import type { CorrectedArticle, TagCorrection } from '../../../src/types/api/runs';
import { optionTree } from '../../../src/utils/matching/optionTree';
import { logChanges } from '../catalog/changeLog';
import type { Context, Db } from '../db/store';
import { fromJson, toJson } from '../db/tables/columns';
import { Refusal } from '../runtime/errors';
import { currentRules } from './currentRules';
import { changeArticles } from './store/changeArticles';
import { decideAll, type Decision } from './store/decide';
import { loadSnapshot } from './store/loadSnapshot';
import { curatorOccasion } from './store/planWrites';

async function findArticleId(db: Db, name: string): Promise<number> {
  const pmid = /^pmid:\s*(\d+)$/i.exec(name)?.[1];
  const row = await db
    .selectFrom('articles')
    .select(['id', 'mergedInto'])
    .where((eb) =>
      pmid ? eb('pmid', '=', pmid) : eb('id', '=', /^\d{1,9}$/.test(name) ? Number(name) : 0),
    )
    .executeTakeFirst();
  if (row) return row.mergedInto ?? row.id;
  throw new Refusal('notFound', `No article is ${name}; give its id, or pmid: and its PMID`);
}

function refuseUnknownIds(
  { topicIds = [], designId, phaseId }: TagCorrection,
  catalog: Catalog,
): void {
  const groups = [
    ['topic', topicIds],
    ['design', [designId]],
    ['phase', [phaseId]],
  ] as const;
  for (const [kind, ids] of groups) {
    const { byId } = optionTree(catalog, kind);
    const unknown = ids.flatMap((id) =>
      typeof id === 'string' && !byId.get(id)?.active ? id : [],
    );
    if (unknown.length > 0) {
      throw new Refusal(
        'unknownIds',
        `No active ${kind} has the id ${unknown.join(', ')}`,
        unknown,
      );
    }
  }
}

async function saveCorrection(
  tx: Db,
  articleId: number,
  tags: TagCorrection | null,
): Promise<void> {
  await tx.deleteFrom('articleCorrections').where('articleId', '=', articleId).execute();
  if (tags)
    await tx
      .insertInto('articleCorrections')
      .values({ articleId, tags: toJson(tags) })
      .execute();
}

/**
 * Sets the tags that `tags` names, on top of any earlier correction, so that no later run or rule
 * changes them. Null lifts the correction. `name` is an article's id, or `pmid:` and its PMID.
 */
export async function correctArticle(
  context: Context,
  name: string,
  tags: TagCorrection | null,
  who: string,
): Promise<CorrectedArticle> {
  const { store, clock } = context;
  if (tags && Object.keys(tags).length === 0)
    throw new Refusal('invalid', 'Name the topics, the design or the phase to set');
  if (tags) refuseUnknownIds(tags, await context.catalog());
  // Lifting needs the classifier's word again; correcting leaves the other groups as they are.
  const rules = { ...(await currentRules(context)), afresh: tags === null };
  const occasion = curatorOccasion(clock());

  const { result } = await changeArticles(store, occasion, async () => {
    const id = await findArticleId(store.db, name);
    const snapshot = await loadSnapshot(store.db, { articleIds: [id] });
    const article = snapshot.articles.get(id)!;
    const { row, records, correction: earlier } = article;
    if (!tags && !earlier) throw new Refusal('notFound', `Article ${id} has no correction to lift`);
    const correction = tags && {
      ...earlier,
      ...tags,
      ...(tags.topicIds && { topicIds: [...new Set(tags.topicIds)] }),
    };
    article.correction = correction;

    const decisions = await decideAll(store.db, [{ articleIds: [id], records }], snapshot, rules);
    const decision = decisions[0] as Extract<Decision, { kind: 'article' }>;
    const tagsOf = ({ topicIds, designId, phaseId }: typeof decision.content.columns) => ({
      topicIds: fromJson(topicIds),
      designId,
      phaseId,
    });
    const before = { ...tagsOf(row), correction: earlier };
    const after = { ...tagsOf(decision.content.columns), correction };
    return {
      snapshot,
      decisions,
      result: { id: String(id), title: row.title, ...after },
      async alongside(tx: Db) {
        await saveCorrection(tx, id, correction);
        await logChanges(tx, [
          { at: occasion.now, who, kind: 'article', subjectId: String(id), before, after },
        ]);
      },
    };
  });
  return result;
}
