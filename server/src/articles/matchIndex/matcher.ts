import { LRUCache } from 'lru-cache';
import type { Catalog } from '../../../../src/types/api/catalog';
import type { FeedFilter, GroupId, Interest, Mutes } from '../../../../src/types/api/selection';
import { listMutes, type Mute } from '../../../../src/utils/matching/rule';
import {
  interestsOf,
  selectionKey,
  TERM_GROUP,
  type Lists,
} from '../../../../src/utils/matching/selection';
import { emptyBits, intersect, subtract, unite, type Bits } from './bits';
import type { FindTerm } from './findTerms';
import type { MatchIndex } from './matchIndex';

const CACHE_BYTES = 24_000_000;
const BYTES_PER_ENTRY = 400;
/** Twice what the largest filter needs, and a quarter of the cache at 200,000 articles. */
const MOST_SETS_PER_READER = 250;
/** In a smaller index an interest is worked out sooner than its key, and would push terms out. */
const CACHED_FROM_SIZE = 5000;
const READERS_TRACKED = 1000;

export interface Asker {
  id: string;
  /** Lets other readers go first. It is called before each set that is worked out anew. */
  pause?: () => Promise<void>;
}

/** The versions, past and present, that a filter lets through or hides. */
export interface FilterSets {
  /** By interest id, the muted articles included. */
  interests: Map<string, Bits>;
  muted: Bits;
  /** What any interest matches, split by whether it is muted. */
  matching: Bits;
  hidden: Bits;
}

/**
 * The matching rule as operations on sets, for one state of the index, the texts and the catalog.
 * A property test holds it to `createRule`. Readers share the sets that it has worked out.
 */
export class Matcher {
  /** The point in history that its sets reach. The index may have grown since. */
  readonly asOf: number;
  readonly catalog: Catalog;
  private readonly size: number;
  private readonly sets = new LRUCache<string, Bits>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bits, key) => bits.byteLength + key.length + BYTES_PER_ENTRY,
  });
  private readonly addedBy = new LRUCache<string, string[]>({ max: READERS_TRACKED });

  constructor(
    readonly index: MatchIndex,
    private readonly findTerm: FindTerm,
  ) {
    this.asOf = index.lastSeq;
    this.catalog = index.catalog;
    this.size = index.versions.length;
  }

  async match(filter: FeedFilter, asker: Asker): Promise<FilterSets> {
    const interests = new Map<string, Bits>();
    for (const interest of interestsOf(filter)) {
      interests.set(interest.id, await this.interest(interest, asker));
    }
    const wanted = unite([...interests.values()], this.size);
    const muted = await this.mutes(filter.muted, asker);
    const hidden = intersect([wanted, muted], this.size);
    return { interests, muted, matching: subtract(wanted, muted), hidden };
  }

  /** What each narrowed group of an interest accepts, its terms being one more group. */
  async groups(interest: Interest, asker: Asker): Promise<Map<GroupId, Bits>> {
    const groups = this.index.selectGroups(interest);
    const terms: Bits[] = [];
    for (const term of interest.terms) terms.push(await this.term(term, asker));
    return terms.length > 0 ? groups.set(TERM_GROUP, unite(terms, this.size)) : groups;
  }

  term(term: string, asker: Asker): Promise<Bits> {
    return this.cached(`term ${term}`, asker, () => this.findTerm(term, asker.pause));
  }

  async mute({ group, value }: Mute, asker: Asker): Promise<Bits> {
    if (group === TERM_GROUP) return this.term(value, asker);
    return this.index.groups.get(group)?.having(value) ?? emptyBits(0);
  }

  private interest(interest: Interest, asker: Asker): Promise<Bits> {
    return this.combined('interest', interest, asker, async () => {
      const groups = await this.groups(interest, asker);
      return intersect([this.index.listed, ...groups.values()], this.size);
    });
  }

  private mutes(muted: Mutes, asker: Asker): Promise<Bits> {
    return this.combined('muted', muted, asker, async () => {
      const each: Bits[] = [];
      for (const mute of listMutes(muted)) each.push(await this.mute(mute, asker));
      return unite(each, this.size);
    });
  }

  private combined(
    kind: string,
    lists: Lists,
    asker: Asker,
    find: () => Promise<Bits>,
  ): Promise<Bits> {
    if (this.size < CACHED_FROM_SIZE) return find();
    return this.cached(`${kind} ${selectionKey(lists)}`, asker, find);
  }

  private async cached(key: string, asker: Asker, find: () => Promise<Bits>): Promise<Bits> {
    const known = this.sets.get(key);
    if (known) return known;
    await asker.pause?.();
    const bits = await find();
    // A reader who asks for ever new sets pushes out their own, and nobody else's.
    const added = [...(this.addedBy.get(asker.id) ?? []), key];
    if (added.length > MOST_SETS_PER_READER) this.sets.delete(added.shift()!);
    this.addedBy.set(asker.id, added);
    this.sets.set(key, bits);
    return bits;
  }
}
