import type { Page } from '@playwright/test';

/** A card in the list that is on screen. */
export const card = (page: Page, title: string) =>
  page.getByRole('article').filter({ has: page.getByText(title, { exact: true }) });

export const openArticle = (page: Page, title: string) =>
  card(page, title).getByRole('button').first().click();

export const star = (page: Page, title: string) =>
  card(page, title).getByRole('button', { name: 'Save', exact: true }).click();

/** The titles of the mounted cards from top to bottom, which recycling keeps out of the DOM. */
export function shownTitles(page: Page) {
  return page
    .getByRole('article')
    .evaluateAll((cards) =>
      cards
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((each) => each.querySelector('[data-testid=title]')?.textContent),
    );
}
