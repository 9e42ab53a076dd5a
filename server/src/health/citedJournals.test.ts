import { expect, it } from 'vitest';
import { seedCatalog } from '../catalog/seedCatalog';
import { countCitations, readCitation } from './citedJournals';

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
  expect(readCitation(citation)).toEqual({ name, year });
});

it('counts recent references by journal, however its name is written', () => {
  const cite = (...journals) =>
    journals.map((journal) => `Aa B. A study of rest. ${journal};1:2-3.`);
  const articles = [
    {
      year: 2026,
      citations: cite('J Neurosci. 2024', 'J Neurosci. 2025', 'Annals of Neurology. 2024'),
    },
    {
      year: 2026,
      citations: cite('The Journal of Neuroscience. 2023', 'Neuroimage. 2025', 'Glia. 2001'),
    },
    { year: 2026, citations: ['Aa B. A handbook. 3rd ed. Town: Press; 2024.'] },
  ];
  expect(countCitations(articles, seedCatalog().journals)).toEqual({
    ...{ citingArticles: 3, recentReferences: 5, toListedJournals: 1 },
    unlisted: [
      { name: 'J Neurosci', references: 3, citingArticles: 2 },
      { name: 'Neuroimage', references: 1, citingArticles: 1 },
    ],
  });
});
