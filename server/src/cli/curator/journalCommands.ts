import type { Command } from 'commander';
import { editCommand, listOf, reportCommand, type EditOptions, type Output } from './conventions';

const work = () => import('./journalActions');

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

export function addJournalCommands(program: Command): void {
  const journals = program.command('journals').description('keep the journal list');
  reportCommand(journals, 'list', 'list all journals').action(async (options: Output) =>
    (await work()).list(options),
  );
  reportCommand(journals, 'show <journal>', 'show one, by id, name, NLM id or ISSN').action(
    async (name: string, options: Output) => (await work()).show(name, options),
  );
  reportCommand(journals, 'cited', 'list the unlisted journals that our articles cite most')
    .option('--limit <number>', 'how many', '20')
    .action(async (options: Output & { limit: string }) => (await work()).cited(options));
  withDescriptiveOptions(
    editCommand(journals, 'add <journal>', 'find by ISSN, NLM id or abbreviation in PubMed; add'),
  ).action(async (query: string, options: EditOptions) => (await work()).add(query, options));
  withDescriptiveOptions(editCommand(journals, 'edit <journal>', 'change a journal'))
    .option('--abbreviation <text>', 'as PubMed has it')
    .option('--nlm-id <id>', 'its new NLM record; the old id is kept as a former one')
    .option('--former-nlm-ids <ids>', 'all of them, parted by semicolons', listOf)
    .option('--issn <issn>', 'the main ISSN; the others are kept')
    .option('--issns <issns>', 'all of them, parted by semicolons', listOf)
    .action(async (name: string, options: EditOptions) => (await work()).edit(name, options));
  editCommand(journals, 'deactivate <journal>', 'stop fetching; its articles stay').action(
    async (name: string, options: EditOptions) =>
      (await work()).edit(name, { ...options, active: false }),
  );
  editCommand(journals, 'reactivate <journal>', 'fetch again, and catch up').action(
    async (name: string, options: EditOptions) =>
      (await work()).edit(name, { ...options, active: true }),
  );
  editCommand(journals, 'import <file>', 'add and update from CSV, TSV, XLSX or JSON').action(
    async (file: string, options: EditOptions) => (await work()).importFile(file, options),
  );
  journals
    .command('export <file>')
    .description('write the list as .csv, .tsv or .json')
    .action(async (file: string) => (await work()).exportFile(file));
}
