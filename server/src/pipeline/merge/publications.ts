import type { SourceRecord } from '../../sources/sourceRecord';
import { lookAlike, titleKey } from './lookAlikes';
import { combineCopies, type KeptRecord } from './mergeRecords';

export type RecordIds = Pick<SourceRecord, 'source' | 'key' | 'pmid' | 'pmcid' | 'doi'>;

/** The records that describe one publication. */
export interface Publication {
  /** Oldest first: none while it is held back, and several once a record has linked duplicates. */
  articleIds: number[];
  records: KeptRecord[];
}

// A PMID settles it. Between candidates without one, the DOI counts before the PMCID.
const WEIGHTS = [
  ['pmid', 4],
  ['doi', 2],
  ['pmcid', 1],
] as const;

export function recordKey({ source, key }: Pick<RecordIds, 'source' | 'key'>): string {
  return `${source} ${key}`;
}

function pmidOf(records: readonly RecordIds[]): string | null {
  return records.find((record) => record.pmid)?.pmid ?? null;
}

// A letter and its reply can share a DOI, so no shared id joins two PMIDs.
function mayJoin(some: readonly RecordIds[], others: readonly RecordIds[]): boolean {
  const shared = some.some(({ pmid }) => pmid && others.some((other) => other.pmid === pmid));
  return shared || !pmidOf(some) || !pmidOf(others);
}

/** Where both have a PMID, only those records are compared: one without could fit either. */
function areAlike(one: Publication, other: Publication): boolean {
  const bothNumbered = pmidOf(one.records) && pmidOf(other.records);
  const compared = ({ records }: Publication): KeptRecord[] =>
    bothNumbered ? records.filter(({ pmid }) => pmid) : records;
  return compared(one).some((a) => compared(other).some((b) => lookAlike(a, b)));
}

function likeness(ids: RecordIds, { records }: Publication): number {
  return WEIGHTS.reduce(
    (sum, [id, weight]) =>
      ids[id] && records.some((record) => record[id] === ids[id]) ? sum + weight : sum,
    0,
  );
}

function absorb(home: Publication, other: Publication): void {
  home.records.push(...other.records.splice(0));
  home.articleIds.push(...other.articleIds.splice(0));
  home.articleIds.sort((a, b) => a - b);
}

/** Sorts records into publications by the ids that they share, and else by their look. */
export class Publications {
  private readonly byKey = new Map<string, Publication>();
  private readonly byId = new Map<string, Set<Publication>>();
  private readonly changed = new Set<Publication>();

  constructor(articles: Publication[], withoutArticle: KeptRecord[]) {
    for (const publication of articles) this.index(publication);
    for (const record of withoutArticle) this.add(record);
    this.changed.clear();
  }

  /** The publication that holds this record, or that it would join. */
  find(ids: RecordIds): Publication | undefined {
    return this.byKey.get(recordKey(ids)) ?? this.candidates(ids)[0];
  }

  withPmid(pmid: string): Publication | undefined {
    return this.candidates({ source: 'pubmed', key: pmid, pmid, pmcid: null, doi: null })[0];
  }

  withTitle(key: string): Publication[] {
    return [...(this.byId.get(`title ${key}`) ?? [])].filter(({ records }) => records.length > 0);
  }

  add(arriving: KeptRecord): void {
    const former = this.byKey.get(recordKey(arriving));
    let record = arriving;
    if (former) {
      const at = former.records.findIndex((kept) => recordKey(kept) === recordKey(arriving));
      record = combineCopies(former.records.splice(at, 1)[0]!, arriving);
      this.changed.add(former);
    }
    // A record that has gained a PMID may turn out to have been filed with another publication.
    const home =
      former && mayJoin(former.records, [record]) ? former : { articleIds: [], records: [] };
    home.records.push(record);
    for (const other of this.candidates(record)) {
      if (other !== home && mayJoin(home.records, other.records)) absorb(home, other);
    }
    this.joinLookAlikes(home, record);
    this.changed.add(home);
  }

  /** Takes into `home` the publications that are the same paper under this record's title. */
  joinLookAlikes(home: Publication, record: KeptRecord): void {
    for (const other of this.withTitle(titleKey(record))) {
      if (other !== home && areAlike(home, other)) absorb(home, other);
    }
    this.index(home);
  }

  /** Those that `add` has touched. */
  touched(): Publication[] {
    return [...this.changed].filter(({ records }) => records.length > 0);
  }

  private candidates(ids: RecordIds): Publication[] {
    const sharing = WEIGHTS.flatMap(([id]) => [...(this.byId.get(`${id} ${ids[id]}`) ?? [])]);
    if (sharing.length === 0) return sharing;
    return [...new Set(sharing)]
      .filter((other) => mayJoin([ids], other.records) && likeness(ids, other) > 0)
      .sort(
        (a, b) =>
          likeness(ids, b) - likeness(ids, a) ||
          Number(pmidOf(a.records)) - Number(pmidOf(b.records)),
      );
  }

  private index(publication: Publication): void {
    for (const record of publication.records) {
      this.byKey.set(recordKey(record), publication);
      const { pmid, doi, pmcid } = record;
      for (const [kind, id] of Object.entries({ pmid, doi, pmcid, title: titleKey(record) })) {
        if (!id) continue;
        const name = `${kind} ${id}`;
        this.byId.set(name, (this.byId.get(name) ?? new Set<Publication>()).add(publication));
      }
    }
  }
}
