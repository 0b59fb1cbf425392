import { type CheckedFile, checkFile, type CheckRequest } from '../services/imports/checking/check-file';
import { claimRows } from '../services/imports/checking/claim-rows';
import { contractRows } from '../services/imports/checking/contract-rows';
import { TableError } from '../services/tables/source';

/** An error loses its class on the way out of a thread, so an unreadable file is a result. */
export type CheckResult = CheckedFile | { unreadable: string; tooLarge: boolean };

export default async function check(request: CheckRequest): Promise<CheckResult> {
  try {
    return await (request.kind === 'contracts' ? checkFile(contractRows, request) : checkFile(claimRows, request));
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    return { unreadable: error.message, tooLarge: error.tooLarge };
  }
}
