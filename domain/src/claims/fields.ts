/** The fields that staff set, and whose old and new values the timeline keeps. */
export const TRACKED_FIELDS = [
  'approvedAmount',
  'paidAmount',
  'repairTotal',
  'deductible',
  'payee',
  'authorizationNumber',
  'lossDate',
  'odometerKm',
] as const;
