/* eslint-disable @typescript-eslint/no-require-imports -- the copy of the running launch is wanted */
import { SERVER } from '../fakeDevice';
import { readerReplies } from '../readerReplies';
import { signedInRows } from '../signedInRows';
import { testFeedItem, testFeedPage } from '../testArticles';
import { nativePhone, OS, SESSION } from './nativePhone';

async function launched(options) {
  const phone = nativePhone(options);
  await phone.launch();
  return phone;
}

const addArticle = (phone) =>
  readerReplies({
    page: testFeedPage(
      ['3', '1', '2'].map((id) => testFeedItem(id)),
      { asOf: 11 },
    ),
  })(phone.server);
const modals = (phone) => phone.screen.UNSAFE_queryAllByType(require('react-native').Modal);
const platform = () => require('../../src/utils/platform/device').realSurroundings().platform;

it("starts in the phone's language, and in English where that is not offered", async () => {
  const phone = nativePhone({ signedIn: false });
  for (const [language, text] of [
    ['nl', 'Serveradres'],
    ['de', 'Server address'],
  ]) {
    phone.language = language;
    await phone.launch();
    expect(phone.shows('Neurology Literature Digest')).toBe(true);
    expect(phone.screen.getByLabelText(text)).toBeTruthy();
  }
});

it('shows what is new after a pull on the feed', async () => {
  const phone = await launched();
  addArticle(phone);
  const control = () => phone.screen.UNSAFE_getByType(require('react-native').RefreshControl).props;
  await phone.happen(control().onRefresh);
  expect([phone.shows('Invented study 3'), control().refreshing]).toEqual([true, false]);
});

it('catches up on returning to the foreground the next morning', async () => {
  const phone = await launched();
  await phone.moveTo('background');
  addArticle(phone);
  jest.setSystemTime(new Date(2026, 2, 11, 8));
  await phone.moveTo('active');
  expect(phone.shows('Invented study 3')).toBe(true);
});

it("opens an article's original in the system browser, and shares its link", async () => {
  const phone = await launched();
  await phone.press(/^Invented study 1/);
  await phone.press('Open original');
  expect(phone.browsed).toEqual(['https://doi.org/10.5555/test.1']);
  await phone.press('Share link');
  expect(phone.shared).toMatchObject([
    { message: 'Invented study 1\nhttps://doi.org/10.5555/test.1' },
  ]);
});

it('hands a file to the share sheet, copies text, and removes the file at sign-out', async () => {
  const phone = await launched();
  const file = { name: 'articles.ris', mimeType: 'application/x-research-info-systems' };
  for (const text of ['An earlier and longer export', 'TY  - JOUR']) {
    expect(await platform().shareFile({ ...file, text })).toBe('offered');
  }
  const shared = new (require('expo-file-system').File)(phone.shared[1].uri);
  expect([shared.name, await shared.text()]).toEqual([file.name, 'TY  - JOUR']);
  expect(phone.shared[1].mimeType).toBe(file.mimeType);
  expect([await platform().copyText('A citation'), phone.clipboard]).toEqual([true, 'A citation']);

  await phone.openTab('Settings');
  await phone.press('Sign out');
  expect(shared.exists).toBe(false);
});

if (OS === 'android') {
  describe('hardware Back', () => {
    it('leaves an article, then a tab, and only then the app', async () => {
      const phone = await launched({ savedIds: ['9'] });
      await phone.openTab('Saved');
      await phone.press(/^Invented study 9/);
      await phone.pressBack();
      expect([phone.shows('Open original'), phone.shows('Invented study 9')]).toEqual([
        false,
        true,
      ]);
      await phone.pressBack();
      expect([phone.shows('Invented study 1'), phone.exits]).toEqual([true, 0]);
      await phone.pressBack();
      expect(phone.exits).toBe(1);
    });

    it('steps back through onboarding', async () => {
      const phone = nativePhone({ signedIn: false });
      phone.holds(signedInRows(SERVER, { ...SESSION, onboarded: false }));
      phone.server.fail('/preferences');
      await phone.launch();
      await phone.press('Continue');
      await phone.pressBack();
      expect([phone.shows('Summary language'), phone.exits]).toEqual([true, 0]);
      await phone.pressBack();
      expect(phone.exits).toBe(1);
    });

    // Android gives Back to an open Modal, which BackHandler never hears of.
    it('closes a dialog and nothing under it', async () => {
      const phone = await launched();
      await phone.openTab('Settings');
      await phone.press('Delete account');
      await phone.happen(modals(phone)[0].props.onRequestClose);
      expect([modals(phone), phone.shows('Delete account')]).toEqual([[], true]);
    });
  });
}
