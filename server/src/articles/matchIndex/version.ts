import type { ArticleVersionRow, RankColumns } from '../../db/tables/articles';

export type RankFacts = Omit<RankColumns, 'listed'>;

/** An article as it was from one point in history until its `next` version. */
export class Version {
  readonly first: Version;
  next: Version | null = null;
  readonly seq: number;
  readonly articleId: number;
  readonly at: number;
  readonly quiet: boolean;
  readonly hasAbstract: boolean;

  constructor(
    /** Its place in the index's sets. */
    readonly position: number,
    readonly runId: string | null,
    readonly facts: RankFacts,
    row: ArticleVersionRow,
    previous: Version | undefined,
  ) {
    this.seq = row.seq;
    this.articleId = row.articleId;
    this.at = Date.parse(row.at);
    this.quiet = row.quiet === 1;
    this.hasAbstract = row.hasAbstract === 1;
    this.first = previous?.first ?? this;
    if (previous) previous.next = this;
  }

  /** The article's version that was in force at `seq`, looking from this one onwards. */
  asOf(seq: number): Version {
    let version: Version = this.next && this.next.seq <= seq ? this.next : this;
    while (version.next && version.next.seq <= seq) version = version.next;
    return version;
  }
}
