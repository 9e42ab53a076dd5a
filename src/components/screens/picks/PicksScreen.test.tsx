import { act, fireEvent, screen } from '@testing-library/react-native';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { testFeedItem } from '../../../../test/testArticles';
import { failure, settle } from '../../../../test/testStore';
import { getPicks, putDismissed, resetPicks } from '../../../types/api/picks';
import { PicksScreen } from './PicksScreen';

const pick = (id, kind, words = [], fields = {}) => ({
  ...testFeedItem(id, fields),
  reason: { kind, words },
});

const show = (...items) =>
  renderScreen(<PicksScreen />, {
    replies(server) {
      readerReplies()(server);
      server.on(getPicks, () => ({ items, days: 12, dismissedCount: 0, learned: true }));
      for (const route of [putDismissed, resetPicks]) server.on(route, () => ({ ok: true }));
    },
  });

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
}

test('each pick says why', async () => {
  await show(
    pick('1', 'saved', ['thrombectomy', 'large core']),
    pick('2', 'importance', [], { leading: true }),
    pick('3', 'importance'),
  );
  expect(await screen.findByText(/in the last 12 days/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('reason').map(({ props }) => props.children)).toEqual([
    'Like what you saved: thrombectomy, large core',
    'Major trial',
    'Ranks high in your feed',
  ]);
});

test('"Less like this" leaves an undo in the pick’s place', async () => {
  const { server } = await show(pick('1', 'importance'));
  await screen.findByText('Invented study 1');
  await press('Less like this');
  expect(screen.queryByText('Invented study 1')).toBeNull();
  await press('Undo');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
  expect(server.calls(putDismissed).map(({ body }) => body.dismissed)).toEqual([true, false]);
});

test('a pick comes back, with a word, when the server has not heard', async () => {
  const { server } = await show(pick('1', 'importance'));
  await screen.findByText('Invented study 1');
  server.on(putDismissed, () => failure('server'));
  await press('Less like this');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
  expect(screen.getByText(/^Nothing was changed\. The server has a problem/)).toBeOnTheScreen();
});

test('a reset asks first, and then picks again', async () => {
  const { server } = await show(pick('1', 'opened', ['stroke']));
  await screen.findByText('Invented study 1');
  await press('Reset Top picks');
  expect(server.calls(resetPicks)).toEqual([]);
  await press('Reset');
  expect([server.calls(resetPicks).length, server.calls(getPicks).length]).toEqual([1, 2]);
});
