import type { Device } from '../../../../src/types/api/devices';

export interface NotificationTables {
  devices: Device & {
    sessionId: string;
    userId: string;
    /** When it was last heard from, to within a day. */
    updatedAt: string;
    /** The day of the last message that it took. */
    collectedDay: string;
    /** No message counts what arrived up to this point in history. */
    toldSeq: number;
  };
  /** The day of the last message that any of a reader's devices took. */
  lastMessages: { userId: string; day: string };
}
