import { addArticles, addRun } from '../../server/test/support/addArticles';
import { expect, newPhone, startServer } from './browser';
import { arriveSignedIn } from './signIn';

export const titled = (count, lead, fields = {}) =>
  Array.from({ length: count }, (_, i) => ({ title: `${lead} ${i + 1}`, ...fields }));

/** A signed-in reader whose feed of these articles has loaded. */
export async function readerOf(articles, preferences?, options?) {
  const server = await startServer();
  const ids = await addArticles(server.context, articles);
  await addRun(server.context);
  const page = await newPhone(server, options);
  const api = server.as((await arriveSignedIn(page, server.url, { preferences })).token);
  await expect(page.getByTestId('feed')).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  const unread = async () => (await api.get('/feed')).body.unread.total;
  return { server, page, ids, api, unread };
}

export const press = (page, name) => page.getByRole('button', { name, exact: true }).click();
