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
