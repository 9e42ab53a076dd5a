import type { Page } from '@playwright/test';
import { signIn } from '../../src/types/api/accounts';
import type { PreferenceSet } from '../../src/types/api/preferences';
import { signedInRows } from '../../test/signedInRows';

export const PASSWORD = 'a long enough password';

interface Arrival {
  email?: string;
  /** Saved before the app opens. Without them an existing account keeps its own. */
  preferences?: Partial<PreferenceSet>;
  /** False leaves a new account at onboarding. */
  onboarded?: boolean;
  path?: string;
}

/** Opens the app as a signed-in reader without the form, creating the account if it is new. */
export async function arriveSignedIn(page: Page, serverUrl: string, arrival: Arrival = {}) {
  const { email = 'reader@example.org', preferences, onboarded = true, path = '/' } = arrival;
  const { origin } = new URL(serverUrl);
  const data = { email, password: PASSWORD, locale: preferences?.locale };
  let reply = await page.request.post(`${origin}/api/auth/signup`, { data });
  if (reply.status() === 409)
    reply = await page.request.post(`${origin}/api/auth/signin`, { data });
  const session = signIn.response.parse(await reply.json());

  if (preferences || (onboarded && !session.onboarded)) {
    await page.request.put(`${origin}/api/preferences`, {
      headers: { authorization: `Bearer ${session.token}` },
      data: preferences ?? { topicIds: [] },
      failOnStatusCode: true,
    });
  }

  await page.goto(`${origin}/api/health`);
  await page.evaluate(
    (rows) => Object.entries(rows).forEach(([key, value]) => localStorage.setItem(key, value)),
    signedInRows(origin, { ...session, onboarded }),
  );
  await page.goto(origin + path);
  return { token: session.token, user: session.user };
}

/** Fills in the Welcome screen's form, in English, and sends it. */
export async function signInByForm(page: Page, email = 'reader@example.org', password = PASSWORD) {
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password').fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
}
