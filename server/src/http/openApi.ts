import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { version } from '../../../package.json';

/** Serves the description of every route that is added after this. */
export async function addOpenApi(server: FastifyInstance): Promise<void> {
  const bearer = { type: 'http', scheme: 'bearer' } as const;
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Neurology Literature Digest', version },
      components: { securitySchemes: { reader: bearer, curator: bearer } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/api/openapi.json', { schema: { hide: true } }, async () => server.swagger());
}
