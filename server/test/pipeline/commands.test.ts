import { writeFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { LANCET } from '../support/inventedRecords';
import { IMPATIENT, NOT_NEUROLOGICAL, pipelineRig, RCT, recordFile } from '../support/pipelineRig';
import { pubmedXml } from '../support/pubmedXml';
import { runCli } from '../support/runCli';

async function commandRig(records = [], settings = {}) {
  const rig = await pipelineRig(records, settings);
  return { ...rig, command: (...args) => runCli(rig.context.settings, args) };
}

describe('neurodigest run', () => {
  it('prints only the run on standard output, and progress on standard error', async () => {
    const { command } = await commandRig([{}]);
    const { code, stdout, stderr } = await command('run', '--json');
    expect(code).toBe(0);
    expect(JSON.parse(stdout)).toMatchObject({ state: 'done', fetched: 2, added: 1, errors: 0 });
    expect(stderr).toContain('Searching PubMed');
  });

  it('names the causes and exits non-zero when both sources are down', async () => {
    const { command, sources } = await commandRig([], IMPATIENT);
    sources.faults = { pubmed: '503', europepmc: '503' };
    const { code, stdout, stderr } = await command('run', '--json');
    expect([code, JSON.parse(stdout).state]).toEqual([1, 'failed']);
    expect(stderr).toMatch(/neurodigest: PubMed.*503; Europe PMC.*503\n$/);
  });

  it('refuses a number of days that is none', async () => {
    const { command } = await commandRig();
    expect(await command('run', '--days', '-3')).toMatchObject({
      code: 1,
      stderr: expect.stringContaining('whole number'),
    });
  });
});

describe('neurodigest import', () => {
  it('says what it skipped, names a bad file, and reads the good ones', async () => {
    const { command, articles } = await commandRig();
    const bad = recordFile([]);
    writeFileSync(bad, pubmedXml([{}]).slice(0, 300));
    const good = recordFile([
      {},
      { pmid: '90000002', journal: { nlmId: '101285081', title: 'PloS one' } },
    ]);
    const { code, stdout, stderr } = await command('import', bad, good);
    expect(code).toBe(1);
    expect(stdout).toContain('1 skipped as the journal is not on the list');
    expect(stderr).toContain(`neurodigest: Cannot read ${bad}: `);
    expect(await articles()).toMatchObject([{ summaryStatus: 'ready', searchIndexed: 1 }]);
  });
});

describe('neurodigest reclassify', () => {
  it('shows the changes, makes them unless it is a dry run, and leaves corrections', async () => {
    const rig = await commandRig();
    await rig.import([
      { pmid: '90000001', types: RCT },
      { pmid: '90000002', types: RCT },
      { pmid: '90000003', journal: LANCET, ...NOT_NEUROLOGICAL },
    ]);
    const corrected = await rig.command('articles', 'correct', 'pmid:90000002', '--design', 'none');
    expect(corrected.stdout).toContain('design none');
    // As an older rule would have left it.
    await rig.context.store.write((tx) =>
      tx.updateTable('articles').set({ designId: 'cohort' }).where('id', '=', 1).execute(),
    );
    await rig.editJournal('lancet', { scope: 'all' });
    const before = [await rig.articles(), await rig.versions()];

    const { stdout } = await rig.command('reclassify', '--dry-run');
    expect(stdout).toMatch(/Article 1 \(PMID 90000001\).*\n.*design cohort.*\n.*design rct/);
    expect(stdout).toContain('3 reviewed: would be 1 retagged, 1 recovered');
    expect([await rig.articles(), await rig.versions()]).toEqual(before);

    expect((await rig.command('reclassify')).stdout).toContain('1 retagged, 1 recovered');
    expect(await rig.articles()).toMatchObject([
      { designId: 'rct' },
      before[0][1],
      { summaryStatus: 'ready' },
    ]);
    expect((await rig.versions()).slice(before[1].length)).toMatchObject([
      { articleId: 1, quiet: 0, runId: null },
      { articleId: 3, quiet: 1, runId: null },
    ]);
    expect((await rig.command('reclassify')).stdout).toBe('3 reviewed: 0 retagged, 0 recovered\n');
  });
});
