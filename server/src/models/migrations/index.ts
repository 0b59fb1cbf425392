import type { Migration } from 'kysely';

import * as platform from './0001-platform';
import * as accounts from './0002-accounts';
import * as admin from './0003-admin';
import * as assets from './0004-assets';
import * as readings from './0005-readings';
import * as warranty from './0006-warranty';
import * as documents from './0007-documents';
import * as contracts from './0008-contracts';
import * as claims from './0009-claims';
import * as manuals from './0010-manuals';
import * as odometerLog from './0011-odometer-log';
import * as assetChanges from './0012-assets';
import * as claimReadMarks from './0013-claim-read-marks';
import * as operations from './0014-operations';
import * as office from './0015-office';
import * as coverageTables from './0016-coverage-tables';
import * as textVersions from './0017-text-versions';
import * as manualPages from './0018-manual-pages';
import * as claimLedger from './0019-claim-ledger';
import * as contractHolders from './0020-contract-holders';

/** Applied in name order. A released migration is never edited: add one after it. */
export const migrations: Record<string, Migration> = {
  '0001-platform': platform,
  '0002-accounts': accounts,
  '0003-admin': admin,
  '0004-assets': assets,
  '0005-readings': readings,
  '0006-warranty': warranty,
  '0007-documents': documents,
  '0008-contracts': contracts,
  '0009-claims': claims,
  '0010-manuals': manuals,
  '0011-odometer-log': odometerLog,
  '0012-assets': assetChanges,
  '0013-claim-read-marks': claimReadMarks,
  '0014-operations': operations,
  '0015-office': office,
  '0016-coverage-tables': coverageTables,
  '0017-text-versions': textVersions,
  '0018-manual-pages': manualPages,
  '0019-claim-ledger': claimLedger,
  '0020-contract-holders': contractHolders,
};
