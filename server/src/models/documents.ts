import type { AssetDocument } from '@warranty-garage/domain';

export type DocumentRow = Omit<AssetDocument, 'assetId' | 'serviceDate' | 'odometerKm'> & {
  serviceDate: string | null;
  odometerKm: number | null;
  /** Both become null for a photo that outlives its asset or account on a claim. */
  userId: string | null;
  assetId: string | null;
  onClaim: 0 | 1;
};

/** What an asset holds against its two limits: the glovebox, and photos that no claim has taken yet. */
export type Quota = 'glovebox' | 'waiting_photos';

export interface DocumentTables {
  documents: DocumentRow;
  documentCounts: { assetId: string; allowance: Quota; used: number };
}
