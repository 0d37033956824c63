import type { Strings } from '../en';

export const tafsir: Strings['tafsir'] = {};
