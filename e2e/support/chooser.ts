import type { Page } from '@playwright/test';

/** Matches a label that is followed by its count, value or size. */
const startingWith = (label: string) => new RegExp(`^${label}($|[,:])`);

export const choice = (page: Page, label: string) =>
  page.getByRole('checkbox', { name: startingWith(label) });

export const unfold = (page: Page, label: string) =>
  page.getByRole('button', { name: startingWith(label), expanded: false }).click();

export const press = (page: Page, name: string) =>
  page.getByRole('button', { name, exact: true }).click();

export async function openPreferences(page: Page) {
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Edit preferences/ }).click();
}
