import * as z from 'zod';

import { DISTANCE_UNITS, PRESSURE_UNITS } from '../common';
import { instantSchema, requiredText } from '../common/fields';

export const userSchema = z.object({
  id: z.string(),
  authSubject: z.string(),
  name: z.string(),
  email: z.string(),
  distanceUnit: z.enum(DISTANCE_UNITS),
  pressureUnit: z.enum(PRESSURE_UNITS),
  createdAt: instantSchema,
});

export const userChangesSchema = z
  .object({
    name: requiredText(100, 'Enter your name.'),
    distanceUnit: z.enum(DISTANCE_UNITS),
    pressureUnit: z.enum(PRESSURE_UNITS),
  })
  .partial();

/** `POST /auth/session`: trades the sign-in page's one-time code for a session token. */
export const sessionRequestSchema = z.object({
  code: requiredText(200),
  codeVerifier: z.string().regex(/^[\w.~-]{43,128}$/, 'This is not a PKCE verifier.'),
  redirectUri: requiredText(500),
});

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

/** `GET /deployment`: what the app needs to know about the server that it talks to. */
export const deploymentSchema = z.object({
  administratorName: z.string().nullable(),
  administratorPhone: z.string().nullable(),
  privacyUrl: z.string().optional(),
  sandbox: z.boolean(),
  canConnectVehicles: z.boolean(),
});

export type User = z.infer<typeof userSchema>;
export type UserChanges = z.infer<typeof userChangesSchema>;
export type SessionRequest = z.infer<typeof sessionRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type Deployment = z.infer<typeof deploymentSchema>;
