import { AxeBuilder } from '@axe-core/playwright';
import { expect as baseExpect } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { testServer } from '../../server/test/support/testServer';
import { launchChromium, PHONE } from './launchChromium';

const PATIENCE_MS = 30_000;

/** Playwright's own, which waits for a locator. It has the plain matchers too. */
export const expect = baseExpect.configure({ timeout: PATIENCE_MS });

let browser;
afterAll(async () => (await browser)?.close());

/** `testServer`, listening at `url` with the web build. */
export async function startServer(settings = {}) {
  const server = await testServer(settings);
  const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.app.server.closeAllConnections());
  return { ...server, url };
}

/** Two taps in the middle of `target`, whatever the first one puts there. */
export async function doubleTap(target, apartMs = 150) {
  await target.click({ trial: true });
  const { x, y, width, height } = await target.boundingBox();
  const page = target.page();
  await page.touchscreen.tap(x + width / 2, y + height / 2);
  await page.waitForTimeout(apartMs);
  await page.touchscreen.tap(x + width / 2 + 3, y + height / 2 + 3);
}

/**
 * A fresh install on a device of its own, not yet opened: `page.goto('/')`. `options` are
 * Playwright's, such as `colorScheme` and `locale`. An uncaught error in the page fails the test,
 * and any address but the server's gets an empty page.
 */
export async function newPhone(server, options = {}) {
  browser ??= launchChromium();
  const device = await (await browser).newContext({ ...PHONE, baseURL: server.url, ...options });
  device.setDefaultTimeout(PATIENCE_MS);
  await device.route(
    (url) => url.origin !== server.url,
    (route) => route.fulfill({ body: '' }),
  );
  const errors = [];
  device.on('weberror', (error) => errors.push(error.error().stack));
  onTestFinished(async () => {
    await device.close();
    expect(errors).toEqual([]);
  });
  return device.newPage();
}

/** Cuts the app off from the API, in a way that lasts through a reload. Gives the way back. */
export async function goOffline(page) {
  const abort = (route) => route.abort();
  await page.route('**/api/**', abort);
  return async () => {
    await page.unroute('**/api/**', abort);
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const found = violations.map(({ id, nodes }) => `${id}: ${nodes.map((n) => n.html).join(' ')}`);
  expect(found).toEqual([]);
}

/** Doubles the text now on screen, as a phone's largest setting does, on a phone 360 wide. */
export async function doubleText(page) {
  await page.setViewportSize({ width: 360, height: 740 });
  await page.evaluate(() => {
    const texts = [...document.querySelectorAll('[dir], span, input')]
      .filter((element) => !element.dataset.doubled)
      .map((element) => {
        const { fontSize, lineHeight, fontFamily } = getComputedStyle(element);
        return { element, fontSize, lineHeight, fontFamily };
      });
    for (const { element, fontSize, lineHeight, fontFamily } of texts) {
      if (/icon/i.test(fontFamily)) continue;
      element.dataset.doubled = 'true';
      element.style.fontSize = `${parseFloat(fontSize) * 2}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * 2}px`;
    }
  });
}
