import type { AssetColor } from '@warranty-garage/domain';

/** Each carries a white icon at 4.5:1 or more, in both themes. */
export const assetColors: Record<AssetColor, string> = {
  indigo: '#4f46e5',
  sky: '#0369a1',
  teal: '#0f766e',
  green: '#15803d',
  amber: '#b45309',
  red: '#b91c1c',
  pink: '#be185d',
  slate: '#475569',
};
