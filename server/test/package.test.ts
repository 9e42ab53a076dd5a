import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { expect, it } from 'vitest';
import manifest from '../../package.json';
import { packageFile } from '../src/runtime/packageFile';

it('needs neither Expo nor React once installed', () => {
  const installed = Object.keys({ ...manifest.dependencies, ...manifest.optionalDependencies });
  expect(installed.filter((name) => /expo|react/.test(name))).toEqual([]);
});

it('packs the command, the web app and the seed, and no tests or sources', () => {
  const listing = execFileSync('npm', ['pack', '--dry-run', '--json', '--ignore-scripts'], {
    cwd: packageFile('.'),
  });
  const paths = JSON.parse(listing.toString())[0].files.map((file) => file.path);
  expect(paths).toEqual(
    expect.arrayContaining(['dist/cli.mjs', 'dist/web/index.html', 'server/seed/vocabulary.json']),
  );
  expect(paths.filter((path) => /^(src|server\/(?!seed)|test|e2e)/.test(path))).toEqual([]);
});

it('keeps exactly four folders in src', () => {
  expect(readdirSync(packageFile('src'))).toEqual(['components', 'hooks', 'types', 'utils']);
});
