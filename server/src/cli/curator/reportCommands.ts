import type { Command } from 'commander';
import { reportCommand, type Output } from './conventions';

const work = () => import('./reportActions');

export function addReportCommands(program: Command): void {
  reportCommand(program, 'health', 'show what each journal delivers, and flag possible holes')
    .option('--flagged', 'only flagged journals')
    .action(async (options: Output) => (await work()).health(options));
  reportCommand(program, 'runs', 'show the latest runs, with counts and errors for each source')
    .option('--limit <number>', 'how many', '10')
    .action(async (options: Output & { limit: string }) => (await work()).runs(options));
  reportCommand(program, 'changes [id]', 'show who changed what, newest first')
    .option('--limit <number>', 'how many', '20')
    .option('--before <number>', 'only changes older than the one with this number')
    .action(async (id: string | undefined, options: Output) => (await work()).changes(id, options));
}
