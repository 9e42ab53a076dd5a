import { addArticles, addRun } from '../../server/test/support/addArticles';
import { expect, newPhone, startServer } from './browser';
import { arriveSignedIn } from './signIn';

export const TITLE = 'A study worth keeping';

/** A signed-in reader, looking at a feed of one article. `reader` calls the API as them. */
export async function readingOneArticle() {
  const server = await startServer();
  await addRun(server.context);
  await addArticles(server.context, [{ title: TITLE }]);
  const page = await newPhone(server);
  const { token } = await arriveSignedIn(page, server.url);
  await expect(page.getByText(TITLE)).toBeVisible();
  return { server, page, reader: server.as(token) };
}
