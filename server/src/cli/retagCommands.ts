import type { Command } from 'commander';
import type { TagCorrection } from '../../../src/types/api/runs';
import type { Retagging } from '../pipeline/reclassify';
import { commandLineCurator } from './curator/conventions';
import { withContext } from './withContext';
import { withLongWork } from './withLongWork';

const NONE = 'none';
const ARTICLE = 'its id, or pmid: and its PMID';

function describeTags({ topicIds, designId, phaseId }: Retagging['after']): string {
  return `topics ${topicIds.join(',') || NONE}; design ${designId ?? NONE}; phase ${phaseId ?? NONE}`;
}

function describeRetagging({ articleId, pmid, title, before, after }: Retagging): string {
  const name = [articleId ? `Article ${articleId}` : 'Held back', pmid && `(PMID ${pmid})`];
  const was = before ? describeTags(before) : 'not an article';
  return `${name.join(' ').trim()}: ${title}\n  from ${was}\n  to   ${describeTags(after)}`;
}

async function reclassifyAll({
  dryRun,
  json,
}: {
  dryRun?: boolean;
  json?: boolean;
}): Promise<void> {
  const { reviewed, retagged, recovered } = await withLongWork(async (context, controls) => {
    const { reclassify } = await import('../pipeline/reclassify');
    const onChange = (change: Retagging): void =>
      console.log(json ? JSON.stringify(change) : describeRetagging(change));
    return reclassify(context, { ...controls, dryRun, onChange });
  });
  const counts = `${retagged} retagged, ${recovered} recovered`;
  const line = `${reviewed} reviewed: ${dryRun ? `would be ${counts}. Nothing was changed.` : counts}`;
  (json ? process.stderr : process.stdout).write(`${line}\n`);
}

async function correct(name: string, tags: TagCorrection | null): Promise<void> {
  const { correctArticle } = await import('../pipeline/correctArticle');
  const article = await withContext((context) =>
    correctArticle(context, name, tags, commandLineCurator()),
  );
  console.log(`Article ${article.id}: ${article.title}\n  now ${describeTags(article)}`);
}

function parseCorrection({
  topics,
  design,
  phase,
}: Record<string, string | undefined>): TagCorrection {
  const idOf = (text: string): string | null => (text.trim() === NONE ? null : text.trim());
  return {
    ...(topics !== undefined && { topicIds: topics.split(',').flatMap((id) => idOf(id) || []) }),
    ...(design !== undefined && { designId: idOf(design) }),
    ...(phase !== undefined && { phaseId: idOf(phase) }),
  };
}

export function addRetagCommands(program: Command): void {
  program
    .command('reclassify')
    .description('show what today’s rules change in the store, then apply it')
    .option('--dry-run', 'only show')
    .option('--json', 'print a JSON line for each change')
    .action(reclassifyAll);

  const articles = program.command('articles').description('correct the tags of one article');
  articles
    .command('correct')
    .description('set tags that no later run or rule changes')
    .argument('<article>', ARTICLE)
    .option('--topics <ids>', `comma-separated, or ${NONE}`)
    .option('--design <id>', `or ${NONE}`)
    .option('--phase <id>', `or ${NONE}`)
    .action((name: string, options: Record<string, string>) =>
      correct(name, parseCorrection(options)),
    );
  articles
    .command('uncorrect')
    .description('lift a correction, and classify the article again')
    .argument('<article>', ARTICLE)
    .action((name: string) => correct(name, null));
}
