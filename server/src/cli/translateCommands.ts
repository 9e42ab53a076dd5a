import type { Command } from 'commander';
import { Refusal } from '../runtime/errors';
import { lowerPriority, withLongWork } from './withLongWork';

interface Options {
  again?: true;
  json?: true;
}

async function translate({ again, json }: Options): Promise<void> {
  const { translateBacklog } = await import('../summarize/translateBacklog');
  const { queueTranslations } = await import('../summarize/translationQueue');
  const { remakeSummaries } = await import('../summarize/summarizePending');
  // The backlog can take hours, and must give way to readers and to the night's run.
  lowerPriority('lowest');
  const report = await withLongWork(async (context, { signal, onProgress }) => {
    await remakeSummaries(context, { signal });
    if (again) await context.store.write((tx) => queueTranslations(tx));
    return translateBacklog(context, {
      signal,
      quiet: true,
      onProgress: (done, total) => onProgress(`Translated ${done} of ${total}`),
    });
  });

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
    .option('--again', 'also retry those that were left in English, in whole or in part')
    .option('--json', 'print the report as JSON')
    .action(translate);
}
