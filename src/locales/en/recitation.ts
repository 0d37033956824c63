export const recitation = {};
