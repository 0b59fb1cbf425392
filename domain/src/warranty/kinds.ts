/** Broadest first. `other` goes by the owner's own label, such as "Hull". */
export const COVERAGE_KINDS = ['basic', 'powertrain', 'ev_battery', 'corrosion', 'other'] as const;
