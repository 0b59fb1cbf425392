import type { ContractStatus, ProductKind } from '@warranty-garage/domain';

/** The administrator's record. It outlives any owner's link to it. */
export interface ContractRow {
  id: string;
  contractNumber: string;
  /** `contractKey` of the number: unique, and what staff look up. */
  numberKey: string;
  /** `looseKey` of the number: what an owner's typing is compared with. */
  matchKey: string;
  lastName: string;
  coBuyerLastName: string | null;
  /** `nameKeys` of both names, for staff's search. */
  nameKeys: string;
  /** The instant of the transfer or new last name that made it its present holder's. Null for the purchaser. */
  heldSince: string | null;
  /** A VIN or a hull number. */
  vin: string | null;
  productName: string;
  productCode: string | null;
  /** The revision that it was sold under. */
  productId: string | null;
  /** A JSON object: the revision of each add-on that it was sold with, by product code. */
  addOns: string;
  status: ContractStatus;
  cancelDate: string | null;
  startDate: string;
  endDate: string;
  startOdometerKm: number | null;
  maxOdometerKm: number | null;
  deductibleMinor: number | null;
  currency: string;
  /** A JSON array of strings. */
  benefits: string;
  sellingDealer: string | null;
  retailPriceMinor: number | null;
  lienholder: string | null;
  copyStorageId: string | null;
  copySizeBytes: number | null;
  /** The holder whose copy it is. */
  copyLastName: string | null;
  copyPredatesTransfer: 0 | 1;
  /** Rises with each published change, so that two at once can't overwrite each other. */
  version: number;
  updatedAt: string;
  /** Its place in the change feed. Every change sets it to null. */
  changeSeq: number | null;
}

export interface ProductRow {
  id: string;
  code: string;
  revision: number;
  name: string;
  kind: ProductKind;
  /** The whole `ProductInput`, as JSON. */
  terms: string;
  /** For a tier: its base's code, and the `ProductInput` as published, without the base's terms. */
  basedOn: string | null;
  ownTerms: string | null;
  /** A `CoverageTable`, as JSON. Null until a revision from 0.1.0 is resolved. */
  coverageTable: string | null;
  resolverVersion: number;
  /** Rises with each change to this row, which tells phones to fetch it again. */
  edition: number;
  publishedAt: string;
}

export interface ContractTables {
  products: ProductRow;
  contracts: ContractRow;
  /** The last `changeSeq` given to a contract or claim. */
  changeCounter: { last: number };
  contractLinks: {
    contractId: string;
    assetId: string;
    userId: string;
    /** The contract's `lastName`, `heldSince` and `productName` when it was linked, or the link last confirmed. */
    holderName: string;
    holderSince: string | null;
    linkedProductName: string;
    linkedAt: string;
    suspendedAt: string | null;
  };
  /** A link that has ended. After a transfer, it keeps that account from linking the contract again. */
  endedLinks: {
    contractId: string;
    userId: string;
    /** Where its notice shows. Null if the owner unlinked it, dismissed the notice or deleted the asset. */
    assetId: string | null;
    reason: 'transferred' | 'released' | 'unlinked';
    holderName: string;
    linkedProductName: string;
    endedAt: string;
  };
}
