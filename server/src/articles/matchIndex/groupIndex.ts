import type { Catalog } from '../../../../src/types/api/catalog';
import type { GroupId } from '../../../../src/types/api/selection';
import { narrowingNodes } from '../../../../src/utils/matching/criteria';
import { optionTree } from '../../../../src/utils/matching/optionTree';
import { publicIds, tagsInGroup } from '../../../../src/utils/matching/tags';
import type { TagColumns } from '../../db/tables/articles';
import { fromJson } from '../../db/tables/columns';
import { emptyBits, overlapCounter, unite, withBit, type Bits } from './bits';

const NONE = emptyBits(0);
const UNTAGGED = '';
const COLUMNS: Partial<Record<GroupId, keyof TagColumns>> = {
  topic: 'topicIds',
  design: 'designId',
  phase: 'phaseId',
  journal: 'journalId',
};

/** One group of the match index: a set of positions for each option and each section above one. */
export class GroupIndex {
  /** Articles with the same stored value share a code, which is its place in both lists. */
  private readonly codeAt: number[] = [];
  private readonly storedByCode: string[][] = [];
  private idsByCode: string[][] = [];
  private readonly codes = new Map<string | null, number>();
  private bits = new Map<string, Bits>();

  constructor(
    private readonly group: GroupId,
    private catalog: Catalog,
  ) {}

  append(tags: TagColumns): void {
    const column = tags[COLUMNS[this.group] ?? 'moreTags'];
    let code = this.codes.get(column);
    if (code === undefined) {
      const lists = { topicIds: fromJson(tags.topicIds), moreTags: fromJson(tags.moreTags) };
      const stored = tagsInGroup({ ...tags, ...lists }, this.group);
      this.storedByCode.push(stored);
      code = this.idsByCode.push(this.idsOf(stored)) - 1;
      this.codes.set(column, code);
    }
    this.mark(code, this.codeAt.push(code) - 1);
  }

  /** Files everything anew, since options may have been moved, merged or retired. */
  useCatalog(catalog: Catalog): void {
    this.catalog = catalog;
    this.idsByCode = this.storedByCode.map((stored) => this.idsOf(stored));
    this.bits = new Map();
    this.codeAt.forEach((code, position) => this.mark(code, position));
  }

  /** The option itself first, then what lies above it. */
  idsAt(position: number): string[] {
    return this.idsByCode[this.codeAt[position]!]!;
  }

  /** The positions that these ticks accept, or null for all. */
  select(ticked: string[]): Bits | null {
    const nodes = narrowingNodes(ticked, this.catalog, this.group);
    return (
      nodes &&
      unite(
        nodes.map(({ id }) => this.having(id)),
        this.codeAt.length,
      )
    );
  }

  /** The positions that have an option, or one beneath it. */
  having(id: string): Bits {
    const node = optionTree(this.catalog, this.group).byId.get(id);
    return (node && this.bits.get(node.id)) ?? NONE;
  }

  /** How many of these positions each option has, and how many have none. */
  countWithin(positions: Bits): { options: Record<string, number>; untagged: number } {
    const overlap = overlapCounter(positions);
    const count = (id: string): number => overlap(this.bits.get(id) ?? NONE);
    const options: Record<string, number> = {};
    for (const [id, node] of optionTree(this.catalog, this.group).byId)
      options[id] = count(node.id);
    return { options, untagged: count(UNTAGGED) };
  }

  private idsOf(stored: string[]): string[] {
    const ids = new Set(publicIds(stored, this.catalog, this.group));
    const { byId } = optionTree(this.catalog, this.group);
    for (const id of ids) {
      const parent = byId.get(id)?.parent;
      if (parent) ids.add(parent.id);
    }
    return [...ids];
  }

  private mark(code: number, position: number): void {
    const ids = this.idsByCode[code]!;
    for (const id of ids.length > 0 ? ids : [UNTAGGED]) {
      const before = this.bits.get(id) ?? NONE;
      const after = withBit(before, position);
      if (after !== before) this.bits.set(id, after);
    }
  }
}
