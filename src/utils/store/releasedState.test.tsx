import { act, fireEvent, screen } from '@testing-library/react-native';
import released from '../../../test/fixtures/device-1.0.json';
import { renderApp } from '../../../test/renderApp';
import { settle } from '../../../test/testStore';
import { postEdits } from '../../types/api/preferences';
import { putReads, putSweep } from '../../types/api/reads';
import { putSaved } from '../../types/api/saved';

const openOffline = (rows) =>
  renderApp({
    storage: new Map(Object.entries(rows)),
    replies: (server) => server.setReachable(false),
  });

async function press(element) {
  fireEvent.press(element);
  await act(settle);
}

describe('a device left by release 1.0', () => {
  it('shows its feed, saved articles, searches and choices without a network', async () => {
    await openOffline(released.reading);
    expect(screen.getByText('Invented trial: read offline')).toBeOnTheScreen();

    await press(screen.getByText('Search'));
    expect(screen.getByText('invented')).toBeOnTheScreen();

    await press(screen.getByText('Settings'));
    expect(screen.getByText('Stroke · All journals')).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: /Notifications/ })).toBeChecked();

    await press(screen.getByText('Saved'));
    expect(screen.getAllByText(/^Invented trial/)).toHaveLength(2);
    await press(screen.getByText('Invented trial: saved offline'));
    expect(screen.getByText('Events fell (HR 0.72).')).toBeOnTheScreen();
  });

  it('sends its pending changes once it is online', async () => {
    const { server, device } = await openOffline(released.reading);
    server.on(putReads, () => ({ ok: true }));
    server.on(putSweep, () => ({ ok: true }));
    await act(async () => (device.setConnected(true), settle()));
    const sent = (route) => route.body.parse(server.calls(route)[0].body);
    expect(sent(postEdits).edits).toMatchObject([{ edit: { notifyEnabled: true } }]);
    expect(sent(putSaved).changes).toMatchObject([{ articleId: '2', saved: true }]);
    expect(sent(putReads)).toMatchObject({ articleIds: ['3'] });
    expect(sent(putSweep)).toMatchObject({
      filter: { interests: [{ topicIds: ['stroke'] }] },
      asOf: 3,
    });
  });

  it('resumes onboarding at its step, in its language', async () => {
    await openOffline(released.onboarding);
    expect(screen.getByRole('heading', { name: 'Sus intereses' })).toBeOnTheScreen();
  });
});
