// npx tsx server/training/classifier/score.ts
// Scores the built command on the fifth of the corpus that training never sees.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gunzipSync, gzipSync } from 'node:zlib';
import { describeError } from '../../src/runtime/describeError';
import { packageFile } from '../../src/runtime/packageFile';
import { corpusFiles, isHeldOut, sharedPath } from './corpus';

function score(folder: string): void {
  for (const name of corpusFiles()) {
    const lines = gunzipSync(readFileSync(sharedPath(`corpus/${name}`)))
      .toString()
      .split('\n');
    const heldOut = lines.filter((line) => isHeldOut(/<PMID[^>]*>(\d+)/.exec(line)?.[1]));
    writeFileSync(join(folder, name), gzipSync(heldOut.join('\n')));
  }
  copyFileSync(sharedPath('corpus/study-types.tsv'), join(folder, 'study-types.tsv'));
  const classify = [process.execPath, packageFile('dist/cli.mjs'), 'classify'];
  execFileSync(
    process.execPath,
    [sharedPath('tools/score.mjs'), '--corpus', folder, '--', ...classify],
    {
      env: { DIGEST_DATA_DIR: folder },
      stdio: 'inherit',
    },
  );
}

const folder = mkdtempSync(join(tmpdir(), 'digest-score-'));
try {
  score(folder);
} catch (error) {
  console.error(describeError(error));
  process.exitCode = 1;
} finally {
  rmSync(folder, { recursive: true });
}
