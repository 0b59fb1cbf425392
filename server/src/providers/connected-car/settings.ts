import * as z from 'zod';

const KEYS = [
  'SMARTCAR_APPLICATION_ID',
  'SMARTCAR_CLIENT_ID',
  'SMARTCAR_CLIENT_SECRET',
  'SMARTCAR_MANAGEMENT_TOKEN',
] as const;

const key = z.string(`Set all of ${KEYS.join(', ')}, or none.`);

const environmentSchema = z.object({
  SMARTCAR_APPLICATION_ID: key.pipe(z.guid('The application ID is a UUID. The client ID has its own setting.')),
  SMARTCAR_CLIENT_ID: key.startsWith('client_', 'The client ID starts with client_. It is not the application ID.'),
  SMARTCAR_CLIENT_SECRET: key.min(1),
  SMARTCAR_MANAGEMENT_TOKEN: key.min(1),
  SMARTCAR_WEBHOOK_ID: z.string().optional(),
  SMARTCAR_MODE: z.enum(['live', 'simulated']).default('live'),
  SMARTCAR_REQUESTS_PER_MINUTE: z.coerce.number().positive().default(2),
});

export interface SmartcarSettings {
  applicationId: string;
  clientId: string;
  clientSecret: string;
  managementToken: string;
  /** Null when the provider subscribes each car by itself. */
  webhookId: string | null;
  mode: 'live' | 'simulated';
  /** Null for no rate limit. */
  requestsPerMinute: number | null;
  origins: Record<'connect' | 'token' | 'vehicles' | 'management', string>;
}

/** Null until the operator sets the keys; the server then calls no provider. */
export function readSmartcarSettings(environment: NodeJS.ProcessEnv): SmartcarSettings | null {
  if (KEYS.every((name) => !environment[name])) return null;
  const env = environmentSchema.parse(environment);
  return {
    applicationId: env.SMARTCAR_APPLICATION_ID,
    clientId: env.SMARTCAR_CLIENT_ID,
    clientSecret: env.SMARTCAR_CLIENT_SECRET,
    managementToken: env.SMARTCAR_MANAGEMENT_TOKEN,
    webhookId: env.SMARTCAR_WEBHOOK_ID || null,
    mode: env.SMARTCAR_MODE,
    requestsPerMinute: env.SMARTCAR_REQUESTS_PER_MINUTE,
    origins: {
      connect: 'https://connect.smartcar.com',
      token: 'https://iam.smartcar.com',
      vehicles: 'https://vehicle.api.smartcar.com',
      management: 'https://management.api.smartcar.com',
    },
  };
}
