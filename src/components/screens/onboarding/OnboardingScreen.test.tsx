import { act, fireEvent, screen } from '@testing-library/react-native';
import { preferenceServer } from '../../../../test/preferenceServer';
import { renderScreen } from '../../../../test/renderApp';
import { settle } from '../../../../test/testStore';
import { OnboardingScreen } from './OnboardingScreen';

const press = async (name) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await act(settle);
};

async function atLastStep() {
  const account = preferenceServer({ version: 0 });
  const app = await renderScreen(<OnboardingScreen />, {
    replies: account.replies,
    onboarded: false,
  });
  await press('Continue');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Practice-changing only' }));
  await press('Continue');
  return { ...app, account };
}

describe('onboarding', () => {
  it('asks the system only in the last step, and then saves everything at once', async () => {
    const { device, account, store } = await atLastStep();
    expect(device.push.permission).toBe('undetermined');
    await press('Turn on notifications');
    expect(device.push.permission).toBe('granted');
    expect(account.standing).toMatchObject({
      designIds: ['rct', 'guideline'],
      notifyEnabled: true,
      version: 1,
    });
    expect(store.getState().session.onboarded).toBe(true);
  });

  it('says so when the system refuses', async () => {
    const { device, store } = await atLastStep();
    device.push.answer = 'denied';
    await press('Turn on notifications');
    expect(screen.getByText('Notifications blocked in system settings')).toBeOnTheScreen();
    expect(store.getState().session.onboarded).toBe(true);
  });

  it('keeps the choices when going back to change the language, and finishes offline', async () => {
    const { device, account, store } = await atLastStep();
    await act(async () => device.setConnected(false));
    await press('Back');
    await press('Back');
    fireEvent.press(screen.getByRole('radio', { name: 'Nederlands' }));
    for (const name of ['Verder', 'Verder', 'Niet nu']) await press(name);
    expect(store.getState().session.onboarded).toBe(true);

    await act(async () => device.setConnected(true));
    await act(settle);
    expect(account.standing).toMatchObject({ designIds: ['rct', 'guideline'], locale: 'nl' });
    expect(device.push.permission).toBe('undetermined');
  });
});
