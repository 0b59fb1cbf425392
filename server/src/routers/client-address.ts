import { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';

/** What to throttle a caller by: the address behind any trusted proxy, or its /64 network for IPv6. */
export const clientAddress = (request: FastifyRequest): string => normalizeIP(request.ip);
