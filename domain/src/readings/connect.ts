import * as z from 'zod';

/** Why a connect attempt failed. It comes back to the app as `?error=`. */
export const CONNECT_ERRORS = [
  'declined',
  'cancelled',
  'incompatible',
  'no_subscription',
  'no_vehicles',
  'misconfigured',
  'provider_down',
  'expired',
] as const;

export type ConnectError = (typeof CONNECT_ERRORS)[number];

export const connectStartSchema = z.object({
  returnTo: z
    .string()
    .max(2000)
    .optional()
    .describe('The app’s link, which gets `code` or `error` in its query. The web app’s Connect screen by default.'),
});

export const connectStartedSchema = z.object({ authorizationUrl: z.string() });

export const connectFinishSchema = z.object({ code: z.string().max(200) });
