import { collectMessage, registerDevice, unregisterDevice } from '../../src/types/api/devices';
import { SERVER } from '../fakeDevice';
import { signedInRows } from '../signedInRows';
import { nativePhone, OS, SESSION } from './nativePhone';

const TEXT = '3 new articles match your filters';
const BLOCKED = 'Notifications blocked in system settings';
const [SUCCESS, FAILED] = [1, 2];

async function atLastStep(options) {
  const phone = nativePhone({ signedIn: false, ...options });
  phone.holds(signedInRows(SERVER, { ...SESSION, onboarded: false }));
  phone.server.fail('/preferences');
  await phone.launch();
  await phone.press('Continue');
  await phone.press('Continue');
  return phone;
}

/** A phone on which notifications are allowed, with a message waiting and the app closed. */
async function closedPhone(launch) {
  const phone = nativePhone();
  phone.notifications.permission = 'granted';
  const message = { text: TEXT, count: 3, expiresAt: '2026-03-12T00:00:00Z' };
  phone.server.on(collectMessage, () => ({ message }));
  await phone.launch();
  phone.server.log.length = 0;
  // Android starts the bundle without a screen; iOS mounts the app out of sight.
  await phone.launch({ appState: 'background', drawn: OS === 'ios', ...launch });
  return phone;
}

describe("the system's question", () => {
  it('comes in the last step, and a yes registers the device and its hourly task', async () => {
    const phone = await atLastStep();
    expect(phone.notifications.prompts).toBe(0);
    await phone.press('Turn on notifications');
    expect(phone.notifications.prompts).toBe(1);
    expect([...phone.tasks.values()]).toEqual([{ minimumInterval: 60 }]);
    expect(Object.values(phone.notifications.channels)).toMatchObject(
      OS === 'android' ? [{ name: 'New articles' }] : [],
    );

    await phone.launch();
    const [first, afterRestart] = phone.server.calls(registerDevice).map(({ body }) => body);
    expect(registerDevice.body.parse(first).platform).toBe(OS);
    expect(afterRestart).toEqual(first);
  });

  it('is no refusal until it was asked, and a refusal lasts until the settings change', async () => {
    const phone = nativePhone();
    phone.notifications.answer = 'denied';
    await phone.launch();
    await phone.openTab('Settings');
    expect(phone.shows(BLOCKED)).toBe(false);
    await phone.press(/^Notifications/, 'switch');

    await phone.launch();
    await phone.openTab('Settings');
    expect([phone.shows(BLOCKED), phone.tasks.size]).toEqual([true, 0]);
    await phone.press('Open settings');
    expect(jest.requireActual('react-native').Linking.openSettings).toHaveBeenCalled();

    await phone.moveTo('background');
    phone.notifications.permission = 'granted';
    await phone.moveTo('active');
    expect([phone.shows(BLOCKED), phone.tasks.size]).toEqual([false, 1]);
  });

  it('is not asked in Expo Go, which says that none can arrive', async () => {
    const phone = await atLastStep({ build: 'expoGo' });
    expect(phone.shows(/^No notification can arrive in Expo Go/)).toBe(true);
    await phone.press('Turn on notifications');
    await phone.openTab('Settings');
    expect(phone.shows(/^No notification can arrive in Expo Go/)).toBe(true);
    expect(phone.shows('Notifications on your other devices')).toBe(true);
    expect([phone.notifications.prompts, phone.server.calls(registerDevice)]).toEqual([0, []]);
  });
});

describe('the background task', () => {
  it('raises the message on a locked phone, visits no feed, and its tap opens the Feed', async () => {
    const phone = await closedPhone();
    phone.locked = true;
    await phone.wakeTasks();
    expect(phone.server.log.map(({ route }) => route)).toEqual([collectMessage]);
    expect(phone.taskResults).toEqual([SUCCESS]);
    const trigger = OS === 'android' ? { type: 'channel', channelId: 'digest' } : null;
    expect(phone.notifications.all).toMatchObject([{ content: { body: TEXT }, trigger }]);

    phone.locked = false;
    await phone.launch({ before: (system) => system.tapNotification() });
    expect(phone.shows('Invented study 1')).toBe(true);
  });

  it('leads a running app from deep in another tab to the Feed', async () => {
    const phone = await closedPhone({ appState: 'active', drawn: true });
    await phone.openTab('Settings');
    await phone.press('About and disclaimer');
    await phone.moveTo('background');
    await phone.wakeTasks();
    await phone.tapNotification();
    await phone.moveTo('active');
    expect([phone.shows('About'), phone.shows('Invented study 1')]).toEqual([false, true]);
  });

  it("holds the night's message until 07:00, and withdraws it if the app is opened first", async () => {
    const phone = await closedPhone();
    jest.setSystemTime(new Date(2026, 2, 11, 3));
    await phone.wakeTasks();
    const timestamp = new Date(2026, 2, 11, 7).getTime();
    expect(phone.notifications.all).toMatchObject([{ trigger: { type: 'date', timestamp } }]);
    await phone.launch();
    expect(phone.notifications.all).toEqual([]);
  });

  it('reports a failure offline, and ends itself once permission is withdrawn', async () => {
    const phone = await closedPhone();
    phone.online = false;
    await phone.wakeTasks();
    expect([phone.taskResults, phone.tasks.size]).toEqual([[FAILED], 1]);

    phone.online = true;
    phone.notifications.permission = 'denied';
    phone.notifications.prompts = 2;
    phone.server.on(unregisterDevice, () => ({ ok: true }));
    await phone.wakeTasks();
    expect(phone.server.calls(unregisterDevice)).toHaveLength(1);
    expect([phone.tasks.size, phone.notifications.all]).toEqual([0, []]);
  });
});
