import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../../test/renderApp';
import { failure, READER, settle } from '../../../../test/testStore';
import { signIn, signUp } from '../../../types/api/accounts';

const open = (replies?) => renderApp({ signedIn: false, replies });

async function submit(fields = {}, button = 'Sign in') {
  const typed = { Email: ' Reader@Example.org ', Password: 'long enough', ...fields };
  for (const [label, text] of Object.entries(typed)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
  fireEvent.press(screen.getByRole('button', { name: button }));
  await act(settle);
}

it('signs in at the server that the reader names, and opens the tabs', async () => {
  const { server, device } = await open();
  expect(screen.getByText(/does not replace reading the original article/)).toBeOnTheScreen();
  server.on(signIn, () => ({ token: 'token-1', user: READER, onboarded: true }));
  await submit({ 'Server address': 'ward.example.org' });
  expect(server.calls(signIn)).toEqual([
    { body: { email: READER.email, password: 'long enough' } },
  ]);
  expect(await device.platform.credentials.read()).toEqual({
    server: 'https://ward.example.org',
    token: 'token-1',
  });
  expect(screen.getByText('Settings')).toBeOnTheScreen();
});

it("creates an account in the device's language, and leads to onboarding", async () => {
  const { server } = await open((_, device) => (device.platform.deviceLanguage = 'nl'));
  server.on(signUp, () => ({ token: 't', user: { ...READER, locale: 'nl' }, onboarded: false }));
  fireEvent.press(screen.getByRole('button', { name: /Maak een account/ }));
  fireEvent.changeText(screen.getByLabelText('E-mailadres'), READER.email);
  fireEvent.changeText(screen.getByLabelText('Wachtwoord'), 'long enough');
  fireEvent.press(screen.getByRole('button', { name: 'Account maken' }));
  await act(settle);
  expect(server.calls(signUp)[0].body.locale).toBe('nl');
  expect(screen.getByRole('heading', { name: 'Uw taal' })).toBeOnTheScreen();
});

it('names each bad field without sending anything, until that field changes', async () => {
  const { server } = await open();
  await submit({ 'Server address': 'http://example.org', Email: 'reader', Password: 'short' });
  expect(screen.getByText(/connects only over https/)).toBeOnTheScreen();
  expect(screen.getByText(/Enter an email address/)).toBeOnTheScreen();
  expect(screen.getByText(/at least 8 characters/)).toBeOnTheScreen();
  expect(server.calls(signIn)).toEqual([]);
  fireEvent.changeText(screen.getByLabelText('Email'), READER.email);
  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

it.each([
  [failure('unauthorized', { code: 'wrongPassword' }), /^Wrong password/],
  [failure('unauthorized', { code: 'accountNotFound' }), /^Account not found/],
  [failure('rejected', { code: 'tooManyAttempts' }), /^Too many attempts/],
  [failure('offline'), "You're offline; sign-in needs a connection."],
  [failure('timeout'), /Please try again/],
  [failure('server'), /Please try again/],
  [failure('badData'), /did not come from/],
])('keeps the form after %j', async (reply, message) => {
  await open((server) => server.on(signIn, () => reply));
  await submit();
  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('long enough');
});
