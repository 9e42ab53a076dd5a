import { z } from 'zod';
import { signUpModeSchema } from './accounts';
import type { Route } from './route';

export const getHealth = {
  method: 'GET',
  path: '/health',
  access: 'public',
  summary: '200 when ready, 503 while sign-ins or feeds fail; `sample` marks invented articles',
  response: z.object({
    ok: z.boolean(),
    sample: z.boolean(),
    signUp: signUpModeSchema.optional().catch(undefined),
  }),
} as const satisfies Route;
