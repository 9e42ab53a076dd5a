import fc from 'fast-check';
import { expect, it } from 'vitest';
import { agreesWith, applyEdit, editsBetween, toChoices } from './choices';
import { mergeEdits } from './mergeEdits';
import { toInterest } from './selection';

const now = 1e9;
const id = fc.constantFrom('_first', 'a', 'b', 'c');
const word = fc.constantFrom('x', 'y', 'z');
const anyEdit = fc.oneof(
  fc.record({
    kind: fc.constant('interest'),
    interest: fc.record({ id, topicIds: fc.array(word), terms: fc.array(word) }).map(toInterest),
  }),
  fc.record({ kind: fc.constant('removeInterest'), id }),
  fc.record({
    kind: fc.constant('mute'),
    group: fc.constantFrom('topic', 'term'),
    value: word,
    muted: fc.boolean(),
  }),
  fc.record({ kind: fc.constant('locale'), locale: fc.constantFrom('en', 'nl', 'es') }),
  fc.record({ kind: fc.constant('notify'), notifyEnabled: fc.boolean() }),
);
const blank = { choices: toChoices(), times: {} };

it('ends as if all edits were made on one device, however late or often devices report them', () => {
  const made = fc.record({
    edit: anyEdit,
    device: fc.nat(3),
    arrivals: fc.array(fc.nat(), { minLength: 1, maxLength: 2 }),
  });
  fc.assert(
    fc.property(fc.array(made, { maxLength: 30, size: 'max' }), (history) => {
      const merged = history
        .flatMap(({ edit, device, arrivals }, at) =>
          arrivals.map((arrival) => ({
            arrival,
            edit,
            at,
            device: { id: `${device}`, at: at - device * 7 },
          })),
        )
        .sort((a, b) => a.arrival - b.arrival)
        .reduce((standing, edit) => mergeEdits(standing, [edit], { now }), blank);
      const inOrder = history.map(({ edit }) => edit).reduce(applyEdit, blank.choices);
      expect(editsBetween(merged.choices, inOrder)).toEqual([]);
    }),
  );
});

it('finds the edits between any two sets of choices', () => {
  const choices = fc.array(anyEdit).map((edits) => edits.reduce(applyEdit, blank.choices));
  fc.assert(
    fc.property(choices, choices, anyEdit, (before, after, probe) => {
      const reached = editsBetween(before, after).reduce(applyEdit, before);
      expect(agreesWith(reached, probe)).toBe(agreesWith(after, probe));
      expect(editsBetween(reached, after)).toEqual([]);
    }),
  );
});

it('keeps few removals, and still lets no older edit bring one back', () => {
  const removals = Array.from({ length: 500 }, (_, at) => ({
    edit: { kind: 'removeInterest', id: `i${at}` },
    at: at + 10,
  }));
  const merged = mergeEdits(blank, removals, { now });
  expect(Object.keys(merged.times)).toHaveLength(201);
  const edit = { kind: 'interest', interest: toInterest({ id: 'i0' }) };
  const { outcomes } = mergeEdits(
    merged,
    [
      { edit, at: 5 },
      { edit, at: 600 },
    ],
    { now },
  );
  expect(outcomes.map(({ result }) => result)).toEqual(['overruled', 'applied']);
});
