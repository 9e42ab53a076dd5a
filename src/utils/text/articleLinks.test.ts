import fc from 'fast-check';
import { expect, test } from 'vitest';
import { articleLinks, isLibraryAddress, libraryLink } from './articleLinks';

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

const OPEN_URL =
  'url_ver=Z39.88-2004&rft_val_fmt=info%3Aofi%2Ffmt%3Akev%3Amtx%3Ajournal&rft_id=info%3Adoi%2F10.5555%2Fa%26b&rft_id=info%3Apmid%2F9';

test.each([
  ['/login?url=', '/login?url=https://doi.org/10.5555/a%26b'],
  ['/login', '/login?url=https://doi.org/10.5555/a%26b'],
  ['/login?url=$@', '/login?url=https://doi.org/10.5555/a%26b'],
  ['/login?qurl=', '/login?qurl=https%3A%2F%2Fdoi.org%2F10.5555%2Fa%2526b'],
  ['/redirector/x.org?url=', '/redirector/x.org?url=https%3A%2F%2Fdoi.org%2F10.5555%2Fa%2526b'],
  ['/libraries/7/{doi}', '/libraries/7/10.5555/a%26b'],
  ['/find?pmid={pmid}', '/find?pmid=9'],
  ['/sfx', `/sfx?${OPEN_URL}`],
  ['/sfx?', `/sfx?${OPEN_URL}`],
  ['/openurl?vid=7', `/openurl?vid=7&${OPEN_URL}`],
])('a library at %s leads to %s', (address, link) => {
  const origin = 'https://library.example.org';
  expect(isLibraryAddress(origin + address)).toBe(true);
  expect(libraryLink(origin + address, { ...NONE, doi: '10.5555/a&b', pmid: '9' })).toBe(
    origin + link,
  );
});

test('there is no library link without the identifier that it needs, or to anything but a site', () => {
  expect(libraryLink('https://example.org/{doi}', { ...NONE, pmid: '9' })).toBeNull();
  expect(libraryLink('https://example.org/sfx', { ...NONE, pmcid: 'PMC7' })).toBeNull();
  for (const text of ['javascript:alert(1)', 'example.org', 'https://', 'https://a.org/b c'])
    expect(isLibraryAddress(text), text).toBe(false);
});
