import { act, fireEvent, screen } from '@testing-library/react-native';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { testCard, testDetail } from '../../../../test/testArticles';
import { settle } from '../../../../test/testStore';
import { getArticle } from '../../../types/api/articles';
import { putReads } from '../../../types/api/reads';
import { putSaved } from '../../../types/api/saved';
import { articlesHeld } from '../../../utils/store/articles/articlesSlice';
import { ArticleDetailScreen } from './ArticleDetailScreen';

const mount = (replies) => renderScreen(<ArticleDetailScreen />, { params: { id: '1' }, replies });
const open = (fields = {}, rest = {}) =>
  mount(readerReplies({ details: [testDetail('1', fields)], ...rest }));
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

test('opening marks it as read, and the original and the shared link are the DOI page', async () => {
  const { server, device } = await open({ copyright: '© The invented authors' });
  expect(server.calls(putReads)).toEqual([{ body: { articleIds: ['1'], read: true } }]);
  expect(screen.getByText('© The invented authors')).toBeOnTheScreen();
  await press('Open original');
  await press('Share link');
  const url = 'https://doi.org/10.5555/test.1';
  expect([device.opened, device.shared]).toEqual([[url], [{ title: 'Invented study 1', url }]]);
});

test('it can be marked as unread again', async () => {
  const { server } = await open();
  await press('Mark as unread');
  await act(settle);
  expect(server.calls(putReads).at(-1).body).toEqual({ articleIds: ['1'], read: false });
});

test('an article without identifiers or an abstract offers no link, and says what it lacks', async () => {
  const empty = { summaryStatus: 'failed', summaries: {}, abstract: '', abstractSections: [] };
  await open({ ...empty, doi: null, pmid: null });
  expect(screen.queryByRole('button', { name: /Open|Share/ })).toBeNull();
  expect(screen.getByText('Summary unavailable.')).toBeOnTheScreen();
  expect(screen.getByText('This article has no abstract.')).toBeOnTheScreen();
});

test('three of many authors are named until the reader asks for all', async () => {
  await open({ authors: Array.from({ length: 60 }, (_, i) => `Group ${i + 1}`) });
  expect(screen.queryByText(/Group 4/)).toBeNull();
  await press(/\+57/);
  expect(screen.getByText(/Group 60/)).toBeOnTheScreen();
});

test('says which group keeps it out of the feed, and what a tag rests on', async () => {
  const evidence = [{ group: 'topic', id: 'stroke', basis: 'mesh', detail: 'Stroke' }];
  await open({ evidence }, { selection: { designIds: ['cohort'] } });
  await press(/Not in your feed, because of: Study designs\./);
  expect(screen.getByText('NLM’s indexing: “Stroke”')).toBeOnTheScreen();
});

test('the id of a merged duplicate shows, and saves, the survivor', async () => {
  const { server } = await mount((each) => {
    readerReplies()(each);
    each.on(getArticle, () => testDetail('2', { retracted: true }));
  });
  expect(screen.getByText(/has been retracted/)).toBeOnTheScreen();
  await press('Save');
  await act(settle);
  expect(server.calls(putSaved)[0].body.changes[0].articleId).toBe('2');
});

test('offline with only its card it shows that much, and the rest on reconnecting', async () => {
  const { store, device } = await mount((server) => {
    readerReplies()(server);
    server.setReachable(false);
  });
  act(() => void store.dispatch(articlesHeld([testCard('1')])));
  expect(screen.getByText('Offline – showing last update.')).toBeOnTheScreen();
  expect(screen.getByText(/not on this device/)).toBeOnTheScreen();
  expect(screen.getByText(/but not deaths/)).toBeOnTheScreen();
  act(() => device.setConnected(true));
  await act(settle);
  expect(screen.getByText(/HR 0\.72/)).toBeOnTheScreen();
});
