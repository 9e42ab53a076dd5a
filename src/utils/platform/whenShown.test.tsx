import { AppState } from 'react-native';
import { settle } from '../../../test/testStore';
import { whenShown } from './whenShown';

it('waits for the reader when the system started the app in the background', async () => {
  AppState.currentState = 'background';
  const shown = jest.fn();
  void whenShown().then(shown);
  await settle();
  expect(shown).not.toHaveBeenCalled();
  AppState.addEventListener.mock.lastCall[1]('active');
  await settle();
  expect(shown).toHaveBeenCalled();
});
