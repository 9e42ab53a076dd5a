import { InvalidArgumentError, type Command } from 'commander';
import type { PipelineRun } from '../../../src/types/api/runs';
import { demoSettings } from '../demo/demoSettings';
import { readConfig } from '../runtime/config';
import type { Output } from './curator/conventions';
import { openConfigured, withContext } from './withContext';
import { lowerPriority, withControls, withLongWork } from './withLongWork';

const MOST_DAYS = 3650;

function parseDays(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= MOST_DAYS) return Number(text);
  throw new InvalidArgumentError(`Give a whole number up to ${MOST_DAYS}.`);
}

async function report(run: PipelineRun, { json }: Output): Promise<void> {
  const { describeFailure, describeRun } = await import('../pipeline/runs/describeRun');
  console.log(json ? JSON.stringify(run) : describeRun(run));
  if (run.state !== 'done') throw new Error(describeFailure(run));
}

async function demo(): Promise<void> {
  const [{ fillSample }, { serve }] = await Promise.all([
    import('../demo/fillSample'),
    import('../serve'),
  ]);
  Object.assign(process.env, demoSettings(process.env));
  await withContext(async (context) => {
    await fillSample(context);
    console.error('These articles are invented. Sign up with any e-mail address.');
    await serve(context);
  });
}

async function examine({ json }: Output): Promise<void> {
  const [{ doctor }, { describeCheck }] = await Promise.all([
    import('../doctor/doctor'),
    import('../doctor/check'),
  ]);
  const config = readConfig(process.env);
  const checks = await withControls((controls) => doctor(config, openConfigured, controls));
  const failed = checks.filter(({ state }) => state === 'failed').map(({ name }) => name);
  const ok = failed.length === 0;
  console.log(json ? JSON.stringify({ ok, checks }) : checks.map(describeCheck).join('\n'));
  if (!ok) throw new Error(`These checks failed: ${failed.join(', ')}`);
}

/** The commands that serve articles and bring them in. */
export function addServerCommands(program: Command): void {
  program
    .command('serve')
    .description('serve the API and the web app, and run the pipeline each night')
    .action(async () => withContext((await import('../serve')).serve));

  program
    .command('demo')
    .description('serve invented articles from a store of their own, with no network')
    .action(demo);

  program
    .command('run')
    .description('read both sources now, and summarize, index and announce what is new')
    .option('--days <n>', 'search at least this many days back', parseDays)
    .option('--json', 'print the run as JSON')
    .action(async (options: Output & { days?: number }) => {
      lowerPriority('belowNormal');
      const { runPipeline } = await import('../pipeline/run');
      const { days } = options;
      const run = await withLongWork((context, controls) =>
        runPipeline(context, { ...controls, days }),
      );
      await report(run, options);
    });

  program
    .command('import')
    .description('send PubMed XML or Europe PMC JSON through the pipeline, notifying nobody')
    .argument('<file...>', 'plain or gzipped')
    .option('--json', 'print the run as JSON')
    .action(async (files: string[], options: Output) => {
      const { importFiles } = await import('../pipeline/run');
      const run = await withLongWork((context, controls) => importFiles(context, files, controls));
      await report(run, options);
    });

  program
    .command('doctor')
    .description('check this installation against its sources and models; changes no article')
    .option('--json', 'print the checks as JSON')
    .action(examine);

  program
    .command('upgrade')
    .description("bring an earlier release's articles up to date; `serve` and `run` do so too")
    .action(async () => {
      lowerPriority('belowNormal');
      await withLongWork((await import('../pipeline/upgrade')).upgradeStore);
    });

  program
    .command('classify')
    .description('print the tags of each record as a line of JSON, storing nothing')
    .argument('<file...>', 'PubMed XML (also .gz) or Europe PMC core JSON')
    .action(async (files: string[]) => (await import('./classifyFiles')).classifyFiles(files));
}
