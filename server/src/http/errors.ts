import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { ErrorCode } from '../../../src/types/api/common';
import { Refusal } from '../runtime/refusal';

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
  if (error.statusCode === STATUS.tooLarge) return new Refusal('tooLarge', error.message);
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
