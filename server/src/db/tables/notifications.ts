import type { Device } from '../../../../src/types/api/devices';

/** A reader's latest message. It waits for each device whose `collectedDay` is before its `day`. */
export interface NotificationRow {
  userId: string;
  /** The UTC day on which it was queued. */
  day: string;
  runId: string;
  count: number;
  /** A reader who has seen the feed up to here needs no telling. */
  upToSeq: number;
  expiresAt: string;
}

export interface NotificationTables {
  devices: Device & {
    sessionId: string;
    userId: string;
    /** When it was last heard from, to within a day. */
    updatedAt: string;
    collectedDay: string;
  };
  notifications: NotificationRow;
}
