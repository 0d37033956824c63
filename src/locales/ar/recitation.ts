import type { Strings } from '../en';

export const recitation: Strings['recitation'] = {};
