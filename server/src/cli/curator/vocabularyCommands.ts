import type { Command } from 'commander';
import { LANGUAGES } from '../../../../src/types/api/common';
import type { GroupId } from '../../../../src/types/api/selection';
import { editCommand, listOf, reportCommand, type EditOptions, type Output } from './conventions';

const work = () => import('./vocabularyActions');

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
    (await work()).list(group, options),
  );
  withWording(editCommand(parent, 'add <id>', 'add one; it needs all three labels'), group).action(
    async (id: string, options: EditOptions) => (await work()).add(group, id, options),
  );
  withWording(editCommand(parent, 'edit <id>', 'reword, move or reorder one'), group).action(
    async (id: string, options: EditOptions) => (await work()).edit(group, id, options),
  );
  editCommand(parent, 'retire <id>', 'stop offering it and tagging articles with it').action(
    async (id: string, options: EditOptions) =>
      (await work()).edit(group, id, options, { active: false }),
  );
  editCommand(parent, 'merge <id> <into>', 'make its articles and readers those of another').action(
    async (id: string, mergedInto: string, options: EditOptions) =>
      (await work()).edit(group, id, options, { mergedInto }),
  );
  editCommand(parent, 'restore <id>', 'undo retiring or merging').action(
    async (id: string, options: EditOptions) =>
      (await work()).edit(group, id, options, { active: true }),
  );
}

export function addVocabularyCommands(program: Command): void {
  addGroupCommands(program, 'topic', 'keep the topics and subspecialties');
  addGroupCommands(program, 'design', 'keep the study designs');
  addGroupCommands(program, 'phase', 'keep the research phases');
}
