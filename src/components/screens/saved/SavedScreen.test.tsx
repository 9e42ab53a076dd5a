import { act, fireEvent, screen } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/Swipeable';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { testDetail } from '../../../../test/testArticles';
import { settle } from '../../../../test/testStore';
import { SavedScreen } from './SavedScreen';

const EMPTY = 'Tap the star on any article to keep it here.';
const show = (serving) => renderScreen(<SavedScreen />, { replies: readerReplies(serving) });

test.each([
  ['a swipe', () => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen()],
  ['the star', () => fireEvent.press(screen.getByRole('button', { name: 'Unsave' }))],
])('%s removes an article, and Undo brings it back', async (_, remove) => {
  await show({ savedIds: ['1'] });
  await act(async () => (remove(), settle()));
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

test('a device that never had the list does not say that nothing is saved', async () => {
  await renderScreen(<SavedScreen />, { replies: (server) => server.setReachable(false) });
  expect(screen.queryByText(EMPTY)).toBeNull();
  expect(screen.getByText('Your saved articles could not be loaded')).toBeOnTheScreen();
});
