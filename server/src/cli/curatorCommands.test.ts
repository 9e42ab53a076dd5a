import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { journalIn, optionIn } from '../../test/support/curating';
import { runCli } from '../../test/support/runCli';
import { temporaryFolder } from '../../test/support/testContext';
import { testServer } from '../../test/support/testServer';

async function besideServer() {
  const server = await testServer();
  const run = (...args) => runCli({ ...server.context.settings, USER: 'librarian' }, args);
  return { ...server, run };
}

describe("the curator's commands", () => {
  it('make a token that opens the admin endpoints, and only those, until it is revoked', async () => {
    const { as, run, signUp, context } = await besideServer();
    const token = (await run('tokens', 'create', 'library desk')).stdout.trim();
    const status = async (client, path = '/admin/journals') => (await client.get(path)).status;
    expect(await status(as(token))).toBe(200);
    expect([
      await status(as(token), '/feed'),
      await status(await signUp()),
      await status(as()),
    ]).toEqual([401, 401, 401]);
    const rows = await context.store.db.selectFrom('curatorTokens').selectAll().execute();
    expect(JSON.stringify(rows)).not.toContain(token);
    expect((await run('tokens', 'create', 'library desk')).stderr).toMatch(/already has a token/);

    await run('tokens', 'revoke', 'library desk');
    expect(await status(as(token))).toBe(401);
  });

  it('take the list through a file, with a dry run that saves nothing', async () => {
    const { run, context } = await besideServer();
    const file = join(temporaryFolder(), 'journals.csv');
    await run('journals', 'export', file);
    writeFileSync(file, readFileSync(file, 'utf8').replace('Green Journal', 'The green one'));
    const preview = await run('journals', 'import', file, '--dry-run');
    expect(preview.stdout).toBe(
      'Changed journal neurology\n  shortNames: Green Journal -> The green one\nDry run, nothing saved: 0 new, 1 changed.\n',
    );
    expect((await journalIn(context, 'neurology')).shortNames).toEqual(['Green Journal']);
    await run('journals', 'import', file);
    const listed = JSON.parse((await run('journals', 'list', '--json')).stdout);
    expect(listed).toEqual((await context.catalog()).journals);
    expect((await run('changes', 'neurology')).stdout).toMatch(
      /by librarian \(command line\)\n.*\n.*-> The green one/,
    );
  });

  it('edit the vocabulary, and fail with one line that names the cause', async () => {
    const { run, context } = await besideServer();
    await run(
      'topics',
      'edit',
      'tics',
      '--parent',
      'none',
      '--synonyms-nl',
      'tic; Gilles de la Tourette',
    );
    expect(await optionIn(context, 'tics')).toMatchObject({
      parentId: null,
      synonyms: { nl: ['tic', 'Gilles de la Tourette'] },
    });
    expect(await run('journals', 'edit', 'brain', '--tier', '7')).toEqual({
      code: 1,
      stdout: '',
      stderr: 'neurodigest: tier: must be 1, 2 or 3\n',
    });
  });
});
