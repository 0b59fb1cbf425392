import { type Signal, SIGNALS } from '@warranty-garage/domain';
import * as z from 'zod';

import type { Grant } from '../provider';

export const SCOPES: Record<Signal, string> = {
  odometer: 'read_odometer',
  fuel: 'read_fuel',
  battery: 'read_battery',
  charging: 'read_charge',
  tires: 'read_tires',
};

const LACKS: Partial<Record<string, Signal[]>> = { ICE: ['battery', 'charging'], BEV: ['fuel'] };

const related = z.object({ data: z.object({ id: z.string() }) });

const connectionSchema = z.object({
  id: z.string(),
  attributes: z.object({
    permissions: z.array(z.string()),
    vehicle: z
      .object({ make: z.string().nullish(), year: z.number().nullish(), powertrainType: z.string().nullish() })
      .nullish(),
    user: z.object({ externalId: z.string().nullish() }).nullish(),
  }),
  relationships: z.object({ vehicle: related, user: related }),
});

export const connectionsPageSchema = z.object({
  data: z.array(connectionSchema),
  links: z.object({ next: z.string().nullish() }).nullish(),
});

export function toGrant({ id, attributes, relationships }: z.infer<typeof connectionSchema>): Grant {
  const { permissions, vehicle } = attributes;
  const missing: Grant['missing'] = {};
  for (const signal of SIGNALS) if (!permissions.includes(SCOPES[signal])) missing[signal] = 'declined';
  for (const signal of LACKS[vehicle?.powertrainType ?? ''] ?? []) missing[signal] = 'unsupported';
  return {
    providerConnectionId: id,
    providerVehicleId: relationships.vehicle.data.id,
    providerUserId: relationships.user.data.id,
    make: vehicle?.make ?? null,
    year: vehicle?.year ?? null,
    missing,
  };
}
