import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testCatalog } from '../../../test/testCatalog';
import { acceptedIds } from '../matching/criteria';
import { findProblem } from '../matching/findProblem';
import { groupsOf, toFilter, toInterest, toMutes } from '../matching/selection';
import { applyGesture, homeOf, listsInFocus, ticksIn } from './editDraft';
import { tickState } from './editSelection';
import { ancestorsOf, leavesOf, offerChoices, withDescendants } from './offerChoices';

function chooser(start = {}, catalog = testCatalog()) {
  const filter = start.interests ? { muted: toMutes(), ...start } : toFilter(start);
  const offer = offerChoices(catalog, ...filter.interests);
  const choices = withDescendants(groupsOf(catalog).flatMap(offer.rootsOf));
  const find = (id) => choices.find((choice) => choice.id === id);
  const self = {
    draft: { filter, focus: homeOf(filter), leavingOut: [], typed: '', remark: null },
    choices,
    perform: (gesture) => listsInFocus((self.draft = applyGesture(self.draft, gesture, offer))),
    tap: (...ids) => ids.map((id) => self.perform({ type: 'toggle', choice: find(id) })).at(-1),
    state: (id) => tickState(find(id), ticksIn(self.draft, find(id).group, offer)),
    interests: () => self.draft.filter.interests,
  };
  return self;
}

const term = (id) => ({ group: 'term', id });
const point = (id, selection) => ({ id, labels: {}, selection });
const take = (one, replace = false) => ({ type: 'startingPoint', point: one, replace });
const [VASCULAR, TRIALS] = [
  point('v', { topicIds: ['stroke'] }),
  point('t', { designIds: ['rct'] }),
];
const MUTES = { type: 'open', focus: { view: 'mutes' } };

describe('ticking', () => {
  it('narrows to the first choice, and says so when the last one goes', () => {
    const c = chooser();
    expect(c.tap('rct').designIds).toEqual(['rct']);
    expect(c.tap('rct').designIds).toEqual([]);
    expect(c.draft.remark).toMatchObject({ type: 'backToAll', group: 'design' });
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
    expect(c.perform({ type: 'leaveSomeOut', group: 'design' }).designIds).toEqual([]);
    expect(c.tap('editorial').designIds).toEqual(['rct', 'guideline', 'cohort', 'protocol']);
  });

  it('keeps a retired or unknown id until the reader removes it', () => {
    const c = chooser({ topicIds: ['tia', 'newer'] }, testCatalog({ tia: { active: false } }));
    expect(c.tap('epilepsy').topicIds).toEqual(['tia', 'newer', 'epilepsy']);
    c.perform({ type: 'remove', subject: { group: 'topic', id: 'newer' } });
    expect(c.perform({ type: 'remove', subject: { group: 'topic', id: 'tia' } }).topicIds).toEqual([
      'epilepsy',
    ]);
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
          const stored = c.tap(id)[`${choice.group}Ids`];
          const accepted = acceptedIds(stored, catalog, choice.group);
          for (const other of c.choices.filter(({ group }) => group === choice.group)) {
            const ticked = leavesOf(other).filter((leaf) => model.has(leaf)).length;
            const state = c.state(other.id);
            expect(state !== false).toBe(ticked > 0);
            if (accepted) expect(accepted.has(other.id)).toBe(state === true);
            if (state === true && other.group === 'journal') {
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

describe('several interests', () => {
  it('fills the first from a starting point, adds one for the next, and takes it out again', () => {
    const c = chooser();
    [VASCULAR, TRIALS].forEach((one) => c.perform(take(one)));
    expect(c.interests()).toMatchObject([VASCULAR.selection, TRIALS.selection]);
    expect(c.perform(take(TRIALS)).topicIds).toEqual(['stroke']);
    expect(c.interests()).toHaveLength(1);
  });

  it('keeps a new interest, and its name, out of the feed until something is ticked in it', () => {
    const c = chooser({ topicIds: ['stroke'] });
    c.perform({ type: 'addInterest' });
    c.perform({ type: 'rename', name: 'Top journals ' });
    expect(c.interests()).toHaveLength(1);
    c.tap('lancet');
    expect(c.interests()[1]).toMatchObject({ name: 'Top journals', journalIds: ['lancet'] });
    c.tap('lancet');
    expect(c.interests()).toHaveLength(1);
  });

  it('goes back to the plain chooser when one is left, and can undo the deletion', () => {
    const interests = [toInterest({ terms: ['tau'] }), toInterest({ id: 'b', terms: ['NfL'] })];
    const c = chooser({ interests });
    expect(c.perform({ type: 'delete', interest: interests[0] }).terms).toEqual(['NfL']);
    c.perform({ type: 'undo' });
    expect(c.draft).toMatchObject({ filter: { interests }, focus: { view: 'interests' } });
  });

  it('follows a term beside a narrowed interest, and inside one that has only terms', () => {
    const [narrowed, blank] = [chooser({ topicIds: ['stroke'] }), chooser()];
    for (const c of [narrowed, blank]) {
      for (const id of ['tau', 'Golla'])
        c.perform({ type: 'wish', wish: 'follow', subject: term(id) });
    }
    expect(narrowed.interests().map(({ terms }) => terms)).toEqual([[], ['tau'], ['Golla']]);
    expect(blank.interests().map(({ terms }) => terms)).toEqual([['tau', 'Golla']]);
  });

  it('adds a typed term on moving on, and stays put while it cannot be read', () => {
    const c = chooser();
    c.perform({ type: 'type', text: '"anti NMDA' });
    c.perform(MUTES);
    expect(c.draft).toMatchObject({ focus: { view: 'interest' }, typed: '"anti NMDA' });
    expect(c.draft.remark.problem.code).toBe('unreadableTerm');
    c.perform({ type: 'type', text: '"anti NMDA"' });
    c.perform(MUTES);
    expect([c.draft.focus.view, c.interests()[0].terms]).toEqual(['mutes', ['"anti NMDA"']]);
  });

  it('refuses a 21st interest and a 101st term, and changes nothing', () => {
    const interests = Array.from({ length: 20 }, (_, n) =>
      toInterest({ id: `i${n}`, terms: [...'abcde'].map((letter) => `word${n}${letter}`) }),
    );
    const c = chooser({ interests });
    c.perform({ type: 'addInterest' });
    expect(c.draft.remark.problem.code).toBe('tooManyInterests');
    c.perform({ type: 'wish', wish: 'mute', subject: term('mouse') });
    expect(c.draft.remark.problem.code).toBe('tooManyTerms');
    expect(c.draft.filter).toEqual({ interests, muted: toMutes() });
  });

  it('always leaves choices that can be saved, and an undo brings the last ones back', () => {
    const { choices } = chooser();
    const subject = fc.constantFrom(
      term('tau'),
      term('TAU'),
      term('(x'),
      ...choices.slice(0, 4).map(({ group, id }) => ({ group, id })),
    );
    const gesture = fc.oneof(
      fc.constantFrom(...choices).map((choice) => ({ type: 'toggle', choice })),
      fc.record({
        type: fc.constant('wish'),
        wish: fc.constantFrom('follow', 'unfollow', 'mute', 'unmute'),
        subject,
      }),
      fc.constantFrom(take(VASCULAR), take(TRIALS), { type: 'addInterest' }, MUTES),
    );
    fc.assert(
      fc.property(fc.array(gesture, { maxLength: 30 }), (gestures) => {
        const c = chooser();
        for (const each of gestures) {
          if (each.type === 'startingPoint' && c.draft.focus.view !== 'interest') continue;
          const before = c.draft.filter;
          c.perform(each);
          expect(c.interests().length).toBeGreaterThan(0);
          expect(findProblem(c.draft.filter, testCatalog())).toBeNull();
          if (c.draft.remark) expect(c.draft.remark.before.filter).toBe(before);
        }
      }),
    );
  });
});

describe('mutes', () => {
  it('are ticked like choices, where every box ticked means all of them and not none', () => {
    const c = chooser();
    c.perform(MUTES);
    expect(c.tap('stroke', 'epilepsy', 'headache').topicIds).toHaveLength(3);
    expect(c.interests()).toEqual([toInterest()]);
  });

  it('can take the place of leaving one design out', () => {
    const c = chooser({
      topicIds: ['stroke'],
      designIds: ['rct', 'guideline', 'cohort', 'protocol'],
    });
    c.perform({ type: 'muteInstead', group: 'design', ids: ['editorial'] });
    expect(c.draft.filter).toEqual(
      toFilter({ topicIds: ['stroke'] }, toMutes({ designIds: ['editorial'] })),
    );
  });
});
