import { instantSchema } from '@warranty-garage/domain/schemas';
import * as z from 'zod';

import type { Context } from '../../core/context';

const MAX_LISTED = 1000;

export const suspendedLinkSchema = z.object({
  contractNumber: z.string(),
  lastName: z.string(),
  vin: z.string().nullable(),
  accountName: z.string(),
  email: z.string(),
  suspendedAt: instantSchema,
});

export type SuspendedLink = z.infer<typeof suspendedLinkSchema>;

/** The links that wait for staff to confirm or release them, longest waiting first. */
export function listSuspendedLinks({ db }: Context): Promise<SuspendedLink[]> {
  return db
    .selectFrom('contractLinks')
    .innerJoin('contracts', 'contracts.id', 'contractLinks.contractId')
    .innerJoin('users', 'users.id', 'contractLinks.userId')
    .select(['contractNumber', 'lastName', 'vin', 'users.name as accountName', 'email', 'suspendedAt'])
    .where('suspendedAt', 'is not', null)
    .orderBy('suspendedAt')
    .limit(MAX_LISTED)
    .$narrowType<{ suspendedAt: string }>()
    .execute();
}
