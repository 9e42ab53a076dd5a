import type { Catalog } from '../../../../src/types/api/catalog';
import type { GroupId, Selection } from '../../../../src/types/api/selection';
import { groupsOf, tickedGroups } from '../../../../src/utils/matching/selection';
import type { ArticleVersionRow } from '../../db/tables/articles';
import { DAY_MS } from '../../runtime/time';
import { clearBit, emptyBits, hasBit, intersect, withBit, type Bits } from './bits';
import { GroupIndex } from './groupIndex';
import { Version, type RankFacts } from './version';

export function dayOf(time: number): number {
  return Math.floor(time / DAY_MS);
}

/**
 * Every version of every article, in memory, with a set of positions for each option. It only
 * grows, so it can also say what matched at an earlier point in history.
 */
export class MatchIndex {
  readonly versions: Version[] = [];
  /** By position: where the article's first version is, which stands for the article itself. */
  readonly firstPositions: number[] = [];
  readonly groups: Map<GroupId, GroupIndex>;
  /** The versions that a feed may show: not those of a duplicate, or of what proved no article. */
  listed: Bits = emptyBits(0);
  /** Those of `listed` that are in force. */
  live: Bits = emptyBits(0);
  /** For each day, the versions that a feed may file under it, as pairs of start and end. */
  readonly rangesByDay = new Map<number, number[]>();
  /** By the id of each article that took in duplicates: its own id and theirs. */
  readonly duplicates = new Map<number, number[]>();
  /** The articles whose abstract came after their title, in the order in which it did. */
  readonly lateAbstracts: number[] = [];
  private sortedDays: number[] = [];
  private readonly latest = new Map<number, Version>();
  private readonly sharedFacts = new Map<string, RankFacts>();

  constructor(public catalog: Catalog) {
    this.groups = new Map(groupsOf(catalog).map((id) => [id, new GroupIndex(id, catalog)]));
  }

  get lastSeq(): number {
    return this.versions.at(-1)?.seq ?? 0;
  }

  /** Newest first. */
  get days(): number[] {
    if (this.sortedDays.length < this.rangesByDay.size) {
      this.sortedDays = [...this.rangesByDay.keys()].sort((a, b) => b - a);
    }
    return this.sortedDays;
  }

  /** Rows must come in the order of their `seq`. */
  append(row: ArticleVersionRow): void {
    const { articleId, mergedInto } = row;
    const position = this.versions.length;
    const previous = this.latest.get(articleId);
    // Neighbours nearly always have the same run, and then share one copy of its id.
    const lastRunId = this.versions.at(-1)?.runId;
    const runId = row.runId === lastRunId ? lastRunId : row.runId;
    const version = new Version(position, runId, this.factsOf(row), row, previous);
    this.versions.push(version);
    this.firstPositions.push(version.first.position);
    this.latest.set(articleId, version);
    for (const group of this.groups.values()) group.append(row);

    if (previous && hasBit(this.live, previous.position)) clearBit(this.live, previous.position);
    if (previous && version.hasAbstract && !previous.hasAbstract)
      this.lateAbstracts.push(articleId);
    if (mergedInto !== null) {
      this.duplicates.set(mergedInto, [...this.idsOf(mergedInto), ...this.idsOf(articleId)]);
    } else if (row.listed === 1) {
      this.listed = withBit(this.listed, position);
      this.live = withBit(this.live, position);
    }
    for (let past: Version | null = version.first; past; past = past.next) {
      if (past === version.first || !past.quiet) this.file(position, dayOf(past.at));
    }
  }

  useCatalog(catalog: Catalog): void {
    if (catalog === this.catalog) return;
    this.catalog = catalog;
    for (const group of this.groups.values()) group.useCatalog(catalog);
  }

  /** For each group that a selection narrows: the versions, past and present, that it accepts. */
  selectGroups(selection: Selection): Map<GroupId, Bits> {
    const narrowed = new Map<GroupId, Bits>();
    for (const [group, ticked] of tickedGroups(selection)) {
      const index = this.groups.get(group);
      const accepted = index ? index.select(ticked) : emptyBits(0);
      if (accepted) narrowed.set(group, accepted);
    }
    return narrowed;
  }

  select(selection: Selection): Bits {
    return intersect([...this.selectGroups(selection).values()], this.versions.length);
  }

  /** The position of the first version that came after `seq`. */
  positionAfter(seq: number): number {
    let [low, high] = [0, this.versions.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.versions[middle]!.seq > seq) high = middle;
      else low = middle + 1;
    }
    return low;
  }

  /** The listed versions that were in force at `seq`. */
  liveAt(seq: number): Bits {
    const end = this.positionAfter(seq);
    let live = intersect([this.live], end);
    for (let position = end; position < this.versions.length; position += 1) {
      const { first } = this.versions[position]!;
      const then = first.seq <= seq && first.asOf(seq).position;
      if (then !== false && hasBit(this.listed, then)) live = withBit(live, then);
    }
    return live;
  }

  /** Undefined for an article that the index has not read yet. */
  latestOf(articleId: number): Version | undefined {
    return this.latest.get(articleId);
  }

  /** An article's own id and those of the duplicates that were merged into it. */
  idsOf(articleId: number): number[] {
    return this.duplicates.get(articleId) ?? [articleId];
  }

  private factsOf({ participants, pilot, centrality, retracted }: RankFacts): RankFacts {
    const rounded = Math.round(centrality * 20) / 20;
    const key = `${participants} ${pilot} ${rounded} ${retracted}`;
    let facts = this.sharedFacts.get(key);
    if (!facts) {
      facts = { participants, pilot, centrality: rounded, retracted };
      this.sharedFacts.set(key, facts);
    }
    return facts;
  }

  private file(position: number, day: number): void {
    const ranges = this.rangesByDay.get(day);
    if (!ranges) this.rangesByDay.set(day, [position, position + 1]);
    else if (ranges.at(-1)! >= position) ranges[ranges.length - 1] = position + 1;
    else ranges.push(position, position + 1);
  }
}
