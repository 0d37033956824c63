export const quranIndex = {};
