import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { TEST_STATUS, testFeedItem, testFeedPage } from '../../../../test/testArticles';
import { failure, settle } from '../../../../test/testStore';
import { queryFeed } from '../../../types/api/feed';
import { toInterest } from '../../../utils/matching/selection';
import { FeedScreen } from './FeedScreen';

const show = (page, rest = {}) =>
  renderScreen(<FeedScreen />, { replies: readerReplies({ page, ...rest }) });
const oneCard = (fields = {}, page = {}) => testFeedPage([testFeedItem('1', fields)], page);

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

test('a card names its journal, date, badges and topics, and opens the article', async () => {
  const tags = { phaseId: 'phase-3', topicIds: ['stroke', 'tia', 'ich', 'epilepsy', 'sudep'] };
  const page = oneCard({
    ...tags,
    journalId: 'brain',
    participants: 1382,
    retracted: true,
    freeFullText: true,
  });
  const { navigation } = await show(page, { selection: { topicIds: ['epilepsy'] } });
  for (const text of [
    'Brain',
    /1\sMar\s2026/,
    'RCT',
    'Phase III',
    'n = 1,382',
    'SUDEP',
    '+1',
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
  server.on(queryFeed, () => testFeedPage([testFeedItem('2', { isNew: true })], { asOf: 11 }));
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
  expect(screen.queryByText(/today|caught up/i)).toBeNull();
  expect(screen.getByRole('heading', { name: 'This week' })).toBeOnTheScreen();
  expect(screen.getByText('Offline – showing last update.')).toBeOnTheScreen();
});

test('marking all as read empties an unread list, until it is undone', async () => {
  const { server } = await show(oneCard());
  await press('List options');
  await press('Unread only', 'switch');
  expect(server.calls(queryFeed).at(-1).body.unreadOnly).toBe(true);
  await press('List options');
  await press(/Mark all as read/);
  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
});

test('while another list loads, "Mark all as read" is off', async () => {
  const { server } = await show(oneCard());
  server.on(queryFeed, () => new Promise(() => undefined));
  await press('List options');
  await press('Unread only', 'switch');
  await press('List options');
  expect(screen.getByRole('button', { name: /Mark all as read/ })).toBeDisabled();
});

test('the compact list leaves out the finding, and keeps the design and the size', async () => {
  await show(oneCard({ participants: 400 }));
  await press('List options');
  await press('Compact list', 'switch');
  expect(screen.queryByText(/but not deaths/)).toBeNull();
  expect(screen.getByText(/RCT.*n\s=\s400/)).toBeOnTheScreen();
});

test('with several interests the feed narrows to one, under the same mutes', async () => {
  const interests = [toInterest({ id: 'drug', terms: ['tolebrutinib'] })];
  const muted = { topicIds: [], designIds: ['cohort'], journalIds: [], terms: [] };
  const page = oneCard({}, { muted: { total: 30, week: 9 } });
  const { server } = await show(page, { preferences: { interests, muted } });
  await press(/All 2 interests.*9 articles muted/);
  await press(/tolebrutinib/, 'radio');
  expect(server.calls(queryFeed).at(-1).body.filter).toEqual({ interests, muted });
});

test('a server’s fault is not "offline", and the cached list says why it stops', async () => {
  const { server, device } = await show(oneCard({}, { nextCursor: 'c' }));
  server.on(queryFeed, () => failure('server'));
  await act(async () => (device.foreground(), settle()));
  expect(screen.queryByText(/Offline/)).toBeNull();
  expect(screen.getByText('The server has a problem. Please try again.')).toBeOnTheScreen();
  expect(screen.getByText(/^Earlier articles could not be loaded\. The server/)).toBeOnTheScreen();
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
  await show(oneCard({ read: true }, { status: { ...TEST_STATUS, state } }));
  expect(screen.queryByText(/caught up/) !== null).toBe(state === 'partial');
  expect(screen.getByText(words)).toBeOnTheScreen();
});

test('a failed first load does not claim that nothing matches, and can be retried', async () => {
  const { server } = await show(failure('server'));
  expect(screen.getByText('The feed could not be loaded')).toBeOnTheScreen();
  server.on(queryFeed, () => oneCard());
  await press('Try again');
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
});
