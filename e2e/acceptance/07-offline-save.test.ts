import { it } from 'vitest';
import { addArticles, addRun } from '../../server/test/support/addArticles';
import { expect, expectAccessible, goOffline, newPhone, startServer } from '../support/browser';
import { card, openArticle, star, storedArticles } from '../support/feed';
import { arriveSignedIn } from '../support/signIn';

it('Acceptance check 7: Offline save', async () => {
  const server = await startServer();
  const [title, results] = ['Statins after stroke', 'Fewer strokes occurred.'];
  await addArticles(server.context, [{ title, abstract: results, summaries: { en: { results } } }]);
  await addRun(server.context);
  const phone = await newPhone(server);
  const { token } = await arriveSignedIn(phone, server.url);
  await expect.poll(() => storedArticles(phone)).toBe(1);

  const goOnline = await goOffline(phone);
  await star(phone, title);
  await phone.waitForFunction(() => localStorage['persist:saved'].includes('pendingAdd'));
  await phone.reload();
  await expect(phone.getByText('Offline – showing last update.')).toBeVisible();
  await phone.getByRole('tab', { name: 'Saved' }).click();
  await expect(phone.getByText('1 change is waiting to be sent')).toBeVisible();
  await expect(card(phone, title)).toBeVisible();
  await expectAccessible(phone);
  await openArticle(phone, title);
  await expect(phone.getByText(results)).toBeVisible();

  await goOnline();
  await expect.poll(async () => (await server.as(token).get('/saved')).body.items).toHaveLength(1);
  const tablet = await newPhone(server);
  await arriveSignedIn(tablet, server.url);
  await tablet.getByRole('tab', { name: 'Saved' }).click();
  await expect(tablet.getByRole('searchbox', { name: 'Search saved articles' })).toBeVisible();
  await expect(card(tablet, title)).toBeVisible();
});
