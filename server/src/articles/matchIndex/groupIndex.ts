import type { Catalog } from '../../../../src/types/api/catalog';
import type { GroupKind } from '../../../../src/types/api/selection';
import { narrowingNodes } from '../../../../src/utils/matching/criteria';
import { optionTree } from '../../../../src/utils/matching/optionTree';
import { publicIds } from '../../../../src/utils/matching/tags';
import type { TagColumns } from '../../db/tables/articles';
import { addAll, emptyBits, overlapCounter, withBit, type Bits } from './bits';

const NONE = emptyBits(0);
const UNTAGGED = '';

/** One group of the match index: a set of positions for each option and each section above one. */
export class GroupIndex {
  /** Articles with the same stored value share a code, which is its place in `idsByCode`. */
  private readonly codeAt: number[] = [];
  private idsByCode: string[][] = [];
  private readonly codes = new Map<string | null, number>();
  private bits = new Map<string, Bits>();

  constructor(
    private readonly kind: GroupKind,
    private catalog: Catalog,
  ) {}

  append(tags: TagColumns): void {
    const stored = this.kind === 'topic' ? tags.topicIds : tags[`${this.kind}Id`];
    let code = this.codes.get(stored);
    if (code === undefined) {
      code = this.idsByCode.push(this.idsOf(stored)) - 1;
      this.codes.set(stored, code);
    }
    this.mark(code, this.codeAt.push(code) - 1);
  }

  /** Files everything anew, since options may have been moved, merged or retired. */
  useCatalog(catalog: Catalog): void {
    this.catalog = catalog;
    this.idsByCode = [...this.codes.keys()].map((stored) => this.idsOf(stored));
    this.bits = new Map();
    this.codeAt.forEach((code, position) => this.mark(code, position));
  }

  /** The option itself first, then what lies above it. */
  idsAt(position: number): string[] {
    return this.idsByCode[this.codeAt[position]!]!;
  }

  /** The positions that these ticks accept, or null for all. */
  select(ticked: string[]): Bits | null {
    const nodes = narrowingNodes(ticked, this.catalog, this.kind);
    if (!nodes) return null;
    const result = emptyBits(this.codeAt.length);
    for (const { id } of nodes) addAll(result, this.bits.get(id) ?? NONE);
    return result;
  }

  /** How many of these positions each option has, and how many have none. */
  countWithin(positions: Bits): { options: Record<string, number>; untagged: number } {
    const overlap = overlapCounter(positions);
    const count = (id: string): number => overlap(this.bits.get(id) ?? NONE);
    const options: Record<string, number> = {};
    for (const [id, node] of optionTree(this.catalog, this.kind).byId) options[id] = count(node.id);
    return { options, untagged: count(UNTAGGED) };
  }

  private idsOf(stored: string | null): string[] {
    if (stored === null) return [];
    const storedIds = this.kind === 'topic' ? (JSON.parse(stored) as string[]) : [stored];
    const ids = new Set(publicIds(storedIds, this.catalog, this.kind));
    const { byId } = optionTree(this.catalog, this.kind);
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
