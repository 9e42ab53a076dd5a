import { z } from 'zod';
import { signUpModeSchema } from './accounts';
import type { Route } from './route';

export const getHealth = {
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: 'Answers 200 once the server is ready; `sample` marks a store of invented articles',
  response: z.object({ ok: z.boolean(), sample: z.boolean(), signUp: signUpModeSchema.optional() }),
} as const satisfies Route;
