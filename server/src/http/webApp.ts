import files from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { packageFile } from '../runtime/packageFile';
import { Refusal } from '../runtime/refusal';

/** Serves the app's web build. Any other address without a file ending is a screen of the app. */
export async function addWebApp(server: FastifyInstance): Promise<void> {
  await server.register(files, {
    root: packageFile('dist/web'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const named = /[.-][0-9a-f]{32}\./.test(path);
      response.setHeader(
        'cache-control',
        named ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.setNotFoundHandler(async (request, reply) => {
    const [path = ''] = request.url.split('?');
    if (request.method === 'GET' && !/^\/api(\/|$)|\./.test(path))
      return reply.sendFile('index.html');
    throw new Refusal('notFound', `There is no ${request.method} ${path}`);
  });
}
