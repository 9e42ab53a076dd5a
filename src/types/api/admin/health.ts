import { z } from 'zod';
import { idSchema } from '../common';

export const journalFlagSchema = z.object({
  journalId: idSchema,
  kind: z.enum(['silent', 'neverDelivered', 'unrecognised']),
  /** A whole sentence that names the journal. */
  message: z.string(),
});
export type JournalFlag = z.infer<typeof journalFlagSchema>;
