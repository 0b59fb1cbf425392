import type { onRequestHookHandler, preValidationHookHandler } from 'fastify';

import { Problem } from '../../core/problems';

const MAX_NESTING = 32;

function nestsDeeperThan(levels: number, value: unknown): boolean {
  if (typeof value !== 'object' || value === null || Buffer.isBuffer(value)) return false;
  return levels === 0 || Object.values(value).some((item) => nestsDeeperThan(levels - 1, item));
}

/** Anything that later walks a body by recursion would overflow the stack. */
export const refuseDeepNesting: preValidationHookHandler = ({ body }, _reply, done) => {
  if (!nestsDeeperThan(MAX_NESTING, body)) return done();
  done(new Problem(400, 'too_deep', `A request may nest at most ${MAX_NESTING} levels deep.`));
};

/** Many clients label every call as JSON, and Fastify refuses an empty body that is so labeled. */
export const ignoreTypeOfEmptyBody: onRequestHookHandler = ({ raw: { headers } }, _reply, done) => {
  if (headers['content-type'] && !headers['transfer-encoding'] && !Number(headers['content-length'])) {
    delete headers['content-type'];
  }
  done();
};
