import type { Asset } from '@warranty-garage/domain';

export type AssetRow = Omit<Asset, 'boughtNew' | 'connectionId' | 'reading' | 'coverages'> & {
  boughtNew: 0 | 1 | null;
};

export interface AssetTables {
  assets: AssetRow;
}
