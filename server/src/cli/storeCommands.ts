import type { Command } from 'commander';
import { readConfig, type Config } from '../runtime/config';
import { Refusal } from '../runtime/refusal';
import { createProgress } from './progress';
import { withContext } from './withContext';

async function copy(direction: 'backup' | 'restore', config: Config, file: string): Promise<void> {
  const progress = createProgress();
  try {
    const commands = await import('../backup/backup');
    await commands[direction](config, file, (table) => progress.show(`Copying ${table}`));
    if (direction === 'restore') {
      progress.show('Building the search index');
      await withContext((await import('../search/indexPending')).indexPending);
    }
  } finally {
    progress.end();
  }
  console.error(direction === 'backup' ? `Wrote ${file}` : `Copied ${file} into the store`);
}

export function addStoreCommands(program: Command): void {
  program
    .command('backup')
    .description('write a consistent copy of the store to a new file')
    .argument('<file>')
    .action((file: string) => copy('backup', readConfig(process.env), file));

  program
    .command('restore')
    .description('fill an empty data folder or database from a backup')
    .argument('<file>')
    .action((file: string) => copy('restore', readConfig(process.env), file));

  program
    .command('move-to-postgres')
    .description('copy the embedded store into the empty database that DATABASE_URL names')
    .action(async () => {
      const config = readConfig(process.env);
      if (!config.databaseUrl) throw new Refusal('invalid', 'Set DATABASE_URL to the new database');
      await copy('restore', config, config.storeFile);
    });
}
