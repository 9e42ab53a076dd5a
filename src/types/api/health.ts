import { z } from 'zod';
import type { Route } from './route';

export const getHealth = {
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 once the server is ready; `sample` marks a store of invented articles',
  response: z.object({ ok: z.boolean(), sample: z.boolean() }),
} as const satisfies Route;
