import { z } from 'zod';
import { idListParameter, momentSchema, okSchema } from './common';
import type { Route } from './route';

const exportFormatSchema = z.enum(['ris', 'bibtex']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

const MOST_ARTICLES_PER_EXPORT = 1000;

export const getExport = {
  method: 'GET',
  path: '/export',
  access: 'reader',
  summary: 'These articles as a file for a reference manager, in the order given and each once',
  query: z.object({
    ids: idListParameter(MOST_ARTICLES_PER_EXPORT).refine((ids) => ids.length > 0, 'is empty'),
    format: exportFormatSchema.default('ris'),
  }),
  response: z.string(),
  produces: ['application/x-research-info-systems', 'application/x-bibtex'],
  limits: { atOnce: 1 },
} as const satisfies Route;

export const getAtomAddress = {
  method: 'GET',
  path: '/account/atom',
  access: 'reader',
  summary: 'When the private Atom address was made; null while there is none',
  response: z.object({ createdAt: momentSchema.nullable() }),
} as const satisfies Route;

export const postAtomAddress = {
  method: 'POST',
  path: '/account/atom',
  access: 'reader',
  summary: 'Make a private Atom address in place of any earlier one; it is told only this once',
  response: z.object({ createdAt: momentSchema, path: z.string() }),
} as const satisfies Route;

export const deleteAtomAddress = {
  method: 'DELETE',
  path: '/account/atom',
  access: 'reader',
  summary: 'Revoke the private Atom address',
  response: okSchema,
} as const satisfies Route;

export const getAtom = {
  method: 'GET',
  path: '/atom/:token',
  access: 'public',
  summary: "The newest articles of one reader's feed, for a feed reader or mail program",
  params: z.object({ token: z.string() }),
  response: z.string(),
  produces: ['application/atom+xml'],
  limits: { perMinute: 600, atOnce: 1 },
} as const satisfies Route;
