import { describe, expect, it } from 'vitest';
import { testCatalog } from '../../../test/testCatalog';
import { toFilter, toInterest, toMutes, toSelection } from '../matching/selection';
import { describeFilter, describeSelection, interestName } from './describeSelection';

const summary = (selection, changes = {}, language = 'en') =>
  describeSelection(toSelection(selection), testCatalog(changes), language);

describe('the summary of a selection', () => {
  it.each([
    [{}, 'All topics · All journals'],
    [
      { topicIds: ['epilepsy', 'stroke'], designIds: ['rct'] },
      'Epilepsy, Stroke · RCT · All journals',
    ],
    [{ topicIds: ['tia', 'sudep', 'ich'] }, 'TIA, SUDEP +1 · All journals'],
    [{ topicIds: ['stroke', 'tia'] }, 'Stroke · All journals'],
    [{ topicIds: ['stroke-general'] }, 'Stroke (general) · All journals'],
    [{ journalIds: ['category:neurology', 'bmj'] }, 'All topics · Neurology (journals), BMJ'],
    [
      { designIds: ['rct', 'guideline', 'cohort', 'protocol'] },
      'All topics · All designs except Editorial · All journals',
    ],
  ])('reads %j as "%s"', (selection, words) => {
    expect(summary(selection)).toBe(words);
  });

  it('follows the language', () => {
    expect(summary({ topicIds: ['stroke'] }, {}, 'es')).toBe('Ictus · Todas las revistas');
  });

  it('never folds a retired, merged or dropped choice into "+2"', () => {
    const selection = { topicIds: ['headache', 'ich', 'sudep', 'tia'], journalIds: ['bmj'] };
    const changes = {
      tia: { active: false },
      sudep: { active: false, mergedInto: 'epilepsy' },
      bmj: { active: false },
    };
    expect(summary(selection, changes)).toBe(
      'SUDEP (now part of Epilepsy), TIA (retired) +2 · BMJ (no longer read)',
    );
  });

  it('marks a field whose last journal is no longer read', () => {
    expect(
      summary({ journalIds: ['field:neurology:epilepsy'] }, { seizure: { active: false } }),
    ).toBe('All topics · Epileptology (journals) (no longer read)');
  });
});

describe('the name of an interest', () => {
  it.each([
    [{}, 'Every article'],
    [{ journalIds: ['lancet', 'bmj'] }, 'The Lancet, BMJ'],
    [
      { topicIds: ['stroke'], terms: ['tenecteplase', '"Golla H"'] },
      '“tenecteplase”, “Golla H” · Stroke',
    ],
    [{ designIds: ['guideline', 'rct'] }, 'Practice-changing only'],
    [{ designIds: ['rct'], name: 'Trials' }, 'Trials'],
  ])('is made of %j', (lists, name) => {
    expect(interestName(toInterest(lists), testCatalog(), 'en')).toBe(name);
  });

  it('gives way to a count in the summary of several, which also names the mutes', () => {
    const filter = toFilter({}, toMutes({ designIds: ['cohort'], terms: ['mouse'] }));
    filter.interests.push(toInterest({ id: 'b' }));
    expect(describeFilter(filter, testCatalog(), 'en')).toBe(
      '2 interests · Muted: Cohort, “mouse”',
    );
  });
});
