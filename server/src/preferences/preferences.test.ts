import fc from 'fast-check';
import { expect, it } from 'vitest';
import { testServer } from '../../test/support/testServer';

const at = (time) => new Date(time).toISOString();
const NOON = Date.parse('2027-03-10T12:00:00Z');
const YEAR = 365 * 86_400_000;

async function twoDevices() {
  const { context, signUp, signIn } = await testServer();
  context.setNow(NOON);
  const phone = await signUp();
  return { context, phone, tablet: await signIn(phone.email) };
}

it('lets the later edit stand, and raises the version with each save', async () => {
  const { phone, tablet } = await twoDevices();
  expect((await phone.get('/preferences')).body).toMatchObject({ version: 0, topicIds: [] });
  await phone.put('/preferences', { topicIds: ['stroke'], updatedAt: at(NOON - 1000) });
  const stale = await tablet.put('/preferences', {
    topicIds: ['sleep'],
    updatedAt: at(NOON - 5000),
  });
  expect(stale.body).toMatchObject({ accepted: false, topicIds: ['stroke'], version: 1 });
  const later = await tablet.put('/preferences', { locale: 'es', updatedAt: at(NOON) });
  expect(later.body).toMatchObject({
    accepted: true,
    topicIds: ['stroke'],
    locale: 'es',
    version: 2,
  });
  expect(later.body).not.toHaveProperty('savedBy');
});

it('is not locked by an edit dated far ahead', async () => {
  const { context, phone, tablet } = await twoDevices();
  await phone.put('/preferences', { topicIds: ['stroke'], updatedAt: at(NOON + YEAR) });
  context.setNow(NOON + 1000);
  const { body } = await tablet.put('/preferences', {
    topicIds: ['sleep'],
    updatedAt: at(NOON + 1000),
  });
  expect(body.topicIds).toEqual(['sleep']);
});

it("keeps a device's second edit when its first was slow to arrive", async () => {
  const { context, phone } = await twoDevices();
  await phone.put('/preferences', {
    topicIds: ['stroke'],
    updatedAt: at(NOON - 9000),
    sentAt: at(NOON - 9000),
  });
  context.setNow(NOON + 100);
  const { body } = await phone.put('/preferences', {
    topicIds: ['sleep'],
    updatedAt: at(NOON - 8000),
    sentAt: at(NOON),
  });
  expect(body.topicIds).toEqual(['sleep']);
});

it('lets the edit that was really made last stand, however wrong the clocks and late the sending', async () => {
  const { context, phone, tablet } = await twoDevices();
  const skew = fc.integer({ min: -20 * YEAR, max: 20 * YEAR });
  let now = NOON;
  await fc.assert(
    fc.asyncProperty(skew, skew, fc.boolean(), async (phoneSkew, tabletSkew, lastArrivesFirst) => {
      const edits = [
        { device: phone, skew: phoneSkew, madeAt: now + 1000, topicIds: ['stroke'] },
        { device: tablet, skew: tabletSkew, madeAt: now + 2000, topicIds: ['sleep'] },
      ];
      for (const edit of lastArrivesFirst ? edits.toReversed() : edits) {
        context.setNow((now += 60_000));
        const times = { updatedAt: at(edit.madeAt + edit.skew), sentAt: at(now + edit.skew) };
        await edit.device.put('/preferences', { topicIds: edit.topicIds, ...times });
      }
      expect((await phone.get('/preferences')).body.topicIds).toEqual(['sleep']);
    }),
    { numRuns: 25 },
  );
});

it('refuses unknown ids by name and changes nothing', async () => {
  const { phone } = await twoDevices();
  const { status, body } = await phone.put('/preferences', {
    topicIds: ['stroke', 'rct'],
    journalIds: ['nope'],
  });
  expect([status, body.message]).toEqual([400, 'Unknown ids: rct, nope']);
  expect((await phone.get('/preferences')).body.version).toBe(0);
});

it('saves a group with everything ticked as "all"', async () => {
  const { phone } = await twoDevices();
  const journalIds = ['category:neurology', 'category:related', 'category:general'];
  const { body } = await phone.put('/preferences', { journalIds, designIds: ['rct', 'rct'] });
  expect(body).toMatchObject({ journalIds: [], designIds: ['rct'] });
});

const interest = (id, fields = {}) => ({ id, topicIds: ['stroke'], ...fields });
const idsOf = ({ body }) => body.interests.map(({ id }) => id);

it('keeps further interests and mutes beside the first, with what is left out empty', async () => {
  const { phone } = await twoDevices();
  const none = { topicIds: [], designIds: [], journalIds: [], terms: [] };
  await phone.put('/preferences', { interests: [{ id: 'first', terms: [' carotid  web '] }] });
  await phone.put('/preferences', { muted: { designIds: ['preclinical'] }, terms: ['tau'] });
  const { body } = await phone.get('/preferences');
  expect(body.interests).toEqual([
    { id: 'first', name: null, ...none, phaseIds: [], terms: ['carotid web'] },
  ]);
  expect([body.terms, body.muted]).toEqual([['tau'], { ...none, designIds: ['preclinical'] }]);
  expect((await phone.put('/preferences', body)).body).toMatchObject({ ...body, version: 3 });
});

it('lets a later interest stand whole over an earlier offline tick in another group', async () => {
  const { phone, tablet } = await twoDevices();
  await tablet.put('/preferences', { topicIds: ['headache'], updatedAt: at(NOON - 1000) });
  const earlier = { journalIds: ['epilepsia'], locale: 'nl', updatedAt: at(NOON - 5000) };
  expect((await phone.put('/preferences', earlier)).body).toMatchObject({
    ...{ accepted: false, topicIds: ['headache'], journalIds: [], locale: 'nl' },
  });
});

it('loses no interest and brings none back when a stale list arrives', async () => {
  const { phone, tablet } = await twoDevices();
  const put = (device, interests, ago) =>
    device.put('/preferences', { interests, updatedAt: at(NOON - ago) });
  await put(phone, [interest('kept'), interest('deleted')], 9000);
  await put(phone, [interest('kept'), interest('added')], 1000);
  const stale = await put(tablet, [interest('kept', { name: 'Mine' }), interest('deleted')], 5000);
  expect([idsOf(stale), stale.body.interests[0].name]).toEqual([['kept', 'added'], 'Mine']);
});

it('moves the next interest up when the first is removed, and judges each edit apart', async () => {
  const { phone } = await twoDevices();
  const edits = [
    { kind: 'interest', interest: interest('second') },
    { kind: 'mute', group: 'term', value: '"open quote', muted: true },
    { kind: 'removeInterest', id: (await phone.get('/preferences')).body.interestId },
  ].map((edit) => ({ edit, at: at(NOON) }));
  for (const when of ['sent', 'sent again']) {
    expect((await phone.post('/preferences/edits', { edits })).body, when).toMatchObject({
      preferences: { interestId: 'second', topicIds: ['stroke'], interests: [] },
      outcomes: [
        { result: 'applied' },
        { problem: { code: 'unreadableTerm' } },
        { result: 'applied' },
      ],
    });
  }
});

it('takes a whole set from a caller who has not seen the first interest go', async () => {
  const { phone, tablet } = await twoDevices();
  const whole = { topicIds: ['sleep'], interests: [interest('second')] };
  const { body } = await phone.put('/preferences', { ...whole, updatedAt: at(NOON - 9000) });
  const edit = { kind: 'removeInterest', id: body.interestId };
  await tablet.post('/preferences/edits', { edits: [{ edit, at: at(NOON - 5000) }] });
  const standing = { interestId: 'second', topicIds: ['stroke'], interests: [] };
  const put = async (sent) => (await phone.put('/preferences', sent)).body;
  expect(await put({ ...whole, updatedAt: at(NOON - 9000) })).toMatchObject(standing);
  expect(await put({ interests: whole.interests })).toMatchObject(standing);
  expect(await put(whole)).toMatchObject(whole);
});

it.each([
  [{ interests: Array.from({ length: 20 }, (_, i) => interest(`i${i}`)) }, /interests: 21.* 20 /],
  [{ terms: Array.from({ length: 101 }, (_, i) => `word${i}`) }, /terms: 101.* 100 /],
  [{ muted: { terms: ['mice OR'] } }, /"mice OR" cannot be read: AND, OR and NOT/],
  [{ terms: ['x'.repeat(5000)] }, /^.{0,100}longer than 200/],
  [{ interests: [interest('a'), interest('a')] }, /Two interests have the id "a"/],
  [{ muted: { topicsIds: ['stroke'] } }, /Unknown ids: stroke/],
])('names what is wrong with choices %#, and the saved set stands', async (sent, cause) => {
  const { phone } = await twoDevices();
  const { body: before } = await phone.get('/preferences');
  const { status, body } = await phone.put('/preferences', { locale: 'es', ...sent });
  expect([status, body.message]).toEqual([400, expect.stringMatching(cause)]);
  expect((await phone.get('/preferences')).body).toEqual(before);
});

it('is not locked by an edit that was saved while the server clock was ahead', async () => {
  const { context, phone, tablet } = await twoDevices();
  context.setNow(NOON + YEAR / 12);
  await phone.put('/preferences', { topicIds: ['stroke'] });
  context.setNow(NOON);
  const { body } = await tablet.put('/preferences', { topicIds: ['sleep'], updatedAt: at(NOON) });
  expect(body).toMatchObject({ topicIds: ['sleep'], updatedAt: at(NOON) });
});
