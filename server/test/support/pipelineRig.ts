import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { editCatalog } from '../../src/catalog/editCatalog';
import { importFiles, runPipeline } from '../../src/pipeline/run';
import { europepmcJson } from './europepmcJson';
import { inventedRecord } from './inventedRecords';
import { pubmedXml } from './pubmedXml';
import { startSourceStandIn } from './sourceStandIn';
import { temporaryFolder, testContext } from './testContext';

/** For tests in which a source hangs. */
export const IMPATIENT = { DIGEST_SOURCE_TIMEOUT_SECONDS: '1' };

export const RCT = [['D016449', 'Randomized Controlled Trial']];
export const EPILEPSY = [['D004827', 'Epilepsy', true]];

export const NOT_NEUROLOGICAL = {
  title: 'Trastuzumab after surgery for early breast cancer',
  abstract: [[null, 'Women with breast cancer had fewer recurrences after mastectomy.']],
};

export function recordFile(records, source = 'pubmed') {
  const file = join(temporaryFolder(), 'records');
  const whole = records.map(inventedRecord);
  writeFileSync(file, source === 'pubmed' ? pubmedXml(whole) : europepmcJson(whole));
  return file;
}

export const rowsOf = ({ store }, table, ...order) =>
  order
    .reduce((query, column) => query.orderBy(column), store.db.selectFrom(table).selectAll())
    .execute();

export const editJournals = (context, changesFor) =>
  editCatalog(context, { who: 'test' }, (entries) => ({
    ...entries,
    journal: entries.journal.map((journal) => ({ ...journal, ...changesFor(journal) })),
  }));

/** A stand-in needs no protection from a fast client. */
export const unpaced = (config) => ({ ...config, pubmedPerSecond: 5000, europepmcPerSecond: 5000 });

/**
 * A store, both sources' stand-ins, and short ways to run the pipeline and look at the result.
 * Only Neurology and the Lancet are active, which keeps the requests few.
 */
export async function pipelineRig(records = [], settings = {}) {
  const sources = await startSourceStandIn(records);
  const context = await testContext({ ...sources.settings, ...settings });
  await editJournals(context, ({ id }) => ({ active: ['neurology', 'lancet'].includes(id) }));
  context.config = unpaced(context.config);
  const articles = () => rowsOf(context, 'articles', 'id');
  return {
    context,
    sources,
    articles,
    article: async (pmid) => (await articles()).find((row) => row.pmid === pmid),
    versions: () => rowsOf(context, 'articleVersions', 'seq'),
    editJournal: (id, changes) => editJournals(context, (journal) => journal.id === id && changes),
    /** The run of that day, at 02:00 UTC. */
    night(day, options = {}) {
      context.setNow(`${day}T02:00:00Z`);
      return runPipeline(context, options);
    },
    import: (some, source = 'pubmed', options = {}) =>
      importFiles(context, [recordFile(some, source)], options),
  };
}
