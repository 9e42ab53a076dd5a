import type { Command } from 'commander';
import { LANGUAGES } from '../../../../src/types/api/common';
import type { GroupId } from '../../../../src/types/api/selection';
import { withContext } from '../withContext';
import {
  commandLineCurator,
  editCommand,
  listOf,
  print,
  reportCommand,
  table,
  type EditOptions,
  type Output,
} from './conventions';

const journalActions = () => import('./journalActions');
const vocabularyActions = () => import('./vocabularyActions');
const reportActions = () => import('./reportActions');
const tokenActions = () => import('../../catalog/curatorTokens');

function withDescriptiveOptions(command: Command): Command {
  return command
    .option('--title <text>', 'the name that readers see')
    .option('--short-names <names>', 'parted by semicolons: "NEJM; New England Journal"', listOf)
    .option('--category <name>', 'neurology, related or general')
    .option('--field <name>', 'the heading within its category, such as stroke')
    .option('--tier <number>', '1 (most influential), 2 or 3', Number)
    .option('--top', 'among the ten or so that lead tier 1')
    .option('--no-top', 'not among them')
    .option('--scope <name>', 'all or neurology-only')
    .option('--reason <text>', 'one line on why it is on the list');
}

function addJournalCommands(program: Command): void {
  const journals = program.command('journals').description('keep the journal list');
  reportCommand(journals, 'list', 'list all journals').action(async (options: Output) =>
    (await journalActions()).list(options),
  );
  reportCommand(journals, 'show <journal>', 'show one, by id, name, NLM id or ISSN').action(
    async (name: string, options: Output) => (await journalActions()).show(name, options),
  );
  reportCommand(journals, 'cited', 'list the unlisted journals that our articles cite most')
    .option('--limit <number>', 'how many', '20')
    .action(async (options: Output & { limit: string }) => (await journalActions()).cited(options));
  withDescriptiveOptions(
    editCommand(journals, 'add <journal>', 'find by ISSN, NLM id or abbreviation in PubMed; add'),
  ).action(async (query: string, options: EditOptions) =>
    (await journalActions()).add(query, options),
  );
  withDescriptiveOptions(editCommand(journals, 'edit <journal>', 'change a journal'))
    .option('--abbreviation <text>', 'as PubMed has it')
    .option('--nlm-id <id>', 'its new NLM record; the old id is kept as a former one')
    .option('--former-nlm-ids <ids>', 'all of them, parted by semicolons', listOf)
    .option('--issn <issn>', 'the main ISSN; the others are kept')
    .option('--issns <issns>', 'all of them, parted by semicolons', listOf)
    .action(async (name: string, options: EditOptions) =>
      (await journalActions()).edit(name, options),
    );
  editCommand(journals, 'deactivate <journal>', 'stop fetching; its articles stay').action(
    async (name: string, options: EditOptions) =>
      (await journalActions()).edit(name, { ...options, active: false }),
  );
  editCommand(journals, 'reactivate <journal>', 'fetch again, and catch up').action(
    async (name: string, options: EditOptions) =>
      (await journalActions()).edit(name, { ...options, active: true }),
  );
  editCommand(journals, 'import <file>', 'add and update from CSV, TSV, XLSX or JSON').action(
    async (file: string, options: EditOptions) =>
      (await journalActions()).importFile(file, options),
  );
  journals
    .command('export <file>')
    .description('write the list as .csv, .tsv or .json')
    .action(async (file: string) => (await journalActions()).exportFile(file));
}

function withWording(command: Command, group: GroupId): Command {
  for (const code of LANGUAGES) {
    const language = new Intl.DisplayNames('en', { type: 'language' }).of(code);
    command
      .option(`--label-${code} <text>`, `its ${language} name`)
      .option(`--short-${code} <text>`, `its ${language} name on an article's card`)
      .option(`--synonyms-${code} <words>`, `all ${language} ones, parted by semicolons`, listOf)
      .option(`--explanation-${code} <text>`, `one line in ${language}`);
  }
  if (group === 'topic') command.option('--parent <id>', 'the topic that it lies beneath, or none');
  return command.option('--position <number>', 'among its siblings, from 1', Number);
}

function addGroupCommands(program: Command, group: GroupId, description: string): void {
  const parent = program.command(`${group}s`).description(description);
  reportCommand(parent, 'list', `list all ${group}s`).action(async (options: Output) =>
    (await vocabularyActions()).list(group, options),
  );
  withWording(editCommand(parent, 'add <id>', 'add one; it needs all three labels'), group).action(
    async (id: string, options: EditOptions) => (await vocabularyActions()).add(group, id, options),
  );
  withWording(editCommand(parent, 'edit <id>', 'reword, move or reorder one'), group).action(
    async (id: string, options: EditOptions) =>
      (await vocabularyActions()).edit(group, id, options),
  );
  editCommand(parent, 'retire <id>', 'stop offering it and tagging articles with it').action(
    async (id: string, options: EditOptions) =>
      (await vocabularyActions()).edit(group, id, options, { active: false }),
  );
  editCommand(parent, 'merge <id> <into>', 'make its articles and readers those of another').action(
    async (id: string, mergedInto: string, options: EditOptions) =>
      (await vocabularyActions()).edit(group, id, options, { mergedInto }),
  );
  editCommand(parent, 'restore <id>', 'undo retiring or merging').action(
    async (id: string, options: EditOptions) =>
      (await vocabularyActions()).edit(group, id, options, { active: true }),
  );
}

function addReportCommands(program: Command): void {
  reportCommand(program, 'health', 'show what each journal delivers, and flag possible holes')
    .option('--flagged', 'only flagged journals')
    .action(async (options: Output) => (await reportActions()).health(options));
  reportCommand(program, 'runs', 'show the latest runs, with counts and errors for each source')
    .option('--limit <number>', 'how many', '10')
    .action(async (options: Output & { limit: string }) => (await reportActions()).runs(options));
  reportCommand(program, 'changes [id]', 'show who changed what, newest first')
    .option('--limit <number>', 'how many', '20')
    .option('--before <number>', 'only changes older than the one with this number')
    .action(async (id: string | undefined, options: Output) =>
      (await reportActions()).changes(id, options),
    );
}

async function createToken(name: string): Promise<void> {
  const { createCuratorToken } = await tokenActions();
  console.log(
    await withContext((context) => createCuratorToken(context, commandLineCurator(), name)),
  );
  process.stderr.write('Keep this token secret. It cannot be shown again.\n');
}

async function listTokens(output: Output): Promise<void> {
  const tokens = await withContext((await tokenActions()).listCuratorTokens);
  const rows = tokens.map(({ name, createdAt, revokedAt }) => [name, createdAt, revokedAt ?? '']);
  print(output, tokens, () => table(['Name', 'Made', 'Revoked'], rows));
}

async function revokeToken(name: string): Promise<void> {
  const { revokeCuratorToken } = await tokenActions();
  await withContext((context) => revokeCuratorToken(context, commandLineCurator(), name));
  console.log(`The token of ${name} no longer works.`);
}

function addTokenCommands(program: Command): void {
  const tokens = program.command('tokens').description('keep the tokens of the admin endpoints');
  tokens
    .command('create <name>')
    .description('make a curator token; the change log will show its name')
    .action(createToken);
  reportCommand(tokens, 'list', 'list their names').action(listTokens);
  tokens.command('revoke <name>').description('make a token stop working').action(revokeToken);
}

export function addCuratorCommands(program: Command): void {
  addJournalCommands(program);
  addGroupCommands(program, 'topic', 'keep the topics and subspecialties');
  addGroupCommands(program, 'design', 'keep the study designs');
  addGroupCommands(program, 'phase', 'keep the research phases');
  addReportCommands(program);
  addTokenCommands(program);
}
