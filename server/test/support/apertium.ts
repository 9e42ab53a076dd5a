import { execFileSync, spawnSync } from 'node:child_process';

export const hasApertium = String(spawnSync('apertium', ['-l']).stdout).includes('eng-spa');

/** Debian's apertium-eng-spa: a real translator, and a poor one, which is what tests the guards. */
export async function apertium(texts) {
  // It reads through a pipe only, and takes a blank line for the end of a sentence.
  const output = execFileSync('sh', ['-c', 'cat | apertium -u eng-spa'], {
    input: texts.join('\n\n'),
    encoding: 'utf8',
  });
  return output.split('\n\n').map((text) => text.replace(/ +/g, ' ').trim());
}
