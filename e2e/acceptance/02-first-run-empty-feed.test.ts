import { it } from 'vitest';
import { runPipeline } from '../../server/src/pipeline/run';
import { startSourceStandIn } from '../../server/test/support/sourceStandIn';
import { expect, expectAccessible, newPhone, startServer } from '../support/browser';
import { card } from '../support/feed';
import { arriveSignedIn } from '../support/signIn';

it('Acceptance check 2: First-run empty feed', async () => {
  const sources = await startSourceStandIn([{ title: 'Seizures in sleep' }]);
  const server = await startServer(sources.settings);
  const page = await newPhone(server);
  await arriveSignedIn(page, server.url);

  const emptyState = page.getByText("First update arrives after tonight's run.");
  await expect(emptyState).toBeVisible();
  await expectAccessible(page);

  await runPipeline(server.context);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(card(page, 'Seizures in sleep')).toBeVisible();
  await expect(emptyState).toBeHidden();
  await expectAccessible(page);
});
