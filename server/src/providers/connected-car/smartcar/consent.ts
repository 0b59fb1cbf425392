import type { ConnectError } from '@warranty-garage/domain';
import { idSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { ConsentRequest, ConsentResult } from '../provider';
import type { SmartcarSettings } from '../settings';
import { SCOPES } from './grants';

export const CALLBACK_ERRORS = new Map<string, ConnectError>([
  ['access_denied', 'declined'],
  ['user_manually_returned_to_application', 'cancelled'],
  ['vehicle_incompatible', 'incompatible'],
  ['invalid_subscription', 'no_subscription'],
  ['no_vehicles', 'no_vehicles'],
  ['configuration_error', 'misconfigured'],
  ['server_error', 'provider_down'],
]);

const callbackSchema = z.object({
  state: z.string().catch(''),
  user_id: idSchema.optional().catch(undefined),
  error: z.string().optional().catch(''),
});

export function consentUrl(
  settings: SmartcarSettings,
  { state, externalId, vin, redirectUri }: ConsentRequest,
): string {
  const query = new URLSearchParams({
    application_id: settings.applicationId,
    response_type: 'code',
    mode: settings.mode,
    redirect_uri: redirectUri,
    scope: ['required:read_vehicle_info', 'required:read_vin', ...Object.values(SCOPES)].join(' '),
    single_select: 'true',
    single_select_vin: vin,
    approval_prompt: 'force',
    external_id: externalId,
    state,
  });
  return `${settings.origins.connect}/oauth/authorize?${query}`;
}

export function readCallback(query: unknown): ConsentResult {
  const { state, user_id, error } = callbackSchema.parse(query);
  if (error === undefined && user_id) return { state, providerUserId: user_id };
  return { state, error: CALLBACK_ERRORS.get(error ?? '') ?? 'provider_down' };
}
