import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { putSweep } from '../../../types/api/reads';
import { countUnread, markOf } from '../../articles/feedReads';
import { markRead } from '../reads/readsSlice';
import { feedActions } from './feedSlice';
import { loadMore, markAllRead } from './loadFeed';
import { backendOf, holdReplies, LAST_WEEK, launch } from '../../../../test/feedApp';

describe('mark all as read', () => {
  test('a second one does nothing, so one undo brings all back, in the same list', async () => {
    const backend = backendOf([1913, LAST_WEEK]);
    const app = await launch(backend);
    const undo = await app.act(markAllRead());
    expect([await app.act(markAllRead()), backend.countUnread()]).toEqual([null, 0]);
    await app.act(loadMore());
    app.dispatch(feedActions.listScrolled(true));
    const { listKey } = app.feed();
    await app.act(undo);
    expect([backend.countUnread(), app.news().count]).toEqual([1913, 1913]);
    expect(app.feed().shown.items.filter(({ read }) => !read)).toHaveLength(240);
    expect(app.feed().listKey).toBe(listKey);
  });

  test('during the launch refresh it covers what was shown, and the night still comes', async () => {
    const backend = backendOf(3);
    const first = await launch(backend);
    backend.add(2);
    let replies;
    const app = await first.restart({
      before: (server) => (replies = holdReplies(server, backend)),
    });
    app.clock.time = new Date(app.now() + 5000);
    await app.act(markAllRead());
    await replies.release();
    expect(app.server.calls(putSweep)[0].body.asOf).toBe(3);
    expect(app.feed().shown.items.map(markOf)).toEqual(['new', 'new', 'read', 'read', 'read']);
  });
});

test('after any marks, sweeps, undos, nights and outages the device agrees with the server', () => {
  const step = fc.oneof(
    fc.tuple(fc.constantFrom('read', 'unread'), fc.integer({ min: 1, max: 50 })),
    fc.tuple(fc.constantFrom('sweep', 'undo', 'night', 'network', 'resume', 'unreadOnly')),
  );
  const holds = async (steps) => {
    const backend = backendOf([20, LAST_WEEK], 30);
    const app = await launch(backend);
    let [online, undo] = [true, null];
    for (const [kind, id] of steps) {
      if (id) app.dispatch(markRead(String(id), kind === 'read'));
      if (kind === 'sweep') undo = app.dispatch(markAllRead()) ?? undo;
      if (kind === 'undo') undo = undo?.();
      if (kind === 'night') backend.add(3);
      if (kind === 'network') app.device.setConnected((online = !online));
      if (kind === 'resume') await app.returnAfter(40);
      if (kind === 'unreadOnly')
        await app.change(feedActions.unreadOnlySwitched(!app.feed().unreadOnly));
    }
    await app.act(() => app.device.setConnected(true));
    await app.returnAfter(1);
    await app.act(feedActions.heldBackShown());
    for (const list of [app.feed().shown, app.feed().cached]) {
      expect(countUnread(list, app.now()).total).toBe(backend.countUnread());
    }
    app.stop();
  };
  return fc.assert(fc.asyncProperty(fc.array(step, { maxLength: 12 }), holds), { numRuns: 60 });
});
