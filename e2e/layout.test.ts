import { it } from 'vitest';
import { expect } from './support/browser';
import { openPreferences, unfold } from './support/chooser';
import { readerOf, titled } from './support/feedReader';

it('every tab has its title at the same height', async () => {
  const { page } = await readerOf(titled(1, 'Study'));
  const tops = new Set();
  for (const name of ['Feed', 'Search', 'Saved', 'Settings']) {
    await page.getByRole('tab', { name }).click();
    tops.add((await page.getByRole('heading', { name, exact: true }).boundingBox()).y);
  }
  expect([...tops]).toHaveLength(1);
});

it('a group that is opened moves to the top of the chooser, with its heading in view', async () => {
  const { page } = await readerOf(titled(1, 'Study'), {}, { reducedMotion: 'reduce' });
  await openPreferences(page);
  await unfold(page, 'Topics & subspecialties');
  const heading = page.getByRole('button', { name: /^Topics & subspecialties/ });
  const belowTop = async () =>
    (await heading.boundingBox()).y - (await page.getByTestId('rows').boundingBox()).y;
  await expect.poll(async () => Math.abs(await belowTop()), { timeout: 5000 }).toBeLessThan(3);
});

it('the count of further topics never stands alone on a line', async () => {
  const topicIds = ['stroke', 'epilepsy', 'headache'];
  const { page } = await readerOf([{ topicIds, designId: 'rct', phaseId: 'phase-3' }]);
  const top = async (text) => (await page.getByText(text, { exact: true }).boundingBox()).y;
  for (let width = 240; width < 400; width += 10) {
    await page.setViewportSize({ width, height: 844 });
    await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
    await expect
      .poll(async () => Math.abs((await top('+1')) - (await top('Epilepsy'))), { timeout: 2000 })
      .toBeLessThan(5);
  }
});
