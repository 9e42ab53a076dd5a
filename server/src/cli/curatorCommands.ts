import type { Command } from 'commander';
import { addJournalCommands } from './curator/journalCommands';
import { addReportCommands } from './curator/reportCommands';
import { addTokenCommands } from './curator/tokenCommands';
import { addVocabularyCommands } from './curator/vocabularyCommands';

export function addCuratorCommands(program: Command): void {
  addJournalCommands(program);
  addVocabularyCommands(program);
  addReportCommands(program);
  addTokenCommands(program);
}
