import type { Strings } from '../en';

export const mushaf: Strings['mushaf'] = {};
