import { type CheckedFile, checkFile, type CheckRequest } from '../services/imports/checking/check-file';
import { claimRows } from '../services/imports/checking/claim-rows';
import { contractRows } from '../services/imports/checking/contract-rows';
import { TableError } from '../services/tables/source';

/** Structured cloning drops an error's class, so an unreadable file is returned as a result. */
export type CheckResult = CheckedFile | { unreadable: string; tooLarge: boolean };

export default async function check(request: CheckRequest): Promise<CheckResult> {
  try {
    return await (request.kind === 'contracts' ? checkFile(contractRows, request) : checkFile(claimRows, request));
  } catch (error) {
    if (!(error instanceof TableError)) throw error;
    return { unreadable: error.message, tooLarge: error.tooLarge };
  }
}
