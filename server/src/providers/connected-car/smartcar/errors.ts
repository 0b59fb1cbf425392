import type { MissingReason } from '@warranty-garage/domain';
import type { Condition } from '@warranty-garage/domain/readings/link';
import * as z from 'zod';

import type { Failure } from '../provider';

export const faultSchema = z.object({ type: z.string(), code: z.string().nullish() });
type Fault = z.infer<typeof faultSchema>;

/** What a fault means when it concerns the whole car. */
export function conditionOf({ type, code }: Fault): Condition {
  if (type === 'CONNECTED_SERVICES_ACCOUNT') return code === 'AUTHENTICATION_FAILED' ? 'revoked' : 'maker_account';
  if (type === 'VEHICLE_STATE') return code === 'REMOTE_ACCESS_DISABLED' ? 'remote_access_off' : 'asleep';
  return type === 'COMPATIBILITY' ? 'unsupported' : 'provider';
}

/** What a fault means for one signal. A permission fault advises signing in again, but the link is fine. */
export function missingReasonOf({ type }: Fault): MissingReason | undefined {
  if (type === 'PERMISSION') return 'declined';
  return type === 'COMPATIBILITY' ? 'unsupported' : undefined;
}

const BILLING_STATUS = 430;

export function failureOf(status: number, fault: Fault | undefined): Failure {
  if (status === 401 || status === 403 || status === 404) return 'refused';
  if (status === 429) return fault?.code === 'VEHICLE' ? 'car_throttled' : 'throttled';
  if (status === BILLING_STATUS) return 'operator';
  return fault ? conditionOf(fault) : 'provider';
}
