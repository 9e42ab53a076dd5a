import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { LAST_NIGHT, testFeedItem, testFeedPage } from '../../../../test/testArticles';
import { failure, settle } from '../../../../test/testStore';
import { getFeed } from '../../../types/api/feed';
import { FeedScreen } from './FeedScreen';

const show = (page, rest = {}) =>
  renderScreen(<FeedScreen />, { replies: readerReplies({ page, ...rest }) });
const oneCard = (fields = {}, page = {}) => testFeedPage([testFeedItem('1', fields)], page);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

test('a card names its journal, date, badges and topics, and opens the article', async () => {
  const tags = { phaseId: 'phase-3', topicIds: ['stroke', 'tia', 'epilepsy', 'sudep'] };
  const page = oneCard({ ...tags, journalId: 'brain', retracted: true, freeFullText: true });
  const { navigation } = await show(page, { selection: { topicIds: ['epilepsy'] } });
  for (const text of [
    'Brain',
    /1\sMar\s2026/,
    'RCT',
    'Phase III',
    'SUDEP',
    '+2',
    /Free\sfull\stext/,
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  await press(/^Retracted, Invented study 1/);
  expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Article', params: { id: '1' } });
});

test('a card shows its whole finding, labelled when a machine translated it', async () => {
  const finding = 'No redujo las muertes.';
  await show(oneCard({ teaser: { finding: { text: finding, lang: 'es' } } }), { locale: 'es' });
  const text = screen.getByText(`${finding} (traducción automática)`);
  expect(text.props.numberOfLines).toBeUndefined();
});

test('pulling down refreshes', async () => {
  const { server } = await show(oneCard());
  server.on(getFeed, () => testFeedPage([testFeedItem('2', { isNew: true })], { asOf: 11 }));
  fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
  await act(settle);
  expect(screen.getByText('1 new since your last visit')).toBeOnTheScreen();
});

test('left open for two days and resumed offline, nothing old stands under Today', async () => {
  const { device, clock } = await show(oneCard());
  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
  await act(async () => {
    device.background();
    clock.time = new Date('2026-03-12T09:00:00Z');
    device.setConnected(false);
    device.foreground();
    await settle();
  });
  expect(screen.queryByText(/Today|caught up/)).toBeNull();
  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing last update.')).toBeOnTheScreen();
});

test('marking all as read empties an unread list, until it is undone', async () => {
  const { server } = await show(oneCard());
  await press('Unread only', 'checkbox');
  expect(server.calls(getFeed).at(-1).query.unreadOnly).toBe('true');
  await press('Mark all as read');
  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
});

test('an empty feed names the group that emptied it, and leads to the preferences', async () => {
  const { navigation } = await show(testFeedPage([], { emptiedBy: { group: 'phase', gain: 12 } }));
  expect(screen.getByText('No new articles match your filters')).toBeOnTheScreen();
  expect(screen.getByText(/“Research phases” .* 12 articles/)).toBeOnTheScreen();
  await press('Edit filters');
  expect(navigation.getCurrentRoute().name).toBe('Preferences');
});

test.each([
  ['failed', /last update failed/],
  ['overdue', /overdue/],
  ['partial', /One source/],
])('says so when the last run is %s', async (state, words) => {
  await show(oneCard({ read: true }, { status: { state, lastUpdatedAt: LAST_NIGHT } }));
  expect(screen.queryByText(/caught up/) !== null).toBe(state === 'partial');
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a failed first load does not claim that nothing matches, and can be retried', async () => {
  const { server } = await show(failure('server'));
  expect(screen.getByText('The feed could not be loaded')).toBeOnTheScreen();
  server.on(getFeed, () => oneCard());
  await press('Try again');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
});
