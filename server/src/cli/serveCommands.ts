import type { Command } from 'commander';
import { withContext } from './withContext';

export function addServeCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app, and run the pipeline each night')
    .action(async () => {
      const { serve } = await import('../serve');
      await withContext(serve);
    });
}
