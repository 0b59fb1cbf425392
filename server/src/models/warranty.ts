import type { Coverage } from '@warranty-garage/domain';
import { coverageSchema } from '@warranty-garage/domain/schemas';

/** The columns that a reply carries. */
export const COVERAGE_COLUMNS = coverageSchema.keyof().options.map((column) => `coverages.${column}` as const);

export interface WarrantyChoiceRow {
  assetId: string;
  /** Whether the asset follows the table of typical terms. Null until a decode or the owner decides. */
  typicalTerms: 0 | 1 | null;
  trim: string | null;
  /** JSON list of the kinds that the owner has edited or removed, which the table leaves alone until restored. */
  ownedKinds: string;
}

export interface WarrantyTables {
  coverages: Coverage;
  warrantyChoices: WarrantyChoiceRow;
  /** The operator's terms for one make, as a JSON list. They replace the bundled ones. */
  factoryTerms: { makeKey: string; terms: string };
}
