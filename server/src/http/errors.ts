import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '../../../src/types/api/common';
import { Refusal } from '../runtime/errors';

const STATUS: Record<ErrorCode, number> = {
  invalid: 400,
  unknownIds: 400,
  unauthorized: 401,
  wrongPassword: 401,
  accountNotFound: 401,
  forbidden: 403,
  notFound: 404,
  emailTaken: 409,
  conflict: 409,
  tooLarge: 413,
  tooManyAttempts: 429,
  internal: 500,
  unavailable: 503,
};

/** The address and headers have room for a selection of 1,000 ids in each group. */
export const REQUEST_LIMITS = {
  bodyMegabytes: 1,
  headKilobytes: 256,
  seconds: 30,
  json: { values: 25_000, containers: 2500, levels: Infinity },
};

const MOST_FAULTS_NAMED = 5;

function toRefusal(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const faults = error.validation.slice(0, MOST_FAULTS_NAMED).map(({ instancePath, message }) => {
      const field = instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
      return `${field}: ${message}`;
    });
    return new Refusal('invalid', faults.join('; '));
  }
  if (error.statusCode === STATUS.tooLarge) {
    const limit = `${REQUEST_LIMITS.bodyMegabytes} MB, which is the limit`;
    return new Refusal('tooLarge', `The request's body is larger than ${limit}`);
  }
  if (error.statusCode && error.statusCode < 500) return new Refusal('invalid', error.message);
  return undefined;
}

/** Gives every failure the contract's error shape. An unexpected one is logged, not shown. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = toRefusal(error);
  if (!refusal) {
    // Only the stack: a database error's other fields can repeat the values of a row.
    request.log.error({ route: request.routeOptions.url, stack: error.stack }, 'A request failed');
  }
  const { code, message, ids } = refusal ?? new Refusal('internal', 'The server failed; try again');
  void reply.status(STATUS[code]).send({ code, message, ids });
}

const CLIENT_ERRORS: Record<string, [status: number, code: ErrorCode, message: string]> = {
  ERR_HTTP_REQUEST_TIMEOUT: [
    408,
    'unavailable',
    `The request took more than ${REQUEST_LIMITS.seconds} seconds to send, which is the limit`,
  ],
  HPE_HEADER_OVERFLOW: [
    431,
    'tooLarge',
    `The address and headers are larger than ${REQUEST_LIMITS.headKilobytes} kB, which is the limit`,
  ],
};

/** The same shape for a request that Node refuses before Fastify sees it. */
export function sendClientError(error: ConnectionError, socket: Socket): void {
  const [status, code, message] = CLIENT_ERRORS[error.code] ?? [400, 'invalid', 'This is not HTTP'];
  const body = JSON.stringify({ code, message });
  const head = [
    `HTTP/1.1 ${status} ${STATUS_CODES[status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${body.length}`,
  ];
  if (socket.writable) socket.write(`${head.join('\r\n')}\r\n\r\n${body}`);
  socket.destroy();
}
