import { expect, onTestFinished } from 'vitest';
import { buildApp } from '../../src/app';
import { testContext } from './testContext';

export const PASSWORD = 'correct horse';

/** Calls `/api` as the holder of `token`. Each call gives `{ status, body, headers }`. */
function clientOf(app, token?) {
  const send =
    (method) =>
    async (path, payload?, options = {}) => {
      const response = await app.inject({
        method,
        url: `/api${path}`,
        payload,
        ...options,
        headers: { ...(token && { authorization: `Bearer ${token}` }), ...options.headers },
      });
      const body = response.body ? response.json() : undefined;
      return { status: response.statusCode, body, headers: response.headers };
    };
  const [get, post, put, patch] = ['GET', 'POST', 'PUT', 'PATCH'].map(send);
  return { token, get, post, put, patch, delete: send('DELETE') };
}

/** The real app on a store of its own, or a second server on the store of `context`. */
export async function testServer(settings = {}, context?) {
  context ??= await testContext(settings);
  const app = await buildApp(context);
  onTestFinished(() => app.close());
  let readers = 0;

  const enter = async (path, email) => {
    const { status, body } = await clientOf(app).post(path, { email, password: PASSWORD });
    expect(status, body.message).toBe(200);
    return { ...clientOf(app, body.token), user: body.user, email };
  };
  return {
    app,
    context,
    as: (token?) => clientOf(app, token),
    signUp: (email = `reader${(readers += 1)}@example.org`) => enter('/auth/signup', email),
    /** Another device of an existing reader. */
    signIn: (email) => enter('/auth/signin', email),
  };
}
