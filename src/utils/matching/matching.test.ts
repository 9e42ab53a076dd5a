import { describe, expect, it } from 'vitest';
import { createRule } from './rule';
import { selectionKey, toFilter, toInterest, toMutes, toSelection } from './selection';
import { expandTopics, publicTags } from './tags';

const option = (groupId, id, more = {}) => ({ id, groupId, parentId: null, active: true, ...more });

function catalogWith(changes = {}, added = []) {
  const options = [
    option('topic', 'stroke'),
    option('topic', 'bleed', { parentId: 'stroke' }),
    option('topic', 'clot', { parentId: 'stroke' }),
    option('topic', 'stroke-general', { parentId: 'stroke', general: true }),
    option('topic', 'sleep'),
    ...['rct', 'cohort', 'case'].map((id) => option('design', id)),
    ...added,
  ];
  return {
    options: options.map((entry) => ({ ...entry, ...changes[entry.id] })),
    journalSections: [
      { id: 'category:a', parentId: null },
      { id: 'field:a:x', parentId: 'category:a' },
      { id: 'category:b', parentId: null },
    ],
    journals: [
      { id: 'one', sectionId: 'field:a:x', active: true },
      { id: 'two', sectionId: 'category:b', active: true },
    ],
  };
}

const article = (tags, catalog) =>
  publicTags({ topicIds: [], designId: null, phaseId: null, journalId: 'one', ...tags }, catalog);

const fits = (tags, ticked, catalog = catalogWith()) =>
  createRule(toFilter(ticked), catalog)(article(tags, catalog), () => false).matches;

describe('a selection', () => {
  it('hides an article without a design once designs are narrowed, but not when all are ticked', () => {
    expect(fits({}, {})).toBe(true);
    expect(fits({}, { designIds: ['rct', 'cohort'] })).toBe(false);
    expect(fits({}, { designIds: ['rct', 'cohort', 'case'] })).toBe(true);
  });

  it('covers what a curator later adds beneath a ticked parent or category', () => {
    const catalog = catalogWith({}, [option('topic', 'vein', { parentId: 'stroke' })]);
    expect(fits({ topicIds: ['vein'] }, { topicIds: ['stroke'] }, catalog)).toBe(true);
    expect(fits({ journalId: 'one' }, { journalIds: ['category:a'] })).toBe(true);
    expect(fits({ journalId: 'two' }, { journalIds: ['category:a'] })).toBe(false);
  });

  it("keeps a topic's other articles when one subspecialty is unticked", () => {
    const ticked = { topicIds: ['clot', 'stroke-general'] };
    expect(fits({ topicIds: ['stroke'] }, ticked)).toBe(true);
    expect(fits({ topicIds: ['bleed'] }, ticked)).toBe(false);
  });

  it('does not widen when its only option, or the only one left out, is retired', () => {
    const catalog = catalogWith({ case: { active: false } });
    expect(fits({ designId: 'rct' }, { designIds: ['case'] }, catalog)).toBe(false);
    expect(fits({}, { designIds: ['rct', 'cohort'] }, catalog)).toBe(false);
  });

  it('follows a merged option, on the article and in the selection', () => {
    const catalog = catalogWith({ case: { mergedInto: 'cohort', active: false } });
    expect(fits({ designId: 'cohort' }, { designIds: ['case'] }, catalog)).toBe(true);
    expect(fits({ designId: 'case' }, { designIds: ['cohort'] }, catalog)).toBe(true);
  });

  it('names each group that keeps an article out', () => {
    const catalog = catalogWith();
    const ticked = toSelection({ topicIds: ['sleep'], designIds: ['rct'], journalIds: ['one'] });
    const verdict = createRule(toFilter(ticked), catalog)(article({}, catalog), () => false);
    expect(verdict.interests[0].excludedBy).toEqual(['topic', 'design']);
  });

  it('has a key that ignores order, but not the group of an id', () => {
    const key = (ticked) => selectionKey(toSelection(ticked));
    expect(key({ designIds: ['a', 'b'] })).toBe(key({ designIds: ['b', 'a'] }));
    expect(key({ designIds: ['preclinical'] })).not.toBe(key({ phaseIds: ['preclinical'] }));
  });
});

describe('a filter', () => {
  const catalog = catalogWith();
  const judge = (interests, muted, tags, words = []) =>
    createRule({ interests: interests.map(toInterest), muted: toMutes(muted) }, catalog)(
      article(tags, catalog),
      (term) => words.includes(term),
    );

  it('takes what any interest matches, and ANDs terms with the rest of theirs', () => {
    const interests = [{ designIds: ['rct'], terms: ['a', 'b'] }, { journalIds: ['two'] }];
    expect(judge(interests, {}, { journalId: 'two' }).matches).toBe(true);
    expect(judge(interests, {}, { designId: 'rct' }, ['b']).interests[0].terms).toEqual(['b']);
    expect(judge(interests, {}, { designId: 'rct' }).interests[0].excludedBy).toEqual(['term']);
    expect(judge(interests, {}, {}, ['a']).matches).toBe(false);
  });

  it('mutes only what positively has it, also when every option is muted', () => {
    const muted = { designIds: ['rct', 'cohort', 'case'], topicIds: ['stroke'], terms: ['mice'] };
    expect(judge([{}], muted, {}).matches).toBe(true);
    expect(
      judge([{ topicIds: ['bleed'] }], muted, { topicIds: ['bleed'] }, ['mice']),
    ).toMatchObject({
      matches: false,
      mutedBy: [
        { group: 'topic', value: 'stroke' },
        { group: 'term', value: 'mice' },
      ],
    });
  });
});

describe("an article's topics", () => {
  it('gain the parent, and General only when no active subspecialty fits', () => {
    expect(expandTopics(['bleed', 'sleep'], catalogWith())).toEqual(['stroke', 'bleed', 'sleep']);
    expect(expandTopics(['stroke'], catalogWith())).toEqual(['stroke', 'stroke-general']);
    const retired = catalogWith({ bleed: { active: false } });
    expect(expandTopics(['bleed'], retired)).toEqual(['stroke', 'bleed', 'stroke-general']);
  });

  it('follow a subspecialty that moved', () => {
    const moved = catalogWith({ bleed: { parentId: 'sleep' } });
    expect(expandTopics(['bleed'], moved)).toEqual(['sleep', 'bleed']);
  });
});
