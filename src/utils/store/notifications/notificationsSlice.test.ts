import { expect, it } from 'vitest';
import { signedInStore } from '../../../../test/testStore';

it('withdraws a notification when the app is opened, not when the network returns', async () => {
  const { services, device, stop } = await signedInStore();
  await device.platform.push.show('3 new articles match your filters', null);
  await services.sync('reconnect');
  expect(device.push.shown).toHaveLength(1);
  await services.sync('foreground');
  expect(device.push.shown).toEqual([]);
  stop();
});
