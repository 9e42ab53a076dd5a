import type { Catalog } from '../../../../src/types/api/catalog';
import { GROUP_KINDS, type GroupKind, type Selection } from '../../../../src/types/api/selection';
import { mapGroups, SELECTION_FIELDS } from '../../../../src/utils/matching/selection';
import type { ArticleVersionRow } from '../../db/tables/articles';
import { DAY_MS } from '../../runtime/time';
import { clearBit, emptyBits, intersect, withBit, type Bits } from './bits';
import { GroupIndex } from './groupIndex';
import { Version } from './version';

export type GroupBits = Record<GroupKind, Bits | null>;

export function dayOf(time: number): number {
  return Math.floor(time / DAY_MS);
}

/**
 * Every version of every article, in memory, with a set of positions for each option. It only
 * grows, so it can also say what matched at an earlier point in history.
 */
export class MatchIndex {
  readonly versions: Version[] = [];
  readonly groups: Record<GroupKind, GroupIndex>;
  /** The present version of each article that is no duplicate. */
  live: Bits = emptyBits(0);
  /** For each day, the versions that a feed may file under it, as pairs of start and end. */
  readonly rangesByDay = new Map<number, number[]>();
  private sortedDays: number[] = [];
  /** By article id. */
  private readonly latest: (Version | undefined)[] = [];
  private readonly duplicates = new Map<number, number[]>();

  constructor(public catalog: Catalog) {
    this.groups = mapGroups((kind) => new GroupIndex(kind, catalog));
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
    const { seq, articleId, mergedInto } = row;
    const position = this.versions.length;
    const previous = this.latest[articleId];
    // Neighbours nearly always have the same run, and then share one copy of its id.
    const lastRunId = this.versions.at(-1)?.runId;
    const runId = row.runId === lastRunId ? lastRunId : row.runId;
    const [at, quiet, merged] = [Date.parse(row.at), row.quiet === 1, mergedInto !== null];
    const version = new Version(position, seq, articleId, at, runId, quiet, merged, previous);
    this.versions.push(version);
    this.latest[articleId] = version;
    for (const kind of GROUP_KINDS) this.groups[kind].append(row);

    this.live = withBit(this.live, position);
    if (previous) clearBit(this.live, previous.position);
    if (mergedInto !== null) {
      clearBit(this.live, position);
      this.duplicates.set(mergedInto, [...this.idsOf(mergedInto), ...this.idsOf(articleId)]);
    }
    this.file(position, dayOf(version.first.at));
    this.file(position, dayOf(at));
  }

  useCatalog(catalog: Catalog): void {
    if (catalog === this.catalog) return;
    this.catalog = catalog;
    for (const kind of GROUP_KINDS) this.groups[kind].useCatalog(catalog);
  }

  selectGroups(selection: Selection): GroupBits {
    return mapGroups((kind) => this.groups[kind].select(selection[SELECTION_FIELDS[kind]]));
  }

  /** The versions, past and present, that every group accepts. */
  intersect(groups: GroupBits): Bits {
    return intersect(Object.values(groups), this.versions.length);
  }

  select(selection: Selection): Bits {
    return this.intersect(this.selectGroups(selection));
  }

  /** Undefined for an article that the index has not read yet. */
  latestOf(articleId: number): Version | undefined {
    return this.latest[articleId];
  }

  /** An article's own id and those of the duplicates that were merged into it. */
  idsOf(articleId: number): number[] {
    return this.duplicates.get(articleId) ?? [articleId];
  }

  private file(position: number, day: number): void {
    const ranges = this.rangesByDay.get(day);
    if (!ranges) this.rangesByDay.set(day, [position, position + 1]);
    else if (ranges.at(-1)! >= position) ranges[ranges.length - 1] = position + 1;
    else ranges.push(position, position + 1);
  }
}
