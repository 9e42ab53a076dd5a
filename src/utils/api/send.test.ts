import { once } from 'node:events';
import { createServer } from 'node:http';
import { expect, it, onTestFinished } from 'vitest';
import { signOut } from '../../types/api/accounts';
import { getArticle } from '../../types/api/articles';
import { getFeed } from '../../types/api/feed';
import { getHealth } from '../../types/api/health';
import { createSend } from './send';

const send = createSend();

async function listen(handler) {
  const server = createServer(handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}`;
}

const answering = (status, body) =>
  listen((_, response) =>
    response.writeHead(status).end(typeof body === 'string' ? body : JSON.stringify(body)),
  );

it('gives a reply that fits the contract', async () => {
  const server = await answering(200, { ok: true, sample: true });
  expect(await send(getHealth, {}, { server })).toEqual({
    ok: true,
    data: { ok: true, sample: true },
  });
});

it('sends the token, keeps an id inside its path, and sends an empty list', async () => {
  const seen = [];
  const server = await listen(({ url, headers }, response) => {
    seen.push([url, headers.authorization]);
    response.end();
  });
  await send(getArticle, { params: { id: '../account?x' } }, { server, token: 'secret' });
  await send(getFeed, { query: { topicIds: '', cursor: 'a+b&c' } }, { server });
  expect(seen).toEqual([
    ['/api/articles/..%2Faccount%3Fx', 'Bearer secret'],
    ['/api/feed?topicIds=&cursor=a%2Bb%26c', undefined],
  ]);
});

it('names no content type for a POST without a body', async () => {
  const seen = [];
  const server = await listen(({ headers }, response) => {
    seen.push(headers['content-type']);
    response.end();
  });
  await send(signOut, {}, { server });
  expect(seen).toEqual([undefined]);
});

it.each([
  [401, { code: 'unauthorized', message: '' }, { kind: 'unauthorized' }],
  [404, { code: 'notFound', message: '' }, { kind: 'notFound' }],
  [400, { code: 'unknownIds', message: '', ids: ['x'] }, { kind: 'rejected', ids: ['x'] }],
  [502, '<h1>Bad gateway</h1>', { kind: 'server' }],
  [200, '<h1>Hospital Wi-Fi</h1>', { kind: 'badData' }],
  [401, '<h1>Proxy sign-in</h1>', { kind: 'badData' }],
])('reads %i %j as %j', async (status, body, failure) => {
  const server = await answering(status, body);
  expect(await send(getHealth, {}, { server })).toMatchObject({ ok: false, ...failure });
});

it('calls a broken connection offline', async () => {
  const server = await listen((request) => request.destroy());
  expect((await send(getHealth, {}, { server })).kind).toBe('offline');
});

it('tells a server that never answers from a caller who gave up', async () => {
  const controller = new AbortController();
  const server = await listen(() => controller.abort());
  expect((await send(getHealth, {}, { server, signal: controller.signal })).kind).toBe('cancelled');
  expect((await createSend(1)(getHealth, {}, { server })).kind).toBe('timeout');
});
