import Database from 'better-sqlite3';
import { join } from 'node:path';
import { putSaved } from '../../src/types/api/saved';
import { SERVER } from '../fakeDevice';
import released from '../fixtures/device-1.0.json';
import { nativePhone, OS } from './nativePhone';

const RESULT = 'Fewer strokes occurred (HR 0.72).';
const LOCAL_SERVER = 'http://192.168.1.20:3000';

function inDatabase(phone, work) {
  const database = new Database(join(phone.folder, 'articles'));
  try {
    return work(database);
  } finally {
    database.close();
  }
}
const articleKeys = (phone) =>
  inDatabase(phone, (database) => database.prepare('SELECT key FROM storage').pluck().all());

describe('the keychain', () => {
  it('alone holds the token, through a restart and until sign-out', async () => {
    const phone = nativePhone({ signedIn: false });
    await phone.launch();
    await phone.signIn();
    const item = phone.keychain.get('credentials.v1');
    expect(JSON.parse(item.value)).toEqual({ server: SERVER, token: 'token-1' });
    // After the first unlock, and on this device only.
    if (OS === 'ios') expect(item.accessible).toBe(1);
    expect([...phone.rows.values()].join()).not.toContain('token-1');

    await phone.launch();
    expect(phone.shows('Invented study 1')).toBe(true);
    expect(articleKeys(phone)).toHaveLength(2);
    await phone.openTab('Settings');
    await phone.press('Sign out');
    expect(phone.requests.at(-1)).toMatchObject({
      url: `${SERVER}/api/auth/signout`,
      headers: { authorization: 'Bearer token-1' },
    });
    expect([phone.keychain.size, articleKeys(phone)]).toEqual([0, []]);
    expect([...phone.rows.values()].join()).not.toMatch(/reader|Invented/);
  });

  it('leads to sign-in when its item cannot be decrypted', async () => {
    const phone = nativePhone();
    phone.keychain.get('credentials.v1').damaged = true;
    await phone.launch();
    expect(phone.shows(/^Your session has ended/)).toBe(true);
    await phone.signIn();
    expect(phone.shows('Invented study 1')).toBe(true);
  });
});

describe('SQLite on the device', () => {
  it('opens the feed and a saved article on a cold start offline, and sends the save later', async () => {
    const phone = nativePhone();
    await phone.launch();
    await phone.setOnline(false);
    await phone.press(/^Save$/);

    await phone.launch();
    expect(phone.shows('Offline – showing last update.')).toBe(true);
    expect(phone.shows('Invented study 2')).toBe(true);
    await phone.openTab('Saved');
    await phone.press(/^Invented study 1/);
    expect(phone.shows(RESULT)).toBe(true);

    await phone.setOnline(true);
    expect(phone.server.calls(putSaved)[0].body.changes).toMatchObject([{ articleId: '1' }]);
  });

  it('opens the articles that release 1.0 left there', async () => {
    const phone = nativePhone({ signedIn: false });
    const rows = Object.entries(released.reading);
    const isArticle = ([key]) => key.startsWith('article:');
    phone.holds(Object.fromEntries(rows.filter((row) => !isArticle(row))));
    inDatabase(phone, (database) => {
      database.exec('CREATE TABLE storage (key TEXT PRIMARY KEY NOT NULL, value TEXT)');
      database.pragma('user_version = 1');
      const insert = database.prepare('INSERT INTO storage VALUES (?, ?)');
      for (const [key, value] of rows.filter(isArticle)) insert.run(key.split(':')[1], value);
    });
    phone.online = false;
    await phone.launch();
    expect(phone.shows('Invented trial: read offline')).toBe(true);
    await phone.openTab('Saved');
    await phone.press(/^Invented trial: saved offline/);
    expect(phone.shows('Events fell (HR 0.72).')).toBe(true);
  });
});

describe('the server address', () => {
  const origins = (phone) => [...new Set(phone.requests.map(({ url }) => new URL(url).origin))];

  it('must be https in a release build', async () => {
    const phone = nativePhone({ signedIn: false });
    await phone.launch();
    await phone.signIn(LOCAL_SERVER);
    expect([phone.shows(/connects only over https/), phone.requests]).toEqual([true, []]);
    await phone.signIn(' Ward.Example.org/feed ');
    expect(phone.shows('Invented study 1')).toBe(true);
    expect(origins(phone)).toEqual(['https://ward.example.org']);
  });

  it.each(['allowHttp', 'expoGo'])('may be plain and local in the build %s', async (build) => {
    const phone = nativePhone({ signedIn: false, build });
    await phone.launch();
    await phone.signIn('http://ward.example.org');
    expect(phone.shows(/^Outside your local network/)).toBe(true);
    await phone.signIn('192.168.1.20:3000');
    expect(phone.shows('Invented study 1')).toBe(true);
    expect(origins(phone)).toEqual([LOCAL_SERVER]);
  });

  it('gets no token over plain HTTP from a session that an earlier build began', async () => {
    const phone = nativePhone({ build: 'allowHttp', signedIn: false });
    phone.notifications.permission = 'granted';
    await phone.launch();
    await phone.signIn(LOCAL_SERVER);
    expect(phone.tasks.size).toBe(1);

    Object.assign(phone, { build: 'release', requests: [] });
    await phone.launch({ appState: 'background', drawn: false });
    await phone.wakeTasks();
    expect([phone.requests, phone.tasks.size]).toEqual([[], 0]);
    await phone.launch();
    expect([phone.requests, phone.keychain.size]).toEqual([[], 0]);
    expect(phone.shows(/connects only over https/)).toBe(true);
  });
});
