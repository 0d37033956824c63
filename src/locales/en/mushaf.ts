export const mushaf = {};
