import { SOURCE_NAMES, type SourceId } from '../../../src/types/api/articles';
import type { Journal } from '../../../src/types/api/catalog';
import { journalFinder } from '../catalog/journals/journalIndex';
import type { Config } from '../runtime/config';
import { describeError } from '../runtime/errors';
import { isoDay, shiftDay } from '../runtime/time';
import type { PostOptions } from '../sources/createPost';
import { europepmcSource } from '../sources/europepmc/europepmcSource';
import { pubmedSource } from '../sources/pubmed/pubmedSource';
import type { DayWindow, Source } from '../sources/source';
import type { SourceRecord } from '../sources/sourceRecord';
import { failed, ok, REPORT_IT, someOf, warning, type Check } from './check';
import { checkFields } from './checkFields';

const DAYS = 10;
/** Europe PMC's copy of a younger record may still be on its way. */
const SETTLED_AFTER_DAYS = 4;
/** With fewer records, a share says nothing. */
const ENOUGH = 5;
const BUSY_JOURNALS = 8;
const REVISIONS_TO_FETCH = 20;

const REACH: Record<SourceId, string> = {
  pubmed: 'Check PUBMED_URL, NCBI_API_KEY and the network, or try again later',
  europepmc: 'Check EUROPEPMC_URL and the network, or try again later',
};

/** What a source gave for the run's own queries. */
interface Sample {
  id: SourceId;
  records: (SourceRecord & { journalId?: string })[];
  problems: string[];
  unrecognisedIds: string[];
  failure?: string;
}

async function takeSample(source: Source, journals: Journal[], days: DayWindow): Promise<Sample> {
  const sample: Sample = { id: source.id, records: [], problems: [], unrecognisedIds: [] };
  const journalOf = journalFinder(journals);
  const storedPmids = async (pmids: string[]) => pmids.slice(0, REVISIONS_TO_FETCH);
  try {
    for await (const event of source.fetch({ ...days, journals, storedPmids })) {
      if (event.kind === 'unrecognised') sample.unrecognisedIds.push(...event.journalIds);
      else if (event.kind === 'undelivered')
        sample.problems.push(...event.pmids.map((pmid) => `Record ${pmid} was not delivered`));
      else if (event.kind !== 'batch') sample.problems.push(event.message);
      else if (event.revised) {
        // Europe PMC sends every revised record whole. One page shows that the query works.
        if (event.batch.records.length > REVISIONS_TO_FETCH) break;
      } else {
        sample.problems.push(...event.batch.problems.map(({ message }) => message));
        for (const record of event.batch.records)
          sample.records.push({ ...record, journalId: journalOf(record.journal)?.id });
      }
    }
  } catch (error) {
    sample.failure = describeError(error);
  }
  return sample;
}

function checkSearch({ id, records, failure, unrecognisedIds }: Sample, days: DayWindow): Check {
  const name = `${SOURCE_NAMES[id]} search`;
  const found = `${records.length} records from ${days.from} to ${days.to}`;
  if (failure) return failed(name, failure, REACH[id]);
  if (unrecognisedIds.length > 0) {
    const unknown = `it does not know ${someOf(unrecognisedIds)}`;
    return failed(name, unknown, 'Mend the NLM id with `neurodigest journals`');
  }
  if (records.length === 0) return failed(name, found, `Check the clock. ${REACH[id]}`);
  return ok(name, `${found}, of ${new Set(records.map((one) => one.journalId)).size} journals`);
}

function checkRecords({ id, records, problems }: Sample, days: DayWindow): Check {
  const name = `${SOURCE_NAMES[id]} records`;
  const [first, last] = [shiftDay(days.from, -2), shiftDay(days.to, 2)];
  // Each trait with the least share of records that has it in any ordinary week.
  const traits: [string, number, (record: Sample['records'][0]) => unknown][] = [
    ['a listed journal', 0.8, ({ journalId }) => journalId],
    [
      'an entry date in those days',
      0.8,
      ({ enteredOn: day }) => day && day >= first && day <= last,
    ],
    ['authors', 0.5, ({ authors }) => authors.length],
    ['an abstract', 0.2, ({ abstract }) => abstract.length],
  ];
  for (const [trait, least, has] of records.length < ENOUGH ? [] : traits) {
    const count = records.filter(has).length;
    if (count < least * records.length)
      return failed(name, `only ${count} of ${records.length} have ${trait}`, REPORT_IT);
  }
  const detail = `${records.length} were read`;
  if (problems.length === 0) return ok(name, detail);
  const faults = `${detail}, but: ${someOf(problems, 3)}`;
  return problems.length > Math.max(2, records.length / 20)
    ? failed(name, faults, REPORT_IT)
    : warning(name, faults, 'Runs ask again for what is missing');
}

function countByJournal(records: Sample['records']): Map<string, number> {
  const counts = new Map<string, number>();
  for (const { journalId: id } of records) if (id) counts.set(id, (counts.get(id) ?? 0) + 1);
  return counts;
}

function compare(pubmed: Sample, europepmc: Sample, days: DayWindow): Check {
  const name = 'Both sources';
  const settledOn = shiftDay(days.to, -SETTLED_AFTER_DAYS);
  const settled = ({ records }: Sample) => records.filter((one) => one.enteredOn! <= settledOn);
  for (const [one, other] of [
    [pubmed, europepmc],
    [europepmc, pubmed],
  ] as const) {
    const inOther = countByJournal(other.records);
    const absent = [...countByJournal(settled(one).filter(({ pmid }) => pmid))]
      .filter(([id, count]) => count >= ENOUGH && !inOther.has(id))
      .map(([id]) => id);
    if (absent.length === 0) continue;
    const detail = `${SOURCE_NAMES[other.id]} has nothing of ${someOf(absent)}, unlike ${SOURCE_NAMES[one.id]}`;
    const ids = other.id === 'pubmed' ? 'NLM id' : 'ISSNs';
    return failed(name, detail, `Check the ${ids} with \`neurodigest journals list\``);
  }
  const older = settled(pubmed).length < ENOUGH ? pubmed.records : settled(pubmed);
  const pmids = new Set(europepmc.records.map(({ pmid }) => pmid));
  const shared = older.filter(({ pmid }) => pmids.has(pmid)).length;
  const detail = `Europe PMC has ${shared} of ${older.length} records of PubMed`;
  if (older.length >= ENOUGH && shared < older.length / 2)
    return failed(name, detail, 'It may be days behind; try again tomorrow, then report this line');
  if (pubmed.records.length < europepmc.records.filter(({ pmid }) => pmid).length / 3) {
    const counts = `PubMed gives ${pubmed.records.length} records, Europe PMC ${europepmc.records.length}`;
    return failed(name, counts, REPORT_IT);
  }
  return ok(name, detail);
}

/** Sends the run's own queries for the last days, and judges the answers. It stores nothing. */
export async function checkSources(
  config: Config,
  journals: Journal[],
  now: Date,
  options: PostOptions,
): Promise<Check[]> {
  if (journals.length === 0)
    return [failed('Journals', 'none is active', 'Activate some with `neurodigest journals`')];
  const days = { from: shiftDay(isoDay(now), -DAYS), to: isoDay(now) };
  const samples = await Promise.all([
    takeSample(pubmedSource(config, options), journals, days),
    takeSample(europepmcSource(config, options), journals, days),
  ]);
  // Whatever one source has of a journal, the other must find by each of its fields.
  const counts = countByJournal(samples.flatMap(({ records }) => records));
  const busy = journals
    .toSorted((a, b) => (counts.get(b.id) ?? 0) - (counts.get(a.id) ?? 0))
    .slice(0, BUSY_JOURNALS);

  const checks = await Promise.all(
    samples.map(async (sample) => {
      const search = checkSearch(sample, days);
      if (sample.failure) return [search];
      const pmid = sample.records[0]?.pmid ?? undefined;
      const fields = await checkFields(sample.id, config, { busy, days, pmid }, options);
      return [
        search,
        ...fields,
        ...(sample.records.length > 0 ? [checkRecords(sample, days)] : []),
      ];
    }),
  );
  const comparable = samples.every(({ failure, records }) => !failure && records.length > 0);
  return [...checks.flat(), ...(comparable ? [compare(...samples, days)] : [])];
}
