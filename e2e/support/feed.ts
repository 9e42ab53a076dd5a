import type { Page } from '@playwright/test';

/** A card in the list that is on screen. */
export const card = (page: Page, title: string) =>
  page.getByRole('article').filter({ has: page.getByText(title, { exact: true }) });

export const openArticle = (page: Page, title: string) =>
  card(page, title).getByRole('button').first().click();

export const star = (page: Page, title: string) =>
  card(page, title).getByRole('button', { name: 'Save', exact: true }).click();

export async function listOption(page: Page, name: string) {
  await page.getByRole('button', { name: 'List options' }).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

/**
 * The titles of the mounted cards from top to bottom, which recycling keeps out of the DOM. A
 * recycled card gets its place a frame after its title, so this waits until nothing moves.
 */
export function shownTitles(page: Page) {
  return page.evaluate(async () => {
    for (let last = '', still = 0; ; await new Promise(requestAnimationFrame)) {
      const cards = [...document.querySelectorAll('article, [role=article]')]
        .filter((each) => each.checkVisibility() && !each.closest('[aria-hidden=true]'))
        .map((each) => ({
          top: each.getBoundingClientRect().top,
          title: each.querySelector('[data-testid=title]')?.textContent,
        }));
      still = JSON.stringify(cards) === last ? still + 1 : 0;
      if (still === 3) return cards.sort((a, b) => a.top - b.top).map(({ title }) => title);
      last = JSON.stringify(cards);
    }
  });
}

/** How many articles the device holds for reading offline. */
export function storedArticles(page: Page) {
  return page.evaluate(async () => {
    if ((await indexedDB.databases()).length === 0) return 0;
    const done = (request) => new Promise((resolve) => (request.onsuccess = resolve));
    const opening = indexedDB.open('keyval-store');
    await done(opening);
    const counting = opening.result.transaction('keyval').objectStore('keyval').count();
    await done(counting);
    opening.result.close();
    return counting.result;
  });
}
