import { it } from 'vitest';
import { addArticles, addRun } from '../../server/test/support/addArticles';
import { expect, expectAccessible, newPhone, startServer } from '../support/browser';
import { deviceRows } from '../support/deviceRows';
import { star } from '../support/feed';
import { arriveSignedIn, PASSWORD, signInByForm } from '../support/signIn';

it('Acceptance check 12: Account deletion', async () => {
  const server = await startServer();
  await addRun(server.context);
  const [id] = await addArticles(server.context, [{ title: 'A study worth keeping' }]);
  const page = await newPhone(server);
  const { user } = await arriveSignedIn(page, server.url);
  const signedIn = await server.as().post('/auth/signin', { ...user, password: PASSWORD });
  const tablet = server.as(signedIn.body.token);
  await star(page, 'A study worth keeping');
  await expect.poll(async () => (await tablet.get('/saved')).body.items).toHaveLength(1);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  const confirm = page.getByRole('button', { name: 'Delete', exact: true });
  await expect(confirm).toBeDisabled();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await expectAccessible(page);
  await confirm.click();

  await expect(page.getByText('Your account has been deleted.')).toBeVisible();
  await signInByForm(page);
  await expect(page.getByRole('alert')).toContainText(/account not found/i);
  expect((await tablet.get('/saved')).status).toBe(401);
  expect(JSON.stringify(await deviceRows(page))).not.toMatch(/reader@|worth keeping/);
  expect((await (await server.signUp()).get(`/articles/${id}`)).status).toBe(200);
});
