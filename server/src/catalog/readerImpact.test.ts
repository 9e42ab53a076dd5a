import { expect, it } from 'vitest';
import { toInterest, toMutes } from '../../../src/utils/matching/selection';
import { addSubscribers } from '../../test/support/addSubscribers';
import { testContext } from '../../test/support/testContext';
import { readerImpact } from './readerImpact';

const MOVED = 'acute-reperfusion';
const [RETIRE, MOVE] = [{ active: false }, { parentId: 'epilepsy' }];
const only = (topic, more) => ({ topicIds: [topic], ...more });

it.each([
  ['a further interest loses it', RETIRE, [only('sleep'), only(MOVED)], {}, { narrowed: 1 }],
  ['every interest loses all', RETIRE, [only(MOVED), only(MOVED)], {}, { narrowed: 1, emptied: 1 }],
  ['it was muted anyway', RETIRE, [only('stroke')], only(MOVED), {}],
  ['it moves under a muted topic', MOVE, [{}], only('epilepsy'), { narrowed: 1 }],
  ['it moves from under a muted topic', MOVE, [{}], only('stroke'), { widened: 1 }],
  ['another interest had it', MOVE, [only('epilepsy'), only(MOVED)], {}, {}],
  [
    'another had only its trials',
    MOVE,
    [only('epilepsy'), only(MOVED, { designIds: ['rct'] })],
    {},
    { widened: 1 },
  ],
  ['a further interest keeps it', MOVE, [only('sleep'), only('stroke')], {}, { keptMoved: 1 }],
])('counts a reader rightly when %s', async (_, change, interests, muted, expected) => {
  const context = await testContext();
  const withIds = interests.map((lists, place) => toInterest({ ...lists, id: `i${place}` }));
  await addSubscribers(context, [{ interests: withIds, muted: toMutes(muted) }]);
  const before = await context.catalog();
  const options = before.options.map((o) => (o.id === MOVED ? { ...o, ...change } : o));
  const { readers } = await readerImpact(context.store.db, before, { ...before, options });
  expect(readers).toEqual({ narrowed: 0, emptied: 0, widened: 0, keptMoved: 0, ...expected });
});
