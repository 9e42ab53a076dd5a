import { runPipeline } from '../../server/src/pipeline/run';
import { translateBacklog } from '../../server/src/summarize/translateBacklog';
import { startSourceStandIn } from '../../server/test/support/sourceStandIn';
import { summarizerStandIn } from '../../server/test/support/summarizerStandIn';
import { newPhone, startServer } from './browser';
import { openArticle } from './feed';
import { arriveSignedIn } from './signIn';

const TITLE = 'Seizure outcomes in focal epilepsy';

/** One invented record goes through the pipeline, and a reader opens it from the feed. */
export async function openedArticle(summarizer = summarizerStandIn()) {
  const sources = await startSourceStandIn([{ title: TITLE }]);
  const server = await startServer({ ...sources.settings, DIGEST_TRANSLATE: 'on' });
  await runPipeline(server.context, { summarizer });
  await translateBacklog(server.context, { summarizer });
  const page = await newPhone(server);
  const { token } = await arriveSignedIn(page, server.url);
  await openArticle(page, TITLE);
  const [stored] = (await server.as(token).get('/feed')).body.items;
  /** The heading of a block, and the text beneath it. */
  const block = (name: string) => page.getByRole('heading', { name, exact: true }).locator('..');
  return { page, stored, block };
}
