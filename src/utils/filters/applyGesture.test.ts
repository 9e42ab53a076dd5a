import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testCatalog } from '../../../test/testCatalog';
import { GROUP_KINDS } from '../../types/api/selection';
import { acceptedIds } from '../matching/criteria';
import { SELECTION_FIELDS, toSelection } from '../matching/selection';
import { applyGesture } from './applyGesture';
import { ancestorsOf, leavesOf, offerChoices, withDescendants } from './offerChoices';
import { ticksOf, tickState } from './ticks';

function chooser(start = {}, catalog = testCatalog()) {
  const offer = offerChoices(catalog, toSelection(start));
  const choices = GROUP_KINDS.flatMap((kind) => withDescendants(offer.roots[kind]));
  const find = (id) => choices.find((choice) => choice.id === id);
  const self = {
    draft: { selection: toSelection(start), leavingOut: [], remark: null },
    choices,
    perform: (gesture) => (self.draft = applyGesture(self.draft, gesture, offer)).selection,
    tap: (...ids) => ids.map((id) => self.perform({ type: 'toggle', choice: find(id) })).at(-1),
    state(id) {
      const { kind } = find(id);
      const { selection, leavingOut } = self.draft;
      return tickState(find(id), ticksOf(selection, offer, kind, leavingOut.includes(kind)));
    },
  };
  return self;
}

describe('ticking', () => {
  it('narrows to the first choice, and says so when the last one goes', () => {
    const c = chooser();
    expect(c.tap('rct').designIds).toEqual(['rct']);
    expect(c.tap('rct').designIds).toEqual([]);
    expect(c.draft.remark).toMatchObject({ type: 'backToAll', kind: 'design' });
    expect(c.perform({ type: 'undo' }).designIds).toEqual(['rct']);
  });

  it('stores a field only when the field is ticked, however few journals it has', () => {
    const c = chooser();
    expect(c.tap('seizure').journalIds).toEqual(['seizure']);
    expect(c.tap('brain', 'jnnp').journalIds).toEqual(['seizure', 'brain', 'jnnp']);
    expect(c.state('field:neurology:epilepsy')).toBe('mixed');
    expect(c.tap('field:neurology:epilepsy', 'field:neurology:general').journalIds).toEqual([
      'field:neurology:epilepsy',
      'field:neurology:general',
    ]);
    expect(c.tap('category:neurology').journalIds).toEqual(['category:neurology']);
  });

  it('stores a topic in place of all its subspecialties and General', () => {
    expect(chooser().tap('sudep', 'epilepsy-general').topicIds).toEqual(['epilepsy']);
  });

  it('leaves the siblings, General among them, when one child is unticked', () => {
    expect(chooser().tap('stroke', 'tia').topicIds).toEqual(['ich', 'stroke-general']);
    expect(chooser().tap('category:neurology', 'brain').journalIds.toSorted()).toEqual([
      'field:neurology:epilepsy',
      'jnnp',
    ]);
  });

  it('saves everything ticked as empty, and keeps the boxes ticked', () => {
    const c = chooser();
    expect(c.tap('phase-2', 'phase-3').phaseIds).toEqual([]);
    expect(c.state('phase-3')).toBe(true);
    expect(c.tap('phase-2').phaseIds).toEqual(['phase-3']);
  });

  it('leaves one out in two taps, and narrows nothing until the second', () => {
    const c = chooser();
    expect(c.perform({ type: 'leaveSomeOut', kind: 'design' }).designIds).toEqual([]);
    expect(c.tap('editorial').designIds).toEqual(['rct', 'guideline', 'cohort', 'protocol']);
  });

  it('keeps a retired or unknown id until the reader removes it', () => {
    const c = chooser({ topicIds: ['tia', 'newer'] }, testCatalog({ tia: { active: false } }));
    expect(c.tap('epilepsy').topicIds).toEqual(['tia', 'newer', 'epilepsy']);
    c.perform({ type: 'remove', kind: 'topic', id: 'newer' });
    expect(c.perform({ type: 'remove', kind: 'topic', id: 'tia' }).topicIds).toEqual(['epilepsy']);
  });

  it('offers nothing retired that the reader does not have, nor a field left without journals', () => {
    const retired = { active: false };
    const { choices } = chooser({}, testCatalog({ tia: retired, seizure: retired }));
    const ids = choices.map(({ id }) => id);
    expect(ids.filter((id) => /tia|seizure|:epilepsy/.test(id))).toEqual([]);
    expect(ids).toContain('ich');
  });

  it('shows a merged option ticked under its new name', () => {
    const catalog = testCatalog({ tia: { active: false, mergedInto: 'ich' } });
    const c = chooser({ topicIds: ['tia', 'headache'] }, catalog);
    expect(c.state('ich')).toBe(true);
    expect(c.tap('ich').topicIds).toEqual(['headache']);
  });

  it('shows what the matching rule accepts, in the fewest ids, after any taps', () => {
    const catalog = testCatalog();
    const ids = chooser().choices.map(({ id }) => id);
    fc.assert(
      fc.property(fc.array(fc.constantFrom(...ids), { maxLength: 25 }), (taps) => {
        const c = chooser({}, catalog);
        const [model, tapped] = [new Set(), new Set()];
        for (const id of taps) {
          const choice = c.choices.find((each) => each.id === id);
          const whole = c.state(id) === true;
          tapped.add(id);
          leavesOf(choice).forEach((leaf) => (whole ? model.delete(leaf) : model.add(leaf)));
          const stored = c.tap(id)[SELECTION_FIELDS[choice.kind]];
          const accepted = acceptedIds(stored, catalog, choice.kind);
          for (const other of c.choices.filter(({ kind }) => kind === choice.kind)) {
            const ticked = leavesOf(other).filter((leaf) => model.has(leaf)).length;
            const state = c.state(other.id);
            expect(state !== false).toBe(ticked > 0);
            if (accepted) expect(accepted.has(other.id)).toBe(state === true);
            if (state === true && other.kind === 'journal') {
              expect([other, ...ancestorsOf(other)].some((it) => tapped.has(it.id))).toBe(true);
            }
            const covered = ancestorsOf(other).some((above) => stored.includes(above.id));
            expect(covered && stored.includes(other.id)).toBe(false);
          }
        }
      }),
    );
  });
});
