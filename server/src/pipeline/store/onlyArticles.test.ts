import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { inventedRecords } from '../../../test/support/inventedRecords';
import { pipelineRig, RCT, rowsOf } from '../../../test/support/pipelineRig';
import { testServer } from '../../../test/support/testServer';
import { currentRules } from '../currentRules';
import { quietOccasion } from './planWrites';
import { storeRecords } from './storeRecords';

const TITLE = 'Cenobamate for focal seizures in adults.';

async function readerRig() {
  const rig = await pipelineRig();
  const reader = await (await testServer({}, rig.context)).signUp();
  const get = async (path) => (await reader.get(path)).body;
  const feed = async () => (await get('/feed?limit=100')).items;
  return {
    ...rig,
    reader,
    get,
    feed,
    pmids: async () => (await feed()).map(({ pmid }) => pmid).sort(),
  };
}

const deleteCitations = async ({ context }, deleted) =>
  storeRecords(
    context.store,
    { records: [], deleted },
    await currentRules(context),
    quietOccasion(null, context.clock().toISOString()),
  );

describe('congress abstracts', () => {
  const session = (count, title, first, where = { volume: '22 Suppl 2' }) =>
    inventedRecords(count, { title, ...where }, first);

  it('are kept and stay out of the feed, while papers in a supplement are in it', async () => {
    const rig = await readerRig();
    const run = await rig.import([
      ...session(30, 'Biomarkers.', 90000100),
      ...session(1, 'Public Health.', 90000200),
      ...session(4, 'Seizure Mechanisms and Models.', 90000300, { volume: '67', issue: 'S1' }),
      ...session(1, 'EPCO-12. Methylation in glioma.', 90000400, { issue: 'Supplement_8' }),
      { pmid: '90000001', volume: '22 Suppl 2', title: 'Status epilepticus.' },
      { pmid: '90000002', volume: '22 Suppl 2', title: 'TDP-43 in motor neuron disease.' },
      { pmid: '90000003', volume: '22', title: 'Drug development.' },
    ]);
    expect(run.details.files[0].outcomes).toEqual({ added: 3, notArticle: 36 });
    expect(await rig.pmids()).toEqual(['90000001', '90000002', '90000003']);
    expect(await rowsOf(rig.context, 'sourceRecords')).toHaveLength(39);
  });

  it('leave the feed when the rest of their session arrives, and still open', async () => {
    const rig = await readerRig();
    await rig.import(session(2, 'Seizure Mechanisms.', 90000100));
    const [{ id }] = await rig.feed();
    await rig.import(session(2, 'Seizure Mechanisms.', 90000200));
    expect(await rig.feed()).toEqual([]);
    expect(await rig.get(`/articles/${id}`)).toMatchObject({ title: 'Seizure Mechanisms.' });
  });
});

it('leaves front matter and what only PubMed Central files out of the feed', async () => {
  const rig = await readerRig();
  const onlyInPmc = (n, type, title) => ({
    pmid: null,
    pmcid: `PMC900000${n}`,
    types: [['', type]],
    title,
  });
  await rig.import(
    [
      onlyInPmc(1, 'other', 'Calendar of events for epileptologists'),
      onlyInPmc(2, 'abstract', 'Seizures after stroke in one centre'),
      onlyInPmc(3, 'research-article', TITLE),
      { pmid: '90000004', title: 'Issue Information.', abstract: [] },
    ],
    'europepmc',
  );
  expect(await rig.feed()).toMatchObject([{ title: TITLE }]);
});

describe('a withdrawn paper', () => {
  it('is marked and keeps its tags, and its old conclusion is gone in any order', async () => {
    const trial = { title: TITLE, types: RCT, created: '2026-03-01' };
    const gone = { ...trial, title: `WITHDRAWN: ${TITLE}`, abstract: [], revised: '2026-03-01' };
    const rig = await readerRig();
    await rig.import([trial]);
    await rig.import([trial], 'europepmc');
    const [before] = await rig.feed();
    await rig.import([gone]);
    await rig.import([{ ...trial, revised: '2026-02-01' }]);
    const { id, topicIds, designId } = before;
    expect(await rig.feed()).toMatchObject([
      { id, topicIds, designId, retracted: true, teaser: null },
    ]);
    expect(await rig.get(`/articles/${id}`)).toMatchObject({ abstract: '', summaries: {} });
  });

  it('is known by any wording, and a paper about withdrawal is not', async () => {
    const wordings = [
      ...['RETRACTED: %', 'RETRACTED ARTICLE: %', 'Withdrawn: %', 'WITHDRAWN - %', 'WITHDRAWN %'],
      ...['[Retracted] %', '% [Retracted]', '% (Withdrawn).', 'REMOVED: %', 'TEMPORARY REMOVAL: %'],
      ...[
        'Article withdrawn: %',
        'This article has been withdrawn.',
        '% : Retracted.',
        'Withdrawn.',
      ],
      ...['Withdrawal Notice: %', 'Retraction: %', 'Retraction notice to "%"', 'WITHDRAWAL: %'],
      ...['% (Retracted article. See vol. 3, pg. 4, 2026)', 'Withdrawn by the authors: %'],
    ];
    const innocent = [
      ...[
        'Withdrawn behaviour in children with epilepsy.',
        'Retracted papers in neurology: a review.',
      ],
      ...['Withdrawal of antiseizure medication.', 'When should treatment be withdrawn?'],
      ...[
        '[Retracted eyelid in myasthenia].',
        'WITHDRAWN CHILDREN.',
        'Retraction of axons in mice.',
      ],
      ...['Removal of a meningioma: a case.', 'Seizures after a drug was withdrawn.'],
    ];
    const titles = [...wordings.map((wording) => wording.replace('%', 'A trial')), ...innocent];
    const rig = await pipelineRig();
    const records = inventedRecords(titles.length);
    await rig.import(records);
    await rig.import(records.map((record, at) => ({ ...record, title: titles[at] })));
    const unmarked = (await rig.articles()).filter(({ retracted }) => !retracted);
    expect(unmarked.map(({ title }) => title)).toEqual(innocent);
  });
});

describe('one paper under two records', () => {
  const twin = (pmid, author = 'Müller A') => ({
    pmid,
    title: TITLE,
    doi: '10.5555/twin',
    authors: [author],
  });

  it('is one card once PubMed deletes one of them, and saves and reads follow it', async () => {
    const rig = await readerRig();
    await rig.import([twin('90000032'), twin('90000031', 'Invented Study Group')]);
    const { id } = (await rig.feed()).find(({ pmid }) => pmid === '90000031');
    const at = rig.context.clock().toISOString();
    await rig.reader.put('/saved', { changes: [{ articleId: id, saved: true, at }] });
    await rig.reader.put('/reads', { articleIds: [id] });

    await deleteCitations(rig, ['90000031', '90000099']);
    await rig.import([twin('90000031', 'Invented Study Group')]);
    const cards = await rig.feed();
    expect(cards).toMatchObject([{ pmid: '90000032', read: true }]);
    expect((await rig.get('/saved')).items).toMatchObject([{ articleId: cards[0].id }]);
  });

  it('stays when its only citation is deleted', async () => {
    const rig = await readerRig();
    await rig.import([twin('90000031')]);
    await deleteCitations(rig, ['90000031']);
    expect(await rig.pmids()).toEqual(['90000031']);
  });

  it('is one card in any order of arrival, beside a letter that shares its title and DOI', async () => {
    const bare = { pmid: null, pmcid: 'PMC9000001', doi: null, authors: ['Muller AB'] };
    const arrivals = [
      [twin('90000031'), 'pubmed'],
      [twin('90000032'), 'pubmed'],
      [twin('90000032'), 'europepmc'],
      [twin('90000033', 'Okafor B'), 'pubmed'],
      [{ ...bare, title: TITLE.toUpperCase().slice(0, -1) }, 'europepmc'],
    ];
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(arrivals, { minLength: 5 }), async (order) => {
        const rig = await pipelineRig();
        for (const [record, source] of order) await rig.import([record], source);
        const cards = (await rig.articles()).filter(({ mergedInto }) => !mergedInto);
        expect(cards.map(({ pmid, pmcid }) => [pmid, pmcid]).sort()).toEqual([
          ['90000031', 'PMC9000001'],
          ['90000033', null],
        ]);
      }),
      { numRuns: 8 },
    );
  });
});
