import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { combineCopies, mergeRecords } from './mergeRecords';
import { Publications, recordKey } from './publications';

const text = (words) => [{ label: null, category: null, text: words }];
const heading = (name) => [{ ui: null, name, major: true, qualifiers: [] }];
const types = (name) => [{ ui: null, name }];

const record = (changes) => ({
  source: 'pubmed',
  key: changes.pmid ?? changes.pmcid ?? changes.doi,
  pmid: null,
  pmcid: null,
  doi: null,
  title: 'A title',
  authors: [],
  journal: { nlmId: '0401060', issns: [], title: 'Neurology' },
  journalId: 'neurology',
  pubDate: '2026-03-01',
  pubDatePrecision: 'day',
  enteredOn: null,
  revisedOn: null,
  abstract: [],
  copyright: null,
  publicationTypes: [],
  mesh: [],
  keywords: [],
  freeFullText: false,
  corrections: [],
  notice: null,
  ...changes,
});
const european = (changes) => record({ source: 'europepmc', ...changes });

function grouped(records) {
  const publications = new Publications([], []);
  for (const one of records) publications.add(one);
  return publications.touched();
}
const keysOf = (records) =>
  grouped(records)
    .map((publication) => publication.records.map(recordKey).sort().join(', '))
    .sort();

describe('sorting records into publications', () => {
  it('joins by DOI, by PMID and by PMCID', () => {
    expect(
      keysOf([
        record({ pmid: '1', doi: 'a' }),
        record({ pmid: '2' }),
        record({ pmid: '3', pmcid: 'PMC3' }),
        european({ doi: 'a' }),
        european({ pmid: '2' }),
        european({ pmcid: 'PMC3' }),
      ]),
    ).toEqual(['europepmc 2, pubmed 2', 'europepmc PMC3, pubmed 3', 'europepmc a, pubmed 1']);
  });

  it('never matches missing ids with each other', () => {
    expect(keysOf([european({ pmcid: 'PMC1' }), european({ pmcid: 'PMC2' })])).toHaveLength(2);
  });

  it('lets the PMCID choose between two PMIDs that share a DOI', () => {
    expect(
      keysOf([
        record({ pmid: '1', doi: 'a' }),
        record({ pmid: '2', doi: 'a', pmcid: 'PMC2' }),
        european({ doi: 'a', pmcid: 'PMC2' }),
      ]),
    ).toEqual(['europepmc PMC2, pubmed 2', 'pubmed 1']);
  });

  it('takes a record out of a publication when it gains another PMID', () => {
    expect(
      keysOf([
        record({ pmid: '1', doi: 'a' }),
        european({ key: 'x', doi: 'a' }),
        european({ key: 'x', doi: 'a', pmid: '2' }),
      ]),
    ).toEqual(['europepmc x', 'pubmed 1']);
  });

  it('keeps every record once, and never two PMIDs together, whatever ids they share', () => {
    const id = fc.constantFrom(null, '1', '2', '3');
    const anyRecord = fc.record({
      key: fc.constantFrom(...'abcdef'),
      pmid: id,
      doi: id,
      pmcid: id,
    });
    fc.assert(
      fc.property(fc.array(anyRecord), (ids) => {
        const publications = grouped(ids.map(european));
        const keys = publications.flatMap(({ records }) => records.map(({ key }) => key));
        expect(keys.sort()).toEqual([...new Set(ids.map(({ key }) => key))].sort());
        for (const { records } of publications) {
          expect(new Set(records.flatMap(({ pmid }) => pmid ?? [])).size).toBeLessThan(2);
        }
      }),
    );
  });
});

describe('merging', () => {
  it('prefers PubMed, and fills what it lacks from Europe PMC', () => {
    const merged = mergeRecords([
      european({
        pmid: '1',
        pmcid: 'PMC1',
        title: 'Theirs',
        abstract: text('Theirs'),
        mesh: heading('Stroke'),
        publicationTypes: types('Randomized Controlled Trial'),
        corrections: ['retraction'],
      }),
      record({
        pmid: '1',
        title: 'Ours',
        abstract: text('Ours'),
        publicationTypes: types('Letter'),
      }),
    ]);
    expect(merged).toMatchObject({
      title: 'Ours',
      abstract: text('Ours'),
      pmcid: 'PMC1',
      mesh: heading('Stroke'),
      publicationTypes: types('Randomized Controlled Trial'),
      corrections: ['retraction'],
    });
  });

  it.each(['2026-03-01', '2026-03-05', null])(
    'keeps MeSH, abstract and retraction against a bare copy revised on %s',
    (revisedOn) => {
      const rich = { mesh: heading('Stroke'), abstract: text('Text'), corrections: ['retraction'] };
      const kept = record({ pmid: '1', revisedOn: '2026-03-05', ...rich });
      expect(combineCopies(kept, record({ pmid: '1', revisedOn }))).toMatchObject(rich);
    },
  );

  it('takes a second change of the same day', () => {
    const copy = (title) => record({ pmid: '1', revisedOn: '2026-03-05', title });
    expect(combineCopies(copy('First'), copy('Second')).title).toBe('Second');
  });

  it('gives the same result in any order of arrival', () => {
    const maybe = (make) => fc.constantFrom([], make('one'), make('other'));
    const copy = fc.record({
      work: fc.integer({ min: 1, max: 3 }),
      form: fc.constantFrom('pubmed', 'med', 'pmc'),
      hasDoi: fc.boolean(),
      hasPmcid: fc.boolean(),
      title: fc.constantFrom('Early', 'Final'),
      abstract: maybe(text),
      mesh: maybe(heading),
      publicationTypes: maybe(types),
      corrections: fc.subarray(['erratum', 'retraction']),
    });
    const toRecord = ({ work, form, hasDoi, hasPmcid, ...content }, day) =>
      record({
        ...content,
        source: form === 'pubmed' ? 'pubmed' : 'europepmc',
        key: `${form}${work}`,
        pmid: form === 'pmc' ? null : String(work),
        doi: hasDoi ? `doi${work}` : null,
        pmcid: hasPmcid || form === 'pmc' ? `PMC${work}` : null,
        revisedOn: `2026-03-${10 + day}`,
      });
    const twoOrders = fc.array(copy, { maxLength: 15, size: 'max' }).chain((copies) => {
      const records = copies.map(toRecord);
      const shuffled = fc.shuffledSubarray(records, { minLength: records.length });
      return fc.tuple(fc.constant(records), shuffled);
    });
    const outcome = (records) =>
      grouped(records)
        .map((publication) => mergeRecords(publication.records))
        .sort((a, b) => a.key.localeCompare(b.key));
    fc.assert(
      fc.property(twoOrders, ([one, other]) => {
        expect(outcome(other)).toEqual(outcome(one));
      }),
      { numRuns: 500 },
    );
  });
});
