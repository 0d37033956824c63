export const storage = { title: 'Downloads and storage' };
