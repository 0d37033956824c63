export const adhkar = {};
