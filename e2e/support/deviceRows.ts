import type { Page } from '@playwright/test';

/** Everything that the web app has stored, under the keys that `fakeDevice` uses. */
export async function deviceRows(page: Page): Promise<Record<string, string>> {
  const { origins } = await page.context().storageState({ indexedDB: true });
  return Object.fromEntries(
    origins.flatMap(({ localStorage, indexedDB = [] }) => [
      ...localStorage.map(({ name, value }) => [name, value]),
      ...indexedDB
        .flatMap(({ stores }) => stores.flatMap(({ records }) => records))
        .map(({ key, value }) => [`article:${key}`, value]),
    ]),
  );
}
