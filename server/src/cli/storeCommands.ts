import type { Command } from 'commander';
import { describeLocation, readConfig } from '../runtime/config';
import { Refusal } from '../runtime/errors';
import { withContext } from './withContext';
import { withControls, withLongWork } from './withLongWork';

async function backUp(file: string, options: { evenIfUnused?: boolean }): Promise<void> {
  const [config, { backup }] = [readConfig(process.env), await import('../backup/backup')];
  const contents = await withControls((controls) =>
    backup(config, file, { ...controls, ...options }),
  );
  console.error(`Wrote ${file}: ${contents}, from ${describeLocation(config)}`);
}

/** A move takes the store as it is now, so its history goes on. */
async function fillStore(file: string, options: { isMove?: boolean } = {}): Promise<void> {
  const [config, { restore }] = [readConfig(process.env), await import('../backup/backup')];
  await withControls((controls) => restore(config, file, { ...controls, ...options }));
  await withLongWork(async (context, { signal, onProgress }) => {
    onProgress('Building the search index');
    await (await import('../textIndex/indexPending')).indexPending(context, signal);
  });
  console.error(`Copied ${file} into ${describeLocation(config)}`);
}

/** The commands that look after the store and its accounts. */
export function addStoreCommands(program: Command): void {
  program
    .command('backup')
    .description('write a consistent copy of the store to a new file')
    .argument('<file>')
    .option('--even-if-unused', 'also copy a store that has neither articles nor readers')
    .action(backUp);

  program
    .command('restore')
    .description('fill an empty data folder or database from a backup')
    .argument('<file>')
    .action((file: string) => fillStore(file));

  program
    .command('mark-restored')
    .description('tell a store that it was taken back by other means, such as a disk snapshot')
    .action(async () => {
      const { markRestored } = await import('../backup/backup');
      await withContext(({ store, clock }) => markRestored(store, clock()));
      console.error('New articles get ids that no device holds, and devices load their feed anew');
    });

  program
    .command('move-to-postgres')
    .description('copy the embedded store into the empty database that DATABASE_URL names')
    .action(async () => {
      const { databaseUrl, storeFile } = readConfig(process.env);
      if (!databaseUrl) throw new Refusal('invalid', 'Set DATABASE_URL to the new database');
      await fillStore(storeFile, { isMove: true });
    });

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
