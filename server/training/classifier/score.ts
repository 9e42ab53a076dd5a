// npx tsx server/training/classifier/score.ts
// Scores the fifth of each set that `train.ts --hold-out` leaves out.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { describeError } from '../../src/runtime/errors';
import { packageFile } from '../../src/runtime/packageFile';
import { corpusFiles, corpusRecords, isHeldOut, linesOf, sharedPath } from './corpus';
import {
  measureCoverage,
  measureDesigns,
  measureSampleSizes,
  measureSubspecialties,
} from './measures';

function score(folder: string): void {
  for (const name of corpusFiles()) {
    const heldOut = linesOf(`corpus/${name}`).filter((line) =>
      isHeldOut(/<PMID[^>]*>(\d+)/.exec(line)?.[1]),
    );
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

async function scoreAll(folder: string): Promise<void> {
  score(folder);
  const corpus = await corpusRecords();
  console.table(measureDesigns());
  console.table(measureSampleSizes());
  console.table(measureSubspecialties(corpus));
  console.table(measureCoverage(corpus));
}

const folder = mkdtempSync(join(tmpdir(), 'digest-score-'));
scoreAll(folder)
  .catch((error: unknown) => {
    console.error(describeError(error));
    process.exitCode = 1;
  })
  .finally(() => rmSync(folder, { recursive: true }));
