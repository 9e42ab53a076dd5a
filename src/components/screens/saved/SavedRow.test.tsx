import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { readerReplies } from '../../../../test/readerReplies';
import { renderScreen } from '../../../../test/renderApp';
import { SavedScreen } from './SavedScreen';

const rest = () => act(() => jest.advanceTimersByTimeAsync(500));
const listed = () => screen.queryAllByText(/^Invented study/).length;

async function swipe(id, translationX, state = State.END) {
  const moves = [State.BEGAN, State.ACTIVE, state].map((each) => ({ state: each, translationX }));
  act(() => fireGestureHandler(getByGestureTestId(`swipe-${id}`), moves));
  await rest();
}

beforeEach(() =>
  renderScreen(<SavedScreen />, { replies: readerReplies({ savedIds: ['1', '2', '3'] }) }),
);

it('brings back both articles with one Undo after two swipes', async () => {
  await swipe('1', -200);
  await swipe('2', -200);
  expect(listed()).toBe(1);
  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));
  await rest();
  expect(listed()).toBe(3);
});

it('keeps an article after a short swipe, or one that the system took over', async () => {
  await swipe('1', -60);
  await swipe('2', -200, State.CANCELLED);
  expect(listed()).toBe(3);
});
