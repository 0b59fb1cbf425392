import { hash, randomBytes } from 'node:crypto';

/** 256 random bits, safe in a URL or header. */
export const newToken = (): string => randomBytes(32).toString('base64url');

/** Tokens are stored only in this form. They are random, so a fast hash is enough. */
export const hashToken = (token: string): string => hash('sha256', token, 'base64url');
