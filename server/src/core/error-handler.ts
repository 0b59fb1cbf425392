import { STATUS_CODES } from 'node:http';

import type { ProblemBody } from '@warranty-garage/domain';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';

import { outageOf } from './outages';
import { invalid, Problem } from './problems';

const MAX_REPORTED_FIELDS = 20;

const CODE_BY_STATUS: Record<number, string> = {
  404: 'not_found',
  413: 'too_large',
  415: 'unsupported_type',
  429: 'rate_limited',
};

function toProblem(error: FastifyError): Problem {
  if (error instanceof Problem) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const issues = error.validation.slice(0, MAX_REPORTED_FIELDS);
    return invalid(
      issues.map(({ instancePath, message = '' }) => ({ field: instancePath.slice(1).replaceAll('/', '.'), message })),
    );
  }
  if (error instanceof ZodError) {
    return invalid(
      error.issues.slice(0, MAX_REPORTED_FIELDS).map(({ path, message }) => ({ field: path.join('.'), message })),
    );
  }
  const status = error.statusCode ?? 500;
  if (status < 500) return new Problem(status, CODE_BY_STATUS[status] ?? 'bad_request', error.message);
  return outageOf(error) ?? new Problem(500, 'internal_error', 'Something went wrong on the server. Try again.');
}

/** Logs the error if it is ours, and sets the status and headers. The caller sends the body. */
export function beginProblemReply(
  error: FastifyError | Problem,
  request: FastifyRequest,
  reply: FastifyReply,
): Problem {
  const problem = toProblem(error);
  const { status, extras } = problem;
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 401) void reply.header('www-authenticate', 'Bearer');
  if (extras.retryAfterSeconds !== undefined) void reply.header('retry-after', extras.retryAfterSeconds);
  void reply.status(status).header('cache-control', 'no-store');
  return problem;
}

export function sendProblem(error: FastifyError | Problem, request: FastifyRequest, reply: FastifyReply): void {
  const { status, code, message, extras } = beginProblemReply(error, request, reply);
  const body: ProblemBody = {
    type: 'about:blank',
    title: STATUS_CODES[status] ?? 'Error',
    status,
    code,
    detail: message,
    requestId: request.id,
    recordId: extras.recordId,
    errors: extras.errors,
  };
  void reply.type('application/problem+json').send(JSON.stringify(body));
}
