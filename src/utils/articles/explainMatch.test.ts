import { expect, test } from 'vitest';
import { testDetail } from '../../../test/testArticles';
import { testCatalog } from '../../../test/testCatalog';
import { toFilter, toInterest, toMutes } from '../matching/selection';
import { explainMatch } from './explainMatch';

const article = testDetail('1', {
  journalId: 'brain',
  title: 'Tenecteplase after a minor stroke',
  authors: ['Golla H'],
  topicIds: ['stroke', 'tia'],
  evidence: [
    { group: 'topic', id: 'tia', basis: 'mesh', detail: 'Ischemic Attack, Transient' },
    { group: 'design', id: 'rct', basis: 'model', detail: '' },
  ],
});
const explain = (selection, changes) =>
  explainMatch(
    article,
    { saved: toFilter(selection) },
    { catalog: testCatalog(changes), language: 'en' },
  ).groups;
const gist = (interests, muted = {}, temporary = null) => {
  const saved = {
    interests: interests.map((each, id) => toInterest({ id, ...each })),
    muted: toMutes(muted),
  };
  return explainMatch(article, { saved, temporary }, { catalog: testCatalog(), language: 'en' })
    .gist;
};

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
  expect(excluding.map(({ group, choices }) => [group, ...choices])).toEqual([
    ['topic'],
    ['phase'],
  ]);
});

test('a choice that was merged into another counts as that one', () => {
  const [topic] = explain({ topicIds: ['ich'] }, { ich: { mergedInto: 'tia' } });
  expect(topic.choices).toEqual(['TIA']);
});

const HEADACHE = { topicIds: ['headache'] };

test.each([
  [
    [{ topicIds: ['stroke'], terms: ['tenecteplase', 'tau'] }],
    {},
    'It matches “tenecteplase” · Stroke.',
  ],
  [[HEADACHE, { terms: ['"Golla H"'] }], {}, 'It matches your interest “Golla H”.'],
  [
    [{ name: 'Drugs', terms: ['alteplase', 'tenecteplase'] }, HEADACHE, { journalIds: ['brain'] }],
    {},
    'It matches your interests Drugs (by “tenecteplase”); Brain.',
  ],
  [[HEADACHE, { terms: ['tenecte'] }], {}, 'Not in your feed: it matches none of your interests.'],
  [[{}], { topicIds: ['stroke'] }, 'Not in your feed, because you muted Stroke.'],
])('names the interest, term or mute for %j less %j', (interests, muted, words) => {
  expect(gist(interests, muted)).toBe(words);
});

test('credits a temporary filter with what only it lets in', () => {
  expect(gist([HEADACHE], {}, toFilter())).toBe('Listed by your temporary filter.');
});
