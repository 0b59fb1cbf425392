import type { Asset } from '@warranty-garage/domain';
import { assetSchema } from '@warranty-garage/domain/schemas';

export type AssetRow = Omit<Asset, 'boughtNew' | 'connectionId' | 'reading' | 'coverages'> & {
  boughtNew: 0 | 1 | null;
};

/** The columns that a reply carries. */
export const ASSET_COLUMNS = assetSchema
  .omit({ connectionId: true, reading: true, coverages: true })
  .keyof()
  .options.map((column) => `assets.${column}` as const);

export interface AssetTables {
  assets: AssetRow;
}
