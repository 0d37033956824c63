export const tafsir = {};
