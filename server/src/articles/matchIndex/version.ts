/** An article with the tags that it had from one point in history until its `next` version. */
export class Version {
  readonly first: Version;
  next: Version | null = null;

  constructor(
    /** Its place in the index's sets. */
    readonly position: number,
    readonly seq: number,
    readonly articleId: number,
    readonly at: number,
    readonly runId: string | null,
    readonly quiet: boolean,
    readonly merged: boolean,
    previous: Version | undefined,
  ) {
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
