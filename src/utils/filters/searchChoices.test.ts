import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { seedCatalog } from '../../../server/src/catalog/seed/parseSeed';
import { groupsOf } from '../matching/selection';
import { buildBrowseRows, buildFoundRows } from './buildChooserRows';
import { offerChoices, withDescendants } from './offerChoices';
import { optionLabel } from './optionLabels';
import { indexChoices, searchChoices } from './searchChoices';

const catalog = seedCatalog();
const offer = offerChoices(catalog);
const roots = groupsOf(catalog).flatMap(offer.rootsOf);
const index = indexChoices(roots, catalog);

const choicesIn = (rows) => rows.flatMap((row) => row.choices ?? row.choice ?? []);
const layout = (groups) => ({ of: 'selection', groups, startingPoints: false });
const rowsFor = (query, groups = groupsOf(catalog)) =>
  buildFoundRows(offer, layout(groups), new Set(), { query, hits: searchChoices(index, query) });
const found = (query) => choicesIn(rowsFor(query)).map(({ id }) => id);

describe('searching the shipped catalog', () => {
  it.each([
    ['beroerte', 'stroke'],
    ['ICTUS', 'stroke'],
    ['MS', 'ms-neuroimmunology'],
    ['epilépsia', 'epilepsy'],
    ['rct', 'rct'],
    ['RCTs', 'rct'],
    ['RCT’s', 'rct'],
    ['guidelines', 'guideline'],
    ['richtlijnen', 'guideline'],
    ['ensayos clínicos', 'rct'],
    ['revisiones sistemáticas', 'systematic-review'],
    ['meta-analyses', 'meta-analysis'],
    ['case reports', 'case-report'],
    ['phase 3', 'phase-3'],
    ['neurooncology', 'neuro-oncology'],
  ])('puts the right choice first for "%s"', (query, id) => {
    expect(found(query)[0]).toBe(id);
  });

  it.each([
    ['guillain barre', 'immune-neuropathies'],
    ['parkinsons', 'parkinsons-disease'],
    ['schudding', 'concussion'],
    ['  N. Engl. J. Med ', 'n-engl-j-med'],
    ['1474-4422', 'lancet-neurol'],
    ['tPA', 'acute-reperfusion'],
    ['t-PA', 'acute-reperfusion'],
    ['mouse', 'preclinical'],
    ['Muscle and Nerve', 'muscle-nerve'],
    ['Alzheimer’s and Dementia', 'alzheimers-dement'],
    ['the journal of headache & pain', 'j-headache-pain'],
    ['hersenbloedingen', 'intracerebral-haemorrhage'],
    ['subarachnoid hemorrhages', 'subarachnoid-haemorrhage'],
  ])('finds "%s"', (query, id) => {
    expect(found(query)).toContain(id);
  });

  it('keeps a hit under its group, category and field', () => {
    expect(rowsFor('JNNP')[0]).toMatchObject({ type: 'heading', group: 'journal' });
    expect(found('JNNP')).toEqual([
      'category:neurology',
      'field:neurology:general-neurology',
      'j-neurol-neurosurg-psychiatry',
    ]);
  });

  it('does not find a short abbreviation inside a word', () => {
    expect(found('MS')).not.toContain('subarachnoid-haemorrhage');
  });

  it('offers what no option is called as a term', () => {
    expect(rowsFor(' orvenamate ')).toMatchObject([{ term: 'orvenamate', alone: true }]);
    expect(rowsFor('tenecteplase').at(-1)).toMatchObject({ term: 'tenecteplase', alone: false });
    expect(rowsFor('RCTs').map(({ type }) => type)).not.toContain('soughtTerm');
  });

  it('takes spaces for no query, and punctuation for one that finds nothing', () => {
    expect(searchChoices(index, '  ')).toBeNull();
    expect(found('(.*[')).toEqual([]);
  });

  it('finds every choice by its label in each language, in rows with keys of their own', () => {
    const choices = fc.constantFrom(...withDescendants(roots));
    fc.assert(
      fc.property(choices, fc.constantFrom('nl', 'en', 'es'), (choice, language) => {
        const rows = rowsFor(optionLabel(catalog, choice.group, choice.id, language).toUpperCase());
        expect(choicesIn(rows).includes(choice)).toBe(true);
        expect(new Set(rows.map(({ key }) => key)).size).toBe(rows.length);
      }),
    );
  });
});

describe('browsing', () => {
  it('builds nothing for a closed section, and each choice once when all are open', () => {
    expect(
      choicesIn(buildBrowseRows(offer, layout(['journal']), new Set(['journal']))),
    ).toHaveLength(3);
    const all = withDescendants(offer.rootsOf('journal'));
    const open = new Set(all.map(({ id }) => `journal/${id}`));
    const shown = choicesIn(buildBrowseRows(offer, layout(['journal']), open.add('journal')));
    expect(shown.map(({ id }) => id)).toEqual(all.map(({ id }) => id));
  });
});
