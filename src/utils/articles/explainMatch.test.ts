import { expect, test } from 'vitest';
import { testDetail } from '../../../test/testArticles';
import { testCatalog } from '../../../test/testCatalog';
import { toSelection } from '../matching/selection';
import { explainMatch } from './explainMatch';

const article = testDetail('1', {
  journalId: 'brain',
  topicIds: ['stroke', 'tia'],
  evidence: [
    { group: 'topic', id: 'tia', basis: 'mesh', detail: 'Ischemic Attack, Transient' },
    { group: 'design', id: 'rct', basis: 'model', detail: '' },
  ],
});
const explain = (selection, changes) =>
  explainMatch(article, toSelection(selection), testCatalog(changes), 'en');

test('names the choices that matched, a ticked parent or section included', () => {
  const groups = explain({ topicIds: ['stroke', 'headache'], journalIds: ['category:neurology'] });
  expect(groups.map(({ verdict, choices }) => [verdict, ...choices])).toEqual([
    ['matched', 'Stroke'],
    ['notNarrowed'],
    ['notNarrowed'],
    ['matched', 'Neurology'],
  ]);
});

test('says what each tag rests on', () => {
  const [topic, design] = explain({});
  expect(topic.tags).toEqual([
    { label: 'TIA', grounds: [{ basis: 'mesh', details: ['Ischemic Attack, Transient'] }] },
  ]);
  expect(design.tags[0].grounds).toEqual([{ basis: 'model', details: [] }]);
});

test('names each group that keeps an article out, also for having no value', () => {
  const groups = explain({ topicIds: ['ich'], designIds: ['rct'], phaseIds: ['phase-3'] });
  const excluding = groups.filter(({ verdict }) => verdict === 'excluded');
  expect(excluding.map(({ kind, choices }) => [kind, ...choices])).toEqual([['topic'], ['phase']]);
});

test('a choice that was merged into another counts as that one', () => {
  const [topic] = explain({ topicIds: ['ich'] }, { ich: { mergedInto: 'tia' } });
  expect(topic.choices).toEqual(['TIA']);
});
