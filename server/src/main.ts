#!/usr/bin/env node
import { Command } from 'commander';
import { version } from '../../package.json';
import { addAccountCommands } from './cli/accountCommands';
import { addClassifyCommands } from './cli/classifyCommands';
import { addCuratorCommands } from './cli/curatorCommands';
import { addDemoCommands } from './cli/demoCommands';
import { addPipelineCommands } from './cli/pipelineCommands';
import { addServeCommands } from './cli/serveCommands';
import { addStoreCommands } from './cli/storeCommands';
import { addTranslateCommands } from './cli/translateCommands';
import { describeError } from './runtime/describeError';

// A reader of our output that has seen enough, such as `head`, is no failure.
process.stdout.on('error', (error: NodeJS.ErrnoException) => {
  process.exit(error.code === 'EPIPE' ? 0 : 1);
});

// Each command loads its own code when it runs, which keeps start-up short.
const program = new Command('neurodigest')
  .description('The server of Neurology Literature Digest')
  .version(version);
addServeCommands(program);
addDemoCommands(program);
addPipelineCommands(program);
addClassifyCommands(program);
addTranslateCommands(program);
addCuratorCommands(program);
addAccountCommands(program);
addStoreCommands(program);

try {
  await program.parseAsync();
} catch (error) {
  process.stderr.write(`neurodigest: ${describeError(error)}\n`);
  process.exitCode = 1;
}
