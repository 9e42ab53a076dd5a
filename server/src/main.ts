#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { addCuratorCommands } from './cli/curator/commands';
import { addRetagCommands } from './cli/retagCommands';
import { addServerCommands } from './cli/serverCommands';
import { addStoreCommands } from './cli/storeCommands';
import { addTranslateCommands } from './cli/translateCommands';
import { describeError } from './runtime/errors';

// A reader of our output that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

// Each command loads its own code when it runs, which keeps start-up short.
const program = new Command('neurodigest')
  .description('The server of Neurology Literature Digest')
  .version(version);
addServerCommands(program);
addTranslateCommands(program);
addRetagCommands(program);
addCuratorCommands(program);
addStoreCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`neurodigest: ${describeError(error)}\n`);
  process.exitCode = 1;
}
