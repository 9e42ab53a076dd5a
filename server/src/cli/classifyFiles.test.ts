import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { EDITOR } from '../../test/support/curating';
import { pubmedXml } from '../../test/support/pubmedXml';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder, testContext } from '../../test/support/testContext';
import { editVocabulary } from '../admin/editVocabulary';

function fileOf(records) {
  const path = join(temporaryFolder(), 'records.xml');
  writeFileSync(path, pubmedXml(records));
  return path;
}

const linesOf = (stdout) =>
  stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
const TRIAL = {
  pmid: '90000001',
  title: 'Thrombectomy for stroke: a randomised phase 3 trial',
  abstract: [],
};

it('prints a line for each record of each file, notices too, and creates no store', async () => {
  const folder = temporaryFolder();
  const notice = {
    pmid: '90000002',
    title: 'Correction',
    abstract: [],
    types: [['D016425', 'Published Erratum']],
  };
  const { code, stdout } = await runCli({ DIGEST_DATA_DIR: folder }, [
    'classify',
    fileOf([TRIAL]),
    fileOf([notice]),
  ]);
  expect(linesOf(stdout)).toMatchObject([
    {
      pmid: '90000001',
      neurological: true,
      topicIds: ['stroke', 'acute-reperfusion'],
      designId: 'rct',
      phaseId: 'phase-3',
    },
    {
      pmid: '90000002',
      neurological: false,
      topicIds: [],
      designId: null,
      phaseId: null,
      evidence: [],
    },
  ]);
  expect([code, readdirSync(folder)]).toEqual([0, []]);
});

it("follows the curator's catalog where there is a store", async () => {
  const context = await testContext();
  await editVocabulary(
    context,
    EDITOR,
    { group: 'topic', id: 'acute-reperfusion' },
    { active: false },
  );
  const { stdout } = await runCli(context.settings, ['classify', fileOf([TRIAL])]);
  expect(linesOf(stdout)[0].topicIds).toEqual(['stroke', 'stroke-general']);
});

it('names a file that it cannot read', async () => {
  const { code, stderr } = await runCli({ DIGEST_DATA_DIR: temporaryFolder() }, [
    'classify',
    'absent.xml',
  ]);
  expect([code, stderr]).toEqual([
    1,
    'neurodigest: Cannot read absent.xml: there is no such file\n',
  ]);
});
