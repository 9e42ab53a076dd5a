import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { failure, settle } from '../../../test/testStore';
import { getHealth } from '../../types/api/health';
import { getPreferences } from '../../types/api/preferences';

const heading = (name) => screen.getByRole('heading', { name });

it('opens the Feed when a notification is tapped, from deep in another tab', async () => {
  const { device } = await renderApp();
  fireEvent.press(screen.getByText('Settings'));
  fireEvent.press(screen.getByRole('button', { name: 'About and disclaimer' }));
  expect(heading('About')).toBeOnTheScreen();
  await act(async () => (device.push.tap(), settle()));
  expect(heading('Feed')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'About' })).toBeNull();
});

it('opens the Feed when the tap started the app', async () => {
  await renderApp({ replies: (_, device) => device.push.tap() });
  expect(heading('Feed')).toBeOnTheScreen();
});

it('leads to sign-in, with the address filled in, when the session has expired', async () => {
  await renderApp({
    replies: (server) => server.on(getPreferences, () => failure('unauthorized')),
  });
  expect(screen.getByText(/^Your session has ended/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('reader@example.org');
});

it.each([true, false])('marks a sample server; signed in: %s', async (signedIn) => {
  await renderApp({
    signedIn,
    replies: (server) => server.on(getHealth, () => ({ ok: true, sample: true })),
  });
  expect(screen.getByText('Sample: these articles are invented')).toBeOnTheScreen();
});
