import { loadAnnouncement } from '../../src/notifications/notifyReaders';
import { rowsOf } from '../support/pipelineRig';

const ORDERS = {
  articles: ['id'],
  articleTexts: ['articleId'],
  articleVersions: ['seq'],
  summaries: ['articleId', 'lang'],
  translationQueue: ['articleId', 'lang'],
  sourceRecords: ['source', 'key'],
  notices: ['pmid', 'kind'],
  coverage: ['source', 'journalId'],
};

/** All that a run stores. The moments of runs are masked; back issues keep their midnight. */
export async function storeContents(context) {
  const tables = await Promise.all(
    Object.entries(ORDERS).map(async ([table, order]) => [
      table,
      await rowsOf(context, table, ...order),
    ]),
  );
  const { fromSeq, upToSeq } = await loadAnnouncement(context.store.db);
  const text = JSON.stringify({ ...Object.fromEntries(tables), announced: [fromSeq, upToSeq] });
  return JSON.parse(text.replace(/[\d-]{10}T(?!00:00:00\.000)[\d:.]{12}Z/g, 'the run'));
}
