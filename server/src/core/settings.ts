import path from 'node:path';

import * as z from 'zod';

/** `production` is plain `serve`. The stand-in is for tests and scripts, and is not in the package. */
export type Mode = 'production' | 'sandbox' | 'stand-in';

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).optional(),
  DATA_DIR: z.string().optional(),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }).optional(),
  ADMINISTRATOR_NAME: z.string().optional(),
  ADMINISTRATOR_PHONE: z.string().optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: NodeJS.ProcessEnv, mode: Mode) {
  const env = environmentSchema.parse(environment);
  return {
    mode,
    port: env.PORT,
    host: env.HOST,
    /** Without a trailing slash. */
    publicUrl: (env.PUBLIC_URL ?? `http://localhost:${env.PORT}`).replace(/\/+$/, ''),
    dataDir: path.resolve(env.DATA_DIR ?? (mode === 'production' ? 'data' : 'data-sandbox')),
    databaseUrl: env.DATABASE_URL ?? null,
    administratorName: env.ADMINISTRATOR_NAME ?? null,
    administratorPhone: env.ADMINISTRATOR_PHONE ?? null,
    logLevel: env.LOG_LEVEL,
  };
}
