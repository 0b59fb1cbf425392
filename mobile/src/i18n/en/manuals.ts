export const manuals = {};
