import { expect, it } from 'vitest';
import { notifiedReader, onStroke } from '../support/notifiedReader';

it('Acceptance check 10: No notification without matches', async () => {
  const { push, night } = await notifiedReader();
  const { run, asked } = await night(['90000011', '90000012', '90000013'].map(onStroke));
  expect([run.state, run.added, asked]).toEqual(['done', 3, true]);
  expect(push.shown).toEqual([]);
});
