import fc from 'fast-check';
import { expect, test } from 'vitest';
import { articleLinks } from './articleLinks';

const NONE = { doi: null, pmid: null, pmcid: null };
const original = (ids) => articleLinks({ ...NONE, ...ids })[0]?.url;

test('the original is the DOI page, or else the index page', () => {
  expect(original({ doi: '10.5555/a.1', pmid: '9' })).toBe('https://doi.org/10.5555/a.1');
  expect(original({ pmid: '9', pmcid: 'PMC7' })).toBe('https://pubmed.ncbi.nlm.nih.gov/9/');
  expect(original({ pmcid: 'PMC7' })).toBe('https://pmc.ncbi.nlm.nih.gov/articles/PMC7/');
  expect(original({})).toBeUndefined();
});

test('any DOI reaches doi.org whole', () => {
  const piece = fc.oneof(
    fc.constantFrom('/', '..', '#', '?', '%2e', '<1>', '\\', '@'),
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(piece), (pieces) => {
      const doi = `10.5555/${pieces.join('')}`;
      const { origin, pathname } = new URL(original({ doi }));
      expect([origin, decodeURIComponent(pathname)]).toEqual(['https://doi.org', `/${doi}`]);
    }),
  );
});
