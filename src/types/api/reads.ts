import { z } from 'zod';
import { idSchema, okSchema } from './common';
import { historyIdSchema, markSchema } from './feed';
import type { Route } from './route';
import { feedFilterSchema, selectionSchema } from './selection';

export const MOST_READS_PER_CALL = 500;

export const putReads = {
  method: 'PUT',
  path: '/reads',
  access: 'reader',
  summary: 'Mark articles as read or unread; safe to repeat, and unknown ids are ignored',
  body: z.object({
    articleIds: z.array(idSchema).max(MOST_READS_PER_CALL),
    read: z.boolean().default(true),
  }),
  response: okSchema,
} as const satisfies Route;

const sweepParams = z.object({ id: idSchema });

export const putSweep = {
  method: 'PUT',
  path: '/reads/sweeps/:id',
  access: 'reader',
  summary:
    'Mark all as read: everything that `filter` or `selection` matched at `asOf`, under an id of yours',
  params: sweepParams,
  body: z.object({
    filter: feedFilterSchema.optional(),
    selection: selectionSchema.optional(),
    asOf: markSchema,
    historyId: historyIdSchema,
  }),
  response: okSchema,
} as const satisfies Route;

export const deleteSweep = {
  method: 'DELETE',
  path: '/reads/sweeps/:id',
  access: 'reader',
  summary: 'Undo one of the last ten "mark all as read"; safe to repeat',
  params: sweepParams,
  response: okSchema,
} as const satisfies Route;
