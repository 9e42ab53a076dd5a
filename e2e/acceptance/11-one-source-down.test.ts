import { it } from 'vitest';
import { runPipeline } from '../../server/src/pipeline/run';
import { startSourceStandIn } from '../../server/test/support/sourceStandIn';
import { expect, newPhone, startServer } from '../support/browser';
import { card } from '../support/feed';
import { arriveSignedIn } from '../support/signIn';

const IN_BOTH = { pmid: '90000001', title: 'Seizures after surgery' };
const ONLY_IN_PUBMED = { pmid: '90000002', title: 'Seizures in sleep', sources: ['pubmed'] };

it('Acceptance check 11: One source down', async () => {
  const sources = await startSourceStandIn([IN_BOTH, ONLY_IN_PUBMED]);
  const server = await startServer(sources.settings);
  sources.faults.pubmed = '503';
  const run = await runPipeline(server.context);
  expect(run).toMatchObject({ state: 'done', errors: 1, added: 1 });

  const page = await newPhone(server);
  await arriveSignedIn(page, server.url);
  const notice = page.getByText('One source was unreachable at the last update.');
  await expect(card(page, IN_BOTH.title)).toBeVisible();
  await expect(notice).toBeVisible();

  sources.faults = {};
  await runPipeline(server.context);
  await page.reload();
  await expect(card(page, ONLY_IN_PUBMED.title)).toBeVisible();
  await expect(card(page, IN_BOTH.title)).toHaveCount(1);
  await expect(notice).toBeHidden();
});
