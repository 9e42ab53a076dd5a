import fc from 'fast-check';
import { expect, it } from 'vitest';
import { parseServerAddress } from './serverAddress';

it.each([
  [' Digest.Example.org ', { origin: 'https://digest.example.org' }],
  ['https://digest.example.org:8443/feed?x', { origin: 'https://digest.example.org:8443' }],
  ['192.168.1.20:3000', { origin: 'http://192.168.1.20:3000' }],
  ['https://192.168.1.20', { origin: 'https://192.168.1.20' }],
  ['localhost:3000', { origin: 'http://localhost:3000' }],
  ['http://ward.local', { origin: 'http://ward.local' }],
  ['http://digest.example.org', { problem: 'insecure' }],
  ['http://10.0.0.1.example.org', { problem: 'insecure' }],
  ['http://192.0.2.1', { problem: 'insecure' }],
  ['reader@example.org', { problem: 'invalid' }],
  ['ftp://digest.example.org', { problem: 'invalid' }],
  ['two words', { problem: 'invalid' }],
  ['', { problem: 'invalid' }],
])('reads %j as %j', (typed, expected) => {
  expect(parseServerAddress(typed)).toEqual(expected);
});

it('reads its own result as the same server', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.webUrl(), fc.ipV4()), (typed) => {
      const parsed = parseServerAddress(typed);
      if (parsed.origin) expect(parseServerAddress(parsed.origin)).toEqual(parsed);
    }),
  );
});
