import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { Catalog } from '../../../src/types/api/catalog';
import { expandTopics } from '../../../src/utils/matching/tags';
import { seedCatalog } from '../catalog/seed/parseSeed';
import { createClassifier } from '../classify/createClassifier';
import { readConfig } from '../runtime/config';
import { readAhead } from '../sources/readAhead';
import { withContext } from './withContext';

/** The curator's catalog where there is a store; asking for it must not create one. */
async function currentCatalog(): Promise<Catalog> {
  const { databaseUrl, storeFile } = readConfig(process.env);
  if (!databaseUrl && !existsSync(storeFile)) return seedCatalog();
  return withContext((context) => context.catalog());
}

export async function classifyFiles(files: string[]): Promise<void> {
  const catalog = await currentCatalog();
  const classify = createClassifier(catalog);
  for (const file of files) {
    for await (const { records, problems } of readAhead(file)) {
      for (const { message } of problems) process.stderr.write(`${file}: ${message}\n`);
      const lines = records.map((record) => {
        const tags = classify(record);
        return `${JSON.stringify({ pmid: record.pmid, ...tags, topicIds: expandTopics(tags.topicIds, catalog) })}\n`;
      });
      if (!process.stdout.write(lines.join(''))) await once(process.stdout, 'drain');
    }
  }
}
