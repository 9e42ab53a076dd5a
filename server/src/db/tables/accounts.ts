export interface AccountTables {
  users: {
    id: string;
    email: string;
    passwordHash: string;
    createdAt: string;
    /** Tag changes up to here happened before this reader could have missed the article. */
    joinedAtSeq: number;
    seenSeq: number;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  signInAttempts: { userId: string; address: string; at: string };
}
