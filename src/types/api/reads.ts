import { z } from 'zod';
import { idSchema, okSchema } from './common';
import { markSchema } from './feed';
import type { Route } from './route';
import { selectionSchema } from './selection';

export const MOST_READS_PER_CALL = 500;

export const putReads = {
  method: 'PUT',
  path: '/reads',
  access: 'reader',
  summary: 'Mark articles as read; safe to repeat, and unknown ids are ignored',
  body: z.object({ articleIds: z.array(idSchema).max(MOST_READS_PER_CALL) }),
  response: okSchema,
} as const satisfies Route;

const sweepParams = z.object({ id: idSchema });

export const putSweep = {
  method: 'PUT',
  path: '/reads/sweeps/:id',
  access: 'reader',
  summary: 'Mark all as read: everything that `selection` matched at `asOf`, under an id of yours',
  params: sweepParams,
  body: z.object({ selection: selectionSchema, asOf: markSchema }),
  response: okSchema,
} as const satisfies Route;

export const deleteSweep = {
  method: 'DELETE',
  path: '/reads/sweeps/:id',
  access: 'reader',
  summary: 'Undo one "mark all as read"; safe to repeat',
  params: sweepParams,
  response: okSchema,
} as const satisfies Route;
