import type { Page } from '@playwright/test';

/** Matches a label that is followed by its count, value or size. */
const startingWith = (label: string) => new RegExp(`^${label}($|[,:])`);

export const choice = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: startingWith(label) });

export const unfold = (page: Page, label: string) =>
  page.getByRole('button', { name: startingWith(label), expanded: false }).click();

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

/** Opens every group, and every section in them. */
export async function unfoldAll(page: Page) {
  const closed = page.locator(
    '[aria-expanded=false][aria-label]:not([aria-label="Latest titles"])',
  );
  await closed.first().waitFor();
  while ((await closed.count()) > 0) {
    await closed.evaluateAll((folds) => folds.forEach((fold) => (fold as HTMLElement).click()));
  }
}
