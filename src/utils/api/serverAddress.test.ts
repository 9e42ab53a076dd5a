import fc from 'fast-check';
import { expect, it } from 'vitest';
import { readServerAddress } from './serverAddress';

const read = (typed, allowHttp = true) => readServerAddress(typed, { fixed: false, allowHttp });

it.each([
  [' Digest.Example.org ', { origin: 'https://digest.example.org' }],
  ['https://digest.example.org:8443/feed?x', { origin: 'https://digest.example.org:8443' }],
  ['192.168.1.20:3000', { origin: 'http://192.168.1.20:3000' }],
  ['https://192.168.1.20', { origin: 'https://192.168.1.20' }],
  ['localhost:3000', { origin: 'http://localhost:3000' }],
  ['http://ward.local', { origin: 'http://ward.local' }],
  ['http://digest.example.org', { problem: 'notLocal' }],
  ['http://10.0.0.1.example.org', { problem: 'notLocal' }],
  ['http://192.0.2.1', { problem: 'notLocal' }],
  ['reader@example.org', { problem: 'invalid' }],
  ['ftp://digest.example.org', { problem: 'invalid' }],
  ['two words', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('reads %j as %j where plain HTTP is allowed', (typed, expected) => {
  expect(read(typed)).toEqual(expected);
});

it('reads its own result as the same server', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.ipV4()), (typed) => {
      const parsed = read(typed);
      if (parsed.origin) expect(read(parsed.origin)).toEqual(parsed);
    }),
  );
});

it('gives no plain HTTP origin in a build that does not allow it', () => {
  expect(read('192.168.1.20:3000', false)).toEqual({ origin: 'https://192.168.1.20:3000' });
  expect(read('HTTP://localhost', false)).toEqual({ problem: 'notHttps' });
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.ipV4()), (typed) => {
      expect(read(typed, false).origin ?? 'https://').toMatch(/^https:\/\//);
    }),
  );
});
