import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderApp';
import { testCard } from '../../../../test/testArticles';
import { testCatalog } from '../../../../test/testCatalog';
import { failure, settle } from '../../../../test/testStore';
import { getFilters } from '../../../types/api/catalog';
import { postSearch } from '../../../types/api/search';
import { SearchScreen } from './SearchScreen';

const item = (id, title, more = {}) => ({
  ...testCard(id, { title }),
  ...{ titleHits: [], authorHits: [], snippet: null, ...more },
});
const page = (items, total = items.length, more = {}) => ({
  ...{ items, total, foundBy: 'words', problem: null, filedUnder: [], related: [], ...more },
});
const echo = ({ body }) => page([item('1', `About ${body.q}`)]);

const open = (reply, options = {}) =>
  renderScreen(<SearchScreen />, {
    ...options,
    replies(server) {
      server.on(getFilters, testCatalog);
      server.on(postSearch, reply);
    },
  });
const wait = (ms = 0) => act(async () => (jest.advanceTimersByTime(ms), settle()));
const field = () => screen.getByRole('searchbox');
const asked = (server) => server.calls(postSearch).map(({ body }) => body);

async function type(text, pause = 300) {
  fireEvent.changeText(field(), text);
  await wait(pause);
  await wait();
}

async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await wait();
}

it('searches once typing pauses, from two characters on, and marks the hits', async () => {
  const hits = { titleHits: [{ start: 6, end: 12 }], authorHits: ['Müller A'] };
  const snippet = { text: 'Strokes fell.', hits: [{ start: 0, end: 7 }] };
  const { server } = await open(() => page([item('1', 'Acute stroke care', { ...hits, snippet })]));
  await type('s');
  await type('str', 100);
  await type('stroke ');
  expect(asked(server)).toMatchObject([{ q: 'stroke', scope: 'all', page: 1 }]);
  expect(screen.getByText('1 article')).toBeOnTheScreen();
  const marked = screen.getAllByTestId('hit').map((hit) => hit.props.children);
  expect(marked).toEqual(['stroke', 'Müller A', 'Strokes']);
});

it('never lets an older reply replace a newer one', async () => {
  let answerFirst;
  await open((request) =>
    request.body.q === 'slow'
      ? new Promise((resolve) => (answerFirst = () => resolve(echo(request))))
      : echo(request),
  );
  await type('slow');
  await type('quick');
  answerFirst();
  await wait();
  expect(screen.getByText('About quick')).toBeOnTheScreen();
  expect(screen.queryByText('About slow')).toBeNull();
});

it('adds pages at the end of the list, keeps them through a failure, and stops at the last', async () => {
  const replies = [
    page([item('1', 'First')], 22),
    failure('server'),
    page([item('1', 'First'), item('2', 'Second')], 22),
  ];
  const { server } = await open(() => replies.shift());
  const reachEnd = async () => (fireEvent(screen.getByText('First'), 'endReached'), wait());
  await type('stroke');
  await reachEnd();
  expect(screen.getByText('The server has a problem. Please try again.')).toBeOnTheScreen();
  await press('Try again');
  await reachEnd();
  expect(asked(server).map((query) => query.page)).toEqual([1, 2, 2]);
  expect(screen.getAllByText(/^(First|Second)$/)).toHaveLength(2);
});

it('says when nothing is found, and offers the other fields', async () => {
  const { server } = await open(() => page([]));
  await press('Author', 'radio');
  await type('nobody');
  expect(screen.getByText('No articles found')).toBeOnTheScreen();
  await press('Search all fields');
  expect(asked(server).map(({ scope }) => scope)).toEqual(['author', 'all']);
});

it('offers a related topic, lists it without text, and only then blames the filters', async () => {
  const related = [{ group: 'topic', id: 'stroke', label: 'Stroke' }];
  const { server } = await open(({ body }) => page([], 0, body.q ? { related } : {}));
  await type('tenecteplase');
  await press('See all articles under Stroke');
  await wait();
  expect(asked(server).at(-1)).toMatchObject({ q: '', selection: { topicIds: ['stroke'] } });
  expect(screen.getByText('No articles found; try fewer filters.')).toBeOnTheScreen();
});

it('remembers each search that was looked at, also one that grew, shrank or found nothing', async () => {
  const { store } = await open((call) => (call.body.q === 'nothing' ? page([]) : echo(call)));
  const queries = ['stroke', 'stroke mimic rate', 'stroke mimic', 'nothing'];
  for (const query of queries) {
    await type(query);
    await wait(2000);
  }
  expect(store.getState().search.recent.map(({ query }) => query)).toEqual(queries.reverse());
});

it('says that it needs a connection, and searches when there is one again', async () => {
  const { device } = await open(echo);
  await act(async () => device.setConnected(false));
  await type('stroke');
  expect(screen.getByText('Search needs a connection.')).toBeOnTheScreen();
  await act(async () => device.setConnected(true));
  await wait();
  expect(screen.getByText('About stroke')).toBeOnTheScreen();
});

it('keeps the last ten searches through a restart, without their unfinished forms', async () => {
  const { persistor, device } = await open(echo);
  const queries = [...'abcdefghijk'].map((letter) => `${letter} trial`);
  for (const query of queries) await type(query);
  await press('Title', 'radio');
  for (const typed of ['epi', 'epilepsy', 'epil', '']) await type(typed);
  await act(() => persistor.flush());
  screen.unmount();

  const { server, store } = await open(echo, { storage: device.storage });
  const recent = store.getState().search.recent.map(({ query }) => query);
  expect(recent).toEqual(['epilepsy', ...queries.slice(2).reverse()]);
  await press(/^epilepsy/);
  expect(asked(server)).toMatchObject([{ q: 'epilepsy', scope: 'title' }]);
  await type('');
  await press('Clear recent searches');
  expect(screen.getByText('Search every journal we read')).toBeOnTheScreen();
});
