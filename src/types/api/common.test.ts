import { expect, it } from 'vitest';
import { testDetail, testSummary } from '../../../test/testArticles';
import { articleDetailSchema } from './articles';

const routes = Object.values(import.meta.glob(['./*.ts', '!./*.test.ts'], { eager: true }))
  .flatMap(Object.values)
  .filter((route) => route.response && route.access !== 'curator');

/** The places in a schema where a value that it does not list fails the whole reply. */
function closedPlaces({ def }, path) {
  // A codec leaves out the items that it cannot read.
  if (def.type === 'catch' || def.reverseTransform) return [];
  if (def.type === 'enum' || def.type === 'literal' || def.catchall?.def.type === 'never')
    return [path];
  const { shape = {}, options = [], element, innerType, keyType, valueType } = def;
  return [
    ...Object.entries(shape).flatMap(([name, field]) => closedPlaces(field, `${path}.${name}`)),
    ...[...options, element, innerType, keyType, valueType].flatMap((inner) =>
      inner ? closedPlaces(inner, path) : [],
    ),
  ];
}

it('has no reply to the app that fails on a value which a later server adds', () => {
  expect(routes.length).toBeGreaterThan(15);
  expect(routes.flatMap(({ response, path }) => closedPlaces(response, path))).toEqual([]);
});

it('reads an article with a source, a language and a group that it does not know', () => {
  const summaries = { en: testSummary('en') };
  const later = testDetail('1', {
    sourceIds: ['pubmed', 'medrxiv'],
    summaries: { ...summaries, de: testSummary('de') },
    evidence: [{ group: 'age', id: 'children', basis: 'registry', detail: '' }],
  });
  expect(articleDetailSchema.parse(later)).toMatchObject({
    sourceIds: ['pubmed'],
    summaries,
    evidence: [],
  });
});
