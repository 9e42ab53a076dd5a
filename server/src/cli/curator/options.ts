import type { Command } from 'commander';
import type { Editor } from '../../catalog/editCatalog';
import { commandLineCurator } from '../commandLineCurator';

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
