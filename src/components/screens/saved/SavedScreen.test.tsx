import { act, fireEvent, screen } from '@testing-library/react-native';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { testDetail } from '../../../../test/testArticles';
import { settle } from '../../../../test/testStore';
import { SavedScreen } from './SavedScreen';

const EMPTY = 'Tap the star on any article to keep it here.';
const show = (serving) => renderScreen(<SavedScreen />, { replies: readerReplies(serving) });

test('the star removes an article, and Undo brings it back', async () => {
  await show({ savedIds: ['1'] });
  fireEvent.press(screen.getByRole('button', { name: 'Unsave' }));
  await act(settle);
  expect(screen.getByText(EMPTY)).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await act(settle);
  expect(screen.getByText('Invented study 1')).toBeOnTheScreen();
});

test('searches within the saved articles, which keep their warnings', async () => {
  const details = [testDetail('2', { authors: ['Müller A'], expressionOfConcern: true })];
  await show({ savedIds: ['1', '2'], details });
  fireEvent.changeText(screen.getByLabelText('Search saved articles'), 'muller');
  await act(settle);
  expect(screen.queryByText('Invented study 1')).toBeNull();
  expect(
    screen.getByRole('button', { name: /^Expression of concern, Invented study 2/ }),
  ).toBeOnTheScreen();
});

test('finds whole words and pasted links offline, marks the hits, and exports what it lists', async () => {
  const details = [
    testDetail('1', { title: "Trials and signals in Parkinson's disease", pmid: '90000001' }),
    testDetail('2', { title: 'Survival in ALS', pmid: '90000002' }),
  ];
  const { server, device } = await show({ savedIds: ['1', '2'], details });
  server.setReachable(false);
  const search = async (text) => {
    fireEvent.changeText(screen.getByLabelText('Search saved articles'), text);
    await act(settle);
    return details.filter(({ title }) => screen.queryByText(title)).map(({ id }) => id);
  };
  expect(await search('Parkinson’s')).toEqual(['1']);
  expect(await search('https://pubmed.ncbi.nlm.nih.gov/90000001/')).toEqual(['1']);
  expect(await search('als')).toEqual(['2']);
  expect(screen.getAllByTestId('hit').map((hit) => hit.props.children)).toEqual(['ALS']);

  fireEvent.press(screen.getByRole('button', { name: 'Export' }));
  expect(screen.getByText('Export 1 article')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: /^Export as RIS/ }));
  await act(settle);
  expect(device.files).toMatchObject([{ name: 'articles.ris' }]);
  expect(device.files[0].text.match(/^TI {2}- .*/gm)).toEqual(['TI  - Survival in ALS']);
});

test('a device that never had the list does not say that nothing is saved', async () => {
  await renderScreen(<SavedScreen />, { replies: (server) => server.setReachable(false) });
  expect(screen.queryByText(EMPTY)).toBeNull();
  expect(screen.getByText('Your saved articles could not be loaded')).toBeOnTheScreen();
});
