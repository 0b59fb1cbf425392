export const ASSET_TYPES = ['vehicle', 'motorcycle', 'boat', 'rv', 'other'] as const;
export type AssetType = (typeof ASSET_TYPES)[number];

export interface AssetTraits {
  hasOdometer: boolean;
  /** Whether the connected-car provider can read it, which also gives it four tires to show. */
  connectable: boolean;
  identifier: 'vin' | 'hullNumber';
}

export const ASSET_TRAITS: Record<AssetType, AssetTraits> = {
  vehicle: { hasOdometer: true, connectable: true, identifier: 'vin' },
  motorcycle: { hasOdometer: true, connectable: false, identifier: 'vin' },
  rv: { hasOdometer: true, connectable: false, identifier: 'vin' },
  boat: { hasOdometer: false, connectable: false, identifier: 'hullNumber' },
  other: { hasOdometer: false, connectable: false, identifier: 'vin' },
};
