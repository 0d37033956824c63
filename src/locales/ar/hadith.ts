import type { Strings } from '../en';

export const hadith: Strings['hadith'] = {};
