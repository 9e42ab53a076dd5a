import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { testCatalog } from '../../../test/testCatalog';
import { createRule } from '../matching/rule';
import { filterKey, toFilter, toSelection } from '../matching/selection';
import { expandTopics } from '../matching/tags';
import { keepSelection, relationTo, takeBack, WISHES } from './editInterests';

const catalog = testCatalog();
const term = (id) => ({ group: 'term', id });
const topic = (id) => ({ group: 'topic', id });
const wish = (filter, name, subject) => WISHES[name](filter, subject, catalog);

describe('following and muting', () => {
  it('counts a subject as followed only where nothing else narrows it', () => {
    expect(relationTo(toFilter({ topicIds: ['stroke'] }), topic('tia'), catalog)).toBe('followed');
    const trials = toFilter({ topicIds: ['stroke'], designIds: ['rct'] });
    expect(relationTo(trials, topic('stroke'), catalog)).toBeNull();
  });

  it('takes two spellings of a term for one', () => {
    const filter = wish(toFilter({ topicIds: ['tia'] }), 'follow', term('Tolebrutinib'));
    expect(wish(filter, 'follow', term(' tolebrutinib '))).toEqual(filter);
    expect(wish(filter, 'unfollow', term('TOLEBRUTINIB')).interests).toHaveLength(1);
  });

  it('leaves the siblings when one subspecialty of a muted topic is let back in', () => {
    const filter = wish(wish(toFilter(), 'mute', topic('stroke')), 'unmute', topic('tia'));
    expect(filter.muted.topicIds).toEqual(['ich', 'stroke-general']);
  });

  it('has room for far more follows than interests', () => {
    const authors = Array.from({ length: 60 }, (_, n) => term(`"Author${n} A"`));
    const filter = authors.reduce(
      (all, one) => wish(all, 'follow', one),
      toFilter({ topicIds: ['tia'] }),
    );
    expect(filter.interests).toHaveLength(12);
    expect(authors.every((one) => relationTo(filter, one, catalog) === 'followed')).toBe(true);
  });

  it('never takes an article out by following, and hides just those with the subject by muting', () => {
    const [topics, terms, journals] = [
      ['tia', 'ich', 'sudep'],
      ['tau', 'gait'],
      ['brain', 'bmj'],
    ];
    const articles = topics.flatMap((id) =>
      terms.flatMap((word) =>
        journals.map((journalId) => ({
          topicIds: expandTopics([id], catalog),
          designId: null,
          phaseId: null,
          journalId,
          word,
        })),
      ),
    );
    const subject = fc.constantFrom(
      ...[...topics, 'stroke'].map(topic),
      ...terms.map(term),
      ...journals.map((id) => ({ group: 'journal', id })),
    );
    const has = (article, { id }) =>
      [...article.topicIds, article.journalId, article.word].includes(id);
    const feed = (filter) =>
      articles.filter((it) => createRule(filter, catalog)(it, (word) => word === it.word).matches);
    const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(WISHES)), subject), {
      maxLength: 15,
    });
    fc.assert(
      fc.property(steps, (wishes) => {
        let filter = toFilter({ topicIds: ['epilepsy'], journalIds: ['bmj'] });
        for (const [name, one] of wishes) {
          const before = feed(filter);
          filter = wish(filter, name, one);
          if (name === 'follow') expect(feed(filter)).toEqual(expect.arrayContaining(before));
          if (name === 'mute') expect(feed(filter)).toEqual(before.filter((it) => !has(it, one)));
          const relation = { follow: 'followed', mute: 'muted' }[name];
          if (relation) expect(relationTo(filter, one, catalog)).toBe(relation);
        }
      }),
    );
  });
});

it('keeps a temporary filter in place of an only interest, and beside several', () => {
  const trials = toSelection({ designIds: ['rct'] });
  const one = toFilter({ topicIds: ['tia'] });
  expect(keepSelection(one, trials)).toEqual(toFilter(trials));
  const three = keepSelection(wish(one, 'follow', term('tau')), trials);
  expect(three.interests).toHaveLength(3);
  expect(keepSelection(three, trials)).toBe(three);
});

it('loses no term or name by keeping a temporary filter, which shows neither', () => {
  const trials = toSelection({ designIds: ['rct'] });
  const kept = (interest) => keepSelection(toFilter(interest), trials).interests;
  expect(kept({ terms: ['tau'] })).toMatchObject([{ terms: ['tau'] }, trials]);
  expect(kept({ name: 'Clinic', topicIds: ['tia'] })).toMatchObject([
    { name: 'Clinic', ...trials },
  ]);
});

describe('taking a change back', () => {
  const subjects = [term('tau'), term('gait'), topic('stroke'), topic('tia')];
  const wishes = fc.tuple(fc.constantFrom(...Object.keys(WISHES)), fc.constantFrom(...subjects));
  const starts = [{}, { name: 'Clinic', terms: ['tau'] }, { topicIds: ['stroke', 'epilepsy'] }];
  const held = ({ interests, muted }) => ({
    names: interests.map(({ name }) => name).sort(),
    key: filterKey({ interests: interests.toSorted((a, b) => a.id.localeCompare(b.id)), muted }),
  });

  it('gives the earlier choices when nothing has changed since', () => {
    fc.assert(
      fc.property(fc.constantFrom(...starts), fc.array(wishes), wishes, (start, earlier, last) => {
        const before = earlier.reduce((filter, each) => wish(filter, ...each), toFilter(start));
        const after = wish(before, ...last);
        expect(held(takeBack(after, before, after))).toEqual(held(before));
      }),
    );
  });

  it('leaves a later change of the same interest, also once that has emptied it', () => {
    const both = toFilter({ terms: ['tau', 'gait'] });
    const one = wish(both, 'unfollow', term('tau'));
    const none = wish(one, 'unfollow', term('gait'));
    expect(takeBack(none, both, one)).toEqual(toFilter({ terms: ['tau'] }));
  });
});
