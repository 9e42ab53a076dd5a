import type { Json } from './columns';

export interface CatalogTables {
  /** A few hundred rows that are always read together, and never deleted. */
  catalogEntries: {
    /** `group`, `field`, `journal`, `startingPoint`, or for an option its group. */
    kind: string;
    id: string;
    value: Json<object>;
    /** The properties that a curator has set, such as `labels.nl`. No seed overwrites them. */
    curated: Json<string[]>;
    /** When the entry was added, or last made active again. */
    activeSince: string;
  };
  changes: {
    id: number;
    at: string;
    who: string;
    kind: string;
    subjectId: string;
    before: Json<Record<string, unknown> | null>;
    after: Json<Record<string, unknown>>;
  };
  curatorTokens: { tokenHash: string; name: string; createdAt: string; revokedAt: string | null };
}
