import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { packageFile } from '../../runtime/packageFile';

export type SeedFiles = Record<
  'groups' | 'journals' | 'fields' | 'vocabulary' | 'startingPoints',
  Buffer
>;

export function readSeedFiles(folder = packageFile('server/seed')): SeedFiles {
  const read = (name: keyof SeedFiles): Buffer => readFileSync(join(folder, `${name}.json`));
  return {
    groups: read('groups'),
    journals: read('journals'),
    fields: read('fields'),
    vocabulary: read('vocabulary'),
    startingPoints: read('startingPoints'),
  };
}
