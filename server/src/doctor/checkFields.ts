import { SOURCE_NAMES, type SourceId } from '../../../src/types/api/articles';
import type { Journal } from '../../../src/types/api/catalog';
import type { Config } from '../runtime/config';
import { describeError } from '../runtime/errors';
import type { PostOptions } from '../sources/createPost';
import { dateClause, europepmcPost } from '../sources/europepmc/europepmcSource';
import { parsePage } from '../sources/europepmc/parsePage';
import { createEutils } from '../sources/pubmed/eutils';
import { range } from '../sources/pubmed/searchIds';
import { readJson } from '../sources/readJson';
import type { DayWindow } from '../sources/source';
import { failed, ok, REPORT_IT, type Check } from './check';

/** What is known to be in the source. */
interface Known {
  busy: Journal[];
  days: DayWindow;
  pmid: string | undefined;
}

/** A query for each field that must have hits, and the way to count them. */
interface FieldQueries {
  queries: Record<string, string>;
  count(query: string): Promise<number>;
}

const anyOf = (terms: string[]): string => `(${terms.join(' OR ')})`;

function pubmedFields(config: Config, known: Known, options: PostOptions): FieldQueries {
  const { busy, days, pmid } = known;
  const eutils = createEutils(config, options.signal, options);
  const journals = anyOf(busy.map(({ nlmId }) => `${nlmId}[jid]`));
  const dated = (tag: string): string => `${journals} AND ${range(days, tag)}`;
  return {
    queries: {
      '[jid]': journals,
      '[crdt]': dated('crdt'),
      '[lr]': dated('lr'),
      '[mhda]': dated('mhda'),
      '[ta]': anyOf(busy.flatMap(({ issns }) => issns.slice(0, 1)).map((issn) => `"${issn}"[ta]`)),
      ...(pmid && { '[uid]': `${pmid}[uid]` }),
    },
    async count(query) {
      const { count, dropped } = await eutils.search(query, 0, 1);
      // The hits of what is left of a query prove nothing about the part that was dropped.
      if (dropped[0]) throw new Error(`PubMed ignores "${dropped[0].slice(0, 80)}"`);
      return count;
    },
  };
}

function europepmcFields(config: Config, known: Known, options: PostOptions): FieldQueries {
  const post = europepmcPost(config, options);
  const issns = known.busy.flatMap((journal) => journal.issns);
  const by = (field: string): string => anyOf(issns.map((issn) => `${field}:"${issn}"`));
  const journals = anyOf([by('ISSN'), by('ESSN')]);
  return {
    queries: {
      ISSN: by('ISSN'),
      ESSN: by('ESSN'),
      FIRST_IDATE: `${journals} AND ${dateClause('FIRST_IDATE', known.days)}`,
      UPDATE_DATE: `${journals} AND ${dateClause('UPDATE_DATE', known.days)}`,
      SRC: `${journals} AND SRC:MED`,
    },
    count: (query) =>
      post(
        'searchPOST',
        { query, cursorMark: '*', pageSize: '1' },
        async (body) => parsePage(await readJson(body)).hitCount,
      ),
  };
}

/**
 * Asks for busy journals by each search field on its own. A source takes a field that it does not
 * know for a search without hits, and within the run's queries another field can hide that.
 */
export async function checkFields(
  source: SourceId,
  config: Config,
  known: Known,
  options: PostOptions,
): Promise<Check[]> {
  const fieldsOf = source === 'pubmed' ? pubmedFields : europepmcFields;
  const { queries, count } = fieldsOf(config, known, options);
  const checks: Check[] = [];
  for (const [field, query] of Object.entries(queries)) {
    const name = `${SOURCE_NAMES[source]} field ${field}`;
    try {
      const hits = await count(query);
      const detail = `${hits} ${hits === 1 ? 'hit' : 'hits'} in busy journals`;
      checks.push(hits > 0 ? ok(name, detail) : failed(name, detail, REPORT_IT));
    } catch (error) {
      checks.push(failed(name, describeError(error), REPORT_IT));
    }
  }
  return checks;
}
