import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';

import type { Context } from './context';
import type { Job, Sweep } from './outbox';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on owners' routes. */
    ownerId: string;
    sessionId: string;
    /** The admin key's name. Set on admin routes. */
    adminName: string;
  }
}

export type Api = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Declares routes. A handler takes what the schema parsed, calls one service, and returns its result. */
export type Router = (api: Api, ctx: Context) => void | Promise<void>;

/** What one feature adds to the server. Each router gets its own Fastify scope. */
export interface Module {
  /** Under `/api`, behind an owner's session. */
  owner?: Router[];
  /** Under `/api/admin`, behind an admin key. */
  admin?: Router[];
  /** Under `/api`, with no guard. */
  open?: Router[];
  /** At the root: hosted pages. */
  pages?: Router[];
  jobs?: Job[];
  sweeps?: Sweep[];
}
