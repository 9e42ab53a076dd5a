import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { describe } from 'vitest';
import { packageFile } from '../../src/runtime/packageFile';

/** Real records and their tools lie beside the repository, as they may not be part of it. */
export const sharedFile = (path) => join(packageFile('../shared'), path);

export function describeWithShared(title, tests) {
  if (existsSync(sharedFile('corpus'))) return void describe(title, tests);
  process.stderr.write(`Skipped "${title}": ../shared is absent\n`);
  describe(title, (it) => it.skip('needs real records', () => undefined));
}
