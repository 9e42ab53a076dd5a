import { it } from 'vitest';
import { runPipeline } from '../../server/src/pipeline/run';
import { startSourceStandIn } from '../../server/test/support/sourceStandIn';
import { expect, expectAccessible, newPhone, startServer } from '../support/browser';
import { arriveSignedIn } from '../support/signIn';

it('Acceptance check 6: Author search', async () => {
  const sources = await startSourceStandIn([
    { pmid: '90000001', title: 'Seizures after surgery', authors: ['Müller A'] },
    { pmid: '90000002', title: 'Seizures in sleep', authors: ['Müller B'] },
  ]);
  const server = await startServer(sources.settings);
  await runPipeline(server.context);
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url);

  await page.getByRole('tab', { name: 'Search' }).click();
  await page.getByRole('radio', { name: 'Author' }).click();
  await page.getByRole('searchbox', { name: 'Search articles' }).fill('Muller A');

  await expect(page.getByText('1 article', { exact: true })).toBeVisible();
  const result = page.getByRole('article').filter({ hasText: 'Müller A' });
  await expect(result).toContainText('Seizures after surgery');
  await expectAccessible(page);
});
