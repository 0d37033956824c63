import type { Strings } from '../en';

export const quranIndex: Strings['quranIndex'] = {};
