import { expect, it } from 'vitest';
import { LANCET } from '../../test/support/inventedRecords';
import { NOT_NEUROLOGICAL, pipelineRig } from '../../test/support/pipelineRig';
import { runCli } from '../../test/support/runCli';
import { reclassify } from '../pipeline/reclassify';
import { readReference } from '../sources/references';
import { citationReport } from './citedJournals';

it.each([
  [
    'Aa B, Cc D. A trial of rest. J Neurosci. 2021;12(1):267. doi: 10.5555/x.2019.1',
    'J Neurosci',
    2021,
  ],
  ['Aa B, et al. Is rest useful? Sci Rep 2019;8:900–909', 'Sci Rep', 2019],
  [
    'Aa, B. & Cc, D. Rest in 2 cohorts. Nat. Rev. Immunol. 17, 661–663 (2014).',
    'Nat Rev Immunol',
    2014,
  ],
  ['Aa, B. (2020). On rest. Brain Sciences, 27, 626-631.', 'Brain Sciences', 2020],
  ['Glia. 2013 Aug;16(8):1077-84', 'Glia', 2013],
])('reads the journal and year of %s', (citation, name, year) => {
  expect(readReference(citation)).toEqual({ name, year });
});

it("counts the articles' recent references by journal, however its name is written", async () => {
  const citing = (pmid, ...journals) => ({
    ...{ pmid, published: '2026-03-01' },
    citations: journals.map((journal) => `Aa B. A study of rest. ${journal};1:2-3.`),
  });
  const rig = await pipelineRig();
  await rig.import([
    citing('90000001', 'J Neurosci. 2024', 'J Neurosci. 2025', 'The Lancet. 2024'),
    citing('90000002', 'The Journal of Neuroscience. 2023', 'Neuroimage. 2025', 'Glia. 2001'),
    { pmid: '90000003', citations: ['Aa B. A handbook. 3rd ed. Town: Press; 2024.'] },
    { ...citing('90000004', 'Breast. 2025'), ...NOT_NEUROLOGICAL, journal: LANCET },
  ]);
  await reclassify(rig.context);
  await rig.import([{ pmid: '90000001', pmcid: 'PMC9000001' }], 'europepmc');
  expect(await citationReport(rig.context)).toEqual({
    ...{ citingArticles: 2, recentReferences: 5, toListedJournals: 1 },
    unlisted: [
      { name: 'J Neurosci', references: 3, citingArticles: 2 },
      { name: 'Neuroimage', references: 1, citingArticles: 1 },
    ],
  });
  const { stdout } = await runCli(rig.context.settings, ['journals', 'cited', '--limit', '1']);
  expect(stdout).toMatch(/J Neurosci +3 +2\n+20% of 5 recent references/);
});
