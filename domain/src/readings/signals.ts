export const SIGNALS = ['odometer', 'fuel', 'battery', 'charging', 'tires'] as const;
export const TIRE_POSITIONS = ['fl', 'fr', 'rl', 'rr'] as const;
