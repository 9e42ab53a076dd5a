import type { Command } from 'commander';
import type { Editor } from '../../catalog/editCatalog';

export interface Output {
  json?: boolean;
}

export interface EditOptions extends Output {
  dryRun?: boolean;
}

export function reportCommand(parent: Command, usage: string, description: string): Command {
  return parent.command(usage).description(description).option('--json', 'print JSON');
}

export function editCommand(parent: Command, usage: string, description: string): Command {
  return reportCommand(parent, usage, description).option(
    '--dry-run',
    'only show what would change',
  );
}

export function editorOf({ dryRun }: EditOptions): Editor {
  return { who: commandLineCurator(), dryRun };
}

/** Items may hold commas, so semicolons part them, as in a journal file. */
export function listOf(text: string): string[] {
  return text.split(';').flatMap((item) => item.trim() || []);
}

/** Who the change log names for a command: the account that runs it, seen through `sudo`. */
export function commandLineCurator(): string {
  const account = process.env.SUDO_USER || process.env.USER || process.env.USERNAME;
  return account ? `${account} (command line)` : 'command line';
}

/** The data as JSON, or the lines for a person. */
export function print({ json }: Output, data: unknown, lines: () => string[]): void {
  console.log(json ? JSON.stringify(data, null, 2) : lines().join('\n'));
}

export function table(headings: string[], rows: (string | number)[][]): string[] {
  const all = [headings, ...rows.map((row) => row.map(String))];
  const widths = headings.map((_, at) => Math.max(...all.map((row) => row[at]?.length ?? 0)));
  return all.map((row) =>
    row
      .map((cell, at) => cell.padEnd(widths[at] ?? 0))
      .join('  ')
      .trimEnd(),
  );
}
