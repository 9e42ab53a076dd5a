import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderScreen } from '../../../../test/renderApp';
import { settle } from '../../../../test/testStore';
import { deleteAccount } from '../../../types/api/accounts';
import { registerDevice } from '../../../types/api/devices';
import { postEdits } from '../../../types/api/preferences';
import { AboutScreen } from './AboutScreen';
import { SettingsScreen } from './SettingsScreen';

const BLOCKED = 'Notifications blocked in system settings';
const open = () =>
  renderScreen(<SettingsScreen />, {
    replies: (server) => server.on(registerDevice, () => ({ ok: true })),
  });

async function press(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await act(settle);
}

it('follows a new language at once, also offline', async () => {
  const { device } = await open();
  act(() => device.setConnected(false));
  await press('radio', 'Español');
  expect(screen.getByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
});

it('asks permission when notifications are switched on, and registers the device', async () => {
  const { server, device } = await open();
  await press('switch', /Notifications/);
  expect(server.calls(postEdits)[0].body.edits[0].edit.notifyEnabled).toBe(true);
  expect(server.calls(registerDevice)[0].body.token).toBe('test-device');
  expect(device.push.collecting).toBe(true);
});

it("links to the system's settings while permission is denied", async () => {
  const { server, device } = await open();
  device.push.answer = 'denied';
  await press('switch', /Notifications/);
  expect(screen.getByText(BLOCKED)).toBeOnTheScreen();
  await press('button', 'Open settings');
  expect([device.push.settingsOpened, server.calls(registerDevice)]).toEqual([1, []]);

  device.push.permission = 'granted';
  await act(async () => (device.foreground(), settle()));
  expect(screen.queryByText(BLOCKED)).toBeNull();
  expect(server.calls(registerDevice)).toHaveLength(1);
});

it('warns before signing out with a change that is not synced', async () => {
  const { store } = await open();
  await press('switch', /Notifications/);
  await press('button', 'Sign out');
  expect(screen.getByText(/^1 change has not reached the server/)).toBeOnTheScreen();
  await press('button', 'Stay signed in');
  expect(store.getState().session.status).toBe('signedIn');
  await press('button', 'Sign out');
  await press('button', 'Sign out anyway');
  expect(store.getState().session.status).toBe('signedOut');
});

it('deletes the account only after DELETE is typed, and stays if the server fails', async () => {
  const { store, server } = await open();
  await press('button', 'Delete account');
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'delete');
  expect(screen.getByRole('button', { name: 'Delete' })).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
  await press('button', 'Delete');
  expect(screen.getByRole('alert', { name: /Please try again/ })).toBeOnTheScreen();
  expect(store.getState().session.status).toBe('signedIn');

  server.on(deleteAccount, () => ({ ok: true }));
  await press('button', 'Delete');
  expect(store.getState().session.status).toBe('deleted');
});

it.each(['en', 'nl', 'es'])("gives NLM's exact credit and NCBI's notice in %s", async (locale) => {
  const { device } = await renderScreen(<AboutScreen />, { locale });
  expect(screen.getByText('Courtesy of the U.S. National Library of Medicine')).toBeOnTheScreen();
  await press('link', /NCBI/);
  expect(device.opened).toEqual(['https://www.ncbi.nlm.nih.gov/About/disclaimer.html']);
});
