import type { Command } from 'commander';

export function addClassifyCommands(program: Command): void {
  program
    .command('classify')
    .description('Print the tags of each record as a line of JSON, storing nothing')
    .argument('<file...>', 'PubMed XML (also .gz) or Europe PMC core JSON')
    .action(async (files: string[]) => {
      const { classifyFiles } = await import('./classifyFiles');
      await classifyFiles(files);
    });
}
