import { describe, expect, it } from 'vitest';
import { EPILEPSY, pipelineRig, RCT } from '../../test/support/pipelineRig';
import { testServer } from '../../test/support/testServer';
import { listChanges } from '../catalog/changeLog';
import { createCuratorToken } from '../catalog/curatorTokens';

const PATH = '/admin/articles/1/correction';

async function withArticle() {
  const rig = await pipelineRig();
  await rig.import([{ types: RCT }]);
  const server = await testServer({}, rig.context);
  const curator = server.as(await createCuratorToken(rig.context, 'test', 'Night desk'));
  return { ...rig, curator, reader: await server.signUp() };
}

describe("a curator's correction", () => {
  it('shows in the feed, survives later records, is logged, and can be lifted', async () => {
    const { curator, reader, context, ...rig } = await withArticle();
    await curator.patch(PATH, { designId: 'protocol' });
    const { body } = await curator.patch('/admin/articles/pmid:90000001/correction', {
      topicIds: ['stroke'],
    });
    expect(body.correction).toEqual({ designId: 'protocol', topicIds: ['stroke'] });
    expect((await rig.versions()).at(-1)).toMatchObject({ quiet: 0, runId: null });

    await rig.import([{ types: RCT, mesh: EPILEPSY }]);
    expect((await reader.get('/feed?topicIds=stroke&designIds=protocol')).body.items).toHaveLength(
      1,
    );
    const { evidence } = (await reader.get('/articles/1')).body;
    expect(evidence.filter(({ group }) => group === 'design')).toMatchObject([
      { id: 'protocol', basis: 'curator' },
    ]);

    expect((await curator.delete(PATH)).body).toMatchObject({ designId: 'rct', correction: null });
    expect((await reader.get('/feed?topicIds=epilepsy&designIds=rct')).body.items).toHaveLength(1);
    expect(await listChanges(context.store.db, { subjectId: '1', limit: 9 })).toMatchObject([
      { who: 'Night desk', before: { designId: 'protocol' }, after: { designId: 'rct' } },
      { after: { topicIds: ['stroke'] } },
      { before: { designId: 'rct' }, after: { designId: 'protocol' } },
    ]);
  });

  it('is refused with the cause, changing nothing', async () => {
    const { curator, reader, articles } = await withArticle();
    const before = await articles();
    const refusals = [
      await reader.patch(PATH, { designId: 'cohort' }),
      await curator.patch(PATH, { designId: 'stroke' }),
      await curator.patch(PATH, {}),
      await curator.patch(PATH, { design: 'cohort' }),
      await curator.patch('/admin/articles/99999999999/correction', { designId: 'cohort' }),
      await curator.delete(PATH),
    ];
    expect(refusals.map(({ body }) => body.code)).toEqual([
      'unauthorized',
      'unknownIds',
      'invalid',
      'invalid',
      'notFound',
      'notFound',
    ]);
    expect(await articles()).toEqual(before);
  });

  it('is not lost to an import that is under way', async () => {
    const { curator, context, ...rig } = await withArticle();
    const { write } = context.store;
    let writes = 0;
    // An import's first write opens the run, and its second stores the batch that it has planned.
    context.store.write = async (work) => {
      if ((writes += 1) === 2) await curator.patch(PATH, { designId: 'protocol' });
      return write(work);
    };
    await rig.import([{ types: RCT, mesh: EPILEPSY, title: 'A final title' }]);
    expect(await rig.articles()).toMatchObject([{ title: 'A final title', designId: 'protocol' }]);
  });
});
