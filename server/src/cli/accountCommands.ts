import type { Command } from 'commander';
import { withContext } from './withContext';

export function addAccountCommands(program: Command): void {
  program
    .command('reset-password')
    .description("print a new password for a reader, and end that reader's sessions")
    .argument('<email>')
    .action(async (email: string) => {
      const { resetPassword } = await import('../accounts/resetPassword');
      console.log(await withContext((context) => resetPassword(context, email)));
    });
}
