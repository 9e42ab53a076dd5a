import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../test/renderApp';
import { failure } from '../../../test/testStore';
import { getHealth } from '../../types/api/health';
import { getPreferences } from '../../types/api/preferences';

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
