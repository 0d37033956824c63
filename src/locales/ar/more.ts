import type { Strings } from '../en';

export const more: Strings['more'] = {};
