import { it } from 'vitest';
import { createInvitation } from '../server/src/accounts/invitations';
import { expect, expectAccessible, newPhone, startServer } from './support/browser';
import { arriveSignedIn, PASSWORD } from './support/signIn';

const button = (page, name) => page.getByRole('button', { name, exact: true });

async function atSignUp(mode) {
  const server = await startServer({ DIGEST_SIGNUP: mode });
  const page = await newPhone(server);
  await page.goto('/');
  await button(page, 'New here? Create an account').click();
  return { server, page };
}

it('changes the password, stays signed in, and ends the other sessions', async () => {
  const server = await startServer();
  const [tablet, page] = [await newPhone(server), await newPhone(server)];
  await arriveSignedIn(tablet, server.url);
  const { user } = await arriveSignedIn(page, server.url, { path: '/settings' });
  await button(page, 'Change password').click();
  async function submit(password, newPassword) {
    await page.getByLabel('Current password').fill(password);
    await page.getByLabel('New password').fill(newPassword);
    await button(page, 'Change password').click();
  }

  await submit(PASSWORD, 'short');
  await expect(page.getByRole('alert')).toContainText('at least 8 characters');
  await submit('not the password', 'a better password');
  await expect(page.getByRole('alert')).toContainText('Wrong password');
  await expectAccessible(page);
  await submit(PASSWORD, 'a better password');
  await expect(page.getByText('Your password has been changed.')).toBeVisible();
  await expect(page).toHaveURL(/settings$/);

  const credentials = { email: user.email, password: 'a better password' };
  expect((await server.as().post('/auth/signin', credentials)).status).toBe(200);
  await tablet.reload();
  await expect(tablet.getByText('Your session has ended')).toBeVisible();
});

it('asks for an invitation, and says when it is not valid', async () => {
  const { server, page } = await atSignUp('invitation');
  await page.getByLabel('Email').fill('reader@example.org');
  await page.getByLabel('Password').fill(PASSWORD);
  await expect(page.getByLabel('Invitation code')).toBeVisible();
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('Enter the invitation code');
  await page.getByLabel('Invitation code').fill('0000-0000');
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toContainText('unknown, used or expired');
  await expectAccessible(page);

  await page.getByLabel('Invitation code').fill(await createInvitation(server.context));
  await button(page, 'Create account').click();
  await expect(page).toHaveURL(/onboarding/);
});

it('says that sign-up is closed before anything is typed', async () => {
  const { page } = await atSignUp('closed');
  await expect(page.getByText('This server takes no new accounts')).toBeVisible();
  await expect(button(page, 'Create account')).toHaveCount(0);
  await button(page, 'I have an account').click();
  await expect(page.getByLabel('Email')).toBeVisible();
});
