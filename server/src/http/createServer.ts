import { parse as parseQuery } from 'node:querystring';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import files from '@fastify/static';
import swagger from '@fastify/swagger';
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyRequest,
} from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { version } from '../../../package.json';
import type { Context } from '../db/store';
import { Refusal } from '../runtime/errors';
import { refuseExcessJson } from '../runtime/jsonLimits';
import { packageFile } from '../runtime/packageFile';
import { takeTurn } from './callerLimits';
import { REQUEST_LIMITS, sendClientError, sendError } from './errors';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Whoever has the address may open it, from any site. */
    linkable?: boolean;
  }
}

const CLOSING_GRACE_MS = 3000;

// Browsers say where a call comes from. The phone app and scripts send neither header.
function isFromAnotherSite({ headers, host }: FastifyRequest): boolean {
  const site = headers['sec-fetch-site'];
  if (site) return site !== 'same-origin' && site !== 'none';
  return headers.origin !== undefined && URL.parse(headers.origin)?.host !== host;
}

/** Sends only what the contract names. Compiled on first use, it is much faster than encoding. */
function serializerOf(schema: z.ZodType): (reply: unknown) => string {
  let compiled: z.ZodType | undefined;
  return (reply) => JSON.stringify((compiled ??= z.compile(schema)).parse(reply));
}

/** Fastify with what every route shares: limits, headers, validation and the error shape. */
export async function createServer({ config, log }: Context): Promise<FastifyInstance> {
  const server = Fastify({
    loggerInstance: log as FastifyBaseLogger,
    // A request's address holds what a reader searched for.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustedProxies.length > 0 && config.trustedProxies,
    bodyLimit: REQUEST_LIMITS.bodyMegabytes * 2 ** 20,
    requestTimeout: REQUEST_LIMITS.seconds * 1000,
    http: {
      maxHeaderSize: REQUEST_LIMITS.headKilobytes * 1024,
      // Node gives a request the longer of its two time-outs, and by default looks every 30 seconds.
      headersTimeout: REQUEST_LIMITS.seconds * 1000,
      connectionsCheckingInterval: 1000,
    },
    clientErrorHandler: sendClientError,
    // Node's own parser reads no more than 1,000 parameters.
    routerOptions: { maxParamLength: 400, querystringParser: (text) => parseQuery(text) },
    frameworkErrors: sendError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(({ schema }) => serializerOf(schema as z.ZodType));
  server.setErrorHandler(sendError);

  // A large body takes milliseconds to parse, so that too waits for its caller's turn.
  const parseJson = server.getDefaultJsonParser('error', 'error');
  server.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => {
      // Clients often declare JSON on a call that has no body, such as signing out.
      if (!body) return done(null);
      void takeTurn(request)
        .then(() => refuseExcessJson(body, "The request's body", REQUEST_LIMITS.json))
        .then(() => parseJson(request, body, done), done);
    },
  );

  await server.register(helmet, {
    // TLS is the reverse proxy's job, and a trial on a local network has none.
    contentSecurityPolicy: {
      directives: {
        upgradeInsecureRequests: null,
        fontSrc: ["'self'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        frameAncestors: ["'none'"],
      },
    },
    strictTransportSecurity: { includeSubDomains: false },
  });
  await server.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: 1 },
    syncThreshold: 256 * 1024,
    globalDecompression: false,
  });
  await server.register(rateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new Refusal('tooManyAttempts', `Too many requests; try again in ${after}`),
  });

  server.addHook('onRequest', async (request, reply) => {
    if (!request.routeOptions.url?.startsWith('/api/')) return;
    void reply.header('cache-control', 'no-store');
    if (!request.routeOptions.config.linkable && isFromAnotherSite(request)) {
      throw new Refusal('forbidden', 'Pages of other sites may not call this API');
    }
  });
  // A closing server waits for every request, and no longer times out one that is half sent.
  server.addHook('preClose', async () => {
    setTimeout(() => server.server.closeAllConnections(), CLOSING_GRACE_MS).unref();
  });
  return server;
}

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
