import type { Command } from 'commander';
import { withContext } from './withContext';

export function addAccountCommands(program: Command): void {
  program
    .command('reset-password')
    .description("print a new password for a reader, and end that reader's sessions")
    .argument('<email>')
    .action(async (email: string) => {
      const { resetPassword } = await import('../accounts/passwords');
      console.log(await withContext((context) => resetPassword(context, email)));
    });

  program
    .command('invite')
    .description('print a code with which one reader can sign up')
    .action(async () => {
      const { createInvitation, INVITATION_DAYS } = await import('../accounts/invitations');
      console.log(await withContext(createInvitation));
      console.error(`Valid once, for ${INVITATION_DAYS} days, where DIGEST_SIGNUP=invitation`);
    });
}
