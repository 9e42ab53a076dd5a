import { expect, it } from 'vitest';
import { getFeed } from '../../src/types/api/feed';
import { notifiedReader, onEpilepsy, onStroke } from '../support/notifiedReader';

it('Acceptance check 9: Notification on match', async () => {
  const { push, call, night } = await notifiedReader();
  await night([...['90000011', '90000012', '90000013'].map(onEpilepsy), onStroke('90000014')]);
  expect(push.shown).toEqual([{ text: '3 new articles match your filters', at: null }]);
  expect((await call(getFeed, { query: {} })).data.newCount).toBe(3);

  await night([onEpilepsy('90000015')]);
  expect(push.shown).toHaveLength(1);
});
