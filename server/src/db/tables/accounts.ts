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
  /** Hashes of the networks from which the owner signed in. Strangers' guesses never close these. */
  knownNetworks: { userId: string; networkHash: string; at: string };
  /** Nothing here names the reader. It lets their other devices learn that the account is gone. */
  deletedSessions: { tokenHash: string; deletedAt: string };
  invitations: { codeHash: string; expiresAt: string };
}
