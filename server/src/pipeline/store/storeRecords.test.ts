import { describe, expect, it } from 'vitest';
import { LANCET } from '../../../test/support/inventedRecords';
import {
  EPILEPSY,
  NOT_NEUROLOGICAL,
  pipelineRig,
  RCT,
  rowsOf,
} from '../../../test/support/pipelineRig';
import { correctArticle } from '../correctArticle';
import { recoverHeldBack } from '../reclassify';

const UNLISTED = { nlmId: '101285081', title: 'PloS one', issn: '1932-6203', essn: '1932-6203' };
const BOTH = '["pubmed","europepmc"]';

const notice = (pmid, type, changes = {}) => ({
  pmid: '90000099',
  title: 'A notice',
  abstract: [],
  types: [
    type === 'RetractionOf' ? ['D016440', 'Retraction Notice'] : ['D016425', 'Published Erratum'],
  ],
  links: [[type, pmid]],
  ...changes,
});

describe('identifiers', () => {
  it('keeps apart two articles without a DOI that cite the same one', async () => {
    const rig = await pipelineRig();
    const citing = { doi: null, references: ['10.5555/old.1'] };
    await rig.import([
      { pmid: '90000002', ...citing },
      { pmid: '90000003', ...citing },
    ]);
    expect(await rig.articles()).toMatchObject([
      { pmid: '90000002', doi: null },
      { pmid: '90000003', doi: null },
    ]);
  });

  it('keeps apart a letter and its reply that share a DOI, each with its own copy', async () => {
    const rig = await pipelineRig();
    const letters = [
      { pmid: '90000004', title: 'Statins after stroke', doi: '10.5555/letters.12' },
      { pmid: '90000005', title: "Authors' reply", doi: '10.5555/letters.12' },
    ];
    await rig.import(letters);
    await rig.import(letters.toReversed(), 'europepmc');
    expect(await rig.articles()).toMatchObject(letters.map((one) => ({ ...one, sourceIds: BOTH })));
  });

  it('merges duplicates into the oldest when a record links them, and flattens chains', async () => {
    const rig = await pipelineRig();
    await rig.import([{ pmid: '90000001', doi: null }]);
    await rig.import([{ pmid: null, pmcid: 'PMC1', doi: '10.5555/a' }], 'europepmc');
    await rig.import([{ pmid: null, pmcid: 'PMC2', doi: null }], 'europepmc');
    await correctArticle(rig.context, '3', { designId: 'guideline' }, 'test');
    await rig.import([{ pmid: null, pmcid: 'PMC2', doi: '10.5555/a' }], 'europepmc');
    await rig.import([{ pmid: '90000001', doi: '10.5555/A' }]);

    const duplicate = { mergedInto: 1, pmid: null, pmcid: null, doi: null };
    expect(await rig.articles()).toMatchObject([
      {
        id: 1,
        mergedInto: null,
        pmcid: 'PMC1',
        doi: '10.5555/a',
        sourceIds: BOTH,
        designId: 'guideline',
      },
      duplicate,
      duplicate,
    ]);
    const versions = await rig.versions();
    expect(versions.map(({ seq }) => seq)).toEqual(versions.map((_, index) => index + 1));
    expect(versions.filter((one) => one.mergedInto)).toMatchObject([
      { articleId: 3, mergedInto: 2 },
      { articleId: 2, mergedInto: 1 },
    ]);
    expect(await rowsOf(rig.context, 'articleCorrections')).toMatchObject([{ articleId: 1 }]);
  });
});

describe('updates', () => {
  it('changes nothing when the same records come again', async () => {
    const rig = await pipelineRig();
    const records = [
      { pmid: '90000001' },
      { pmid: '90000002', journal: LANCET, ...NOT_NEUROLOGICAL },
    ];
    await rig.import(records);
    await rig.import(records, 'europepmc');
    const state = () =>
      Promise.all([
        rig.articles(),
        rig.versions(),
        rowsOf(rig.context, 'sourceRecords', 'source', 'key'),
      ]);
    const before = await state();
    const run = await rig.import(records);
    await rig.import(records, 'europepmc');
    expect(run.details.files[0].outcomes).toEqual({ unchanged: 1, heldBack: 1 });
    expect(await state()).toEqual(before);
    expect(before[2].filter((row) => row.heldBack)).toHaveLength(1);
  });

  it('summarizes an abstract that comes later, and keeps it against an older copy', async () => {
    const rig = await pipelineRig();
    const early = { created: '2026-03-01', abstract: [] };
    await rig.import([early]);
    expect(await rig.articles()).toMatchObject([{ summaryStatus: 'failed' }]);
    await rig.import([
      { created: '2026-03-01', revised: '2026-03-09', mesh: EPILEPSY, types: RCT },
    ]);
    const [updated] = await rig.articles();
    expect(updated).toMatchObject({
      summaryStatus: 'ready',
      designId: 'rct',
      indexedAt: '2026-03-01T00:00:00.000Z',
    });
    await rig.import([early]);
    expect(await rig.articles()).toEqual([updated]);
  });

  it("keeps each source's own abstract when the article's changes", async () => {
    const rig = await pipelineRig();
    await rig.import([{ abstract: [[null, 'From Europe.']] }], 'europepmc');
    await rig.import([{ abstract: [[null, 'From PubMed.']] }]);
    expect(await rowsOf(rig.context, 'sourceRecords', 'source')).toMatchObject([
      { source: 'europepmc', abstract: expect.stringContaining('From Europe.') },
      { source: 'pubmed', abstract: null },
    ]);
    expect((await rowsOf(rig.context, 'articleTexts'))[0].abstract).toContain('From PubMed.');
  });

  it('never dates an article in the future', async () => {
    const rig = await pipelineRig();
    rig.context.setNow('2026-03-10T12:00:00Z');
    await rig.import([{ created: '2026-03-11' }]);
    expect(await rig.versions()).toMatchObject([{ at: '2026-03-10T12:00:00.000Z', quiet: 1 }]);
  });
});

describe('notices', () => {
  it('marks a stored article from any journal, and is no article itself', async () => {
    const rig = await pipelineRig();
    await rig.import([{ pmid: '90000001' }]);
    const [before] = await rig.articles();
    await rig.import([notice('90000001', 'RetractionOf', { journal: UNLISTED })]);
    expect(await rig.articles()).toEqual([
      { ...before, retracted: 1, revision: before.revision + 1 },
    ]);
    expect(await rig.versions()).toMatchObject([{ retracted: 0 }, { retracted: 1 }]);
  });

  it('marks an article that arrives after it', async () => {
    const rig = await pipelineRig();
    await rig.import([notice('90000001', 'ErratumFor')]);
    await rig.import([{ pmid: '90000001' }]);
    expect(await rig.articles()).toMatchObject([{ pmid: '90000001', hasErratum: 1, retracted: 0 }]);
  });

  it('stays a notice when the other source does not call it one', async () => {
    const rig = await pipelineRig();
    await rig.import([notice('90000001', 'ErratumFor')]);
    await rig.import([{ pmid: '90000099', title: 'A notice' }], 'europepmc');
    expect(await rig.articles()).toEqual([]);
  });
});

describe('journals', () => {
  it('takes only neurology from a general journal, and says what became of the rest', async () => {
    const rig = await pipelineRig();
    await rig.editJournal('neurology', { active: false });
    const run = await rig.import([
      { pmid: '90000001', journal: LANCET },
      { pmid: '90000002', journal: LANCET, ...NOT_NEUROLOGICAL },
      { pmid: '90000003', journal: UNLISTED },
      { pmid: '90000004' },
    ]);
    expect(run).toMatchObject({ state: 'done', fetched: 4, added: 1, errors: 0 });
    expect(run.details.files[0].outcomes).toEqual({
      added: 1,
      heldBack: 1,
      unlisted: 1,
      inactive: 1,
    });
    expect(await rig.articles()).toMatchObject([{ pmid: '90000001', journalId: 'lancet' }]);
  });

  it('recovers held-back records as back issues when the scope widens', async () => {
    const rig = await pipelineRig();
    const held = [{ journal: LANCET, created: '2026-03-01', ...NOT_NEUROLOGICAL }];
    await rig.import(held);
    await rig.import(held, 'europepmc');
    expect(await recoverHeldBack(rig.context, ['lancet'])).toBe(0);
    await rig.editJournal('lancet', { scope: 'all' });
    expect(await recoverHeldBack(rig.context, ['lancet'])).toBe(1);
    expect(await rig.articles()).toMatchObject([{ sourceIds: BOTH, summaryStatus: 'ready' }]);
    expect(await rig.versions()).toMatchObject([{ quiet: 1, at: '2026-03-01T00:00:00.000Z' }]);
  });

  it('keeps an article whose later copy is not neurological', async () => {
    const rig = await pipelineRig();
    await rig.import([{ journal: LANCET }]);
    await rig.import([{ journal: LANCET, ...NOT_NEUROLOGICAL }]);
    expect(await rig.articles()).toMatchObject([
      { title: NOT_NEUROLOGICAL.title, mergedInto: null },
    ]);
  });

  it('still marks the retracted article of an inactive journal', async () => {
    const rig = await pipelineRig();
    await rig.import([{}]);
    await rig.editJournal('neurology', { active: false });
    await rig.import([{ types: [['D016441', 'Retracted Publication']] }]);
    expect(await rig.articles()).toMatchObject([{ retracted: 1, journalId: 'neurology' }]);
  });

  it('files records under a former, a new or a not yet listed NLM id with the same journal', async () => {
    const rig = await pipelineRig();
    await rig.editJournal('neurology', { nlmId: '9000001', formerNlmIds: ['0401060'] });
    await rig.import([
      { pmid: '90000001', journal: { ...UNLISTED, nlmId: '0401060' } },
      { pmid: '90000002', journal: { ...UNLISTED, nlmId: '9000001' } },
      { pmid: '90000003', journal: { ...UNLISTED, nlmId: '9000002', issn: '0028-3878' } },
    ]);
    expect((await rig.articles()).map((row) => row.journalId)).toEqual(Array(3).fill('neurology'));
  });
});
