import type { FastifyInstance } from 'fastify';
import { getHealth } from '../../../src/types/api/health';
import type { Context } from '../db/context';
import { readMeta } from '../db/meta';
import type { Api } from './api';

export function addHealthRoute(_server: FastifyInstance, api: Api, context: Context): void {
  api.on(getHealth, async () => ({
    ok: true,
    sample: (await readMeta(context.store.db, 'sample')) === '1',
    signUp: context.config.signUp,
  }));
}
