import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../../test/renderApp';
import { settle } from '../../test/testStore';

const heading = (name) => screen.getByRole('heading', { name });

// The web build has no notifications, so the tap is tried under the iOS and Android presets.
describe('Acceptance check 9: Notification on match', () => {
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
});
