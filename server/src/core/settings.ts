import { existsSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

import { readSmartcarSettings } from '../providers/connected-car/settings';
import { builtFile } from './package-files';

/** `production` is plain `serve`. The stand-in is for tests and scripts, and is not in the package. */
export type Mode = 'production' | 'sandbox' | 'stand-in';

export const MAX_QUOTA_MB = 10_000_000;

const wholeNumber = (max: number) => {
  const error = `Use a whole number from 0 to ${max}.`;
  return z.coerce.number(error).int(error).min(0, error).max(max, error);
};

const address = (protocol: RegExp, example: string) => z.url({ protocol, error: `Use an address like ${example}.` });

const commaList = <Item extends z.ZodType<string, string>>(item: Item) =>
  z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(item))
    .default([]);

const needs = (setting: string, by: string) => ({ path: [setting], message: `Set it, since ${by} is set.` });

const environmentSchema = z
  .object({
    PORT: wholeNumber(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    PUBLIC_URL: address(/^https?$/, 'https://garage.example.com')
      .regex(/^https?:\/\/[^/?#@]+\/*$/i, 'Give the address without a path.')
      .optional(),
    TRUSTED_PROXIES: commaList(
      z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Use IP addresses or ranges, like 10.0.0.0/8.'),
    ),
    APP_URLS: commaList(address(/./, 'mybrand://')),
    WEB_APP_DIR: z.string().refine(existsSync, 'There is no such folder.').optional(),
    DATA_DIR: z.string().optional(),
    DATABASE_URL: address(/^postgres(ql)?$/, 'postgres://user:password@host/database').optional(),
    S3_BUCKET: z.string().optional(),
    S3_ENDPOINT: address(/^https?$/, 'https://files.example.com').optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
    SMTP_URL: address(/^smtps?$/, 'smtps://user:password@host').optional(),
    MAIL_FROM: z.string().regex(/.@./, 'Use an address like care@example.com.').optional(),
    ADMINISTRATOR_NAME: z.string().optional(),
    ADMINISTRATOR_PHONE: z.string().optional(),
    PRIVACY_URL: address(/^https?$/, 'https://example.com/privacy').optional(),
    STORAGE_QUOTA_MB: wholeNumber(MAX_QUOTA_MB).default(1000),
    REQUESTS_PER_MINUTE: wholeNumber(1_000_000_000).default(3000),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).optional(),
  })
  .refine((env) => !env.S3_ENDPOINT || env.S3_BUCKET, needs('S3_BUCKET', 'S3_ENDPOINT'))
  .refine((env) => !env.S3_BUCKET || env.S3_ACCESS_KEY_ID, needs('S3_ACCESS_KEY_ID', 'S3_BUCKET'))
  .refine((env) => !env.S3_BUCKET || env.S3_SECRET_ACCESS_KEY, needs('S3_SECRET_ACCESS_KEY', 'S3_BUCKET'))
  .refine((env) => !env.SMTP_URL || env.MAIL_FROM, needs('MAIL_FROM', 'SMTP_URL'));

/** What a server on this machine listens on when it is bound to every address. */
const ANY_ADDRESS = ['0.0.0.0', '::'];

function localUrl(host: string, port: number): string {
  const reachable = ANY_ADDRESS.includes(host) ? '127.0.0.1' : host;
  return `http://${reachable.includes(':') ? `[${reachable}]` : reachable}:${port}`;
}

export type Settings = ReturnType<typeof readSettings>;

/** Throws a `ZodError` whose paths are the names of the wrong variables. An empty variable counts as unset. */
export function readSettings(variables: NodeJS.ProcessEnv, mode: Mode) {
  const environment = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const env = environmentSchema.parse(environment);
  const { S3_BUCKET: bucket, S3_ACCESS_KEY_ID: accessKeyId, S3_SECRET_ACCESS_KEY: secretAccessKey } = env;
  return {
    mode,
    port: env.PORT,
    host: env.HOST,
    /** An origin, so without a trailing slash. */
    publicUrl: new URL(env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).origin,
    /** Where programs on the same machine reach this server. */
    localUrl: localUrl(env.HOST, env.PORT),
    trustedProxies: env.TRUSTED_PROXIES,
    /** Builds of the app, beyond the standard ones, that a hosted page may return to. */
    appUrls: env.APP_URLS,
    webAppDir: path.resolve(env.WEB_APP_DIR ?? builtFile('web')),
    dataDir: path.resolve(env.DATA_DIR ?? (mode === 'production' ? 'data' : 'data-sandbox')),
    databaseUrl: env.DATABASE_URL ?? null,
    s3:
      bucket && accessKeyId && secretAccessKey
        ? { bucket, endpoint: env.S3_ENDPOINT, region: env.S3_REGION, credentials: { accessKeyId, secretAccessKey } }
        : null,
    mail: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : null,
    smartcar: mode === 'production' ? readSmartcarSettings(environment) : null,
    administratorName: env.ADMINISTRATOR_NAME ?? null,
    administratorPhone: env.ADMINISTRATOR_PHONE ?? null,
    privacyUrl: env.PRIVACY_URL,
    /** For each account that staff haven't given its own. */
    storageQuotaMb: env.STORAGE_QUOTA_MB,
    /** For each address. 0 turns the limit off. */
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    logLevel: env.LOG_LEVEL ?? (mode === 'production' ? 'info' : 'warn'),
  };
}
