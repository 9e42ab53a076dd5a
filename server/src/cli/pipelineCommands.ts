import { InvalidArgumentError, type Command } from 'commander';
import type { PipelineRun } from '../../../src/types/api/runs';
import { giveWay } from './giveWay';
import { addRetagCommands } from './retagCommands';
import { withLongWork } from './withLongWork';

const MOST_DAYS = 3650;

function parseDays(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MOST_DAYS) return Number(text);
  throw new InvalidArgumentError(`Give a whole number up to ${MOST_DAYS}.`);
}

async function report(run: PipelineRun, json?: boolean): Promise<void> {
  const { describeFailure, describeRun } = await import('../pipeline/runs/describeRun');
  process.stdout.write(`${json ? JSON.stringify(run) : describeRun(run)}\n`);
  if (run.state !== 'done') throw new Error(describeFailure(run));
}

export function addPipelineCommands(program: Command): void {
  program
    .command('run')
    .description('read both sources now, and summarize, index and announce what is new')
    .option('--days <n>', 'search at least this many days back', parseDays)
    .option('--json', 'print the run as JSON')
    .action(async ({ days, json }: { days?: number; json?: boolean }) => {
      giveWay('readers');
      const run = await withLongWork(async (context, controls) => {
        const { runPipeline } = await import('../pipeline/run');
        return runPipeline(context, { ...controls, days });
      });
      await report(run, json);
    });

  program
    .command('import')
    .description('send PubMed XML or Europe PMC JSON through the pipeline, notifying nobody')
    .argument('<file...>', 'plain or gzipped')
    .option('--json', 'print the run as JSON')
    .action(async (files: string[], { json }: { json?: boolean }) => {
      const run = await withLongWork(async (context, controls) => {
        const { importFiles } = await import('../pipeline/run');
        return importFiles(context, files, controls);
      });
      await report(run, json);
    });

  addRetagCommands(program);
}
