import { z } from 'zod';
import { idListParameter, idSchema } from './common';

export const GROUP_KINDS = ['topic', 'design', 'phase', 'journal'] as const;
export const groupKindSchema = z.enum(GROUP_KINDS);
export type GroupKind = z.infer<typeof groupKindSchema>;

const MOST_IDS_PER_GROUP = 1000;
const ids = z.array(idSchema).max(MOST_IDS_PER_GROUP);

/** What a reader ticked. An empty list means all. `journalIds` may also hold journal sections. */
export const selectionSchema = z.object({
  topicIds: ids,
  designIds: ids,
  phaseIds: ids,
  journalIds: ids,
});
export type Selection = z.infer<typeof selectionSchema>;

const idParameter = idListParameter(MOST_IDS_PER_GROUP).optional();

export const selectionQuerySchema = z.object({
  topicIds: idParameter,
  designIds: idParameter,
  phaseIds: idParameter,
  journalIds: idParameter,
});
