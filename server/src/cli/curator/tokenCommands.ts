import type { Command } from 'commander';
import { withContext } from '../withContext';
import { commandLineCurator, print, reportCommand, table, type Output } from './conventions';

const work = () => import('../../catalog/curatorTokens');

async function create(name: string): Promise<void> {
  const { createCuratorToken } = await work();
  console.log(
    await withContext((context) => createCuratorToken(context, commandLineCurator(), name)),
  );
  process.stderr.write('Keep this token secret. It cannot be shown again.\n');
}

async function list(output: Output): Promise<void> {
  const tokens = await withContext((await work()).listCuratorTokens);
  const rows = tokens.map(({ name, createdAt, revokedAt }) => [name, createdAt, revokedAt ?? '']);
  print(output, tokens, () => table(['Name', 'Made', 'Revoked'], rows));
}

async function revoke(name: string): Promise<void> {
  const { revokeCuratorToken } = await work();
  await withContext((context) => revokeCuratorToken(context, commandLineCurator(), name));
  console.log(`The token of ${name} no longer works.`);
}

export function addTokenCommands(program: Command): void {
  const tokens = program.command('tokens').description('keep the tokens of the admin endpoints');
  tokens
    .command('create <name>')
    .description('make a curator token; the change log will show its name')
    .action(create);
  reportCommand(tokens, 'list', 'list their names').action(list);
  tokens.command('revoke <name>').description('make a token stop working').action(revoke);
}
