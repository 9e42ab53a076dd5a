import type { Command } from 'commander';
import { Refusal } from '../runtime/refusal';
import { giveWay } from './giveWay';
import { createProgress } from './progress';
import { withContext } from './withContext';

interface Options {
  again?: true;
  json?: true;
}

async function translate({ again, json }: Options): Promise<void> {
  const { translateBacklog } = await import('../summarize/translateBacklog');
  const { queueTranslations } = await import('../summarize/summaryRows');
  // The backlog can take hours, and must give way to readers and to the night's run.
  giveWay('everything');
  const progress = createProgress();
  const report = await withContext(async (context) => {
    if (again) await context.store.write((tx) => queueTranslations(tx));
    return translateBacklog(context, {
      quiet: true,
      onProgress: (done, total) => progress.show(`Translated ${done} of ${total}`),
    });
  }).finally(progress.end);

  const { state, ready, missing, blocked, waiting, problem } = report;
  const line = {
    done: `${ready} translated, ${missing} left in English, ${blocked} blocked, ${waiting} waiting`,
    off: `Translation is off (DIGEST_TRANSLATE); ${waiting} waiting`,
    busy: `Another process is translating; ${waiting} waiting`,
  }[state];
  console.log(json ? JSON.stringify(report) : line);
  if (problem) throw new Refusal('unavailable', problem);
}

export function addTranslateCommands(program: Command): void {
  program
    .command('translate')
    .description('translate the summaries that wait for Dutch or Spanish, newest first')
    .option('--again', 'also retry those that could not be translated faithfully before')
    .option('--json', 'print the report as JSON')
    .action(translate);
}
